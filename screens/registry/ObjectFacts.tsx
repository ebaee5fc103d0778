import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import DetailRow from '../../components/common/DetailRow';
import ListRow from '../../components/common/ListRow';
import RowGroup from '../../components/common/RowGroup';
import {useFormatter} from '../../components/common/useFormatter';
import {APPEARANCE_BY_STATUS} from '../../components/workOrders/statusAppearance';
import {formatCoordinate} from '../../models/geometry';
import type {RegistryObject} from '../../models/registryObject';
import {useWorkOrdersQuery} from '../../redux/queries/workOrderQueries';

const MAX_ORDER_COUNT = 10;

interface ObjectFactsProps {
  object: RegistryObject;
}

const ObjectFacts = ({object}: ObjectFactsProps) => {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const {navigate} = useNavigation();
  const {id, roadRef, lastWorkAt, externalId} = object;
  const {data: openOrders = []} = useWorkOrdersQuery({
    objectId: id,
    isOpen: true,
    limit: MAX_ORDER_COUNT,
  });

  return (
    <RowGroup>
      <DetailRow
        label={t(
          roadRef ? 'registry.detail.roadRef' : 'registry.detail.coordinates',
        )}
        value={roadRef ?? formatCoordinate(object)}
      />
      <DetailRow
        label={t('registry.detail.lastWork')}
        value={
          lastWorkAt === null
            ? t('registry.detail.noWork')
            : formatter.formatDateTime(lastWorkAt)
        }
      />
      {!!externalId && (
        <DetailRow label={t('registry.detail.externalId')} value={externalId} />
      )}
      {openOrders.map(order => (
        <ListRow
          key={order.id}
          {...APPEARANCE_BY_STATUS[order.status]}
          title={order.title}
          description={t('registry.detail.openOrder')}
          onPress={() => navigate('WorkOrderDetail', {workOrderId: order.id})}
        />
      ))}
    </RowGroup>
  );
};

export default ObjectFacts;
