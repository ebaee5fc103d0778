import {useTranslation} from 'react-i18next';
import {getBearingDeg, getDistanceM} from '../../models/geometry';
import type {Fix} from '../../models/position';
import {
  getCompassDirection,
  getRouteProgress,
  type ActiveRoute,
  type RouteLine,
  type RoutePlan,
  type RouteProgress,
} from '../../models/route';
import {useFormatter} from '../common/useFormatter';
import {useMinutesText} from './useMinutesText';

export interface RouteSummaryInput {
  route: ActiveRoute;
  line: RouteLine | null;
  fix: Fix | null;
  isOnline: boolean;
}

interface RouteSummary {
  title: string;
  note?: string;
  /** Towards the destination, while there is no line to follow. */
  bearingDeg?: number;
}

export function useRouteSummary({
  route,
  line,
  fix,
  isOnline,
}: RouteSummaryInput): RouteSummary {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const formatMinutes = useMinutesText();

  function describeProgress(
    plan: RoutePlan,
    {remainingFraction, isOffRoute}: RouteProgress,
  ): RouteSummary {
    const distance = formatter.formatDistance(
      plan.distanceM * remainingFraction,
    );
    const duration = formatMinutes(
      Math.ceil((plan.durationS * remainingFraction) / 60),
    );
    const title = `${distance} · ${duration}`;
    if (isOffRoute) {
      return {
        title,
        note: t(
          route.isLoading
            ? 'navigator.route.rerouting'
            : 'navigator.route.offRoute',
        ),
      };
    }
    return {
      title,
      note: plan.hasFerry ? t('navigator.route.ferry') : undefined,
    };
  }

  function describeDirection(origin: Fix): RouteSummary {
    const bearingDeg = getBearingDeg(origin, route.destination);
    const title = t(
      `navigator.route.direction.${getCompassDirection(bearingDeg)}`,
      {
        distance: formatter.formatDistance(
          getDistanceM(origin, route.destination),
        ),
      },
    );
    if (!isOnline) {
      return {title, bearingDeg, note: t('navigator.route.offline')};
    }
    const note = t(
      route.failure
        ? `navigator.route.failure.${route.failure}`
        : 'navigator.route.loading',
    );
    return {title, bearingDeg, note};
  }

  if (route.hasArrived) {
    return {title: t('navigator.route.arrived')};
  }
  if (!fix) {
    return {title: t('navigator.waiting.title')};
  }
  return route.plan && line
    ? describeProgress(route.plan, getRouteProgress(line, fix))
    : describeDirection(fix);
}
