import type {CapturedPhoto} from '../../models/photo';
import type {RecordLocation} from '../../models/recordLocation';
import type {DraftSource} from '../../models/registrationDraft';

/** A screen with a `requestId` sends its result to the screen that opened it. */
export type RegistrationParams = {
  StampedCamera: {requestId: string} | undefined;
  PhotoViewer: {photos: CapturedPhoto[]; initialIndex: number};
  RegistrationForm: DraftSource | undefined;
  RegistrationDetail: {registrationId: string};
  LocationPicker: {
    requestId: string;
    location: RecordLocation | null;
    startsWithKeyboard?: boolean;
  };
  Projects: undefined;
  ProjectForm: {projectId: string} | undefined;
  ProjectDetail: {projectId: string};
  /** A null `projectId` shows the photos without a project. */
  ProjectPhotos: {projectId: string | null};
};
