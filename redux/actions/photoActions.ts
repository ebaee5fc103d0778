import type {CameraHandle} from '../../device/CameraView';
import type {CapturedPhoto} from '../../models/photo';
import type {Project} from '../../models/project';
import type {Capture} from '../../services/photos/PhotoCapture';
import type {AppThunk} from '../createStore';
import {reportError, runUserOperation} from './noticeActions';

export function takeStampedPhoto(
  camera: CameraHandle,
): AppThunk<Capture | null> {
  return async (dispatch, _getState, services) => {
    const {photoCapture} = services.getUserServices().registrations;
    try {
      return await photoCapture.takeStampedPhoto(camera);
    } catch (error) {
      await dispatch(reportError(error));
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
      await dispatch(reportError(errors[0]));
    }
    return photos;
  };
}

export function addPhotoToRegistration(
  photo: CapturedPhoto,
  registrationId: string,
): AppThunk<boolean> {
  return runUserOperation(
    ({registrations}) =>
      registrations.photos.addToRegistration(photo, registrationId),
    t => t('photos.attach.added'),
  );
}

export function addPhotoToProject(
  photo: CapturedPhoto,
  project: Project | undefined,
): AppThunk<boolean> {
  return runUserOperation(
    ({registrations}) =>
      registrations.photos.addToProject(photo, project?.id ?? null),
    t =>
      project
        ? t('photos.review.kept', {name: project.name})
        : t('photos.review.keptWithoutProject'),
  );
}

export function deletePhoto(photoId: string): AppThunk<boolean> {
  return runUserOperation(
    ({registrations}) => registrations.photos.deletePhoto(photoId),
    t => t('photos.viewer.deleted'),
  );
}
