import LiveFigures from '../../components/tracking/LiveFigures';
import {getFreshFix} from '../../models/positionState';
import {usePosition} from '../common/usePosition';
import {useRecordingTrack} from './useRecorderState';

const RecordingFigures = () => {
  const track = useRecordingTrack();
  const speedMps = getFreshFix(usePosition())?.speedMps ?? null;

  return track && <LiveFigures track={track} speedMps={speedMps} />;
};

export default RecordingFigures;
