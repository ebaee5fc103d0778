import {assertNoForbiddenRecords} from '../invariants';
import type {WeightedItems} from '../Random';
import type {Operation} from '../Simulation';
import {ORDER_OPERATIONS} from './orderOperations';
import {REGISTRATION_OPERATIONS} from './registrationOperations';
import {SUPERVISOR_OPERATIONS} from './supervisorOperations';
import {driveVehicle, TRACK_OPERATIONS} from './trackOperations';

const APP_OPERATION_SHARE = 0.7;

const APP_OPERATIONS: WeightedItems<Operation> = [
  ...REGISTRATION_OPERATIONS,
  ...TRACK_OPERATIONS,
  ...ORDER_OPERATIONS,
  [4, (_simulation, phone) => phone.signOut()],
];

/** These happen whether or not the app runs. */
const EXTERNAL_OPERATIONS: WeightedItems<Operation> = [
  ...SUPERVISOR_OPERATIONS,
  [40, driveVehicle],
  [14, ({random}, phone) => phone.network.setOnline(random.getBoolean(0.7))],
  [12, ({random}, phone) => phone.disk.setFull(random.getBoolean(0.2))],
  [4, (_simulation, phone) => phone.terminateApp()],
  [8, ({random}, phone) => phone.scheduleKill(random.getInteger(1, 40))],
];

export const runRandomOperation: Operation = async (simulation, phone) => {
  const {random} = simulation;
  if (!random.getBoolean(APP_OPERATION_SHARE)) {
    await random.pickWeighted(EXTERNAL_OPERATIONS)(simulation, phone);
    return;
  }
  await phone.openApp();
  if (phone.hasSession()) {
    await phone.runAction(async () => {
      await assertNoForbiddenRecords(simulation, phone);
      await random.pickWeighted(APP_OPERATIONS)(simulation, phone);
    });
  }
};
