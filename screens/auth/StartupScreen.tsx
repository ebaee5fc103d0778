import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Logo from '../../components/auth/Logo';
import ActionButton from '../../components/common/ActionButton';
import ScreenHeader from '../../components/common/ScreenHeader';
import StateMessage from '../../components/common/StateMessage';
import {useAppTheme} from '../../components/common/theme';
import {startApp} from '../../redux/actions/sessionActions';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {selectStartup} from '../../redux/slices/sessionSlice';
import {Timer} from '../../services/Timer';
import {MINUTE_MS} from '../../utils/time';
import {useServices} from '../common/ServicesContext';

/** Continues the launch screen while the stored state loads. */
const StartupScreen = () => {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  const dispatch = useAppDispatch();
  const startup = useAppSelector(selectStartup);
  const {clock} = useServices().device;

  // iOS can resume a recording in the background while the keychain is still
  // locked. Uploads must then start without the user opening the app.
  useEffect(() => {
    if (startup === 'failed') {
      const retryTimer = new Timer(clock, () => {
        retryTimer.start(MINUTE_MS);
        dispatch(startApp());
      });
      retryTimer.start(MINUTE_MS);
      return () => retryTimer.cancel();
    }
  }, [clock, dispatch, startup]);

  if (startup !== 'failed') {
    return (
      <View
        style={[styles.fill, styles.launch, {backgroundColor: colors.brand}]}>
        <Logo size={96} />
      </View>
    );
  }
  return (
    <View style={[styles.fill, {backgroundColor: colors.page}]}>
      <ScreenHeader title="Vegmeter" />
      <StateMessage
        icon="alert-circle-outline"
        tone="error"
        title={t('common.startFailed.title')}
        message={t('common.startFailed.message')}>
        <ActionButton
          label={t('common.tryAgain')}
          onPress={() => dispatch(startApp())}
        />
      </StateMessage>
    </View>
  );
};

const styles = StyleSheet.create({
  fill: {flex: 1},
  launch: {alignItems: 'center', justifyContent: 'center'},
});

export default StartupScreen;
