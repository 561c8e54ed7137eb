import { getTrailingRange } from '@/domain/dates';
import { advanceJob, createJob } from '@/domain/jobs';
import { describeOlderHistory, isHistoryLoadedFrom } from '@/lib/older-history';
import { TODAY } from '@test/support/dates';

function buildStatus({ connection = { status: 'ok' }, backfill, ...coverage } = {}) {
  return {
    connection,
    jobs: { backfill },
    coverage: { historyStartDate: '2026-10-10', hasWholeHistory: false, ...coverage },
  };
}

function buildBackfill(dayCount, cursorDate) {
  return advanceJob(createJob('backfill', getTrailingRange(TODAY, dayCount)), cursorDate);
}

test.each([
  ['90 days', {}, ['year', 'all']],
  ['a year', { historyStartDate: '2026-01-08' }, ['all']],
  ['the whole history', { hasWholeHistory: true }, []],
  ['no connection', { connection: null }, []],
  ['revoked access', { connection: { status: 'revoked' } }, []],
])('the offer with %s', (_, overrides, expectedExtents) => {
  expect(describeOlderHistory(buildStatus(overrides), TODAY).extents).toEqual(expectedExtents);
});

test.each([
  ['the first 90 days', buildBackfill(90, '2026-11-27'), '41 of 90 days', false],
  ['a year', buildBackfill(365, '2026-10-09'), '90 of 365 days', true],
  [
    'everything',
    { ...buildBackfill(1200, '2024-02-29'), isOpenEnded: true },
    'Back to March 2024',
    true,
  ],
])('the progress of loading %s', (_, backfill, message, canStop) => {
  expect(describeOlderHistory(buildStatus({ backfill }), TODAY)).toMatchObject({
    message,
    canStop,
  });
});

test('a range needs older history once it starts before the first loaded date', () => {
  expect(isHistoryLoadedFrom(buildStatus(), '2026-10-10')).toBe(true);
  expect(isHistoryLoadedFrom(buildStatus(), '2026-10-09')).toBe(false);
});
