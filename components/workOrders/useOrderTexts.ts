import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {parseISO} from 'date-fns/parseISO';
import {useTranslation} from 'react-i18next';
import {
  isLastOpenItem,
  type OrderItem,
  type WorkOrder,
} from '../../models/workOrder';
import {useFormatter} from '../common/useFormatter';

interface OrderTexts {
  /** The due date, or the time of completion. */
  formatDeadline(order: WorkOrder, now: number): string;
  formatProgress(order: WorkOrder): string;
  formatShortProgress(order: WorkOrder): string;
  getMarkDoneLabel(order: WorkOrder, item: OrderItem): string;
}

export function useOrderTexts(): OrderTexts {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const formatCounts = ({doneCount, objectCount}: WorkOrder) => ({
    done: formatter.formatNumber(doneCount),
    total: formatter.formatNumber(objectCount),
  });
  const formatDueDate = (dueDate: string, now: number): string => {
    const dueTime = parseISO(dueDate).getTime();
    switch (differenceInCalendarDays(dueTime, now)) {
      case 0:
        return t('workOrders.dueToday');
      case 1:
        return t('workOrders.dueTomorrow');
      default:
        return t('workOrders.due', {date: formatter.formatLongDate(dueTime)});
    }
  };

  return {
    formatDeadline({completedAt, dueDate}, now) {
      if (completedAt !== null) {
        return t('workOrders.completedAt', {
          time: formatter.formatDateTime(completedAt),
        });
      }
      return dueDate ? formatDueDate(dueDate, now) : t('workOrders.noDueDate');
    },
    formatProgress: order =>
      t('workOrders.progress', {
        count: order.objectCount,
        ...formatCounts(order),
      }),
    formatShortProgress: order =>
      t('workOrders.shortProgress', formatCounts(order)),
    getMarkDoneLabel: (order, item) =>
      t(
        isLastOpenItem(order, item)
          ? 'workOrders.item.markDoneAndComplete'
          : 'workOrders.item.markDone',
      ),
  };
}
