import {useTranslation} from 'react-i18next';
import {MAX_TRACK_ACCURACY_M} from '../../models/outlierFilter';
import type {PositionState} from '../../models/positionState';
import StatusChip from '../common/StatusChip';

interface SignalChipProps {
  position: PositionState;
}

/** Says why no points can be recorded, and renders nothing while they can. */
const SignalChip = ({position}: SignalChipProps) => {
  const {t} = useTranslation();

  if (
    position.status === 'fresh' &&
    position.fix.accuracyM <= MAX_TRACK_ACCURACY_M
  ) {
    return null;
  }
  const reason = position.status === 'fresh' ? 'inaccurate' : position.status;
  return (
    <StatusChip
      icon="crosshairs-off"
      tone={reason === 'waiting' ? 'info' : 'warning'}
      label={t(`tracking.live.${reason}`)}
    />
  );
};

export default SignalChip;
