import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import type {MapTone} from '../../models/mapOverlay';
import {useAppSelector} from '../../redux/hooks';
import {
  selectDestination,
  selectRouteLine,
} from '../../redux/slices/routeSlice';
import type {NavigatorLayer} from './useNavigatorLayers';

export function useRouteLayer(tone: MapTone): NavigatorLayer {
  const {t} = useTranslation();
  const destination = useAppSelector(selectDestination);
  const line = useAppSelector(selectRouteLine);

  return useMemo(() => {
    if (!destination) {
      return {};
    }
    const {label, ...coordinate} = destination;
    return {
      markers: [
        {
          id: 'destination',
          coordinate,
          label: t('navigator.route.destination', {label}),
          icon: 'flag-checkered',
          tone: 'info',
          isSelected: true,
        },
      ],
      lines: line ? [{id: 'route', coordinates: line.path, tone}] : [],
    };
  }, [destination, line, t, tone]);
}
