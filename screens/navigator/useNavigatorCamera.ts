import {useCallback, useEffect, useState} from 'react';
import {useAppSelector} from '../../redux/hooks';
import {selectDestination} from '../../redux/slices/routeSlice';
import {useServices} from '../common/ServicesContext';

/**
 * `recentre` follows at street zoom, and becomes `follow`, which keeps the
 * user's zoom, once the map is there. `overview` fits the route.
 */
export type CameraMode = 'recentre' | 'follow' | 'overview' | 'free';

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
    (mode: CameraMode) => setState({mode, changedAt: clock.now()}),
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
