import type {i18n as Translator} from 'i18next';
import {formatCoordinate} from '../models/geometry';
import {buildPhotoStamp, type PhotoStamp} from '../models/photoStamp';
import type {RecordLocation} from '../models/recordLocation';
import type {CategoryNames, Registration} from '../models/registration';

export function getCategoryName(
  translator: Translator,
  names: CategoryNames,
): string {
  return translator.language === 'nb' ? names.nb : names.en;
}

/** The category's name, or else the type's. */
export function getRegistrationTitle(
  translator: Translator,
  {type, categoryNames}: Pick<Registration, 'type' | 'categoryNames'>,
): string {
  return categoryNames
    ? getCategoryName(translator, categoryNames)
    : translator.t(`registrations.types.${type}`);
}

/** The road reference, or else the coordinates. */
export function getLocationLabel(location: RecordLocation): string {
  return location.roadRef?.label ?? formatCoordinate(location);
}

export function getPhotoStamp(
  translator: Translator,
  location: RecordLocation | null,
  time: number,
): PhotoStamp {
  return buildPhotoStamp(location, time, {
    reference: translator.t('photos.stamp.noReference'),
    coordinates: translator.t('photos.stamp.noPosition'),
  });
}
