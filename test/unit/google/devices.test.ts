import { readDevice } from './support/harness';

const BAND = {
  name: 'users/42/pairedDevices/7',
  deviceType: 'TRACKER',
  deviceVersion: 'Charge 6',
  batteryLevel: 64,
  lastSyncTime: '2027-01-08T07:00:00Z',
};
const OLD_BAND = { ...BAND, deviceVersion: 'Charge 4', lastSyncTime: '2025-03-01T07:00:00Z' };
const SCALE = { ...BAND, deviceType: 'SCALE', lastSyncTime: '2027-01-08T09:00:00Z' };
const PHONE = { ...BAND, deviceVersion: 'MobileTrack', lastSyncTime: '2027-01-08T10:00:00Z' };

test('returns the band with the latest upload', async () => {
  expect(await readDevice({ pairedDevices: [OLD_BAND, SCALE, PHONE, BAND] })).toEqual({
    id: '7',
    model: 'Charge 6',
    batteryPct: 64,
    lastSyncTime: Date.parse(BAND.lastSyncTime),
  });
});

test('returns null when the account has only a scale and a phone', async () => {
  expect(await readDevice({ pairedDevices: [SCALE, PHONE] })).toBeNull();
});

test.each([
  ['an absurd battery level is missing', { batteryLevel: 900 }, null],
  [
    'an omitted level of an empty battery is 0',
    { batteryLevel: undefined, batteryStatus: 'Empty' },
    0,
  ],
])('%s', async (_, fields, batteryPct) => {
  expect(await readDevice({ pairedDevices: [{ ...BAND, ...fields }] })).toMatchObject({
    batteryPct,
  });
});

test('an invalid device is not reported as no band', async () => {
  await expect(readDevice({ pairedDevices: [PHONE, {}] })).rejects.toMatchObject({
    kind: 'malformed',
  });
});
