import {useTranslation} from 'react-i18next';
import type {Track} from '../../models/track';
import StatusChip from '../common/StatusChip';
import SyncStateChip from '../common/SyncStateChip';

const APPEARANCE_BY_STATE = {
  recording: {icon: 'record-circle', tone: 'error'},
  interrupted: {icon: 'alert-outline', tone: 'neutral'},
  stopped: {icon: 'cloud-upload-outline', tone: 'info'},
} as const;

interface TrackStateChipProps {
  track: Track;
}

const TrackStateChip = ({track: {state, syncState}}: TrackStateChipProps) => {
  const {t} = useTranslation();

  // A recording track usually has unsent points, so its `syncState` is not shown.
  return state === 'synced' ||
    (state !== 'recording' && syncState !== 'synced') ? (
    <SyncStateChip state={syncState} />
  ) : (
    <StatusChip
      {...APPEARANCE_BY_STATE[state]}
      label={t(`tracking.states.${state}`)}
    />
  );
};

export default TrackStateChip;
