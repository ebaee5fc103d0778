import {screen} from '@testing-library/react-native';
import {syncRenderedApp} from '../../support/appEvents';
import {createEnvironment} from '../../support/testApp';
import {enterText, pressButton} from '../../support/userActions';
import {renderOrder} from '../../support/workOrderDriver';
import {assignOrder} from '../../support/workOrders';

async function openPartialPrompt() {
  const environment = createEnvironment();
  const {order} = assignOrder(environment, [4200, 5000]);
  const app = await renderOrder(environment);
  await pressButton('Start order');
  await pressButton('Complete order');
  return {app, order};
}

test('a partial completion requires a comment', async () => {
  await openPartialPrompt();

  await pressButton('Complete partly');

  expect(
    await screen.findByText('Write why not everything is done.'),
  ).toBeOnTheScreen();
});

test('a comment completes the order partly', async () => {
  const {app} = await openPartialPrompt();

  await enterText('Comment', 'Frozen');
  await pressButton('Complete partly');

  expect(await screen.findByText('Partly completed')).toBeOnTheScreen();
  expect(app.server.workOrders.listRecords()).toMatchObject([
    {completionComment: 'Frozen'},
  ]);
});

test('closing the prompt asks before it drops the comment', async () => {
  await openPartialPrompt();
  await enterText('Comment', 'Frozen');

  await pressButton('Close');
  await pressButton('Cancel');

  expect(screen.getByDisplayValue('Frozen')).toBeOnTheScreen();
});

test('the comment stays when the order is deleted, which cannot be completed', async () => {
  const {app, order} = await openPartialPrompt();
  await enterText('Comment', 'Frozen');

  app.server.supervisor.deleteOrder({orderId: order.id});
  await syncRenderedApp(app);

  await screen.findByText('This order is no longer yours');
  expect(screen.getByDisplayValue('Frozen')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Complete partly'})).toBeDisabled();
});
