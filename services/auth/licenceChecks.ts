import type {AxiosRequestConfig} from 'axios';
import type {LicenceCheck} from '../../models/licence';
import type {Schemas} from '../api/types';
import type {AppContext} from '../contexts';
import {readJson, writeJson} from '../storedJson';

function getStorageKey(userId: string): string {
  return `licence:${userId}`;
}

export async function fetchLicenceCheck(
  {api, device}: AppContext,
  config?: AxiosRequestConfig,
): Promise<LicenceCheck> {
  const licence = await api.post<Schemas['Licence']>(
    '/licence/check',
    {},
    config,
  );
  return {
    status: licence.status,
    reason: licence.reason,
    validUntil: licence.validUntil ? Date.parse(licence.validUntil) : null,
    checkedAt: device.clock.now(),
  };
}

export function loadLicenceCheck(
  {device}: AppContext,
  userId: string,
): Promise<LicenceCheck | null> {
  return readJson(device.keyValueStore, getStorageKey(userId));
}

export function saveLicenceCheck(
  {device}: AppContext,
  userId: string,
  check: LicenceCheck,
): Promise<void> {
  return writeJson(device.keyValueStore, getStorageKey(userId), check);
}
