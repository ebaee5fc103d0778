import en from '../../locales/en/registry';
import nb from '../../locales/nb/registry';
import {getQuadkey} from '../../models/quadkey';
import {isKnownKind} from '../../models/registryObject';
import {foldSearchText} from '../../models/searchText';
import type {Schemas} from '../api/types';
import {
  buildWordDeletes,
  buildWordInserts,
} from '../database/repositories/objectWordRepository';
import {
  buildBulkDeletes,
  buildBulkUpserts,
  type SqlRow,
} from '../database/sqlBuilders';
import type {PullSource} from '../sync/syncTypes';

type PulledObject = Schemas['RegistryObject'];

/** A space precedes every word. The name is first, because lists sort by this text. */
function buildSearchText({
  name,
  kind,
  roadRef,
  externalId,
}: PulledObject): string {
  const kindNames = isKnownKind(kind)
    ? [en.kinds[kind], nb.kinds[kind]]
    : [kind];
  const words = foldSearchText(
    [name, ...kindNames, roadRef, externalId].join(' '),
  ).split(' ');
  return ` ${[...new Set(words)].join(' ')}`;
}

function buildObjectRow(object: PulledObject): SqlRow {
  return {
    id: object.id,
    kind: object.kind,
    name: object.name,
    lat: object.lat,
    lon: object.lon,
    quadkey: getQuadkey(object),
    road_ref: object.roadRef,
    search_text: buildSearchText(object),
    external_id: object.externalId,
    attributes: JSON.stringify(object.attributes),
  };
}

export const objectPullSource: PullSource<PulledObject> = {
  topic: 'objects',
  path: '/objects',
  buildStatements(items, removedIds) {
    const ids = items.map(object => object.id);
    return [
      ...buildWordDeletes([...ids, ...removedIds]),
      ...buildBulkUpserts('objects', items.map(buildObjectRow)),
      ...buildBulkDeletes('objects', 'id', removedIds),
      ...buildWordInserts(ids),
    ];
  },
};
