import {useIsFocused} from '@react-navigation/native';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {buildTrackMarker} from '../../components/tracking/buildTrackMarker';
import type {MapLine, MapMarker} from '../../models/mapOverlay';
import {buildLegLines, getTrackEnds} from '../../models/trackLeg';
import {useRecorderState} from './useRecorderState';

/** The line and the start of the recording track, for the focused screen's map. */
export function useTrackLayer(): {lines: MapLine[]; markers: MapMarker[]} {
  const {t} = useTranslation();
  const isFocused = useIsFocused();
  const legs = useRecorderState(({recording}) => recording?.shape.legs);
  const openPoints = useRecorderState(({recording}) =>
    isFocused ? recording?.shape.openPoints : undefined,
  );

  // The open points are a line of their own, so that a new point redraws only them.
  const legLines = useMemo(() => buildLegLines(legs ?? []), [legs]);
  const lines = useMemo(
    () =>
      openPoints && openPoints.length > 1
        ? [...legLines, {id: 'track-open', coordinates: openPoints}]
        : legLines,
    [legLines, openPoints],
  );
  const legsStart = useMemo(
    () => (legs?.length ? getTrackEnds(legs).start : null),
    [legs],
  );
  const start = legsStart ?? openPoints?.[0];
  const markers = useMemo(
    () => (start ? [buildTrackMarker(t, 'start', start)] : []),
    [start, t],
  );

  return {lines, markers};
}
