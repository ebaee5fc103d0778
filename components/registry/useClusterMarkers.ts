import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import type {MapMarker} from '../../models/mapOverlay';
import type {ObjectCluster} from '../../models/objectCluster';
import {getKindIcon} from './kindIcons';
import {useObjectTexts} from './useObjectTexts';

/** A marker's id is its cluster's. A cluster shows how many of its objects are open. */
export function useClusterMarkers(
  clusters: readonly ObjectCluster[] | undefined,
): MapMarker[] {
  const {t} = useTranslation();
  const {formatCount} = useObjectTexts();

  return useMemo(
    () =>
      (clusters ?? []).map(
        ({id, lat, lon, kind, name, objectCount, doneCount}): MapMarker => {
          const label = objectCount > 1 ? formatCount(objectCount) : name;
          const marker = {id, label, coordinate: {lat, lon}};
          const openCount = objectCount - doneCount;
          if (openCount === 0) {
            return {
              ...marker,
              label: `${label}, ${t('workOrders.item.done')}`,
              icon: 'check',
              tone: 'success',
            };
          }
          return openCount > 1
            ? {...marker, count: openCount}
            : {...marker, icon: getKindIcon(kind), tone: 'info'};
        },
      ),
    [clusters, formatCount, t],
  );
}
