import {buildTextSchema, normalizeText} from '../../models/userText';

test.each([
  ['surrounding whitespace', ' \nBent post\t', 'Bent post'],
  ['NUL', 'a\0b', 'a\ufffdb'],
  ['a lone high surrogate', 'a\ud83db', 'a\ufffdb'],
  ['a lone low surrogate', 'a\udea7b', 'a\ufffdb'],
  ['emoji and line breaks', 'Blåis 🚧\n👷🏽‍♀️', 'Blåis 🚧\n👷🏽‍♀️'],
])('normalizes %s', (_name, text, expected) => {
  expect(normalizeText(text)).toBe(expected);
});

test.each([
  ['🚧🚧🚧', true],
  [' abc ', true],
  ['abcd', false],
  ['  ', false],
])('a schema of 1 to 3 code points gives %j success=%s', (text, expected) => {
  expect(buildTextSchema(3, 1).safeParse(text).success).toBe(expected);
});
