import { fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { saveConnection } from '@/db/connection.repository';
import { insertMissingDays, storeDailyReadings } from '@/db/daily-metrics.repository';
import { openDatabase } from '@/db/database';
import { updateProfile } from '@/db/profile.repository';
import { markScoresStale } from '@/db/scores.repository';
import { BASELINE_DAY_COUNT } from '@/domain/baselines';
import { createConnection } from '@/domain/connection';
import { SCOPES } from '@/domain/data-types';
import { getTrailingRange } from '@/domain/dates';
import * as metricReading from '@/lib/metrics/metric-reading';
import { createFetchDay } from '@/services/health/day-reads';
import { rescoreStaleDays } from '@/services/sync/rescore';
import { openLibsqlDriver } from '@dev/node/libsql-driver';
import { createTestDeviceServices } from '@dev/node/test-device-services';
import { renderApp } from '@test/support/native/render-app';
import { TEST_TODAY } from '@test/support/wearers';

const TODAY_STEPS = { steps: [{ localDate: TEST_TODAY, value: 8000 }] };

function createUnresponsiveSource() {
  const neverResolve = () => new Promise(() => {});
  return { fetchDay: createFetchDay(neverResolve), fetchDevice: neverResolve };
}

/** Renders the app on a connected database that holds `readings`, with a network that never answers. */
async function renderStoredHistory(readings, options = {}) {
  const {
    dayCount = 10,
    lastDate = TEST_TODAY,
    profile,
    device = createTestDeviceServices(),
  } = options;
  const driver = openLibsqlDriver();
  const database = await openDatabase(driver);
  const range = getTrailingRange(lastDate, dayCount);
  const now = device.clock.now();
  await database.write(async (orm) => {
    await saveConnection(orm, createConnection({ provider: 'test', tokenKey: '', scopes: SCOPES }));
    await updateProfile(orm, { birthYear: null, ...profile });
    await insertMissingDays(orm, range, now);
    for (const [field, values] of Object.entries(readings)) {
      await storeDailyReadings(orm, field, values, { range, isComplete: true, now });
    }
    await markScoresStale(orm, [getTrailingRange(TEST_TODAY, BASELINE_DAY_COUNT + 1)]);
  });
  await rescoreStaleDays({ database, clock: device.clock }, new AbortController().signal);

  device.databases.openPersistent = async () => driver;
  renderApp({ mode: 'ownData', device, createSource: createUnresponsiveSource });
  await screen.findByLabelText(/^Steps:/);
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
  it('shows a figure on each of the ten cards of the sample', async () => {
    renderApp({ mode: 'sample' });
    await screen.findByLabelText(/^Readiness: \d/);

    expect(screen.getAllByRole('button', { name: /^[\w ]+: \d/ })).toHaveLength(10);
  });

  it('acceptance 10: pulling to refresh while offline shows the notice', async () => {
    const device = createTestDeviceServices();
    device.network.setOnline(false);
    await renderStoredHistory(TODAY_STEPS, { device });

    fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');

    expect(await screen.findByText('Offline — showing saved data')).toBeOnTheScreen();
    expect(screen.getByLabelText('Steps: 8,000 steps so far.')).toBeOnTheScreen();
  });

  it('shows a new day as loading while it syncs', async () => {
    await renderStoredHistory({}, { lastDate: '2027-01-06' });

    expect(await screen.findByLabelText('Steps: Loading history.')).toBeOnTheScreen();
  });

  it('falls back to the latest earlier weight, with its date', async () => {
    await renderStoredHistory({ weightKg: [{ localDate: '2027-01-03', value: 72.6 }] });

    expect(screen.getByLabelText(/^Weight:/)).toHaveTextContent(/72\.6kgLast weighed 3 Jan/);
  });

  describe('with a VO2 max from yesterday', () => {
    const readings = { vo2max: [{ localDate: '2027-01-06', value: 50 }] };

    it('case 13: keeps the fitness age, with the date of its VO2 max', async () => {
      await renderStoredHistory(readings, { profile: { birthYear: 1990 } });

      expect(screen.getByLabelText(/^Fitness age: \d/)).toHaveTextContent(/VO₂ max from 6 Jan/);
    });

    it('keeps the fitness age until today has synced', async () => {
      await renderStoredHistory(readings, { lastDate: '2027-01-06', profile: { birthYear: 1990 } });

      expect(screen.getByLabelText(/^Fitness age: \d/)).toHaveTextContent(/As of 6 Jan/);
    });

    it('offers to add a missing birth year', async () => {
      await renderStoredHistory(readings);

      expect(screen.getByLabelText(/^Fitness age:/)).toHaveTextContent(/Add your birth year/);
    });

    it('hides the fitness age under 18', async () => {
      await renderStoredHistory(readings, { profile: { birthYear: 2012 } });

      expect(screen.queryByLabelText(/^Fitness age:/)).toBeNull();
    });
  });

  it('case 25: five years rebuild behind today without rendering its cards again', async () => {
    await renderStoredHistory(TODAY_STEPS, { dayCount: 1826, profile: { dataVersion: 0 } });
    await screen.findByText(/^Updating history · [\d,]+ of 1,826 days$/);
    expect(screen.getByLabelText('Steps: 8,000 steps so far.')).toBeOnTheScreen();
    expect(readMetricSpy).toHaveBeenCalled();
    readMetricSpy.mockClear();

    // The read of today outlasts the rebuild, because the network never answers.
    await screen.findByText('Syncing…', {}, { timeout: 100_000 });

    expect(readMetricSpy).toHaveBeenCalledTimes(0);
  });
});

describe('startup', () => {
  it.each([
    ['unable to open database file', 'Your data didn’t open'],
    ['database or disk is full', 'Storage is full'],
  ])('explains "%s" and opens on a retry', async (errorMessage, title) => {
    renderWithOpenError(new Error(errorMessage));
    await screen.findByText(title);

    fireEvent.press(screen.getByText('Try again'));

    expect(await screen.findByLabelText(/^Steps:/)).toBeOnTheScreen();
  });

  it('asks for an update when the database is from a newer version', async () => {
    const device = createTestDeviceServices();
    const driver = openLibsqlDriver();
    await driver.execute('PRAGMA user_version = 999');
    device.databases.openPersistent = async () => driver;

    renderApp({ mode: 'ownData', device });

    expect(await screen.findByText('Update Dawnline')).toBeOnTheScreen();
  });

  it('catches a render error and recovers on a retry', async () => {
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
