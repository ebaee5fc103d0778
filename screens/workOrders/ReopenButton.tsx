import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import ActionButton from '../../components/common/ActionButton';
import ConfirmationSheet from '../../components/common/ConfirmationSheet';
import {reopenOrder} from '../../redux/actions/workOrderActions';
import {useAppDispatch} from '../../redux/hooks';

interface ReopenButtonProps {
  workOrderId: string;
}

/** Asks first, because it receives the second tap of a double tap on Complete. */
const ReopenButton = ({workOrderId}: ReopenButtonProps) => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <ActionButton
        variant="tonal"
        label={t('workOrders.detail.reopen')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ConfirmationSheet
          title={t('workOrders.detail.reopenTitle')}
          message={t('workOrders.detail.reopenMessage')}
          confirmLabel={t('workOrders.detail.reopenConfirm')}
          onConfirm={() => {
            setIsSheetOpen(false);
            dispatch(reopenOrder(workOrderId));
          }}
          onCancel={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
};

export default ReopenButton;
