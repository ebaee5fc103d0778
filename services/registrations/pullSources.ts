import type {FollowUp} from '../../models/registration';
import {parseOptionalTime} from '../../utils/time';
import type {Schemas} from '../api/types';
import {
  buildCategoryDelete,
  buildCategoryUpsert,
} from '../database/repositories/categoryRepository';
import {buildPhotoRow} from '../database/repositories/photoRepository';
import {buildProjectRow} from '../database/repositories/projectRepository';
import {buildRegistrationRow} from '../database/repositories/registrationRepository';
import type {SqlRow} from '../database/sqlBuilders';
import {buildPulledDelete, buildPulledUpsert} from '../database/syncSql';
import type {PullSource} from '../sync/syncTypes';

/** `name` is the topic, the route and the table. */
function createRecordSource<Item>(
  name: 'projects' | 'registrations' | 'photos',
  buildRow: (item: Item) => SqlRow & {id: string},
): PullSource<Item> {
  return {
    topic: name,
    path: `/${name}`,
    buildStatements: (items, removedIds) => [
      ...items.map(item => buildPulledUpsert(name, buildRow(item))),
      ...removedIds.map(id => buildPulledDelete(name, id)),
    ],
  };
}

function parseFollowUp({resolvedAt, ...order}: Schemas['FollowUp']): FollowUp {
  return {...order, resolvedAt: parseOptionalTime(resolvedAt)};
}

const categorySource: PullSource<Schemas['Category']> = {
  topic: 'categories',
  path: '/categories',
  buildStatements: (items, removedIds) => [
    ...items.map(buildCategoryUpsert),
    ...removedIds.map(buildCategoryDelete),
  ],
};

export const REGISTRATION_PULL_SOURCES: PullSource[] = [
  categorySource,
  createRecordSource('projects', (item: Schemas['Project']) =>
    buildProjectRow({
      ...item,
      center: {lat: item.centerLat, lon: item.centerLon},
      createdAt: Date.parse(item.createdAt),
    }),
  ),
  createRecordSource('registrations', (item: Schemas['Registration']) =>
    buildRegistrationRow({
      ...item,
      location: item,
      followUp: item.followUp && parseFollowUp(item.followUp),
      createdAt: Date.parse(item.createdAt),
    }),
  ),
  createRecordSource('photos', (item: Schemas['Photo']) =>
    buildPhotoRow({...item, takenAt: Date.parse(item.takenAt)}),
  ),
];
