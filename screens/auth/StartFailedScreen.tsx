import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import ForcedSignOutSheet from '../../components/auth/ForcedSignOutSheet';
import ActionButton from '../../components/common/ActionButton';
import FailureLayout from '../../components/common/FailureLayout';
import {
  retryStart,
  signOutAfterFailedStart,
  startApp,
} from '../../redux/actions/sessionActions';
import {useAppDispatch} from '../../redux/hooks';
import {Timer} from '../../services/Timer';
import {MINUTE_MS} from '../../utils/time';
import {useServices} from '../common/ServicesContext';

const StartFailedScreen = () => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {clock} = useServices().device;
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  // iOS can resume a recording in the background while the keychain is still
  // locked. Uploads must then start without the user opening the app.
  useEffect(() => {
    const retryTimer = new Timer(clock, () => {
      retryTimer.start(MINUTE_MS);
      dispatch(startApp());
    });
    retryTimer.start(MINUTE_MS);
    return () => retryTimer.cancel();
  }, [clock, dispatch]);

  return (
    <FailureLayout
      tone="error"
      title={t('common.startFailed.title')}
      message={t('common.startFailed.message')}>
      <ActionButton
        label={t('common.tryAgain')}
        onPress={() => dispatch(retryStart())}
      />
      <ActionButton
        variant="dangerText"
        icon="logout"
        label={t('auth.signOut.action')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ForcedSignOutSheet
          onConfirm={() => dispatch(signOutAfterFailedStart())}
          onCancel={() => setIsSheetOpen(false)}
        />
      )}
    </FailureLayout>
  );
};

export default StartFailedScreen;
