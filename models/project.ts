import {z} from 'zod';
import type {Authorship} from './authorship';
import {getDistanceM, sortByDistance} from './geometry';
import {LIMITS} from './limits';
import type {SyncState} from './outbox';
import type {Coordinate} from './position';
import {coordinateSchema} from './recordLocation';
import {buildTextSchema} from './userText';

export const DEFAULT_PROJECT_RADIUS_M = 500;

export const projectSchema = z.object({
  name: buildTextSchema(LIMITS.projectNameMaxLength, 1),
  center: coordinateSchema,
  radiusM: z.int().min(LIMITS.projectRadiusMinM).max(LIMITS.projectRadiusMaxM),
});

/** The radius is typed, possibly with spaces between the thousands. */
export const projectFormSchema = projectSchema.extend({
  center: coordinateSchema.nullable().pipe(coordinateSchema),
  radiusM: z
    .string()
    .regex(/^[\d\s]+$/)
    .transform(text => Number(text.replace(/\s/g, '')))
    .pipe(projectSchema.shape.radiusM),
});

export type ProjectFields = z.infer<typeof projectSchema>;

export interface Project extends ProjectFields, Authorship {
  id: string;
  syncState: SyncState;
}

/** The nearest project whose circle contains `coordinate`. */
export function suggestProject<Candidate extends ProjectFields>(
  projects: readonly Candidate[],
  coordinate: Coordinate,
): Candidate | null {
  const candidates = projects.filter(
    ({center, radiusM}) => getDistanceM(center, coordinate) <= radiusM,
  );
  return (
    sortByDistance(candidates, coordinate, ({center}) => center)[0] ?? null
  );
}
