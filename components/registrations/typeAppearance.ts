import type {RegistrationType} from '../../models/registration';
import type {Tone} from '../common/theme';

export const APPEARANCE_BY_TYPE: Record<
  RegistrationType,
  {icon: string; tone: Tone}
> = {
  condition: {icon: 'eye', tone: 'info'},
  damage: {icon: 'alert', tone: 'error'},
  deviation: {icon: 'flag', tone: 'warning'},
  work_performed: {icon: 'check', tone: 'success'},
};
