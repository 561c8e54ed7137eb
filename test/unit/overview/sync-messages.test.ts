import { describeSyncProblem } from '@/lib/sync-messages';

const CONTEXT = {
  serviceName: 'Google Health',
  retryAt: Date.parse('2027-03-28T01:10Z'),
  timeZone: 'Europe/London',
  clock: '24',
};

describe('describeSyncProblem', () => {
  test('gives the next try at the offset that applies at that time', () => {
    expect(describeSyncProblem('rateLimited', CONTEXT).message).toBe('Next try at 02:10.');
  });

  test('gives the next try in the 12-hour clock', () => {
    const context = { ...CONTEXT, timeZone: 'America/New_York', clock: '12' };
    expect(describeSyncProblem('unavailable', context).message).toBe('Next try at 9:10 PM.');
  });
});
