import fc from 'fast-check';
import { DATA_TYPES } from '@/domain/data-types';
import { listDates } from '@/domain/dates';
import { RANGE, readPoints } from './support/harness';
import { POINT_BUILDERS } from './support/points';

const DATES = listDates(RANGE);

/** `undefined` drops the field. */
const REPLACEMENTS = [
  undefined,
  null,
  true,
  {},
  [],
  '',
  'NaN',
  'UNKNOWN_VALUE',
  'constructor',
  -1,
  1e300,
  '99999999999',
  '-99999999s',
  '9999-12-31T23:59:59Z',
];

function listPaths(value, parentPath = []) {
  if (typeof value !== 'object') return [];
  return Object.entries(value).flatMap(([key, child]) => {
    const path = [...parentPath, key];
    return [path, ...listPaths(child, path)];
  });
}

function applyMutations(points, mutations) {
  const mutated = structuredClone(points);
  for (const { path, replacement } of mutations) {
    const parent = path.slice(0, -1).reduce((value, key) => value?.[key], mutated);
    if (parent && typeof parent === 'object') parent[path.at(-1)] = structuredClone(replacement);
  }
  return mutated;
}

function isStorable(value) {
  if (typeof value === 'number') return Number.isFinite(value) && value >= 0;
  if (value && typeof value === 'object') return Object.values(value).every(isStorable);
  return value !== undefined;
}

test.each(DATA_TYPES)(
  'each mutated %s point is either kept or counted as rejected',
  async (type) => {
    const points = DATES.map((date) => POINT_BUILDERS[type](date));
    const mutation = fc.record({
      path: fc.constantFrom(...listPaths(points)),
      replacement: fc.constantFrom(...REPLACEMENTS),
    });

    await fc.assert(
      fc.asyncProperty(fc.array(mutation, { minLength: 1, maxLength: 4 }), async (mutations) => {
        const { records, rejectedCount } = await readPoints(
          type,
          applyMutations(points, mutations),
        );
        const dates = records.map((record) => record.localDate ?? record.utcDate);
        const intactDates = DATES.filter((_, index) =>
          mutations.every(({ path }) => path[0] !== String(index)),
        );

        expect(isStorable(records)).toBe(true);
        expect(DATES).toEqual(expect.arrayContaining(dates));
        expect(dates).toEqual(expect.arrayContaining(intactDates));
        expect(new Set(dates).size + rejectedCount).toBeGreaterThanOrEqual(DATES.length);
      }),
      { seed: 20270108, numRuns: 200 },
    );
  },
);
