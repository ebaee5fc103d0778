import {screen} from '@testing-library/react-native';
import {setOnline, syncRenderedApp} from '../support/appEvents';
import {createEnvironment} from '../support/testApp';
import {pressButton} from '../support/userActions';
import {renderOrder} from '../support/workOrderDriver';
import {assignOrder} from '../support/workOrders';

test('check 10: Complete prompts with one of two objects done; both done completes the order and sets the last work date', async () => {
  const environment = createEnvironment();
  assignOrder(environment, [4200, 5000]);
  const app = await renderOrder(environment);
  await setOnline(app, false);

  await pressButton('Mark done: Culvert 4200');
  await pressButton('Mark done');
  await pressButton('Complete order');

  expect(await screen.findByText('1 object is not done')).toBeOnTheScreen();

  await pressButton('Close');
  await pressButton('Mark done and complete: Culvert 5000');
  await pressButton('Mark done and complete');

  expect(await screen.findByText('2 of 2 objects done')).toBeOnTheScreen();
  expect(screen.getByText('Completed')).toBeOnTheScreen();

  await pressButton(/^Culvert 5000, EV6/);
  await pressButton(/Attributes and history/);

  expect(await screen.findByText('15 Jan, 09:00')).toBeOnTheScreen();

  await setOnline(app, true);
  await syncRenderedApp(app);

  const lastWorkAt = app.server.getTimestamp();
  expect(app.server.workOrders.listRecords()).toMatchObject([
    {status: 'completed'},
  ]);
  expect(app.server.objects.listRecords()).toMatchObject([
    {lastWorkAt},
    {lastWorkAt},
  ]);
});
