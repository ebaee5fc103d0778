import {getMetresPerDp, type MapCamera} from './mapCamera';

interface ScaleBar {
  lengthM: number;
  widthDp: number;
}

const MAX_WIDTH_DP = 100;

/** The longest bar of 1, 2 or 5 times a power of ten that fits. */
export function getScaleBar(camera: MapCamera): ScaleBar {
  const metresPerDp = getMetresPerDp(camera);
  const maxLengthM = metresPerDp * MAX_WIDTH_DP;
  const magnitude = 10 ** Math.floor(Math.log10(maxLengthM));
  const factor = [5, 2].find(value => value * magnitude <= maxLengthM) ?? 1;
  const lengthM = factor * magnitude;
  return {lengthM, widthDp: lengthM / metresPerDp};
}
