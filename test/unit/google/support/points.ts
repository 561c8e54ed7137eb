// Builders of data points in the service's wire format.

export const DATE = '2027-01-06';

export function toWireDate(date) {
  const [year, month, day] = date.split('-').map(Number);
  return { year, month, day };
}

const createRollUpPoint = (date, fields) => ({
  civilStartTime: { date: toWireDate(date), time: {} },
  ...fields,
});

export const createStepsPoint = (countSum, date = DATE) =>
  createRollUpPoint(date, { steps: { countSum } });

export function createActiveMinutesPoint(minutesByLevel, date = DATE) {
  const rows = Object.entries(minutesByLevel).map(([activityLevel, activeMinutesSum]) => ({
    activityLevel,
    activeMinutesSum,
  }));
  return createRollUpPoint(date, { activeMinutes: { activeMinutesRollupByActivityLevel: rows } });
}

export function createZonesPoint(durationByZone, date = DATE) {
  const rows = Object.entries(durationByZone).map(([heartRateZone, duration]) => ({
    heartRateZone,
    duration,
  }));
  return createRollUpPoint(date, { timeInHeartRateZone: { timeInHeartRateZones: rows } });
}

export const createRestingHrPoint = (beatsPerMinute, date = DATE) => ({
  dailyRestingHeartRate: { date: toWireDate(date), beatsPerMinute },
});

export const createHrvPoint = (averageHeartRateVariabilityMilliseconds, date = DATE) => ({
  dailyHeartRateVariability: { date: toWireDate(date), averageHeartRateVariabilityMilliseconds },
});

export const createVo2maxPoint = (vo2Max, date = DATE) => ({
  dailyVo2Max: { date: toWireDate(date), vo2Max },
});

export const createWeightPoint = (weightGrams, physicalTime = `${DATE}T08:00:00Z`, utcOffset?) => ({
  weight: { sampleTime: { physicalTime, utcOffset }, weightGrams },
});

export const createHeartRatePoint = (beatsPerMinuteAvg, startTime = `${DATE}T08:00:00Z`) => ({
  startTime,
  heartRate: { beatsPerMinuteAvg },
});

export const createInterval = (startTime, endTime, date = DATE) => ({
  startTime: `${date}T${startTime}:00Z`,
  startUtcOffset: '3600s',
  endTime: `${date}T${endTime}:00Z`,
  endUtcOffset: '3600s',
});

export const createSleepSummary = (stageRows) => ({
  minutesInSleepPeriod: '420',
  minutesAsleep: '390',
  minutesAwake: '30',
  stagesSummary: stageRows.map(([type, minutes]) => ({ type, minutes })),
});

export const createSleepPoint = (fields = {}, date = DATE) => ({
  dataPointName: `users/42/dataTypes/sleep/dataPoints/sleep-${date}`,
  sleep: {
    interval: createInterval('00:00', '07:00', date),
    stages: [
      { ...createInterval('00:00', '00:10', date), type: 'AWAKE' },
      { ...createInterval('00:10', '07:00', date), type: 'LIGHT' },
    ],
    metadata: { mainSleep: true, processed: true },
    summary: createSleepSummary(
      Object.entries({ AWAKE: '29', LIGHT: '230', DEEP: '70', REM: '90' }),
    ),
    ...fields,
  },
});

export const createWorkoutPoint = (fields = {}, date = DATE) => ({
  dataPointName: `users/42/dataTypes/exercise/dataPoints/workout-${date}`,
  exercise: {
    interval: createInterval('17:00', '17:45', date),
    exerciseType: 'STRENGTH_TRAINING',
    displayName: 'Weights',
    activeDuration: '2430s',
    metricsSummary: {
      averageHeartRateBeatsPerMinute: '128',
      caloriesKcal: 310.4,
      heartRateZoneDurations: { lightTime: '900s', moderateTime: '1200s', vigorousTime: '300s' },
    },
    ...fields,
  },
});

/** A builder of one valid point on a given date, for each data type. */
export const POINT_BUILDERS = {
  sleep: (date) => createSleepPoint({}, date),
  workouts: (date) => createWorkoutPoint({}, date),
  steps: (date) => createStepsPoint('8000', date),
  activeMin: (date) => createActiveMinutesPoint({ LIGHT: '150', MODERATE: '20' }, date),
  zoneMin: (date) => createZonesPoint({ LIGHT: '80000s', MODERATE: '600s', PEAK: '60s' }, date),
  restingHr: (date) => createRestingHrPoint('58', date),
  hrvMs: (date) => createHrvPoint(47.5, date),
  vo2max: (date) => createVo2maxPoint(44.1, date),
  weightKg: (date) => createWeightPoint(72600, `${date}T08:00:00Z`, '3600s'),
  heartRate: (date) => createHeartRatePoint(61.2, `${date}T08:00:00Z`),
};
