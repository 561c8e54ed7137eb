import { DAY_MS } from '@/domain/dates';
import { createClient, getErrorReason, startAndSignIn } from './raw-client';

const NOW = Date.parse('2027-01-07T09:30:00Z');

function signInAs(login, options = {}) {
  const defaults = { wearer: undefined, now: () => NOW, timeZone: 'Europe/London' };
  return startAndSignIn({ ...defaults, ...options }, login ? { login } : {});
}

async function readSleep(client, filter = '') {
  return (await client.reconcilePoints('sleep', { filter })).dataPoints.map(({ sleep }) => sleep);
}

test('without a wearer, the default login is everyday', async () => {
  const { client } = await signInAs(null);
  expect(await client.getJson('identity')).toMatchObject({ healthUserId: 'everyday' });
});

test('five-days has HRV today and on five earlier dates', async () => {
  const { client } = await signInAs('five-days');
  const { dataPoints } = await client.reconcilePoints('daily-heart-rate-variability');
  expect(dataPoints.map((point) => point.dailyHeartRateVariability.date.day)).toEqual([
    7, 6, 5, 4, 3, 2,
  ]);
});

test('traveler sleeps across a zone change in each direction', async () => {
  const { client } = await signInAs('traveler');
  const offsets = (await readSleep(client)).map(({ interval }) => [
    interval.startUtcOffset,
    interval.endUtcOffset,
  ]);
  expect(offsets.filter(([start, end]) => start !== end)).toEqual([
    ['19800s', '0s'],
    ['0s', '19800s'],
  ]);
});

test.each(['00:10', '06:00', '14:00', '23:30'])(
  'still-asleep has only an unfinished session today at %s',
  async (time) => {
    const now = () => Date.parse(`2027-01-07T${time}Z`);
    const { client } = await signInAs('still-asleep', { now });
    const sessions = await readSleep(client, 'sleep.interval.civil_end_time >= "2027-01-07"');
    expect(sessions).toEqual([expect.not.objectContaining({ summary: expect.anything() })]);
  },
);

test('ten-years reaches back ten years', async () => {
  const { client } = await signInAs('ten-years');
  expect(await client.rollUpDays('steps', '2017-01-07', '2017-01-14')).toHaveProperty(
    'rollupDataPoints',
  );
  expect(await client.rollUpDays('steps', '2016-12-01', '2017-01-07')).toEqual({});
});

test('no-band has a phone and no points', async () => {
  const { client } = await signInAs('no-band');
  expect((await client.getJson('pairedDevices')).pairedDevices).toMatchObject([
    { deviceVersion: 'MobileTrack' },
  ]);
  expect(await client.reconcilePoints('sleep')).toEqual({});
});

test('no-profile signs in but is not linked', async () => {
  const { client } = await signInAs('no-profile');
  expect(getErrorReason(await client.getJson('identity'))).toBe('ACCOUNT_NOT_LINKED');
});

test.each(['everyday', 'traveler'])(
  'past days of %s do not change as time advances',
  async (login) => {
    const { service, client } = await signInAs(login);
    const expectedBody = await client.rollUpHeartRate('2027-01-05', '2027-01-06');
    service.setNow(NOW + 3 * DAY_MS);
    const laterClient = createClient(service, await client.refreshToken());
    expect(await laterClient.rollUpHeartRate('2027-01-05', '2027-01-06')).toEqual(expectedBody);
  },
);

test('another seed gives another history', async () => {
  const first = await signInAs('everyday', { seed: 10 });
  const second = await signInAs('everyday', { seed: 11 });
  expect(await readSleep(second.client)).not.toEqual(await readSleep(first.client));
});
