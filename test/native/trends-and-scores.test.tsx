import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '@test/support/native/render-app';

async function press(role, name) {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

beforeEach(() => {
  renderApp({ mode: 'sample' });
});

test('Trends shows the chosen metric and range up to the chosen day', async () => {
  await press('button', 'Previous day');
  fireEvent.press(screen.getByText('Trends'));
  await press('radio', 'Resting HR');
  await press('radio', '7 days');

  expect(
    await screen.findByLabelText(/^Resting heart rate over 7 days: average \d+/),
  ).toBeOnTheScreen();
  expect(screen.getByText('Up to 6 Jan')).toBeOnTheScreen();
});

test('Readiness opens Score Info, which explains every score', async () => {
  await press('button', /^Readiness: \d/);
  await screen.findByText('What drives it');
  await press('button', 'How it adds up');

  for (const [chipLabel, firstStep] of [
    ['Readiness', 'HRV'],
    ['Sleep', 'Duration'],
    ['Strain', 'Time in zones'],
    ['Stress', 'The window'],
    ['Fitness age', 'Age of your VO₂ max'],
  ]) {
    await press('radio', chipLabel);
    expect(await screen.findByLabelText(new RegExp(`^Step 1: ${firstStep}`))).toBeOnTheScreen();
    expect(screen.getByLabelText(/Result: \d/)).toBeOnTheScreen();
  }
});

test.each(['Weight', 'Fitness age'])('%s shows its trend', async (label) => {
  await press('button', new RegExp(`^${label}:`));

  expect(
    await screen.findByLabelText(new RegExp(`^${label} over 30 days: average \\d`)),
  ).toBeOnTheScreen();
});
