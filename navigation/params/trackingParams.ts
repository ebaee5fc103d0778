import type {TrackingScreenParams} from '../../screens/tracking/TrackingScreen';

export type TrackingTabParams = TrackingScreenParams | undefined;

export type TrackingParams = {
  /** `edit` changes the choices for the next Start; `start` begins a track on a new stretch. */
  TrackSetup: {mode: 'edit' | 'start'; workOrderId?: string};
  TrackHistory: undefined;
  TrackDetail: {trackId: string};
};
