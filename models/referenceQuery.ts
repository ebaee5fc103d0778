import {
  isNumberedPerMunicipality,
  type Road,
  type RoadCategory,
  type RoadPart,
  type Stretch,
} from './roadReference';

/** A reference that may be partial. With `part`, the metres are the part's. */
export interface ReferenceQuery extends Road {
  section: number | null;
  subsection: number | null;
  part: RoadPart | null;
  metre: number | null;
  toMetre: number | null;
}

type Groups = Record<string, string | undefined>;

const SEPARATOR = '[\\s,.]*';
const DECIMAL = '\\d{1,6}(?:[.,]\\d{1,3})?';
const SECTION_PREFIX = `(?:${SEPARATOR}(?:s|str|strekning|section)${SEPARATOR}|[\\s,]+)`;
const SUBSECTION_PREFIX = `${SEPARATOR}(?:d|delstrekning|subsection)${SEPARATOR}`;
const METRE_PREFIX = `(?:${SEPARATOR}(?:m|meter|metre)${SEPARATOR}|[\\s,]+)`;

const MUNICIPALITY = `(?<municipality>\\d{3,4})${SEPARATOR}`;
const ROAD =
  '(?<category>[erfkps]v?|(?:europa|riks|fylkes)ve[gi])[\\s.-]*(?<roadNumber>\\d{1,6})';
const PART_METRE = `${METRE_PREFIX}(?<partMetre>${DECIMAL})`;
const PART = `${SEPARATOR}(?<partType>kd|sd)${SEPARATOR}(?<partNumber>\\d{1,4})(?:${PART_METRE})?`;
const RANGE_END = `\\s*[-–]\\s*m?(?<toMetre>${DECIMAL})`;
const METRE = `${METRE_PREFIX}(?<metre>${DECIMAL})(?:${PART})?(?:${RANGE_END})?`;
const SUBSECTION = `${SUBSECTION_PREFIX}(?<subsection>\\d{1,4})`;
const SECTION = `${SECTION_PREFIX}(?<section>\\d{1,4})(?:${SUBSECTION})?(?:${METRE})?`;
/** A trailing unit, or a prefix whose number is not typed yet. */
const SUFFIX = `${SEPARATOR}(?:[sdmk]|kd|sd)?`;

const QUERY_PATTERN = new RegExp(
  `^(?:${MUNICIPALITY})?${ROAD}(?:${SECTION})?${SUFFIX}$`,
);

function parseNumber(text: string | undefined): number | null {
  return text === undefined ? null : Number(text.replace(',', '.'));
}

function parsePart({partType, partNumber, metre}: Groups): RoadPart | null {
  if (!partType) {
    return null;
  }
  return {
    type: partType === 'kd' ? 'KD' : 'SD',
    number: Number(partNumber),
    anchorMetre: Math.round(Number(parseNumber(metre))),
  };
}

/** Reads a reference as people type it, such as `ev6s141d1m4200` or `Fv 17`. */
export function parseReferenceQuery(text: string): ReferenceQuery | null {
  const groups = QUERY_PATTERN.exec(text.trim().toLowerCase())?.groups;
  if (!groups) {
    return null;
  }
  const roadCategory = groups.category[0].toUpperCase() as RoadCategory;
  const part = parsePart(groups);
  return {
    municipality: isNumberedPerMunicipality(roadCategory)
      ? parseNumber(groups.municipality)
      : null,
    roadCategory,
    roadNumber: Number(groups.roadNumber),
    section: parseNumber(groups.section),
    subsection: parseNumber(groups.subsection),
    part,
    metre: parseNumber(part ? groups.partMetre : groups.metre),
    toMetre: parseNumber(groups.toMetre),
  };
}

/** The inverse of `formatLabel`. */
export function parseLabel(label: string): (Stretch & {metre: number}) | null {
  const query = parseReferenceQuery(label);
  if (!query) {
    return null;
  }
  const {section, subsection, metre, toMetre, ...road} = query;
  const isPoint = metre !== null && toMetre === null;
  return isPoint && section !== null && subsection !== null
    ? {...road, section, subsection, metre}
    : null;
}
