import {z} from 'zod';
import {
  getFreshFix,
  getFreshReference,
  type PositionState,
} from './positionState';
import type {RoadReference} from './roadReference';

export const coordinateSchema = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
});

export const recordLocationSchema = coordinateSchema.extend({
  /** Null for a pin or a typed reference. */
  accuracyM: z.number().min(0).nullable(),
  roadRef: z.custom<RoadReference>().nullable(),
});

/** Where a record was made. It is never matched again against newer road data. */
export type RecordLocation = z.infer<typeof recordLocationSchema>;

/** Null unless the fix is fresh and valid. iOS marks an invalid one with `accuracyM` < 0. */
export function getFreshLocation(state: PositionState): RecordLocation | null {
  const location = {...getFreshFix(state), roadRef: getFreshReference(state)};
  return recordLocationSchema.safeParse(location).data ?? null;
}
