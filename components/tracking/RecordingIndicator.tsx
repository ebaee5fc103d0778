import {useTranslation} from 'react-i18next';
import type {Recording} from '../../models/recording';
import {SECOND_MS} from '../../utils/time';
import StatusBanner, {type BannerShape} from '../common/StatusBanner';
import {useAppTheme} from '../common/theme';
import {useCurrentTime} from '../common/useCurrentTime';
import {useTrackTexts} from './useTrackTexts';

interface RecordingIndicatorProps {
  shape: BannerShape;
  track: Recording['track'];
  onPress(): void;
}

const RecordingIndicator = ({
  shape,
  track,
  onPress,
}: RecordingIndicatorProps) => {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  const elapsedMs = useCurrentTime(SECOND_MS) - track.startedAt;
  const progress = useTrackTexts().formatProgress(elapsedMs, track.distanceM);

  return (
    <StatusBanner
      shape={shape}
      icon="record-circle"
      label={
        shape === 'pill'
          ? progress
          : `${t('tracking.recordingBanner')} · ${progress}`
      }
      color={colors.onBrand}
      backgroundColor={colors.recording}
      onPress={onPress}
    />
  );
};

export default RecordingIndicator;
