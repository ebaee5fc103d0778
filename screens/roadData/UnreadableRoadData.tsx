import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import ActionButton from '../../components/common/ActionButton';
import ConfirmationSheet from '../../components/common/ConfirmationSheet';
import StateMessage from '../../components/common/StateMessage';
import {
  reopenRoadData,
  resetRoadData,
} from '../../redux/actions/roadDataActions';
import {useAppDispatch} from '../../redux/hooks';

const UnreadableRoadData = () => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <StateMessage
      icon="alert-circle-outline"
      tone="error"
      title={t('roadData.unreadable.title')}
      message={t('roadData.unreadable.message')}>
      <ActionButton
        label={t('common.tryAgain')}
        onPress={() => dispatch(reopenRoadData())}
      />
      <ActionButton
        variant="dangerText"
        icon="trash-can-outline"
        label={t('roadData.reset.action')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ConfirmationSheet
          isDestructive
          title={t('roadData.reset.title')}
          message={t('roadData.reset.message')}
          confirmLabel={t('roadData.remove.action')}
          onConfirm={() => {
            setIsSheetOpen(false);
            dispatch(resetRoadData());
          }}
          onCancel={() => setIsSheetOpen(false)}
        />
      )}
    </StateMessage>
  );
};

export default UnreadableRoadData;
