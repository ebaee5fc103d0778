import {z} from 'zod';
import {MINUTE_MS, SECOND_MS} from '../utils/time';
import {getDistanceM} from './geometry';
import {LIMITS} from './limits';
import type {SyncState} from './outbox';
import type {Fix} from './position';
import {buildTextSchema} from './userText';

export const TRACK_ACTIVITIES = [
  'ploughing',
  'salting',
  'sanding',
  'inspection',
  'mowing',
  'sweeping',
  'transport',
  'other',
] as const;

export const KMH_PER_MPS = 3.6;

const MAX_POINT_INTERVAL_MS = MINUTE_MS;

/** What the driver chooses before Start. */
export const trackSetupSchema = z.object({
  name: buildTextSchema(LIMITS.trackNameMaxLength, 1),
  workOrderId: z.string().nullable(),
  maintenanceRouteId: z.string().nullable(),
  activity: z.enum(TRACK_ACTIVITIES),
  vehicleName: buildTextSchema(LIMITS.trackNameMaxLength),
});

export type TrackSetup = z.infer<typeof trackSetupSchema>;

export type TrackActivity = TrackSetup['activity'];

/** The part of a setup that says where the work is. */
export type TrackStretch = Omit<TrackSetup, 'activity' | 'vehicleName'>;

/** An `interrupted` track was never stopped, as when its phone broke. */
export type TrackState = 'recording' | 'interrupted' | 'stopped' | 'synced';

export interface TrackTotals {
  pointCount: number;
  /** Includes `gapDistanceM`. */
  distanceM: number;
  gapCount: number;
  gapDistanceM: number;
  maxSpeedMps: number;
  lastPointAt: number | null;
}

export interface TrackRecord extends TrackSetup, TrackTotals {
  id: string;
  projectId: string | null;
  state: TrackState;
  startedAt: number;
  stoppedAt: number | null;
  createdBy: string;
  createdByName: string;
}

export interface Track extends TrackRecord {
  syncState: SyncState;
}

type TrackPosition = Omit<Fix, 'headingDeg'>;

export interface TrackPoint extends TrackPosition {
  /** Counts from 0. */
  seq: number;
  /** The label at capture. */
  roadRef: string | null;
}

export const EMPTY_TOTALS: TrackTotals = {
  pointCount: 0,
  distanceM: 0,
  gapCount: 0,
  gapDistanceM: 0,
  maxSpeedMps: 0,
  lastPointAt: null,
};

/** A stretch that is named after `order`, or an unnamed one. */
export function buildOrderStretch(
  order: {id: string; title: string} | null,
): TrackStretch {
  const characters = Array.from(order?.title ?? '');
  return {
    name: characters.slice(0, LIMITS.trackNameMaxLength).join(''),
    workOrderId: order?.id ?? null,
    maintenanceRouteId: null,
  };
}

export function isGap(previous: TrackPosition, point: TrackPosition): boolean {
  return point.recordedAt - previous.recordedAt > MAX_POINT_INTERVAL_MS;
}

export function addToTotals(
  totals: TrackTotals,
  previous: TrackPosition | undefined,
  point: TrackPosition,
): TrackTotals {
  const stepM = previous ? getDistanceM(previous, point) : 0;
  const endsGap = !!previous && isGap(previous, point);
  return {
    pointCount: totals.pointCount + 1,
    distanceM: totals.distanceM + stepM,
    gapCount: totals.gapCount + (endsGap ? 1 : 0),
    gapDistanceM: totals.gapDistanceM + (endsGap ? stepM : 0),
    maxSpeedMps: Math.max(totals.maxSpeedMps, point.speedMps ?? 0),
    lastPointAt: point.recordedAt,
  };
}

export function hasReachedPointLimit({pointCount}: TrackTotals): boolean {
  return pointCount >= LIMITS.pointsPerTrack;
}

/** The time of Stop, or else the latest time that is known to be recorded. */
export function getEndTime(track: TrackRecord): number {
  return track.stoppedAt ?? track.lastPointAt ?? track.startedAt;
}

export function getDurationMs(track: TrackRecord): number {
  return getEndTime(track) - track.startedAt;
}

export function getAverageSpeedMps(track: TrackRecord): number {
  const durationS = getDurationMs(track) / SECOND_MS;
  return durationS > 0 ? track.distanceM / durationS : 0;
}
