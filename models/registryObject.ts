import {getDistanceM} from './geometry';
import type {Coordinate} from './position';

/** The kinds that have a translated name. Any other kind is free text. */
export const OBJECT_KINDS = [
  'guardrail',
  'shelter',
  'bridge',
  'wall',
  'tunnel',
  'culvert',
  'ditch',
  'manhole',
  'lighting_point',
  'sign_point',
  'sign_plate',
] as const;

const ON_SITE_RADIUS_M = 100;

export type ObjectKind = (typeof OBJECT_KINDS)[number];

/** What a list row shows of an object. */
export interface ObjectSummary extends Coordinate {
  id: string;
  kind: string;
  name: string;
  /** A label, or a range such as `RV13 S47D1 m10–250`. */
  roadRef: string | null;
}

export interface RegistryObject extends ObjectSummary {
  /** The id in NVDB or in the imported file, or empty. */
  externalId: string;
  attributes: Record<string, string>;
  /** The time of its most recent done entry. */
  lastWorkAt: number | null;
}

export interface ObjectFilter {
  /** Each word must start a word of the name, kind, reference or external id. */
  text?: string;
  kind?: string | null;
  workOrderId?: string;
}

export interface NearestOptions {
  /** Without an origin, the order is by name. */
  origin: Coordinate | null;
  limit: number;
}

export interface KindCount {
  kind: string;
  objectCount: number;
}

export function isKnownKind(kind: string): kind is ObjectKind {
  return OBJECT_KINDS.some(knownKind => knownKind === kind);
}

/** Whether a GPS `position` is close enough to describe work on `object`. */
export function isOnSite(position: Coordinate, object: Coordinate): boolean {
  return getDistanceM(position, object) <= ON_SITE_RADIUS_M;
}
