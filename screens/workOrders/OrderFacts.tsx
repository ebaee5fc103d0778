import {useTranslation} from 'react-i18next';
import DetailRow from '../../components/common/DetailRow';
import RowGroup from '../../components/common/RowGroup';
import SectionTitle from '../../components/common/SectionTitle';
import {useFormatter} from '../../components/common/useFormatter';
import type {WorkOrder} from '../../models/workOrder';
import {useProject} from '../../redux/queries/projectQueries';

const TIME_FIELDS = ['assignedAt', 'startedAt', 'completedAt'] as const;

interface OrderFactsProps {
  order: WorkOrder;
}

const OrderFacts = ({order}: OrderFactsProps) => {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const project = useProject(order.projectId);

  return (
    <>
      <SectionTitle title={t('workOrders.detail.facts')} />
      <RowGroup>
        {project && (
          <DetailRow label={t('projects.project')} value={project.name} />
        )}
        <DetailRow
          label={t('workOrders.detail.assignee')}
          value={order.assigneeName}
        />
        <DetailRow
          label={t('workOrders.detail.author')}
          value={order.createdByName}
        />
        {TIME_FIELDS.map(name => {
          const time = order[name];
          return (
            time !== null && (
              <DetailRow
                key={name}
                label={t(`workOrders.detail.${name}`)}
                value={formatter.formatDateTime(time)}
              />
            )
          );
        })}
      </RowGroup>
    </>
  );
};

export default OrderFacts;
