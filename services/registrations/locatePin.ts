import type {Coordinate} from '../../models/position';
import type {RecordLocation} from '../../models/recordLocation';
import {getMatchedReference} from '../../models/roadMatching';
import type {RoadNetwork} from '../roadData/RoadNetwork';

/** Gives a point on the map the reference of the strictly nearest road. */
export async function locatePin(
  network: RoadNetwork,
  {lat, lon}: Coordinate,
): Promise<RecordLocation> {
  // With unreadable road data, the record still gets its coordinates.
  const roadRef = await network
    .findNearest({lat, lon})
    .then(getMatchedReference, () => null);
  return {lat, lon, accuracyM: null, roadRef};
}
