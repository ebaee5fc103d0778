import {z} from 'zod';
import type {CapturedPhoto} from './photo';
import type {Coordinate} from './position';
import {recordLocationSchema} from './recordLocation';
import {registrationSchema} from './registration';

export const registrationDraftSchema = registrationSchema.extend({
  /** The id of the registration, also before its first save. */
  id: z.string(),
  isNew: z.boolean(),
  location: recordLocationSchema.nullable().pipe(recordLocationSchema),
  /** Until the user chooses, the project follows the location. */
  isProjectChosen: z.boolean(),
  // Differences, so that saving an old draft keeps photos added elsewhere.
  addedPhotos: z.array(z.custom<CapturedPhoto>()),
  removedPhotoIds: z.array(z.string()),
});

/** The values of the registration form. They need not be valid. */
export type RegistrationDraft = z.input<typeof registrationDraftSchema>;

export type ValidRegistrationDraft = z.output<typeof registrationDraftSchema>;

export interface StoredDraft {
  draft: RegistrationDraft;
  savedAt: number;
}

/** What the form opens with. Without a position, it takes the current one. */
export interface DraftSource {
  /** A saved registration, or a stored draft. */
  registrationId?: string;
  /** A point on the map, which is matched to the nearest road. */
  coordinate?: Coordinate;
  objectId?: string;
  /** The draft that the camera has just stored for its photo. */
  photoDraft?: RegistrationDraft;
}

type PhotoChanges = Pick<RegistrationDraft, 'addedPhotos' | 'removedPhotoIds'>;

function excludePhotos(
  photos: CapturedPhoto[],
  excluded: CapturedPhoto[],
): CapturedPhoto[] {
  return photos.filter(photo => !excluded.some(({id}) => id === photo.id));
}

/** The photos that the registration will have when the draft is saved. */
export function getDraftPhotos(
  savedPhotos: CapturedPhoto[],
  {addedPhotos, removedPhotoIds}: PhotoChanges,
): CapturedPhoto[] {
  return [
    ...savedPhotos.filter(({id}) => !removedPhotoIds.includes(id)),
    ...excludePhotos(addedPhotos, savedPhotos),
  ];
}

export function getPhotoChanges(
  savedPhotos: CapturedPhoto[],
  photos: CapturedPhoto[],
): PhotoChanges {
  return {
    addedPhotos: excludePhotos(photos, savedPhotos),
    removedPhotoIds: excludePhotos(savedPhotos, photos).map(({id}) => id),
  };
}
