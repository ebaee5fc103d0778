import type {AppContext} from '../contexts';
import {RoadDatabase} from '../database/RoadDatabase';
import type {MapServices} from '../map/createMapServices';
import {PositionService} from '../position/PositionService';
import {RoadSearch} from '../search/RoadSearch';
import {RoadDataService} from './RoadDataService';
import {RoadNetwork} from './RoadNetwork';

export interface RoadServices {
  data: RoadDataService;
  network: RoadNetwork;
  position: PositionService;
  search: RoadSearch;
  start(): Promise<void>;
}

export function createRoadServices(
  context: AppContext,
  {tiles}: MapServices,
): RoadServices {
  const database = new RoadDatabase(context.device);
  const network = new RoadNetwork(database, context.changes);
  const data = new RoadDataService({...context, database, tiles});
  return {
    data,
    network,
    position: new PositionService(context.device, network),
    search: new RoadSearch(database, network),
    start: () => data.openStorage(),
  };
}
