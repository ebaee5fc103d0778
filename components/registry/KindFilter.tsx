import {useTranslation} from 'react-i18next';
import {getKindName} from '../../locales/objectTexts';
import type {KindCount} from '../../models/registryObject';
import FilterBar from '../common/FilterBar';
import FilterChip from '../common/FilterChip';
import {getKindIcon} from './kindIcons';

/** Kinds can be free text. Search finds the rarer ones. */
const MAX_CHIP_COUNT = 100;

interface KindFilterProps {
  /** The most common kind first. */
  kindCounts: KindCount[];
  selectedKind: string | null;
  onSelect(kind: string | null): void;
}

const KindFilter = ({kindCounts, selectedKind, onSelect}: KindFilterProps) => {
  const {t, i18n} = useTranslation();

  return (
    <FilterBar>
      <FilterChip
        label={t('registry.allKinds')}
        isSelected={selectedKind === null}
        onPress={() => onSelect(null)}
      />
      {kindCounts.slice(0, MAX_CHIP_COUNT).map(({kind}) => (
        <FilterChip
          key={kind}
          icon={getKindIcon(kind)}
          label={getKindName(i18n, kind)}
          isSelected={kind === selectedKind}
          onPress={() => onSelect(kind === selectedKind ? null : kind)}
        />
      ))}
    </FilterBar>
  );
};

export default KindFilter;
