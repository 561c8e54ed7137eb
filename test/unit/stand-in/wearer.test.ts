import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { getWearerEndTime, loadWearerFile, shiftWearer } from '@dev/health-service/wearer';
import { WEARER } from '@test/support/fixed-wearer';

const directory = mkdtempSync(join(tmpdir(), 'dawnline-wearer-'));
afterAll(() => rmSync(directory, { recursive: true }));

function loadContent(fileName, content) {
  const path = join(directory, fileName);
  writeFileSync(path, content);
  return loadWearerFile(path);
}

const toJson = (overrides) => JSON.stringify({ ...WEARER, ...overrides });

test.each([
  ['plain.json', toJson()],
  ['compressed.json.gz', gzipSync(toJson())],
  ['byte-order-mark.json', `\uFEFF${toJson()}`],
])('loads %s', (fileName, content) => {
  expect(loadContent(fileName, content)).toEqual(WEARER);
});

test('every array is optional', () => {
  const wearer = { id: 'empty', timeZone: 'UTC', from: '2026-01-01', to: '2026-01-01' };
  expect(loadContent('empty.json', JSON.stringify(wearer))).toEqual(wearer);
});

test.each([
  ['truncated.json', '{"id":', /Cannot read wearer file .*truncated\.json/],
  ['zone.json', toJson({ timeZone: 'Mars/Olympus' }), /IANA time zone/],
  ['range.json', toJson({ to: '2025-01-01' }), /at to/],
  ['steps.json', toJson({ days: [{ date: '2026-01-01', steps: 'many' }] }), /days\[0\]\.steps/],
])('the error for %s names the cause', (fileName, content, expectedMessage) => {
  expect(() => loadContent(fileName, content)).toThrow(expectedMessage);
});

test("getWearerEndTime is 23:59 in the wearer's zone, also on a clock-change date", () => {
  expect(getWearerEndTime({ ...WEARER, to: '2026-03-29' })).toBe(
    Date.parse('2026-03-29T23:59+02:00'),
  );
});

test('shiftWearer moves every kind of record by the same whole days', () => {
  const shifted = shiftWearer(WEARER, '2026-02-09');
  expect([shifted.from, shifted.days[0].date]).toEqual(['2026-01-11', '2026-01-11']);
  expect(shifted.sleep[0]).toMatchObject({
    start: '2026-01-10T22:00:00.000Z',
    end: '2026-01-11T06:00:00.000Z',
    stages: [{ start: '2026-01-10T22:00:00.000Z' }],
  });
  expect(shifted.heartRate[0].start).toBe('2026-01-10T23:00:00.000Z');
  expect(shifted.workouts[0].start).toBe('2026-01-11T17:00:00.000Z');
});
