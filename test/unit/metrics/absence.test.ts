import { describeAbsence } from '@/lib/metrics/absence';

const METRICS = {
  sleepScore: { scoreKind: 'sleep', dataTypes: ['sleep'] },
  readiness: { scoreKind: 'readiness', dataTypes: ['sleep', 'hrvMs', 'restingHr'] },
};
const THIS_MORNING = { isToday: true, isBeforeNoon: true };
const NO_SLEEP = { value: null, absence: { reason: 'noData' } };
const BUILDING_BASELINE = {
  sleep: { value: 80 },
  readiness: { value: null, absence: { reason: 'buildingBaseline', valueCount: 5 } },
};

function getMessage(metricKey, reportOverrides, timing = THIS_MORNING) {
  const report = {
    scores: { sleep: NO_SLEEP },
    mayHaveBand: true,
    forbiddenTypes: [],
    loadingTypes: [],
    loadingBaselineTypes: [],
    ...reportOverrides,
  };
  return describeAbsence(METRICS[metricKey], report, timing).message;
}

describe('a day without any sleep', () => {
  test.each([
    [THIS_MORNING, 'Night in progress'],
    [{ isToday: true, isBeforeNoon: false }, 'No data for this day'],
    [{ isToday: false, isBeforeNoon: true }, 'No data for this day'],
  ])('at %j says "%s"', (timing, expected) => {
    expect(getMessage('sleepScore', {}, timing)).toBe(expected);
  });

  test('does not wait for a night without a band', () => {
    expect(getMessage('sleepScore', { mayHaveBand: false })).toBe('No data for this day');
  });
});

describe('readiness with a short baseline', () => {
  test.each([
    ['hrvMs', 'Loading history'],
    ['sleep', 'Building baseline (5/7)'],
  ])('while earlier %s loads says "%s"', (type, expected) => {
    expect(
      getMessage('readiness', { scores: BUILDING_BASELINE, loadingBaselineTypes: [type] }),
    ).toBe(expected);
  });
});
