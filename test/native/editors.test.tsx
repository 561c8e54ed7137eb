import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { Sheet } from '@/components/overlays/Sheet';
import { openLibsqlDriver } from '@dev/node/libsql-driver';
import { openTab, pressButton, pressControl, typeText } from '@test/support/native/actions';
import { renderApp } from '@test/support/native/render-app';
import { pressSystemBack } from '@test/support/native/system-back';

let driver;

/** Presses the save button while the database is read-only. */
async function expectFailedSave(buttonLabel) {
  await driver.execute('PRAGMA query_only = ON');
  await pressButton(buttonLabel);
  expect(await screen.findByText(/couldn’t be saved/)).toBeOnTheScreen();
  await driver.execute('PRAGMA query_only = OFF');
}

/** The content of a closed sheet stays mounted, because Jest never ends its animation. */
const countOpenSheets = () =>
  screen.UNSAFE_getAllByType(Sheet).filter(({ props }) => props.isOpen).length;

beforeEach(() => {
  driver = openLibsqlDriver();
  renderApp({ mode: 'ownData', driver });
});

describe('the check-in editor', () => {
  beforeEach(async () => {
    await openTab('Journal');
    await pressButton('Add a check-in');
  });

  test('keeps the check-in after a failed save, and stores it on a retry', async () => {
    await pressControl('radio', 'Mood 4, Good');
    await pressControl('radio', 'Energy 2, Tired');
    await typeText('Note', 'Late flight');

    await expectFailedSave('Save check-in');
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Late flight');

    await pressButton('Save check-in');
    const expectedLabel = 'Today: mood 4 of 5, energy 2 of 5. “Late flight”';
    expect(await screen.findByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  test('closes without a question when nothing has changed', async () => {
    await pressButton('Close');

    expect(countOpenSheets()).toBe(0);
  });

  test('keeps the typed text after "Keep editing"', async () => {
    await typeText('Note', 'Late dinner');
    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Late dinner');
    expect(countOpenSheets()).toBe(1);
  });

  test('closes after "Discard"', async () => {
    await typeText('Note', 'Late dinner');
    await pressButton('Close');
    await pressButton('Discard');

    expect(countOpenSheets()).toBe(0);
  });

  if (Platform.OS === 'android') {
    test('asks before the system back button discards changes', async () => {
      await typeText('Note', 'Late dinner');
      pressSystemBack();

      expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
    });
  }
});

test('the plan editor keeps the plan after a failed save, and stores it on a retry', async () => {
  await openTab('Plans');
  await pressButton('Add a plan');
  await typeText('Title', 'Walks');
  await typeText('Steps a day', '10,000');

  await expectFailedSave('Save plan');
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Walks');

  await pressButton('Save plan');
  expect(await screen.findByLabelText(/^Walks: 10,000 steps, Every day/)).toBeOnTheScreen();
});

test('the birth year editor stores the year, and Settings shows it', async () => {
  await openTab('Settings');
  await pressButton('Birth year and sex');
  await typeText('Birth year', '1991');
  await pressButton('Save');

  expect(await screen.findByText(/1991/)).toBeOnTheScreen();
});
