import type {TrackActivity} from '../../models/track';

export const ICON_BY_ACTIVITY: Record<TrackActivity, string> = {
  ploughing: 'snowflake',
  salting: 'shaker-outline',
  sanding: 'grain',
  inspection: 'clipboard-search-outline',
  mowing: 'grass',
  sweeping: 'broom',
  transport: 'truck-outline',
  other: 'dots-horizontal',
};
