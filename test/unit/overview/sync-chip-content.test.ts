import { getTrailingRange, MINUTE_MS } from '@/domain/dates';
import { advanceJob, createJob } from '@/domain/jobs';
import { getSyncChipContent } from '@/screens/app/overview/lib/sync-chip-content';

const NOW = Date.parse('2027-01-07T09:30Z');
const IDLE = {
  jobs: {},
  problem: null,
  isReadingToday: false,
  lastSyncAt: NOW - 5 * MINUTE_MS,
  now: NOW,
};
const JOB = advanceJob(createJob('backfill', getTrailingRange('2027-01-07', 90)), '2026-11-27');

describe('getSyncChipContent', () => {
  test.each([
    ['Synced 5 min ago', 'idle', {}],
    ['Not synced yet', 'idle', { lastSyncAt: null }],
    ['Syncing…', 'working', { isReadingToday: true, problem: 'offline' }],
    ['Offline · synced 5 min ago', 'offline', { problem: 'offline' }],
    ['Syncing history · 41 of 90 days', 'working', { jobs: { backfill: JOB } }],
    [
      'Syncing history · Back to November 2026',
      'working',
      { jobs: { backfill: { ...JOB, isOpenEnded: true } } },
    ],
    [
      'History paused · 41 of 90 days',
      'paused',
      { jobs: { backfill: JOB }, problem: 'rateLimited' },
    ],
    ['Updating history · 41 of 90 days', 'working', { jobs: { rebuild: JOB }, problem: 'offline' }],
    ['History paused · 41 of 90 days', 'paused', { jobs: { rebuild: JOB }, problem: 'diskFull' }],
  ])('shows "%s" as %s', (text, state, overrides) => {
    expect(getSyncChipContent({ ...IDLE, ...overrides })).toEqual({ text, state });
  });
});
