import {useTranslation} from 'react-i18next';
import StatusChip from '../../components/common/StatusChip';
import {useFormatter} from '../../components/common/useFormatter';
import {useIsCompactHeight} from '../../components/common/useIsCompactHeight';
import {useRouteProgress} from './useRouteProgress';

const RouteProgressChip = () => {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const progress = useRouteProgress();
  // A second row of chips would hide a low map.
  const isCompact = useIsCompactHeight();

  if (!progress) {
    return null;
  }
  if (progress.remainingM === 0) {
    return (
      <StatusChip
        icon="check-circle"
        tone="success"
        label={t('maintenanceRoutes.covered')}
      />
    );
  }
  const label = t(
    isCompact ? 'maintenanceRoutes.percent' : 'maintenanceRoutes.progress',
    {
      percent: progress.coveredPercent,
      distance: formatter.formatDistance(progress.remainingM),
    },
  );
  return <StatusChip icon="map-marker-path" tone="brand" label={label} />;
};

export default RouteProgressChip;
