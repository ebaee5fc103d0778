import type {ComponentProps} from 'react';
import {useTranslation} from 'react-i18next';
import MissingRecordScreen from '../common/MissingRecordScreen';

type MissingOrderScreenProps = Pick<
  ComponentProps<typeof MissingRecordScreen>,
  'query'
>;

const MissingOrderScreen = ({query}: MissingOrderScreenProps) => {
  const {t} = useTranslation();
  return (
    <MissingRecordScreen
      title={t('workOrders.order')}
      query={query}
      missingTexts={t('workOrders.missing', {returnObjects: true})}
    />
  );
};

export default MissingOrderScreen;
