import { DAY_MS, getUtcMidnight, type LocalDate } from '@/domain/dates';

export type Random = ReturnType<typeof createRandom>;

/** FNV-1a. */
function hashKey(key: string): number {
  let hash = 0x811c9dc5;
  for (let index = 0; index < key.length; index++) {
    hash = Math.imul(hash ^ key.charCodeAt(index), 0x01000193);
  }
  return hash;
}

/** Creates a SplitMix32 generator. Equal `keys` give equal sequences. */
export function createRandom(...keys: (string | number)[]) {
  let state = hashKey(keys.join('/'));

  function drawFraction(): number {
    state = (state + 0x9e3779b9) | 0;
    let bits = Math.imul(state ^ (state >>> 16), 0x21f0aaad);
    bits = Math.imul(bits ^ (bits >>> 15), 0x735a2d97);
    return ((bits ^ (bits >>> 15)) >>> 0) / 2 ** 32;
  }

  return {
    drawBoolean: (probability: number) => drawFraction() < probability,
    drawNumber: (min: number, max: number) => min + drawFraction() * (max - min),
    /** Both bounds are inclusive. */
    drawInteger: (min: number, max: number) => min + Math.floor(drawFraction() * (max - min + 1)),
    /** Approximately normal, and never more than 3 `sd` from `mean`. */
    drawNormal: (mean: number, sd: number) =>
      mean + 2 * sd * (drawFraction() + drawFraction() + drawFraction() - 1.5),
    drawItem: <Item>(items: readonly Item[]) => items[Math.floor(drawFraction() * items.length)],
  };
}

/** Returns a value from -1 to 1 that changes direction every `periodDays` days. */
export function getDrift(key: string, date: LocalDate, periodDays: number): number {
  const position = getUtcMidnight(date) / DAY_MS / periodDays;
  const index = Math.floor(position);
  const previous = createRandom(key, index).drawNumber(-1, 1);
  const next = createRandom(key, index + 1).drawNumber(-1, 1);
  return previous + (next - previous) * (position - index);
}
