import fc from 'fast-check';
import { getMinuteOfDay, HOUR_MS, MINUTE_MS } from '@/domain/dates';
import { buildSleepDays } from '@/domain/sleep/sleep-days';
import { buildSession, buildSleepDay } from '@test/support/records';

const DATE = '2027-01-07';
const NOT_MAIN = { isMain: false };
const mainSleep = buildSession('2027-01-06T23:00Z', '2027-01-07T07:00Z');

describe('clock changes and travel', () => {
  test.each([
    ['2026-03-28T23:00+00:00', '2026-03-29T07:00+01:00', 420],
    ['2026-10-24T23:00+01:00', '2026-10-25T07:00+00:00', 540],
  ])('case 4: %s to %s is %d minutes in bed, from 23:00 to 07:00', (start, end, expectedMin) => {
    const { night } = buildSleepDay(end.slice(0, 10), [buildSession(start, end)]);

    expect(night.inBedMin).toBe(expectedMin);
    expect(getMinuteOfDay(night.bedtime, night.bedtimeOffsetMin)).toBe(23 * 60);
    expect(getMinuteOfDay(night.wake, night.wakeOffsetMin)).toBe(7 * 60);
  });
});

describe('the main sleep', () => {
  test('is the flagged session even when another is longer', () => {
    const longer = buildSession('2027-01-07T10:00Z', '2027-01-07T19:00Z', NOT_MAIN);

    expect(buildSleepDay(DATE, [longer, mainSleep])).toMatchObject({
      night: { sessions: [mainSleep] },
      naps: [longer],
    });
  });

  test('case 6: can be an unflagged sleep from 08:30 to 15:30', () => {
    const daySleep = buildSession('2027-01-07T08:30Z', '2027-01-07T15:30Z', NOT_MAIN);

    expect(buildSleepDay(DATE, [daySleep], { now: '2027-01-07T16:00Z' }).night.asleepMin).toBe(420);
  });

  test('is never a session that the service calls a nap', () => {
    const nap = buildSession('2027-01-07T14:00Z', '2027-01-07T15:00Z', {
      isMain: false,
      isNap: true,
    });

    expect(buildSleepDay(DATE, [nap])).toMatchObject({ night: null, naps: [nap] });
  });
});

describe('overlapping sessions', () => {
  test('case 7: three ids for one night give one night', () => {
    const sessions = ['01:18', '03:40', '06:05'].map((end) =>
      buildSession('2027-01-06T23:05Z', `2027-01-07T${end}Z`),
    );

    expect(buildSleepDay(DATE, sessions)).toMatchObject({ night: { asleepMin: 420 }, naps: [] });
  });

  test('keeps the session with stages over a longer one without', () => {
    const staged = buildSession('2027-01-06T23:30Z', '2027-01-07T06:30Z', {
      isMain: false,
      deepMin: 70,
      lightMin: 260,
      remMin: 90,
    });

    expect(buildSleepDay(DATE, [mainSleep, staged]).night.sessions).toMatchObject([
      { id: staged.id },
    ]);
  });
});

describe('chained sessions', () => {
  test('case 5: two blocks 10 minutes apart are one night of 400 minutes', () => {
    const first = buildSession('2027-01-06T23:35Z', '2027-01-07T02:05Z', NOT_MAIN);
    const second = buildSession('2027-01-07T02:15Z', '2027-01-07T06:25Z');

    expect(buildSleepDay(DATE, [second, first]).night).toMatchObject({
      asleepMin: 400,
      inBedMin: 400,
      bedtime: first.startUtc,
      wake: second.endUtc,
    });
  });

  test.each([
    { start: '09:00', expectedSessionCount: 2 },
    { start: '09:01', expectedSessionCount: 1 },
  ])(
    'chains across at most 120 minutes: next sleep at $start',
    ({ start, expectedSessionCount }) => {
      const next = buildSession(`2027-01-07T${start}Z`, '2027-01-07T10:00Z', NOT_MAIN);

      expect(buildSleepDay(DATE, [mainSleep, next]).night.sessions).toHaveLength(
        expectedSessionCount,
      );
    },
  );

  test('joins a first block that ends before midnight to the next date', () => {
    const sessions = [
      buildSession('2027-01-06T21:30Z', '2027-01-06T23:30Z', NOT_MAIN),
      buildSession('2027-01-07T00:30Z', '2027-01-07T06:30Z'),
    ];

    expect(buildSleepDay(DATE, sessions).night.asleepMin).toBe(480);
    expect(buildSleepDay('2027-01-06', sessions)).toMatchObject({ night: null, naps: [] });
  });

  test('gives a session between two nights to the earlier one', () => {
    const sessions = [
      buildSession('2027-01-06T14:00Z', '2027-01-06T21:00Z'),
      buildSession('2027-01-06T22:00Z', '2027-01-06T23:00Z', NOT_MAIN),
      buildSession('2027-01-07T00:00Z', '2027-01-07T06:00Z'),
    ];

    expect(buildSleepDay('2027-01-06', sessions).night.asleepMin).toBe(480);
    expect(buildSleepDay(DATE, sessions).night.asleepMin).toBe(360);
  });

  test('gives the same days for any order of arrival', () => {
    const toIsoTime = (hour, minutes) =>
      new Date(
        Date.parse('2027-01-05T00:00Z') + hour * HOUR_MS + minutes * MINUTE_MS,
      ).toISOString();
    const sessionArbitrary = fc
      .tuple(fc.nat(72), fc.constantFrom(60, 240, 480), fc.boolean())
      .map(([hour, minutes, isMain]) =>
        buildSession(toIsoTime(hour, 0), toIsoTime(hour, minutes), { isMain }),
      );
    const buildDays = (sessions) =>
      buildSleepDays({ from: '2027-01-05', to: '2027-01-08' }, sessions, {
        now: Infinity,
        lastUploadAt: null,
      });

    const property = fc.property(
      fc.uniqueArray(sessionArbitrary, { selector: ({ id }) => id }),
      (sessions) => {
        expect(buildDays([...sessions].reverse())).toEqual(buildDays(sessions));
      },
    );
    fc.assert(property, { seed: 1 });
  });
});

describe('onset', () => {
  test('is the first segment that is neither wake nor restless', () => {
    const stages = ['wake', 'restless', 'asleep'].map((level, index) => ({
      start: mainSleep.startUtc + index * 5 * MINUTE_MS,
      level,
      seconds: 300,
    }));

    expect(buildSleepDay(DATE, [{ ...mainSleep, stages }]).night.onset).toBe(
      Date.parse('2027-01-06T23:10Z'),
    );
  });

  test('is the start of a night without segments', () => {
    expect(buildSleepDay(DATE, [mainSleep]).night.onset).toBe(mainSleep.startUtc);
  });
});
