import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import ActionButton from '../../components/common/ActionButton';
import ScreenHeader from '../../components/common/ScreenHeader';
import StateMessage from '../../components/common/StateMessage';
import {useAppTheme} from '../../components/common/theme';
import StopRecordingCard from '../tracking/StopRecordingCard';
import {useRecordingTrackId} from '../tracking/useRecorderState';

interface RenderErrorScreenProps {
  onRestart(): void;
}

/** Replaces navigation after a render error. The services run on, so Stop stays in reach. */
const RenderErrorScreen = ({onRestart}: RenderErrorScreenProps) => {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  const isRecording = !!useRecordingTrackId();

  return (
    <View style={[styles.fill, {backgroundColor: colors.card}]}>
      <ScreenHeader title="Vegmeter" />
      <SafeAreaView edges={['left', 'right', 'bottom']} style={styles.fill}>
        <StateMessage
          icon="alert-circle-outline"
          tone="warning"
          title={t('common.renderFailed.title')}
          message={t(
            isRecording
              ? 'common.renderFailed.recordingMessage'
              : 'common.renderFailed.message',
          )}>
          <ActionButton
            label={t('common.renderFailed.action')}
            onPress={onRestart}
          />
          <StopRecordingCard />
        </StateMessage>
      </SafeAreaView>
    </View>
  );
};

const styles = StyleSheet.create({fill: {flex: 1}});

export default RenderErrorScreen;
