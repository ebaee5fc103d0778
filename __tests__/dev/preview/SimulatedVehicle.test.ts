import {getE6Coordinate} from '../../../dev/fakeServer/roadFixture';
import {SimulatedVehicle} from '../../../dev/preview/drive/SimulatedVehicle';
import {getMatchedReference} from '../../../models/roadMatching';
import {launchAppWithRoadData} from '../../support/roadData';

async function createVehicle() {
  const {services} = await launchAppWithRoadData();
  const {network} = services.roads;
  const vehicle = new SimulatedVehicle((bounds, options) =>
    network.findSegmentsInBounds(bounds, options),
  );
  const getReference = async () =>
    getMatchedReference(await network.findNearest(vehicle.position!));
  return {vehicle, getReference};
}

test('starts on a stored road', async () => {
  const {vehicle, getReference} = await createVehicle();

  await vehicle.moveToStart();

  expect(await getReference()).toMatchObject({distanceM: 0});
});

test('follows the main road across segments and junctions', async () => {
  const {vehicle, getReference} = await createVehicle();
  await vehicle.moveTo(getE6Coordinate(100));

  await vehicle.driveDistance(5000);

  expect(await getReference()).toMatchObject({label: 'EV6 S141D1 m5100'});
});

test('turns back at the end of the road', async () => {
  const {vehicle, getReference} = await createVehicle();
  await vehicle.moveTo(getE6Coordinate(5900));

  await vehicle.driveDistance(300);

  expect(await getReference()).toMatchObject({label: 'EV6 S141D1 m5800'});
});
