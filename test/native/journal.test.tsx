import { fireEvent, screen } from '@testing-library/react-native';
import { openLibsqlDriver } from '@dev/node/libsql-driver';
import { createTestDeviceServices } from '@dev/node/test-device-services';
import { renderApp } from '@test/support/native/render-app';

const WAIT_OPTIONS = { timeout: 30_000 };

async function pressByRole(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }, WAIT_OPTIONS));
}

test('a failed save keeps the check-in, and a retry stores it', async () => {
  const driver = openLibsqlDriver();
  const device = createTestDeviceServices();
  jest.spyOn(device.databases, 'openPersistent').mockResolvedValue(driver);
  renderApp({ mode: 'ownData', device });
  await pressByRole('tab', 'Journal');
  await pressByRole('button', 'Add a check-in');
  await pressByRole('radio', 'Mood 4, Good');
  await pressByRole('radio', 'Energy 2, Tired');
  fireEvent.changeText(screen.getByLabelText('Note'), 'Late flight');

  await driver.execute('PRAGMA query_only = ON');
  await pressByRole('button', 'Save check-in');
  expect(await screen.findByText(/couldn’t be saved/, {}, WAIT_OPTIONS)).toBeOnTheScreen();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Late flight');

  await driver.execute('PRAGMA query_only = OFF');
  await pressByRole('button', 'Save check-in');
  const expectedLabel = 'Today: mood 4 of 5, energy 2 of 5. “Late flight”';
  expect(await screen.findByLabelText(expectedLabel, {}, WAIT_OPTIONS)).toBeOnTheScreen();
});

test('Patterns shows the finding of the sample', async () => {
  renderApp({ mode: 'sample' });
  await pressByRole('tab', 'Journal');
  await pressByRole('button', /^Patterns:/);

  expect(await screen.findByText(/^Alcohol goes with lower/, {}, WAIT_OPTIONS)).toBeOnTheScreen();
});
