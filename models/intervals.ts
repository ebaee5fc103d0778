export type Interval = [start: number, end: number];

export function sortEnds(first: number, second: number): Interval {
  return first <= second ? [first, second] : [second, first];
}

export function sumLengths(intervals: readonly Interval[]): number {
  return intervals.reduce((sum, [start, end]) => sum + end - start, 0);
}

export function subtractIntervals(
  [start, end]: Interval,
  removed: readonly Interval[],
): Interval[] {
  const holes = [...removed].sort(([first], [second]) => first - second);
  const remainder: Interval[] = [];
  let position = start;
  for (const [holeStart, holeEnd] of holes) {
    remainder.push([position, Math.min(holeStart, end)]);
    position = Math.max(position, holeEnd);
  }
  remainder.push([position, end]);
  return remainder.filter(([low, high]) => low < high);
}
