import type {CameraHandle} from '../../device/CameraView';
import {LIMITS} from '../../models/limits';
import type {CapturedPhoto} from '../../models/photo';
import {findProject} from '../../services/database/repositories/projectRepository';
import type {Capture} from '../../services/photos/PhotoCapture';
import {PhotoError} from '../../services/photos/PhotoError';
import type {RegistrationServices} from '../../services/registrations/createRegistrationServices';
import type {AppThunk} from '../createStore';
import {showNotice, showToast} from '../slices/noticeSlice';
import {reportError} from './noticeActions';

function reportPhotoError(error: unknown): AppThunk {
  if (!(error instanceof PhotoError)) {
    return reportError(error);
  }
  return async (dispatch, _getState, {translator}) => {
    const title = translator.t(`photos.errors.${error.reason}.title`);
    const message = translator.t(`photos.errors.${error.reason}.message`, {
      megabytes: LIMITS.photoMaxBytes / 1e6,
      megapixels: LIMITS.photoMaxPixels / 1e6,
      maxCount: LIMITS.photosPerRegistration,
    });
    dispatch(showNotice({tone: 'error', title, message}));
  };
}

/** Like `runOperation`, but it also explains a `PhotoError` and confirms success. */
export function runPhotoOperation(
  operation: (services: RegistrationServices) => Promise<unknown>,
  confirmation: string,
): AppThunk<boolean> {
  return async (dispatch, _getState, services) => {
    try {
      await operation(services.getUserServices().registrations);
    } catch (error) {
      await dispatch(reportPhotoError(error));
      return false;
    }
    dispatch(showToast(confirmation));
    return true;
  };
}

export function takeStampedPhoto(
  camera: CameraHandle,
): AppThunk<Capture | null> {
  return async (dispatch, _getState, services) => {
    const {photoCapture} = services.getUserServices().registrations;
    try {
      return await photoCapture.takeStampedPhoto(camera);
    } catch (error) {
      await dispatch(reportPhotoError(error));
      return null;
    }
  };
}

export function pickGalleryPhotos(maxCount: number): AppThunk<CapturedPhoto[]> {
  return async (dispatch, _getState, services) => {
    const {photoCapture} = services.getUserServices().registrations;
    const {photos, errors} = await photoCapture
      .importFromGallery(maxCount)
      .catch(error => ({photos: [], errors: [error]}));
    if (errors.length > 0) {
      await dispatch(reportPhotoError(errors[0]));
    }
    return photos;
  };
}

/** Removes the files of a photo that has no row. */
export function discardPhoto(photoId: string): AppThunk {
  return (_dispatch, _getState, services) =>
    services.getUserServices().registrations.photoFiles.removePhotos([photoId]);
}

export function addPhotoToRegistration(
  photo: CapturedPhoto,
  registrationId: string,
): AppThunk<boolean> {
  return (dispatch, _getState, {translator}) =>
    dispatch(
      runPhotoOperation(
        ({photos}) => photos.addToRegistration(photo, registrationId),
        translator.t('photos.attach.added'),
      ),
    );
}

export function addPhotoToProject(
  photo: CapturedPhoto,
  projectId: string | null,
): AppThunk<boolean> {
  return async (dispatch, _getState, services) => {
    const {database, translator} = services.getUserServices();
    const project = projectId && (await findProject(database, projectId));
    const confirmation = project
      ? translator.t('photos.review.kept', {name: project.name})
      : translator.t('photos.review.keptWithoutProject');
    return dispatch(
      runPhotoOperation(
        ({photos}) => photos.addToProject(photo, projectId),
        confirmation,
      ),
    );
  };
}

export function deletePhoto(photoId: string): AppThunk<boolean> {
  return (dispatch, _getState, {translator}) =>
    dispatch(
      runPhotoOperation(
        ({photos}) => photos.deletePhoto(photoId),
        translator.t('photos.viewer.deleted'),
      ),
    );
}
