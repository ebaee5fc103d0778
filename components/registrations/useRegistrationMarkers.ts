import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {getLocationLabel} from '../../locales/registrationTexts';
import type {MapMarker} from '../../models/mapOverlay';
import type {Registration} from '../../models/registration';
import {APPEARANCE_BY_TYPE} from './typeAppearance';

export type MarkedRegistration = Pick<Registration, 'id' | 'type' | 'location'>;

/** A marker's id is its registration's. */
export function useRegistrationMarkers(
  registrations: readonly MarkedRegistration[] | undefined,
): MapMarker[] {
  const {t} = useTranslation();
  return useMemo(
    () =>
      (registrations ?? []).map(({id, type, location}) => ({
        id,
        coordinate: {lat: location.lat, lon: location.lon},
        label: `${t(`registrations.types.${type}`)}, ${getLocationLabel(location)}`,
        ...APPEARANCE_BY_TYPE[type],
      })),
    [registrations, t],
  );
}
