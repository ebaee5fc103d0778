import {useTranslation} from 'react-i18next';
import type {FollowUp} from '../../models/registration';
import StatusChip from '../common/StatusChip';

interface FollowUpChipProps {
  followUp: FollowUp;
}

const FollowUpChip = ({followUp}: FollowUpChipProps) => {
  const {t} = useTranslation();
  return followUp.resolvedAt === null ? (
    <StatusChip
      icon="clipboard-clock-outline"
      tone="info"
      label={t('registrations.followUp.ordered')}
    />
  ) : (
    <StatusChip
      icon="clipboard-check-outline"
      tone="success"
      label={t('registrations.followUp.resolved')}
    />
  );
};

export default FollowUpChip;
