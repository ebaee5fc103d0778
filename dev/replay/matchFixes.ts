import type {Fix} from '../../models/position';
import {parseLabel} from '../../models/referenceQuery';
import {getMatchedReference} from '../../models/roadMatching';
import {formatLabel, isSameStretch} from '../../models/roadReference';
import type {RoadNetwork} from '../../services/roadData/RoadNetwork';
import type {FixRow} from './readFixFile';

/**
 * Returns one label per fix in NVDB's short form, which has no municipality, or
 * an empty string off the network. A fix without a speed is looked up alone.
 */
export async function matchFixes(
  network: RoadNetwork,
  fixes: Fix[],
): Promise<string[]> {
  const matcher = network.createMatcher();
  const labels: string[] = [];
  for (const fix of fixes) {
    const match = await (fix.speedMps === null
      ? network.findNearest(fix)
      : matcher.matchFix(fix));
    const reference = getMatchedReference(match);
    labels.push(
      reference
        ? formatLabel({...reference, municipality: null}, reference.metre)
        : '',
    );
  }
  return labels;
}

function isLabelCorrect(
  label: string,
  expectedLabel: string,
  toleranceM: number,
): boolean {
  const actual = parseLabel(label);
  const expected = parseLabel(expectedLabel)!;
  return (
    actual !== null &&
    isSameStretch(actual, expected) &&
    Math.abs(actual.metre - expected.metre) <= toleranceM
  );
}

/** The share of rows that get their expected label, with the metre within `toleranceM`. */
export async function measureCorrectPercent(
  network: RoadNetwork,
  drives: FixRow[][],
  toleranceM: number,
): Promise<number> {
  let correctCount = 0;
  for (const rows of drives) {
    const fixes = rows.map(({fix}) => fix);
    correctCount += (await matchFixes(network, fixes)).filter((label, index) =>
      isLabelCorrect(label, rows[index].expectedLabel, toleranceM),
    ).length;
  }
  return (100 * correctCount) / drives.flat().length;
}
