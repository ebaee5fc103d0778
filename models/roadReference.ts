/** From main roads to forest roads. */
export const ROAD_CATEGORIES = ['E', 'R', 'F', 'K', 'P', 'S'] as const;

export type RoadCategory = (typeof ROAD_CATEGORIES)[number];

export interface Road {
  /** Part of the identity only where `isNumberedPerMunicipality` holds. */
  municipality: number | null;
  roadCategory: RoadCategory;
  roadNumber: number;
}

/** A junction (KD) or side-facility (SD) part, which has its own metres. */
export interface RoadPart {
  type: 'KD' | 'SD';
  number: number;
  /** The metre on the main road that the part belongs to. */
  anchorMetre: number;
}

/** One metre axis: a subsection, or a part of one. */
export interface Stretch extends Road {
  section: number;
  subsection: number;
  part: RoadPart | null;
}

export interface RoadReference extends Stretch {
  metre: number;
  label: string;
  /** Empty for an unnamed road. */
  roadName: string;
  /** From the position that was looked up to the centre line. */
  distanceM: number;
  /** Labels can change between versions of the road data. */
  dataVersion: string;
}

export function isNumberedPerMunicipality(category: RoadCategory): boolean {
  return category === 'K' || category === 'P' || category === 'S';
}

export function isSameRoad(first: Road, second: Road): boolean {
  return (
    first.roadCategory === second.roadCategory &&
    first.roadNumber === second.roadNumber &&
    (!isNumberedPerMunicipality(first.roadCategory) ||
      first.municipality === second.municipality)
  );
}

export function isSameStretch(first: Stretch, second: Stretch): boolean {
  return (
    isSameRoad(first, second) &&
    first.section === second.section &&
    first.subsection === second.subsection &&
    first.part?.type === second.part?.type &&
    first.part?.number === second.part?.number &&
    first.part?.anchorMetre === second.part?.anchorMetre
  );
}

/** `EV6` or `1804 KV12345`. */
export function formatRoad(road: Road): string {
  const name = `${road.roadCategory}V${road.roadNumber}`;
  return isNumberedPerMunicipality(road.roadCategory) && road.municipality
    ? `${String(road.municipality).padStart(4, '0')} ${name}`
    : name;
}

/** A label without its metre: `EV6 S141D1` or `EV10 S14D1 m2460 KD1`. */
export function formatStretch(stretch: Stretch): string {
  const {section, subsection, part} = stretch;
  const name = `${formatRoad(stretch)} S${section}D${subsection}`;
  return part
    ? `${name} m${part.anchorMetre} ${part.type}${part.number}`
    : name;
}

export function formatLabel(stretch: Stretch, metre: number): string {
  return `${formatStretch(stretch)} m${Math.round(metre)}`;
}
