import {useSyncExternalStore} from 'react';
import type {ControlState} from '../controlState';
import type {PreviewControls} from '../phone/PreviewControls';

export interface ControlsProps {
  controls: PreviewControls;
}

export function useControlState({state}: PreviewControls): ControlState {
  return useSyncExternalStore(state.subscribe, state.get);
}
