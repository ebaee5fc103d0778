import {fireEvent, screen, within} from '@testing-library/react-native';
import {TEST_PASSWORD} from '../../dev/fakeServer/FakeAccounts';
import {actAsync} from './renderApp';

/** Presses a control in the topmost sheet, or on the screen if none is open. */
async function pressControl(
  role: string,
  name: string | RegExp,
): Promise<void> {
  const sheet = screen.queryAllByTestId('sheet').at(-1);
  const control = await (sheet ? within(sheet) : screen).findByRole(role, {
    name,
  });
  await actAsync(() => fireEvent.press(control));
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}

export function openTab(name: string): Promise<void> {
  return pressControl('tab', name);
}

export function selectOption(name: string | RegExp): Promise<void> {
  return pressControl('radio', name);
}

/** For a control whose role and name do not identify it, such as a map marker. */
export async function pressByLabel(label: string): Promise<void> {
  const control = await screen.findByLabelText(label);
  await actAsync(() => fireEvent.press(control));
}

export function enterText(label: string, text: string): Promise<void> {
  return actAsync(() =>
    fireEvent.changeText(screen.getByLabelText(label), text),
  );
}

export function pressReturnKey(label: string): Promise<void> {
  return actAsync(() => {
    fireEvent(screen.getByLabelText(label), 'submitEditing');
  });
}

export async function submitSignIn(
  email: string,
  password = TEST_PASSWORD,
): Promise<void> {
  await enterText('E-mail', email);
  await enterText('Password', password);
  await pressButton('Sign in');
}
