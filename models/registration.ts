import {z} from 'zod';
import type {Authorship} from './authorship';
import type {DateRange} from './dateRange';
import {LIMITS} from './limits';
import type {SyncState} from './outbox';
import type {BoundingBox} from './position';
import {recordLocationSchema} from './recordLocation';
import type {LanguageCode} from './settings';
import {buildTextSchema} from './userText';

export const REGISTRATION_TYPES = [
  'condition',
  'damage',
  'deviation',
  'work_performed',
] as const;

/** The form shows the registrations within this distance, to prevent duplicates. */
export const NEARBY_RADIUS_M = 50;

export type RegistrationType = (typeof REGISTRATION_TYPES)[number];

export type CategoryNames = Record<LanguageCode, string>;

export const registrationSchema = z.object({
  type: z.enum(REGISTRATION_TYPES),
  /** A category's `key`, or empty. */
  category: z.string().max(LIMITS.categoryMaxLength),
  comment: buildTextSchema(LIMITS.commentMaxLength),
  location: recordLocationSchema,
  projectId: z.string().nullable(),
  objectId: z.string().nullable(),
  workOrderId: z.string().nullable(),
});

export type RegistrationFields = z.infer<typeof registrationSchema>;

/** The work order that a supervisor made from a finding. Only the server sets it. */
export interface FollowUp {
  workOrderId: string;
  title: string;
  resolvedAt: number | null;
}

export interface RegistrationRecord extends RegistrationFields, Authorship {
  id: string;
  followUp: FollowUp | null;
}

/** A record with everything that a list row or a marker shows. */
export interface Registration extends RegistrationRecord {
  categoryNames: CategoryNames | null;
  firstPhotoId: string | null;
  photoCount: number;
  /** `synced` only when its photos are uploaded too. */
  syncState: SyncState;
}

export interface RegistrationFilter {
  projectId?: string | null;
  objectId?: string | null;
  workOrderId?: string | null;
  followUpOrderId?: string | null;
  createdBy?: string | null;
  type?: RegistrationType | null;
  dateRange?: DateRange | null;
  bounds?: BoundingBox | null;
}
