import SignalChip from '../../components/tracking/SignalChip';
import StatusBanners from '../common/StatusBanners';
import {usePosition} from '../navigator/usePosition';

const LiveBanners = () => (
  <>
    <StatusBanners shape="pill" />
    <SignalChip position={usePosition()} />
  </>
);

export default LiveBanners;
