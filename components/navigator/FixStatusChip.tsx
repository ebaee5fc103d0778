import {useTranslation} from 'react-i18next';
import {isLowAccuracy, type MatchedPosition} from '../../models/positionState';
import StatusChip from '../common/StatusChip';
import {useFormatter} from '../common/useFormatter';
import {useMinutesText} from './useMinutesText';

interface FixStatusChipProps {
  position: MatchedPosition;
}

/** The accuracy of a fresh fix, or the age of a stale one. */
const FixStatusChip = ({position: {status, fix, ageS}}: FixStatusChipProps) => {
  const {t} = useTranslation();
  const formatMinutes = useMinutesText();
  const distance = useFormatter().formatDistance(fix.accuracyM);

  if (status === 'stale') {
    const duration =
      ageS < 60 ? `${ageS} s` : formatMinutes(Math.floor(ageS / 60));
    return (
      <StatusChip
        icon="crosshairs-off"
        tone="warning"
        label={t('navigator.stale', {duration})}
      />
    );
  }
  return isLowAccuracy(fix) ? (
    <StatusChip
      icon="crosshairs-question"
      tone="warning"
      label={t('navigator.lowAccuracy', {distance})}
    />
  ) : (
    <StatusChip
      icon="crosshairs-gps"
      tone="success"
      label={t('navigator.accuracy', {distance})}
    />
  );
};

export default FixStatusChip;
