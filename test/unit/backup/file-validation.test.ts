import { describeRestoreError } from '@/lib/backup-messages';
import { readBackup } from '@/services/backup/read-backup';
import { prepareRestore } from '@/services/backup/restore';
import { exportText, openFilledApp, saveUserRecords, setPickedContent } from '@test/support/backup';
import { openApp } from '@test/support/sync/harness';

let app;
let text;

beforeAll(async () => {
  app = await openFilledApp();
  await saveUserRecords(app, { note: 'Café' });
  text = await exportText(app);
});

function prepareContent(content) {
  setPickedContent(app, content);
  return prepareRestore(app.runtime);
}

const getRefusalMessage = (content) =>
  prepareContent(content).then(() => 'Accepted', describeRestoreError);

/** Returns the export with the value at the dotted `path` replaced. */
function replaceValue(path, value) {
  const json = JSON.parse(text);
  const keys = path.split('.');
  const lastKey = keys.pop();
  keys.reduce((parent, key) => parent[key], json)[lastKey] = value;
  return JSON.stringify(json);
}

function reverseKeys(_key, value) {
  const isObject = typeof value === 'object' && value !== null && !Array.isArray(value);
  return isObject ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

test('indentation, key order, CRLF, a byte-order mark and unknown keys change nothing', async () => {
  const json = { ...JSON.parse(text), comment: 'Old phone' };
  const resavedText = `\uFEFF${JSON.stringify(json, reverseKeys, 4).replaceAll('\n', '\r\n')}`;

  expect(await prepareContent(resavedText)).toEqual(await prepareContent(text));
});

test.each([
  ['a truncated file', () => text.slice(0, text.length / 2), 'incomplete'],
  ['an empty file', () => '\uFEFF\r\n', 'is empty'],
  ['a CSV file', () => 'date,steps\n2027-01-07,8000\n', 'isn’t a Dawnline export'],
  ['the JSON of another app', () => '{"formatVersion":7}', 'isn’t a Dawnline export'],
  ['a newer format', () => replaceValue('formatVersion', 2), 'newer version'],
  ['a Latin-1 file', () => Buffer.from(text, 'latin1'), 'save it as UTF-8'],
])('%s is refused with its cause', async (_name, getContent, cause) => {
  expect(await getRefusalMessage(getContent())).toContain(cause);
});

test.each([
  ['dailyMetrics.2.localDate', '2026-02-30', 'number 3 of its daily figures'],
  ['dailyMetrics.0.steps', -1, 'daily figures'],
  ['sleepSessions.0.endUtc', '2001-01-01T00:00:00Z', 'sleep records'],
  ['sleepSessions.0.startUtc', '2026-11-28 23:00', 'sleep records'],
  ['workouts.0.id', 'run-2027-01-07', 'workouts'],
  ['heartRateDays.0.bpm', 'AAAA', 'heart-rate records'],
  ['journalEntries.0.mood', 6, 'check-ins'],
  ['journalEntries.0.note', 'x'.repeat(1001), 'check-ins'],
  ['plans.0.target', 0, 'plans'],
  ['plans.0.days', [], 'plans'],
  ['plans', undefined, 'read its plans'],
  ['profile.accountHash', null, 'read its profile'],
])('an invalid %s is refused', async (path, value, cause) => {
  expect(await getRefusalMessage(replaceValue(path, value))).toContain(cause);
});

test('an oversized file is refused without being read', async () => {
  const file = { name: 'video.json', sizeBytes: 100_000_001, readText: jest.fn() };

  expect(await readBackup(file).catch(describeRestoreError)).toContain('100 MB limit');
  expect(file.readText).not.toHaveBeenCalled();
});

test('sample mode restores nothing', async () => {
  const { runtime } = await openApp();
  runtime.settings.update({ sampleMode: true });

  await expect(prepareRestore(runtime)).rejects.toMatchObject({ kind: 'sampleMode' });
});
