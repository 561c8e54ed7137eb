/** The default instant of native and browser tests: a Thursday morning. */
export const TEST_NOW = '2027-01-07T09:30:00Z';

export const TEST_TIME_ZONE = 'Europe/London';
