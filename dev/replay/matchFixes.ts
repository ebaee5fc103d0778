import type {Fix} from '../../models/position';
import {getMatchedReference} from '../../models/roadMatching';
import {formatLabel} from '../../models/roadReference';
import type {RoadNetwork} from '../../services/roadData/RoadNetwork';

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
