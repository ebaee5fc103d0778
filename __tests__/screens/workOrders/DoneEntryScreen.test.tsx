import {screen} from '@testing-library/react-native';
import {setOnline, syncRenderedApp} from '../../support/appEvents';
import {addPhotoToForm} from '../../support/registrationDriver';
import {renderRestartedApp} from '../../support/renderApp';
import {createEnvironment, type TestEnvironment} from '../../support/testApp';
import {enterText, openTab, pressButton} from '../../support/userActions';
import {renderOrder} from '../../support/workOrderDriver';
import {assignOrder} from '../../support/workOrders';

let environment: TestEnvironment;

beforeEach(() => {
  environment = createEnvironment();
});

/** Leaves the form for Culvert 4200 open, with a comment and a photo. */
async function fillEntryForm() {
  const {order} = assignOrder(environment, [4200, 5000]);
  const app = await renderOrder(environment);
  await pressButton('Mark done: Culvert 4200');
  await enterText('Comment (optional)', 'Steamed open');
  await addPhotoToForm();
  return {app, order};
}

test('the entry is saved although the order is deleted while the form is open', async () => {
  const {app, order} = await fillEntryForm();
  app.server.supervisor.deleteOrder({orderId: order.id});
  await syncRenderedApp(app);

  await pressButton('Save');
  await syncRenderedApp(app);

  expect(
    await screen.findByText('This order is not on the phone'),
  ).toBeOnTheScreen();
  expect(app.server.registrations.listRecords()).toMatchObject([
    {comment: 'Steamed open', workOrderId: order.id},
  ]);
  expect(app.server.photos.listRecords()).toHaveLength(1);
});

test('a failed save keeps the comment', async () => {
  const {app} = await fillEntryForm();
  app.phone.disk.setFull(true);

  await pressButton('Mark done');
  await screen.findByText('The phone is full');
  await pressButton('OK');

  expect(screen.getByDisplayValue('Steamed open')).toBeOnTheScreen();
});

test('a kept draft belongs only to its own object', async () => {
  await fillEntryForm();
  await pressButton('Close');
  await pressButton('Keep draft');

  await pressButton('Mark done: Culvert 5000');

  expect(await screen.findByLabelText('Comment (optional)')).toHaveDisplayValue(
    '',
  );
});

describe('after the process is killed', () => {
  test('Mark done continues with the comment, the photo and the position', async () => {
    const app = await renderRestartedApp((await fillEntryForm()).app);
    await openTab('Work Orders');
    await pressButton(/Clear culverts/);

    await pressButton('Mark done: Culvert 4200');
    await pressButton('Mark done');
    await syncRenderedApp(app);

    expect(app.server.registrations.listRecords()).toMatchObject([
      {comment: 'Steamed open', roadRef: {metre: 4219}},
    ]);
    expect(app.server.photos.listRecords()).toHaveLength(1);
  });

  test('saving the draft from Register starts the order, also offline', async () => {
    const app = await renderRestartedApp((await fillEntryForm()).app);
    await setOnline(app, false);
    await openTab('Register');

    await pressButton(/Unfinished registration/);
    await pressButton('Save registration');
    await openTab('Work Orders');

    expect(await screen.findByText('In progress')).toBeOnTheScreen();
    expect(screen.getByText('1 of 2')).toBeOnTheScreen();
  });
});
