import { act, fireEvent, screen } from '@testing-library/react-native';
import { captureRef } from 'react-native-view-shot';
import { CaptureSurface } from '@/screens/app/share-card/components/CaptureSurface';
import { openTab, pressButton, pressControl } from '@test/support/native/actions';
import { renderApp } from '@test/support/native/render-app';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

let device;

beforeEach(async () => {
  ({ device } = renderApp({ mode: 'sample' }));
  await screen.findByLabelText(/^Readiness: \d/);
});

test('Overview shows a figure on each of its ten cards, under the banner', () => {
  expect(screen.getAllByRole('button', { name: /^[\w ]+: \d/ })).toHaveLength(10);
  expect(screen.getByText('Sample data')).toBeOnTheScreen();
});

test('Sleep shows the night and its timing, and opens the steps of the balance', async () => {
  await pressButton(/^Sleep score: \d/);
  expect(await screen.findByText('Stages')).toBeOnTheScreen();
  expect(await screen.findByLabelText(/^Bedtime to wake over/)).toBeOnTheScreen();

  await pressButton('How your sleep balance adds up');
  expect(await screen.findByText('Counting back from wake')).toBeOnTheScreen();
});

test('Stress shows its curve and its trend', async () => {
  await pressButton(/^Sleep stress: \d/);

  expect(await screen.findByText('Through the night')).toBeOnTheScreen();
  expect(await screen.findByText('Trend')).toBeOnTheScreen();
});

test('Activity opens Workout, which shows the heart-rate line and the zones', async () => {
  await pressButton(/^Strain: \d/);
  await pressButton(/kilocalories/);

  expect(await screen.findByLabelText(/during the workout.*highest \d+/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Time in zones: Fat burn \d+ minutes?, Cardio/)).toBeOnTheScreen();
});

test('Heart shows the day’s line and both vitals against their baselines', async () => {
  await pressButton(/^Resting heart rate: \d/);

  expect(await screen.findByLabelText(/through the day.*highest \d+/)).toBeOnTheScreen();
  expect(screen.getAllByText(/your usual of [\d.]+ ± [\d.]+/)).toHaveLength(2);
});

test('Trends shows the chosen metric and range up to the day chosen in the calendar', async () => {
  await pressButton(/Choose a day$/);
  await pressButton('Wednesday 6 January');
  await openTab('Trends');
  await pressControl('radio', 'Resting HR');
  await pressControl('radio', '7 days');

  expect(
    await screen.findByLabelText(/^Resting heart rate over 7 days: average \d+/),
  ).toBeOnTheScreen();
  expect(screen.getByText('Up to 6 Jan')).toBeOnTheScreen();
});

test('Readiness opens Score Info, which explains every score', async () => {
  await pressButton(/^Readiness: \d/);
  await screen.findByText('What drives it');
  await pressButton('How it adds up');

  for (const [chipLabel, firstStep] of [
    ['Readiness', 'HRV'],
    ['Sleep', 'Duration'],
    ['Strain', 'Time in zones'],
    ['Stress', 'The window'],
    ['Fitness age', 'Age of your VO₂ max'],
  ]) {
    await pressControl('radio', chipLabel);
    expect(await screen.findByLabelText(new RegExp(`^Step 1: ${firstStep}`))).toBeOnTheScreen();
    expect(screen.getByLabelText(/Result: \d/)).toBeOnTheScreen();
  }
});

test.each(['Weight', 'Fitness age'])('%s shows its trend', async (label) => {
  await pressButton(new RegExp(`^${label}:`));

  expect(
    await screen.findByLabelText(new RegExp(`^${label} over 30 days: average \\d`)),
  ).toBeOnTheScreen();
});

test('Journal opens Patterns, which shows a finding', async () => {
  await openTab('Journal');
  await pressButton(/^Patterns:/);

  expect(await screen.findByText(/^Alcohol goes with lower/)).toBeOnTheScreen();
});

test('Plans shows a bedtime that was changed with the time picker', async () => {
  await openTab('Plans');
  await pressButton(/^Earlier nights:/);
  await pressButton(/hour later/i);
  await pressButton('Save plan');

  expect(await screen.findByLabelText(/^Earlier nights: In bed by 00:15/)).toBeOnTheScreen();
});

describe('Share Card', () => {
  const pressShare = () => fireEvent.press(screen.getByRole('button', { name: 'Share' }));

  beforeEach(async () => {
    await pressButton('Share');
    await screen.findByRole('img', {
      name: /^Card for Thu 7 Jan 2027, sample data\. Readiness: \d+/,
    });
  });

  /** Jest has no layout pass, so this fires the `onLayout` event that starts the capture. */
  const layOutCaptureSurface = () =>
    act(async () => screen.UNSAFE_getByType(CaptureSurface).props.onLayout());

  test('a double press shares one image', async () => {
    captureRef.mockResolvedValue('/cache/capture.png');

    pressShare();
    pressShare();
    await layOutCaptureSurface();

    expect(device.shareSheet.sharedFiles).toEqual([
      { uri: '/cache/capture.png', fileName: 'dawnline-2027-01-07.png', mimeType: 'image/png' },
    ]);
  });

  test('a failed capture is shown, and Share works again', async () => {
    captureRef.mockRejectedValue(new Error('Failed to capture view snapshot'));

    pressShare();
    await layOutCaptureSurface();

    expect(await screen.findByText(/^Couldn’t share the card/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Share' })).toBeEnabled();
  });
});
