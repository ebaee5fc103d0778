import Clipboard from '@react-native-clipboard/clipboard';
import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import {Appearance, Share} from 'react-native';
import {nativeSystem} from '../../../device/native/nativeSystem';

jest.mock('@react-native-clipboard/clipboard', () => ({setString: jest.fn()}));
jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('react-native-localize', () => ({
  getLocales: () => [{languageCode: 'nb'}, {languageCode: 'en'}],
}));

test('copies text to the clipboard', () => {
  nativeSystem.copyText('EV6 S141D1 m4219');

  expect(Clipboard.setString).toHaveBeenCalledWith('EV6 S141D1 m4219');
});

test('shares text as a message', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({action: 'sharedAction'});

  await nativeSystem.shareText('EV6 S141D1 m4219');

  expect(Share.share).toHaveBeenCalledWith({message: 'EV6 S141D1 m4219'});
});

test.each([
  [true, activateKeepAwake],
  [false, deactivateKeepAwake],
])('sets keep-awake to %s', (isEnabled, expectedFunction) => {
  nativeSystem.setKeepAwake(isEnabled);

  expect(expectedFunction).toHaveBeenCalledTimes(1);
});

test('lists language codes in order of preference', () => {
  expect(nativeSystem.getLanguageCodes()).toEqual(['nb', 'en']);
});

test('creates a lower-case version 4 UUID', () => {
  expect(nativeSystem.createUuid()).toMatch(
    /^[\da-f]{8}-[\da-f]{4}-4[\da-f]{3}-[89ab][\da-f]{3}-[\da-f]{12}$/,
  );
});

test.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
] as const)(
  'passes the colour scheme %s as %s',
  (colorScheme, expectedName) => {
    jest.spyOn(Appearance, 'setColorScheme').mockReturnValue();

    nativeSystem.setColorScheme(colorScheme);

    expect(Appearance.setColorScheme).toHaveBeenLastCalledWith(expectedName);
  },
);
