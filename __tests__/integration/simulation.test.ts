import {MINUTE_MS} from '../../utils/time';
import {listSeeds, runSimulation} from '../simulation/runSimulation';

test.each(listSeeds(2))(
  'the sync invariants hold on Django for seed %d',
  seed => runSimulation(seed),
  3 * MINUTE_MS,
);
