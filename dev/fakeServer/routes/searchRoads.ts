import {getDistanceM} from '../../../models/geometry';
import {locateReference} from '../../../models/referencePosition';
import {parseReferenceQuery} from '../../../models/referenceQuery';
import {findCandidates} from '../../../models/roadMatching';
import {isSameRoad} from '../../../models/roadReference';
import type {RoadSegment} from '../../../models/roadSegment';
import {
  buildReferenceResult,
  buildRoadResult,
  rankSearchResults,
  type SearchRequest,
  type SearchResult,
} from '../../../models/searchResult';
import {foldSearchText, getSearchWords} from '../../../models/searchText';
import type {Schemas} from '../../../services/api/types';
import type {FakeRoadData} from '../FakeRoadData';
import {getE6Coordinate} from '../roadFixture';

function findResults(
  allSegments: RoadSegment[],
  request: SearchRequest,
): SearchResult[] {
  const origin = request.origin ?? getE6Coordinate(0);
  const segments = findCandidates(allSegments, origin, Infinity).map(
    ({segment}) => segment,
  );
  const query = parseReferenceQuery(request.text);
  if (!query) {
    const words = getSearchWords(request.text);
    return segments
      .filter(
        ({roadName}) =>
          words.length > 0 &&
          words.every(word => foldSearchText(roadName).includes(word)),
      )
      .map(segment => buildRoadResult('roadName', segment, origin));
  }
  if (query.section === null) {
    return segments
      .filter(segment =>
        isSameRoad(segment, {
          ...query,
          municipality: query.municipality ?? segment.municipality,
        }),
      )
      .map(segment => buildRoadResult('road', segment, origin));
  }
  return locateReference(segments, query).map(buildReferenceResult);
}

export function searchRoads(
  roads: FakeRoadData,
  request: SearchRequest,
): Schemas['SearchResult'][] {
  const {origin} = request;
  const municipalities = roads.listAreas().flatMap(area => area.municipalities);
  const results = findResults(roads.listSegments(), request);
  return rankSearchResults(results, origin).map(result => ({
    ...result,
    municipalityName:
      municipalities.find(({number}) => number === result.municipality)?.name ??
      '',
    distanceM: origin && Math.round(getDistanceM(origin, result)),
  }));
}
