import {useCallback, useEffect, useState} from 'react';
import {useAppSelector} from '../../redux/hooks';
import {selectDestination} from '../../redux/slices/routeSlice';
import {SECOND_MS} from '../../utils/time';
import {useServices} from '../common/ServicesContext';

/**
 * `recentre` follows at street zoom, and becomes `follow`, which keeps the
 * user's zoom, once the map is there. `overview` fits the route.
 */
type CameraMode = 'recentre' | 'follow' | 'overview' | 'free';

export interface NavigatorCamera {
  mode: CameraMode;
  changedAt: number;
  isFollowing: boolean;
  setMode(mode: CameraMode): void;
}

export function useNavigatorCamera(): NavigatorCamera {
  const {clock} = useServices().device;
  const destination = useAppSelector(selectDestination);
  const [state, setState] = useState({
    mode: 'recentre' as CameraMode,
    changedAt: 0,
  });
  const setMode = useCallback(
    (mode: CameraMode) => {
      const changedAt = clock.now();
      // A native map reports a pan on every frame, which must not render each time.
      setState(previous =>
        previous.mode === mode && changedAt - previous.changedAt < SECOND_MS
          ? previous
          : {mode, changedAt},
      );
    },
    [clock],
  );

  useEffect(() => {
    setMode(destination ? 'overview' : 'recentre');
  }, [destination, setMode]);

  return {
    ...state,
    isFollowing: state.mode === 'recentre' || state.mode === 'follow',
    setMode,
  };
}
