import {screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {TEST_PASSWORD} from '../../../dev/fakeServer/FakeAccounts';
import {renderApp} from '../../support/renderApp';
import {
  enterText,
  pressButton,
  pressReturnKey,
  submitSignIn,
} from '../../support/userActions';

test('wrong credentials give an inline message', async () => {
  const app = await renderApp();

  await submitSignIn(app.user.email, 'wrong');

  expect(screen.getByText('Wrong e-mail or password')).toBeOnTheScreen();
});

test.each([
  [{type: 'offline'}, 'No connection'],
  [{type: 'captivePortal'}, 'No connection'],
  [{type: 'status', status: 429}, /Too many attempts/],
  [{type: 'status', status: 500}, /Could not sign in/],
] as const)('fault %j gives the message %s', async (fault, expected) => {
  const app = await renderApp();
  app.server.faults.add(fault);

  await submitSignIn(app.user.email);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('an empty form names both missing fields', async () => {
  await renderApp();

  await pressButton('Sign in');

  expect(screen.getByText('Enter your e-mail address')).toBeOnTheScreen();
  expect(screen.getByText('Enter your password')).toBeOnTheScreen();
});

test('spaces around the e-mail address are ignored', async () => {
  const app = await renderApp();

  await submitSignIn(` ${app.user.email} `);

  expect(app.services.session.current.get()?.user).toEqual(app.user);
});

test('Forgot password opens the reset page of the portal', async () => {
  const app = await renderApp();

  await pressButton('Forgot password?');

  expect(app.phone.system.openedUrls).toEqual([
    `${app.services.device.apiBaseUrl}/portal/password-reset`,
  ]);
});

test("the keyboard's Go key does not start a second sign-in", async () => {
  const {server, user} = await renderApp();
  server.faults.add({type: 'holdResponse'});
  await enterText('E-mail', user.email);
  await enterText('Password', TEST_PASSWORD);

  await pressReturnKey('Password');
  await pressReturnKey('Password');

  expect(server.getRequests('/auth/login')).toHaveLength(1);
});

test.each([
  ['', 'Enter your password'],
  ['wrong', 'Wrong e-mail or password'],
])(
  'the password "%s" makes a screen reader say "%s"',
  async (password, expected) => {
    const app = await renderApp();
    jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

    await submitSignIn(app.user.email, password);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      expected,
    );
  },
);
