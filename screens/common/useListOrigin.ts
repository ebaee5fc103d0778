import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {getDistanceM} from '../../models/geometry';
import type {Coordinate} from '../../models/position';
import {getLastFix, type PositionState} from '../../models/positionState';
import {useServices} from './ServicesContext';

const MIN_MOVEMENT_M = 25;

function advanceOrigin(
  origin: Coordinate | null,
  state: PositionState,
): Coordinate | null {
  const fix = getLastFix(state);
  const hasMoved =
    fix && (!origin || getDistanceM(origin, fix) >= MIN_MOVEMENT_M);
  return hasMoved ? {lat: fix.lat, lon: fix.lon} : origin;
}

/** The position to sort by. It ignores GPS drift, which would reorder the rows. */
export function useListOrigin(): Coordinate | null {
  const {position} = useServices().roads;
  const [origin, setOrigin] = useState(() =>
    advanceOrigin(null, position.getState()),
  );
  useFocusEffect(
    useCallback(
      () =>
        position.subscribe(() =>
          setOrigin(previous => advanceOrigin(previous, position.getState())),
        ),
      [position],
    ),
  );
  return origin;
}
