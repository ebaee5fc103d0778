import fc from 'fast-check';
import {formatDrivenRange} from '../../models/drivenRange';
import {parseLabel, parseReferenceQuery} from '../../models/referenceQuery';
import {
  formatLabel,
  formatStretch,
  isSameStretch,
  ROAD_CATEGORIES,
  type Stretch,
} from '../../models/roadReference';
import labelCases from '../cases/referenceLabels.json';
import parsingCases from '../cases/referenceParsing.json';
import {buildSegment} from '../support/roadBuilders';

test.each(labelCases)(
  'formats $expected',
  ({reference, metre, toMetre, expected}) => {
    const stretch = reference as Stretch;

    const label =
      toMetre === undefined
        ? formatLabel(stretch, metre)
        : formatDrivenRange({
            stretchLabel: formatStretch(stretch),
            fromMetre: Math.round(metre),
            toMetre: Math.round(toMetre),
          });

    expect(label).toBe(expected);
  },
);

test.each(parsingCases)('parses "$text"', ({text, expected}) => {
  expect(parseReferenceQuery(text)).toEqual(expected);
});

test('parseLabel inverts formatLabel', () => {
  const number = fc.integer({min: 1, max: 999});
  const references = fc.record({
    municipality: fc.integer({min: 301, max: 5636}),
    roadCategory: fc.constantFrom(...ROAD_CATEGORIES),
    roadNumber: fc.integer({min: 1, max: 99_999}),
    section: number,
    subsection: number,
    part: fc.option(
      fc.record({
        type: fc.constantFrom('KD', 'SD'),
        number,
        anchorMetre: fc.nat(30_000),
      }),
    ),
    metre: fc.nat(30_000),
  });

  fc.assert(
    fc.property(references, reference => {
      const parsed = parseLabel(formatLabel(reference, reference.metre))!;
      return (
        isSameStretch(parsed, reference) && parsed.metre === reference.metre
      );
    }),
    {seed: 1},
  );
});

test.each(['E6', 'EV6 S141D1', 'RV80 S1D1 m0–5120', ''])(
  'parseLabel rejects "%s", which is not one point',
  text => {
    expect(parseLabel(text)).toBeNull();
  },
);

test.each([
  ['E', true],
  ['K', false],
] as const)(
  'category %s continues across a municipal border: %s',
  (roadCategory, expected) => {
    const inBodo = buildSegment({roadCategory, municipality: 1804});
    const inFauske = buildSegment({roadCategory, municipality: 1841});

    expect(isSameStretch(inBodo, inFauske)).toBe(expected);
  },
);
