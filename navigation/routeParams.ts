import type {NavigatorScreenParams} from '@react-navigation/native';
import type {CapturedPhoto} from '../models/photo';
import type {RecordLocation} from '../models/recordLocation';
import type {DraftSource} from '../models/registrationDraft';
import type {TrackingScreenParams} from '../screens/tracking/TrackingScreen';

export type HomeTabParams = {
  Navigator: undefined;
  Register: undefined;
  Tracking: TrackingScreenParams | undefined;
  WorkOrders: undefined;
  Settings: undefined;
};

/** A screen with a `requestId` sends its result to the screen that opened it. */
export type RootStackParams = {
  SignIn: undefined;
  SignInAgain: undefined;
  LicenceBlocked: undefined;
  Home: NavigatorScreenParams<HomeTabParams> | undefined;
  DeviceAccess: undefined;
  FailedUploads: undefined;
  RoadData: undefined;
  Search: undefined;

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

  /** `edit` changes the choices for the next Start; `start` begins a track on a new stretch. */
  TrackSetup: {mode: 'edit' | 'start'; workOrderId?: string};
  TrackHistory: undefined;
  TrackDetail: {trackId: string};

  WorkOrderDetail: {workOrderId: string};
  DoneEntry: {workOrderId: string; objectId: string};
  CompleteOrder: {workOrderId: string};
  Registry: undefined;
  ObjectDetail: {objectId: string};
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParams {}
  }
}
