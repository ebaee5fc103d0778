import {screen, within} from '@testing-library/react-native';
import {driveToMetre} from '../../support/appEvents';
import {createRegistration} from '../../support/registrationBuilders';
import {actAsync} from '../../support/renderApp';
import {
  addPhone,
  createEnvironment,
  launchSignedInApp,
  type TestEnvironment,
} from '../../support/testApp';
import {pressButton, pressByLabel} from '../../support/userActions';
import {renderOrder, renderOrderList} from '../../support/workOrderDriver';
import {assignOrder, createCulvert} from '../../support/workOrders';

let environment: TestEnvironment;

beforeEach(() => {
  environment = createEnvironment();
});

const getOrdersTab = () =>
  within(screen.getByRole('tab', {name: /Work Orders/}));

describe('an announced order', () => {
  beforeEach(async () => {
    const {server, user} = await renderOrderList(environment);
    await screen.findByText('No work orders');
    assignOrder(environment, []);
    await actAsync(() => server.live.publishChange(user.orgId, 'workOrders'));
  });

  test('appears as new, with a badge', async () => {
    expect(await screen.findByText('New')).toBeOnTheScreen();
    expect(getOrdersTab().getByText('1')).toBeOnTheScreen();
  });

  test('is no longer new once it is opened', async () => {
    await pressButton(/Clear culverts/);
    await pressButton('Back');

    expect(screen.queryByText('New')).toBeNull();
    expect(getOrdersTab().queryByText('1')).toBeNull();
  });
});

test('the Overdue filter hides an order that is due today', async () => {
  assignOrder(environment, [], {dueDate: '2027-01-14'});
  assignOrder(environment, [], {dueDate: '2027-01-15'});
  await renderOrderList(environment);
  expect(await screen.findByText('Due today')).toBeOnTheScreen();

  await pressByLabel('Overdue');

  expect(screen.getByText('Due Thursday 14 January')).toBeOnTheScreen();
  expect(screen.queryByText('Due today')).toBeNull();
});

test('an order without objects is started, completed without a comment and reopened', async () => {
  assignOrder(environment, []);
  await renderOrder(environment);

  await pressButton('Start order');
  await pressButton('Complete order');
  await screen.findByText('Complete the order?');
  await pressButton('Complete order');
  await pressButton('Reopen order');
  await screen.findByText('Reopen the order?');
  await pressButton('Reopen');

  expect(await screen.findByText('In progress')).toBeOnTheScreen();
  expect(environment.server.outbox.appliedItems).toMatchObject(
    ['start', 'complete', 'reopen'].map(transition => ({
      payload: {transition},
    })),
  );
});

test('the objects are sorted again as the vehicle moves', async () => {
  assignOrder(environment, [4200, 4300]);
  const app = await renderOrder(environment);
  expect((await screen.findAllByText(/^Culvert/))[0]).toHaveTextContent(
    'Culvert 4200',
  );

  await driveToMetre(app, 4260);

  expect(screen.getAllByText(/^Culvert/)[0]).toHaveTextContent('Culvert 4300');
});

test('Undo asks first, and then reopens the completed order', async () => {
  assignOrder(environment, [4200]);
  await renderOrder(environment);
  await pressButton('Mark done and complete: Culvert 4200');
  await pressButton('Mark done and complete');

  await pressButton('Undo: Culvert 4200');
  await pressButton('Undo and delete entry');

  expect(await screen.findByText('0 of 1 object done')).toBeOnTheScreen();
  expect(screen.getByText('In progress')).toBeOnTheScreen();
});

test('the worker is told when an added object keeps the order in progress', async () => {
  const {order} = assignOrder(environment, [4200]);
  const app = await renderOrder(environment);
  app.server.supervisor.updateOrder({
    orderId: order.id,
    objectIds: [...order.objectIds, createCulvert(app, 5000).id],
  });

  await pressButton('Mark done and complete: Culvert 4200');
  await pressButton('Mark done and complete');

  expect(
    await screen.findByText(/Objects were added to this order/),
  ).toBeOnTheScreen();
  expect(screen.getByText('1 of 2 objects done')).toBeOnTheScreen();
});

test("an object's route button opens the Navigator with it as the destination", async () => {
  assignOrder(environment, [5000]);
  await renderOrder(environment);

  await pressButton('Route to Culvert 5000');

  expect(
    await screen.findByRole('tab', {name: 'Navigator', selected: true}),
  ).toBeOnTheScreen();
  expect(screen.getByText('Culvert 5000')).toBeOnTheScreen();
});

test('an order lists its finding, whose detail names the order and its state', async () => {
  const inspector = await launchSignedInApp(
    addPhone({...environment, user: environment.server.accounts.createUser()}),
  );
  const findingIds = [await createRegistration(inspector)];
  await inspector.userServices.sync.syncNow();
  const {order} = assignOrder(environment, [], {findingIds});
  const {userServices} = await renderOrder(environment);
  await pressButton(/^Guardrail, EV6 S141D1 m4219/);
  expect(
    await screen.findByRole('button', {name: /Clear culverts/}),
  ).toHaveTextContent(/not resolved yet/);

  await actAsync(() => userServices.workOrders.orders.completeOrder(order.id));

  expect(await screen.findByText('Resolved 15 Jan, 09:00')).toBeOnTheScreen();
});

describe('a supervisor', () => {
  beforeEach(async () => {
    assignOrder(environment, [4200, 5000]);
    const user = environment.server.accounts.createUser({role: 'supervisor'});
    await renderOrderList(addPhone({...environment, user}));
  });

  test('sees the assignee of an order, and no badge', async () => {
    expect(await screen.findByText('Truck 1 · No due date')).toBeOnTheScreen();
    expect(getOrdersTab().queryByText('1')).toBeNull();
  });

  test('cannot carry out an order', async () => {
    await pressButton(/Clear culverts/);
    await pressButton(/^Culvert 4200, EV6/);

    expect(
      screen.queryByRole('button', {name: /Mark done|Start|Track/}),
    ).toBeNull();
  });

  test('cannot register on an object', async () => {
    await pressButton('Object Registry');
    await pressButton(/Culvert 4200/);
    await screen.findByText('Work history');

    expect(screen.queryByRole('button', {name: 'New registration'})).toBeNull();
  });
});
