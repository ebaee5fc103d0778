import type {Coordinate} from '../../models/position';
import type {ProjectFields} from '../../models/project';
import {findSuggestedProject} from '../../services/database/repositories/projectRepository';
import type {ProjectService} from '../../services/projects/ProjectService';
import type {AppThunk} from '../createStore';
import {showToast} from '../slices/noticeSlice';
import {runOperation} from './noticeActions';

function runProjectOperation(
  operation: (projects: ProjectService) => Promise<void>,
  outcome: 'saved' | 'deleted',
): AppThunk<boolean> {
  return async (dispatch, _getState, {translator}) => {
    const isDone = await dispatch(
      runOperation(services =>
        operation(services.getUserServices().registrations.projects),
      ),
    );
    if (isDone) {
      dispatch(showToast(translator.t(`projects.${outcome}`)));
    }
    return isDone;
  };
}

export function saveProject(
  id: string,
  fields: ProjectFields,
): AppThunk<boolean> {
  return runProjectOperation(
    projects => projects.saveProject(id, fields),
    'saved',
  );
}

export function deleteProject(id: string): AppThunk<boolean> {
  return runProjectOperation(projects => projects.deleteProject(id), 'deleted');
}

export function findSuggestedProjectId(
  coordinate: Coordinate,
): AppThunk<string | null> {
  return async (_dispatch, _getState, services) => {
    const {database} = services.getUserServices();
    return (await findSuggestedProject(database, coordinate))?.id ?? null;
  };
}
