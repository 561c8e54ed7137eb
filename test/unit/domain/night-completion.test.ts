import { buildSession, buildSleepDay } from '@test/support/records';

const DATE = '2027-01-07';
const WITHOUT_SUMMARY = { durationMin: null, isProcessed: false };
const mainSleep = buildSession('2027-01-06T23:00Z', '2027-01-07T07:00Z');

function getNightState(sessions, time, uploadTime) {
  const { night, isNightInProgress } = buildSleepDay(DATE, sessions, {
    now: `${DATE}T${time}Z`,
    lastUploadAt: uploadTime && `${DATE}T${uploadTime}Z`,
  });
  if (night) return 'complete';
  return isNightInProgress ? 'inProgress' : 'none';
}

describe('night completion', () => {
  test.each([
    ['07:29', 'inProgress'],
    ['07:30', 'complete'],
  ])('waits 30 minutes after wake: at %s the night is %s', (time, expected) => {
    expect(getNightState([mainSleep], time)).toBe(expected);
  });

  test('completes at once after a band upload since wake', () => {
    expect(getNightState([mainSleep], '07:06', '07:05')).toBe('complete');
  });

  test.each([
    ['13:00', 'inProgress'],
    ['13:01', 'complete'],
  ])('waits 6 hours for processing: at %s the night is %s', (time, expected) => {
    expect(getNightState([{ ...mainSleep, isProcessed: false }], time, '07:05')).toBe(expected);
  });

  test.each([
    ['13:00', 'inProgress'],
    ['13:01', 'none'],
  ])('ignores a session without a summary after 6 hours: at %s it is %s', (time, expected) => {
    expect(getNightState([{ ...mainSleep, ...WITHOUT_SUMMARY }], time)).toBe(expected);
  });

  test('reopens when an unfinished session chains to the night', () => {
    const moreSleep = buildSession('2027-01-07T08:00Z', '2027-01-07T08:40Z', {
      ...WITHOUT_SUMMARY,
      isMain: false,
    });

    expect(getNightState([mainSleep, moreSleep], '08:45')).toBe('inProgress');
  });

  test('stays open while an unfinished duplicate continues past a staged session', () => {
    const staged = { ...mainSleep, deepMin: 80, lightMin: 300, remMin: 100 };
    const continuing = buildSession('2027-01-06T23:00Z', '2027-01-07T08:00Z', WITHOUT_SUMMARY);

    expect(getNightState([staged, continuing], '08:05')).toBe('inProgress');
  });

  test.each([true, false])(
    'is not reopened by the next evening (last night flagged: %s)',
    (isMain) => {
      const tonight = buildSession('2027-01-07T22:30Z', '2027-01-07T23:45Z', WITHOUT_SUMMARY);

      expect(getNightState([{ ...mainSleep, isMain }, tonight], '23:50')).toBe('complete');
    },
  );
});
