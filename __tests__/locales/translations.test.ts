import en from '../../locales/en';
import nb from '../../locales/nb';

/** Maps each text to the sorted names of its placeholders. */
function extractPlaceholders(texts: string | object): object {
  if (typeof texts === 'string') {
    return [...new Set(texts.match(/{{\w+}}/g))].sort();
  }
  return Object.fromEntries(
    Object.entries(texts).map(([key, value]) => [
      key,
      extractPlaceholders(value),
    ]),
  );
}

test('English and Bokmål have the same keys and placeholders', () => {
  expect(extractPlaceholders(nb)).toEqual(extractPlaceholders(en));
});
