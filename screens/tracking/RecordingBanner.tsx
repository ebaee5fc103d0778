import {useNavigation, useRoute} from '@react-navigation/native';
import type {BannerShape} from '../../components/common/StatusBanner';
import RecordingIndicator from '../../components/tracking/RecordingIndicator';
import {useAppSelector} from '../../redux/hooks';
import {selectPermissions} from '../../redux/slices/permissionsSlice';
import {useKeepAwake} from '../common/useKeepAwake';
import {useRecordingTrack} from './useRecorderState';

interface RecordingBannerProps {
  shape: BannerShape;
}

const RecordingBanner = ({shape}: RecordingBannerProps) => {
  const {navigate} = useNavigation();
  const track = useRecordingTrack();
  const isTrackingTab = useRoute().name === 'Tracking';
  const {backgroundLocation} = useAppSelector(selectPermissions);
  // Without that permission, a screen that turns off pauses the recording.
  useKeepAwake(!!track && backgroundLocation !== 'granted');

  return (
    track &&
    !isTrackingTab && (
      <RecordingIndicator
        shape={shape}
        track={track}
        onPress={() => navigate('Home', {screen: 'Tracking'})}
      />
    )
  );
};

export default RecordingBanner;
