import type {Settings} from '../../models/settings';
import type {AppThunk} from '../createStore';
import {runOperation} from './noticeActions';

export function updateSettings(fields: Partial<Settings>): AppThunk<boolean> {
  return runOperation(({settings}) => settings.updateSettings(fields));
}
