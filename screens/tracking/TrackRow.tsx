import {useNavigation} from '@react-navigation/native';
import TrackCard from '../../components/tracking/TrackCard';
import type {Track} from '../../models/track';

interface TrackRowProps {
  track: Track;
}

const TrackRow = ({track}: TrackRowProps) => {
  const {navigate} = useNavigation();

  return (
    <TrackCard
      track={track}
      onPress={() => navigate('TrackDetail', {trackId: track.id})}
    />
  );
};

export default TrackRow;
