import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { saveConnection } from '@/db/connection.repository';
import { insertMissingDays, storeDailyReadings } from '@/db/daily-metrics.repository';
import { openDatabase } from '@/db/database';
import { saveJournalEntries } from '@/db/journal.repository';
import { readProfile, updateProfile } from '@/db/profile.repository';
import { markScoresStale } from '@/db/scores.repository';
import { BASELINE_DAY_COUNT } from '@/domain/baselines';
import { createConnection } from '@/domain/connection';
import { SCOPES } from '@/domain/data-types';
import { getTrailingRange, listDates } from '@/domain/dates';
import * as metricReading from '@/lib/metrics/metric-reading';
import { createFetchDay } from '@/services/health/day-reads';
import { rescoreStaleDays } from '@/services/sync/rescore';
import { openLibsqlDriver } from '@dev/node/libsql-driver';
import { createTestDeviceServices } from '@dev/node/test-device-services';
import { getPastDate, TODAY } from '@test/support/dates';
import { openTab, pressButton } from '@test/support/native/actions';
import { renderApp } from '@test/support/native/render-app';
import { buildJournalEntry } from '@test/support/records';

const TODAY_STEPS = { steps: [{ localDate: TODAY, value: 8000 }] };

function createUnresponsiveSource() {
  const neverResolve = () => new Promise(() => {});
  return { fetchDay: createFetchDay(neverResolve), fetchDevice: neverResolve };
}

/** Renders the app on a connected database that holds `readings`, with a network that never answers. */
async function renderStoredHistory(readings, options = {}) {
  const {
    dayCount = 10,
    lastDate = TODAY,
    profile,
    entries = [],
    device = createTestDeviceServices(),
  } = options;
  const driver = openLibsqlDriver();
  const database = await openDatabase(driver);
  const range = getTrailingRange(lastDate, dayCount);
  const now = device.clock.now();
  await database.write(async (orm) => {
    await saveConnection(orm, createConnection({ provider: 'test', tokenKey: '', scopes: SCOPES }));
    await updateProfile(orm, { birthYear: null, ...profile });
    await saveJournalEntries(orm, entries);
    await insertMissingDays(orm, range, now);
    for (const [field, values] of Object.entries(readings)) {
      await storeDailyReadings(orm, field, values, { range, isComplete: true, now });
    }
    await markScoresStale(orm, [getTrailingRange(TODAY, BASELINE_DAY_COUNT + 1)]);
  });
  await rescoreStaleDays({ database, clock: device.clock }, new AbortController().signal);

  renderApp({ mode: 'ownData', device, driver, createSource: createUnresponsiveSource });
  await screen.findByLabelText(/^Steps:/);
  return database;
}

function renderWithOpenError(error) {
  const device = createTestDeviceServices();
  jest.spyOn(device.databases, 'openPersistent').mockRejectedValueOnce(error);
  renderApp({ mode: 'ownData', device });
}

let readMetricSpy;
beforeEach(() => {
  readMetricSpy = jest.spyOn(metricReading, 'readMetric');
});
afterEach(() => readMetricSpy.mockRestore());

describe('Overview', () => {
  test('acceptance 10: pulling to refresh while offline shows the notice', async () => {
    const device = createTestDeviceServices();
    device.network.setOnline(false);
    await renderStoredHistory(TODAY_STEPS, { device });

    fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');

    expect(await screen.findByText('Offline — showing saved data')).toBeOnTheScreen();
    expect(screen.getByLabelText('Steps: 8,000 steps so far.')).toBeOnTheScreen();
  });

  test('shows a new day as loading while it syncs', async () => {
    await renderStoredHistory({}, { lastDate: '2027-01-06' });

    expect(await screen.findByLabelText('Steps: Loading history.')).toBeOnTheScreen();
  });

  test('falls back to the latest earlier weight, with its date', async () => {
    await renderStoredHistory({ weightKg: [{ localDate: '2027-01-03', value: 72.6 }] });

    expect(screen.getByLabelText(/^Weight:/)).toHaveTextContent(/72\.6kgLast weighed 3 Jan/);
  });

  describe('with a VO2 max from yesterday', () => {
    const readings = { vo2max: [{ localDate: '2027-01-06', value: 50 }] };

    test('case 13: keeps the fitness age, with the date of its VO2 max', async () => {
      await renderStoredHistory(readings, { profile: { birthYear: 1990 } });

      expect(screen.getByLabelText(/^Fitness age: \d/)).toHaveTextContent(/VO₂ max from 6 Jan/);
    });

    test('keeps the fitness age until today has synced', async () => {
      await renderStoredHistory(readings, { lastDate: '2027-01-06', profile: { birthYear: 1990 } });

      expect(screen.getByLabelText(/^Fitness age: \d/)).toHaveTextContent(/As of 6 Jan/);
    });

    test('offers to add a missing birth year', async () => {
      await renderStoredHistory(readings);

      expect(screen.getByLabelText(/^Fitness age:/)).toHaveTextContent(/Add your birth year/);
    });

    test('hides the fitness age under 18', async () => {
      await renderStoredHistory(readings, { profile: { birthYear: 2012 } });

      expect(screen.queryByLabelText(/^Fitness age:/)).toBeNull();
    });
  });

  test('case 25: five years rebuild behind today without rendering its cards again', async () => {
    const database = await renderStoredHistory(TODAY_STEPS, {
      dayCount: 1826,
      profile: { dataVersion: 0 },
    });
    await screen.findByText(/^Updating history · [\d,]+ of 1,826 days$/);
    expect(screen.getByLabelText('Steps: 8,000 steps so far.')).toBeOnTheScreen();
    expect(readMetricSpy).toHaveBeenCalled();
    readMetricSpy.mockClear();

    // Polling the element tree instead would take most of the CPU time from the rebuild.
    await waitFor(async () => expect((await readProfile(database.reader)).dataVersion).not.toBe(0));
    // The read of today outlasts the rebuild, because the network never answers.
    await screen.findByText('Syncing…');

    expect(readMetricSpy).toHaveBeenCalledTimes(0);
  });
});

test('case 28: Patterns compares nothing for 3 and 4 check-ins in 100 days', async () => {
  const restingHr = listDates(getTrailingRange(TODAY, 100)).map((localDate) => ({
    localDate,
    value: 55,
  }));
  const entries = Array.from({ length: 7 }, (_, index) =>
    buildJournalEntry(getPastDate(index + 2), { tags: index < 3 ? ['alcohol'] : [] }),
  );
  await renderStoredHistory({ restingHr }, { dayCount: 100, entries });

  await openTab('Journal');
  await pressButton(/^Patterns:/);

  const expectedLabel = /^Not enough check-ins yet: 3 nights with the tag and 4 without/;
  expect(await screen.findByLabelText(expectedLabel)).toBeOnTheScreen();
});

describe('startup', () => {
  test.each([
    ['unable to open database file', 'Your data didn’t open'],
    ['database or disk is full', 'Storage is full'],
  ])('explains "%s" and opens on a retry', async (errorMessage, title) => {
    renderWithOpenError(new Error(errorMessage));
    await screen.findByText(title);

    fireEvent.press(screen.getByText('Try again'));

    expect(await screen.findByLabelText(/^Steps:/)).toBeOnTheScreen();
  });

  test('asks for an update when the database is from a newer version', async () => {
    const driver = openLibsqlDriver();
    await driver.execute('PRAGMA user_version = 999');

    renderApp({ mode: 'ownData', driver });

    expect(await screen.findByText('Update Dawnline')).toBeOnTheScreen();
  });

  test('catches a render error and recovers on a retry', async () => {
    const consoleErrorSpy = jest.spyOn(console, 'error').mockImplementation();
    readMetricSpy.mockImplementation(() => {
      throw new Error('Render failure');
    });
    renderApp({ mode: 'ownData' });
    await screen.findByText('Something went wrong');
    readMetricSpy.mockRestore();
    consoleErrorSpy.mockRestore();

    fireEvent.press(screen.getByText('Try again'));

    expect(await screen.findByLabelText(/^Steps:/)).toBeOnTheScreen();
  });
});
