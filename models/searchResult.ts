import {sortByDistance} from './geometry';
import {projectOntoPath} from './path';
import type {Coordinate} from './position';
import type {OutOfRange, ReferencePosition} from './referencePosition';
import {formatRoad} from './roadReference';
import type {RoadSegment} from './roadSegment';

export const MAX_SEARCH_RESULT_COUNT = 20;

export type SearchResultKind =
  'reference' | 'road' | 'roadName' | 'object' | 'project';

export interface SearchRequest {
  text: string;
  origin: Coordinate | null;
}

export interface SearchResult extends Coordinate {
  kind: SearchResultKind;
  label: string;
  /** The id of an object or a project. */
  id: string | null;
  detail: string;
  municipality: number | null;
  municipalityName: string;
  outOfRange: OutOfRange | null;
}

export function buildSearchResult(
  fields: Coordinate &
    Pick<SearchResult, 'kind' | 'label'> &
    Partial<SearchResult>,
): SearchResult {
  return {
    id: null,
    detail: '',
    municipality: null,
    municipalityName: '',
    outOfRange: null,
    ...fields,
  };
}

export function buildReferenceResult({
  reference,
  coordinate,
  outOfRange,
}: ReferencePosition): SearchResult {
  return buildSearchResult({
    ...coordinate,
    kind: 'reference',
    label: reference.label,
    detail: reference.roadName,
    municipality: reference.municipality,
    outOfRange,
  });
}

/** A road by number or by name, at the point of `segment` nearest `origin`. */
export function buildRoadResult(
  kind: 'road' | 'roadName',
  segment: RoadSegment,
  origin: Coordinate,
): SearchResult {
  const roadLabel = formatRoad(segment);
  return buildSearchResult({
    ...projectOntoPath(segment.path, origin).coordinate,
    kind,
    label: kind === 'road' ? roadLabel : segment.roadName,
    detail: kind === 'road' ? segment.roadName : roadLabel,
    municipality: segment.municipality,
  });
}

/** Equal for the same result from the phone and from the server. */
export function getSearchResultKey(result: SearchResult): string {
  const municipality = result.kind === 'roadName' ? result.municipality : '';
  return [result.kind, result.id ?? result.label, municipality].join('|');
}

export function removeDuplicateResults(
  results: SearchResult[],
): SearchResult[] {
  const keys = results.map(getSearchResultKey);
  return results.filter((_, index) => keys.indexOf(keys[index]) === index);
}

function getRank({kind, outOfRange}: SearchResult): number {
  if (kind === 'reference' || kind === 'road') {
    return outOfRange ? 1 : 0;
  }
  return 2;
}

/** References come first, then the nearest. Of duplicates, the first is kept. */
export function rankSearchResults(
  results: SearchResult[],
  origin: Coordinate | null,
): SearchResult[] {
  return sortByDistance(removeDuplicateResults(results), origin, item => item)
    .sort((first, second) => getRank(first) - getRank(second))
    .slice(0, MAX_SEARCH_RESULT_COUNT);
}
