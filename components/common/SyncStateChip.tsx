import {useTranslation} from 'react-i18next';
import type {SyncState} from '../../models/outbox';
import StatusChip from './StatusChip';

const APPEARANCE_BY_STATE = {
  pending: {icon: 'clock-outline', tone: 'warning'},
  synced: {icon: 'check', tone: 'success'},
  failed: {icon: 'alert-circle-outline', tone: 'error'},
} as const;

interface SyncStateChipProps {
  state: SyncState;
}

const SyncStateChip = ({state}: SyncStateChipProps) => {
  const {t} = useTranslation();

  return (
    <StatusChip
      {...APPEARANCE_BY_STATE[state]}
      label={t(`sync.states.${state}`)}
    />
  );
};

export default SyncStateChip;
