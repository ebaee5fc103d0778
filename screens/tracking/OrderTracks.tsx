import {useTranslation} from 'react-i18next';
import SectionTitle from '../../components/common/SectionTitle';
import {useTracksQuery} from '../../redux/queries/trackQueries';
import TrackRow from './TrackRow';

const MAX_TRACK_COUNT = 10;

interface OrderTracksProps {
  workOrderId: string;
}

/** The latest tracks of a work order. The parent sets the gap between rows. */
const OrderTracks = ({workOrderId}: OrderTracksProps) => {
  const {t} = useTranslation();
  const {data: tracks = []} = useTracksQuery({
    workOrderId,
    limit: MAX_TRACK_COUNT,
  });

  return (
    <>
      {tracks.length > 0 && (
        <SectionTitle title={t('tracking.history.tracks')} />
      )}
      {tracks.map(track => (
        <TrackRow key={track.id} track={track} />
      ))}
    </>
  );
};

export default OrderTracks;
