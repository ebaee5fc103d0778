import {resolveLanguage} from '../../models/settings';

test.each([
  [['nb'], 'nb'],
  [['nn'], 'nb'],
  [['pl', 'no', 'en'], 'nb'],
  [['en', 'nb'], 'en'],
  [['lt'], 'en'],
])('device languages %j resolve to %s', (deviceCodes, expected) => {
  expect(resolveLanguage('system', deviceCodes)).toBe(expected);
});

test('a chosen language overrides the device language', () => {
  expect(resolveLanguage('en', ['nb'])).toBe('en');
});
