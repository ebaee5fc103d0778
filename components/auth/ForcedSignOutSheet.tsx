import {useTranslation} from 'react-i18next';
import ConfirmationSheet from '../common/ConfirmationSheet';

interface ForcedSignOutSheetProps {
  onConfirm(): void;
  onCancel(): void;
}

/** Confirms a sign-out while the user's database cannot be read or written. */
const ForcedSignOutSheet = (props: ForcedSignOutSheetProps) => {
  const {t} = useTranslation();

  return (
    <ConfirmationSheet
      isDestructive
      title={t('auth.signOut.unreadableTitle')}
      message={t('auth.signOut.unreadableMessage')}
      confirmLabel={t('auth.signOut.confirmPending')}
      {...props}
    />
  );
};

export default ForcedSignOutSheet;
