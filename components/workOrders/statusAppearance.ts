import type {WorkOrderStatus} from '../../models/workOrder';
import type {Tone} from '../common/theme';

export const APPEARANCE_BY_STATUS: Record<
  WorkOrderStatus,
  {icon: string; tone: Tone}
> = {
  assigned: {icon: 'clipboard-text-outline', tone: 'brand'},
  in_progress: {icon: 'progress-clock', tone: 'info'},
  completed: {icon: 'check', tone: 'success'},
};
