import {useNavigation} from '@react-navigation/native';
import {skipToken} from '@reduxjs/toolkit/query/react';
import {useTranslation} from 'react-i18next';
import ListRow from '../../components/common/ListRow';
import RowGroup from '../../components/common/RowGroup';
import {useFormatter} from '../../components/common/useFormatter';
import ObjectRow from '../../components/registry/ObjectRow';
import {APPEARANCE_BY_STATUS} from '../../components/workOrders/statusAppearance';
import type {Registration} from '../../models/registration';
import {useObjectQuery} from '../../redux/queries/objectQueries';
import {useWorkOrderQuery} from '../../redux/queries/workOrderQueries';

interface RegistrationLinksProps {
  registration: Registration;
}

/** A registration's object, and the order that it belongs to or that follows it up. */
const RegistrationLinks = ({
  registration: {objectId, workOrderId, followUp},
}: RegistrationLinksProps) => {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const {navigate} = useNavigation();
  const {currentData: object} = useObjectQuery(objectId ?? skipToken);
  const {currentData: order} = useWorkOrderQuery(
    followUp?.workOrderId ?? workOrderId ?? skipToken,
  );
  // A colleague's order is not on this phone.
  const openOrder = order
    ? () => navigate('WorkOrderDetail', {workOrderId: order.id})
    : undefined;

  return (
    !!(object || order || followUp) && (
      <RowGroup>
        {followUp && (
          <ListRow
            {...APPEARANCE_BY_STATUS[
              followUp.resolvedAt === null ? 'in_progress' : 'completed'
            ]}
            title={followUp.title}
            description={
              followUp.resolvedAt === null
                ? t('workOrders.finding.ordered')
                : t('workOrders.finding.resolved', {
                    time: formatter.formatDateTime(followUp.resolvedAt),
                  })
            }
            onPress={openOrder}
          />
        )}
        {order && !followUp && (
          <ListRow
            icon="clipboard-check-outline"
            title={order.title}
            description={t('workOrders.order')}
            onPress={openOrder}
          />
        )}
        {object && (
          <ObjectRow
            object={object}
            onPress={() => navigate('ObjectDetail', {objectId: object.id})}
          />
        )}
      </RowGroup>
    )
  );
};

export default RegistrationLinks;
