import TrackHistory from './TrackHistory';

const TrackHistoryScreen = () => <TrackHistory kind="page" />;

export default TrackHistoryScreen;
