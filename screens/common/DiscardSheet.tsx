import {useTranslation} from 'react-i18next';
import ConfirmationSheet from '../../components/common/ConfirmationSheet';
import type {LeaveGuard} from './useLeaveGuard';

interface DiscardSheetProps {
  guard: LeaveGuard;
}

/** Asks before a form with unsaved input is left. */
const DiscardSheet = ({guard}: DiscardSheetProps) => {
  const {t} = useTranslation();
  return (
    guard.isAsking && (
      <ConfirmationSheet
        isDestructive
        title={t('projects.form.discardTitle')}
        message={t('projects.form.discardMessage')}
        confirmLabel={t('projects.form.discard')}
        onConfirm={guard.confirmLeave}
        onCancel={guard.cancelLeave}
      />
    )
  );
};

export default DiscardSheet;
