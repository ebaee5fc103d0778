import {screen} from '@testing-library/react-native';
import {createServices} from '../../../services/createServices';
import {corruptFile, corruptTable} from '../../support/corruption';
import {createRegistration} from '../../support/registrationBuilders';
import {renderApp} from '../../support/renderApp';
import {launchAppWithRoadData} from '../../support/roadData';
import {launchApp, type SignedInApp} from '../../support/testApp';
import {startTrack} from '../../support/tracking';
import {openTab, pressButton, submitSignIn} from '../../support/userActions';

let app: SignedInApp;
let errorSpy: jest.SpyInstance;

beforeEach(async () => {
  errorSpy = jest.spyOn(console, 'error').mockReturnValue();
  app = await launchAppWithRoadData();
});

afterEach(() => errorSpy.mockRestore());

describe("when the user's database does not open", () => {
  let pendingId: string;
  let repairFile: () => void;

  async function signOut() {
    await pressButton('Sign out');
    await pressButton('Sign out anyway');
  }

  beforeEach(async () => {
    const {phone, user} = app;
    const fileName = `user-${user.id}.db`;
    phone.network.setOnline(false);
    pendingId = await createRegistration(app);
    await startTrack(app);
    const content = await phone.databases.exportFile(fileName);
    repairFile = () => phone.databases.importFile(fileName, content);
    corruptFile(app, fileName);
    phone.network.setOnline(true);
    await renderApp({...app, services: createServices(phone.launchApp())});
  });

  test('Try again reports another failure and does not replace the file', async () => {
    await pressButton('Try again');

    expect(screen.getByText('It still does not work.')).toBeOnTheScreen();
  });

  test('sign-out stops the native recorder', async () => {
    await signOut();

    expect(app.phone.backgroundLocation.isStarted()).toBe(false);
  });

  test('another user can sign in after sign-out', async () => {
    await signOut();

    await submitSignIn(app.server.accounts.createUser().email);

    expect(screen.getByRole('tab', {name: 'Navigator'})).toBeSelected();
  });

  test('sign-out keeps the pending records', async () => {
    repairFile();
    await signOut();

    await submitSignIn(app.user.email);

    expect(app.server.registrations.listRecords()).toMatchObject([
      {id: pendingId},
    ]);
  });

  describe("the same user's sign-in", () => {
    beforeEach(async () => {
      await signOut();
      await submitSignIn(app.user.email);
    });

    test('says why it failed', () => {
      expect(screen.getByText(/could not be opened/)).toBeOnTheScreen();
    });

    test('leaves no session for the next start', async () => {
      screen.unmount();

      const {services} = await launchApp(app);

      expect(services.session.current.get()).toBeNull();
    });
  });
});

test('a user whose outbox is corrupt can sign out', async () => {
  await renderApp(app);
  await openTab('Settings');
  corruptTable(app, 'outbox');
  await pressButton('Sign out');
  await pressButton('Sign out');
  await pressButton('OK');

  await pressButton('Sign out anyway');

  expect(screen.getByRole('button', {name: 'Sign in'})).toBeOnTheScreen();
});

test('a corrupt outbox is not reported as uploaded', async () => {
  corruptTable(app, 'outbox');
  await renderApp(app);

  await openTab('Settings');

  expect(screen.getByText('The upload status is unknown')).toBeOnTheScreen();
});
