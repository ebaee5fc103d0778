import type {Coordinate} from '../../models/position';
import type {RecordLocation} from '../../models/recordLocation';
import type {
  RegistrationDraft,
  ValidRegistrationDraft,
} from '../../models/registrationDraft';
import type {Capture} from '../../services/photos/PhotoCapture';
import {locatePin} from '../../services/registrations/locatePin';
import type {AppThunk} from '../createStore';
import {reportError, runUserOperation} from './noticeActions';

/** Saving a done entry can also start or complete its work order. */
export function saveRegistration(
  draft: ValidRegistrationDraft,
): AppThunk<boolean> {
  return runUserOperation(
    ({workOrders}) => workOrders.orders.saveRegistration(draft),
    t => t('registrations.saved'),
  );
}

/** Deleting a done entry can also return its work order to in progress. */
export function deleteRegistration(id: string): AppThunk<boolean> {
  return runUserOperation(
    ({workOrders}) => workOrders.orders.deleteRegistration(id),
    t => t('registrations.deleted'),
  );
}

export function createPhotoDraft(
  capture: Capture,
): AppThunk<RegistrationDraft | null> {
  return async (dispatch, _getState, services) => {
    const {drafts} = services.getUserServices().registrations;
    try {
      return await drafts.createPhotoDraft(capture);
    } catch (error) {
      await dispatch(reportError(error));
      return null;
    }
  };
}

/** Runs on each keystroke, so a failure is the result and not a notice. */
export function saveDraft(draft: RegistrationDraft): AppThunk<boolean> {
  return (_dispatch, _getState, services) =>
    services
      .getUserServices()
      .registrations.drafts.saveDraft(draft)
      .then(
        () => true,
        () => false,
      );
}

export function keepDraft(draft: RegistrationDraft): AppThunk<boolean> {
  return runUserOperation(({registrations}) =>
    registrations.drafts.saveDraft(draft),
  );
}

export function discardDraft(draft: RegistrationDraft): AppThunk<boolean> {
  return runUserOperation(({registrations}) =>
    registrations.drafts.discardDraft(draft),
  );
}

export function findPinLocation(
  coordinate: Coordinate,
): AppThunk<RecordLocation> {
  return (_dispatch, _getState, {roads}) =>
    locatePin(roads.network, coordinate);
}
