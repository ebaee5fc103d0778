import type {Database} from '../../device/Database';
import {getBoundsCenter} from '../../models/geometry';
import {parseReferenceQuery} from '../../models/referenceQuery';
import {
  MAX_SEARCH_RESULT_COUNT,
  buildReferenceResult,
  buildRoadResult,
  rankSearchResults,
  type SearchRequest,
  type SearchResult,
} from '../../models/searchResult';
import {getSearchWords} from '../../models/searchText';
import {listDatasets} from '../database/repositories/roadDatasetRepository';
import {
  findNearestNamedSegments,
  findNearestRoadSegments,
  type NameTerm,
  type NearestSegmentOptions,
} from '../database/repositories/roadSegmentRepository';
import type {RoadArea} from '../roadData/roadDataApi';
import type {RoadNetwork} from '../roadData/RoadNetwork';

type Municipalities = RoadArea['municipalities'];

/** A word after the first may also start a municipality: "storgata bodø". */
function buildNameTerms(
  text: string,
  knownMunicipalities: Municipalities,
): NameTerm[] {
  return getSearchWords(text).map((word, index) => ({
    word,
    municipalities: (index === 0 ? [] : knownMunicipalities)
      .filter(({name}) =>
        getSearchWords(name).some(part => part.startsWith(word)),
      )
      .map(({number}) => number),
  }));
}

/** Finds references, roads and road names in the stored counties. */
export class RoadSearch {
  constructor(
    private readonly database: Database,
    private readonly network: RoadNetwork,
  ) {}

  async searchRoads({text, origin}: SearchRequest): Promise<SearchResult[]> {
    const datasets = await listDatasets(this.database, 'active');
    if (datasets.length === 0) {
      return [];
    }
    const municipalities = datasets.flatMap(({area}) => area.municipalities);
    const options = {
      origin: origin ?? getBoundsCenter(datasets[0].area.bounds),
      limit: MAX_SEARCH_RESULT_COUNT,
    };
    const results = [
      ...(await this.searchReferences(text, options)),
      ...(await this.searchNames(
        buildNameTerms(text, municipalities),
        options,
      )),
    ];
    return rankSearchResults(results, origin).map(result => ({
      ...result,
      municipalityName:
        municipalities.find(({number}) => number === result.municipality)
          ?.name ?? '',
    }));
  }

  private async searchReferences(
    text: string,
    options: NearestSegmentOptions,
  ): Promise<SearchResult[]> {
    const query = parseReferenceQuery(text);
    if (query?.section === null) {
      const segments = await findNearestRoadSegments(
        this.database,
        query,
        options,
      );
      return segments.map(segment =>
        buildRoadResult('road', segment, options.origin),
      );
    }
    const positions = await this.network.resolveReference(text, options.origin);
    return positions.map(buildReferenceResult);
  }

  private async searchNames(
    terms: NameTerm[],
    options: NearestSegmentOptions,
  ): Promise<SearchResult[]> {
    if (terms.length === 0) {
      return [];
    }
    const segments = await findNearestNamedSegments(
      this.database,
      terms,
      options,
    );
    return segments.map(segment =>
      buildRoadResult('roadName', segment, options.origin),
    );
  }
}
