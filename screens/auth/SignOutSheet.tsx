import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import ForcedSignOutSheet from '../../components/auth/ForcedSignOutSheet';
import ConfirmationSheet from '../../components/common/ConfirmationSheet';
import InlineAlert from '../../components/common/InlineAlert';
import {reportError} from '../../redux/actions/noticeActions';
import {signOut, uploadBeforeSignOut} from '../../redux/actions/sessionActions';
import {useAppDispatch} from '../../redux/hooks';
import {useOutboxCounts} from '../../redux/queries/syncQueries';

type SignOutStep = 'confirm' | 'upload' | 'confirmPending' | 'confirmFailed';

interface SignOutSheetProps {
  onClose(): void;
}

const SignOutSheet = ({onClose}: SignOutSheetProps) => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {pendingCount} = useOutboxCounts();
  const [step, setStep] = useState<SignOutStep>('confirm');

  useEffect(() => {
    let isCancelled = false;
    if (step === 'upload') {
      dispatch(uploadBeforeSignOut())
        .then(remainingCount => {
          if (remainingCount > 0) {
            setStep('confirmPending');
          } else if (!isCancelled) {
            dispatch(signOut());
          }
        })
        .catch(error => {
          if (!isCancelled) {
            setStep('confirmFailed');
            dispatch(reportError(error));
          }
        });
    }
    return () => {
      isCancelled = true;
    };
  }, [dispatch, step]);

  if (step === 'confirmFailed') {
    return (
      <ForcedSignOutSheet
        onConfirm={() => dispatch(signOut())}
        onCancel={onClose}
      />
    );
  }
  if (step === 'confirm' || pendingCount === 0) {
    return (
      <ConfirmationSheet
        title={t('auth.signOut.title')}
        message={t('auth.signOut.message')}
        confirmLabel={t('auth.signOut.action')}
        isLoading={step === 'upload'}
        onConfirm={() => setStep('upload')}
        onCancel={onClose}
      />
    );
  }
  return (
    <ConfirmationSheet
      title={t('auth.signOut.pendingTitle', {count: pendingCount})}
      message={t('auth.signOut.pendingMessage')}
      confirmLabel={t('auth.signOut.confirmPending')}
      isDestructive
      onConfirm={() => dispatch(signOut())}
      onCancel={onClose}>
      {step === 'upload' && (
        <InlineAlert
          tone="info"
          icon="cloud-upload-outline"
          message={t('auth.signOut.uploadingTitle')}
        />
      )}
    </ConfirmationSheet>
  );
};

export default SignOutSheet;
