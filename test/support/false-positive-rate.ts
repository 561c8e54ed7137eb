import { computeTagPattern } from '@/domain/journal/patterns';
import { createRandom } from '@dev/sample/random';

const RUN_COUNT = 1000;
const TAG_PROBABILITY = 0.3;

/** Returns the share of seeded runs in which a random tag has a clear difference on any metric. */
export function measureFalsePositiveRate(getCheckIns) {
  let findingCount = 0;
  for (let seed = 0; seed < RUN_COUNT; seed++) {
    const random = createRandom('random tag', seed);
    const checkIns = getCheckIns(random).map((checkIn) => ({
      ...checkIn,
      tags: random.drawBoolean(TAG_PROBABILITY) ? ['random'] : [],
    }));
    const { metrics } = computeTagPattern(checkIns, 'random');
    if (metrics.some(({ comparison }) => comparison?.direction)) findingCount++;
  }
  return findingCount / RUN_COUNT;
}
