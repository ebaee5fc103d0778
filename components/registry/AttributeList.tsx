import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import ActionButton from '../common/ActionButton';
import DetailRow from '../common/DetailRow';
import RowGroup from '../common/RowGroup';
import SectionTitle from '../common/SectionTitle';

/** An NVDB object can have dozens, which would move the history far below the viewport. */
const COLLAPSED_COUNT = 5;

interface AttributeListProps {
  attributes: Record<string, string>;
}

const AttributeList = ({attributes}: AttributeListProps) => {
  const {t, i18n} = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const names = Object.keys(attributes).sort((first, second) =>
    first.localeCompare(second, i18n.language),
  );
  const visibleNames = isExpanded ? names : names.slice(0, COLLAPSED_COUNT);

  return (
    names.length > 0 && (
      <>
        <SectionTitle title={t('registry.detail.attributes')} />
        <RowGroup>
          {visibleNames.map(name => (
            <DetailRow key={name} label={name} value={attributes[name]} />
          ))}
          {visibleNames.length < names.length && (
            <ActionButton
              variant="text"
              label={t('registry.detail.showAttributes', {
                number: names.length,
              })}
              onPress={() => setIsExpanded(true)}
            />
          )}
        </RowGroup>
      </>
    )
  );
};

export default AttributeList;
