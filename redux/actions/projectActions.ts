import type {Coordinate} from '../../models/position';
import type {ProjectFields} from '../../models/project';
import {findSuggestedProject} from '../../services/database/repositories/projectRepository';
import type {AppThunk} from '../createStore';
import {runUserOperation} from './noticeActions';

export function saveProject(
  id: string,
  fields: ProjectFields,
): AppThunk<boolean> {
  return runUserOperation(
    ({registrations}) => registrations.projects.saveProject(id, fields),
    t => t('projects.saved'),
  );
}

export function deleteProject(id: string): AppThunk<boolean> {
  return runUserOperation(
    ({registrations}) => registrations.projects.deleteProject(id),
    t => t('projects.deleted'),
  );
}

export function findSuggestedProjectId(
  coordinate: Coordinate,
): AppThunk<string | null> {
  return async (_dispatch, _getState, services) => {
    const {database} = services.getUserServices();
    return (await findSuggestedProject(database, coordinate))?.id ?? null;
  };
}
