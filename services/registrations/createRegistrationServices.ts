import type {UserContext} from '../contexts';
import {PhotoCapture} from '../photos/PhotoCapture';
import {PhotoFiles} from '../photos/PhotoFiles';
import {PhotoService} from '../photos/PhotoService';
import {uploadPhoto} from '../photos/uploadPhoto';
import {ProjectService} from '../projects/ProjectService';
import type {SyncHandlers} from '../sync/syncTypes';
import {DraftService} from './DraftService';
import {REGISTRATION_PULL_SOURCES} from './pullSources';
import {RegistrationService} from './RegistrationService';

export interface RegistrationServices extends SyncHandlers {
  records: RegistrationService;
  drafts: DraftService;
  projects: ProjectService;
  photos: PhotoService;
  photoFiles: PhotoFiles;
  photoCapture: PhotoCapture;
  start(): Promise<void>;
}

export function createRegistrationServices(
  context: UserContext,
): RegistrationServices {
  const photoFiles = new PhotoFiles(context);
  return {
    records: new RegistrationService(context, photoFiles),
    drafts: new DraftService(context, photoFiles),
    projects: new ProjectService(context),
    photos: new PhotoService(context, photoFiles),
    photoFiles,
    photoCapture: new PhotoCapture(context, photoFiles),
    uploaders: {photo: (item, signal) => uploadPhoto(context, item, signal)},
    pullSources: REGISTRATION_PULL_SOURCES,
    async start() {
      // Not awaited: listing thousands of files must not delay the first screen.
      photoFiles.cleanDirectories();
    },
  };
}
