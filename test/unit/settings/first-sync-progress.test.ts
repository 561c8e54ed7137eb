import { getFirstSyncState, getGroupStatus } from '@/screens/onboarding/first-sync-progress';

function createActivity(todayProgress, { problem = null, isReadingToday = false } = {}) {
  return { todayProgress, isReadingToday, outcome: { problem, retryAt: null } };
}

test.each([
  ['loading', 'before the read starts', createActivity({})],
  [
    'loading',
    'while today is scored',
    createActivity({ sleep: 'stored' }, { isReadingToday: true }),
  ],
  ['stored', 'after a partial read', createActivity({ sleep: 'failed', steps: 'stored' })],
  ['stopped', 'when the read cannot start', createActivity({}, { problem: 'offline' })],
  [
    'stopped',
    'when every type fails',
    createActivity({ sleep: 'failed' }, { problem: 'malformed' }),
  ],
  ['stopped', 'when only the band may be read', createActivity({ device: 'stored' })],
])('the first sync is %s %s', (expectedState, _condition, activity) => {
  expect(getFirstSyncState(activity)).toBe(expectedState);
});

test('a subject that is still pending when the read ends has failed', () => {
  const activity = createActivity({ sleep: 'pending' }, { problem: 'diskFull' });
  expect(getGroupStatus(activity, ['sleep'])).toBe('failed');
});
