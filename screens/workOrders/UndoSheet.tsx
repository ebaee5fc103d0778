import {useTranslation} from 'react-i18next';
import ConfirmationSheet from '../../components/common/ConfirmationSheet';
import InlineAlert from '../../components/common/InlineAlert';
import type {OrderItem, WorkOrder} from '../../models/workOrder';
import {undoDoneEntry} from '../../redux/actions/workOrderActions';
import {useAppDispatch} from '../../redux/hooks';

interface UndoSheetProps {
  order: WorkOrder;
  item: OrderItem;
  onClose(): void;
}

const UndoSheet = ({
  order,
  item: {name, doneEntry},
  onClose,
}: UndoSheetProps) => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();

  return (
    doneEntry && (
      <ConfirmationSheet
        isDestructive
        title={t('workOrders.item.undoTitle', {name})}
        message={t('workOrders.item.undoMessage')}
        confirmLabel={t('workOrders.item.undoConfirm')}
        onConfirm={() => {
          onClose();
          dispatch(undoDoneEntry(doneEntry.id));
        }}
        onCancel={onClose}>
        {order.status === 'completed' && (
          <InlineAlert
            tone="info"
            icon="progress-clock"
            message={t('workOrders.item.undoReopens')}
          />
        )}
      </ConfirmationSheet>
    )
  );
};

export default UndoSheet;
