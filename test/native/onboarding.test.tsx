import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { renderApp } from '@test/support/native/render-app';

async function pressControl(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

async function openDemographicsStep() {
  renderApp({ mode: 'fresh' });
  await pressControl('Get started');
  await pressControl('I understand', 'checkbox');
  await pressControl('Next');
  await screen.findByText('About you');
}

test('the disclaimer must be acknowledged', async () => {
  renderApp({ mode: 'fresh' });
  await pressControl('Get started');
  expect(await screen.findByRole('button', { name: 'Next' })).toBeDisabled();
});

test('a build without a client id says what Connect lacks, and offers Explore', async () => {
  await openDemographicsStep();
  await pressControl('Next');
  await pressControl('Connect');
  expect(await screen.findByText(/has no Google Health client ID/)).toBeOnTheScreen();

  await pressControl('OK');
  await pressControl('Explore with sample data');
  expect(await screen.findByText('Sample data')).toBeOnTheScreen();
});

test('going back a step keeps the typed birth year', async () => {
  await openDemographicsStep();
  fireEvent.changeText(screen.getByLabelText('Birth year'), '1991');
  await pressControl('Back');
  await pressControl('Next');
  expect(await screen.findByLabelText('Birth year')).toHaveDisplayValue('1991');
});

test('leaving sample mode without own data opens the last set-up step', async () => {
  renderApp({ mode: 'sample' });
  await pressControl('Settings', 'tab');
  await pressControl(/Sample mode/, 'switch');
  expect(await screen.findByText('Bring in your data')).toBeOnTheScreen();
});

test('Back leads from a resumed set-up to Welcome', async () => {
  renderApp({ mode: 'sample', settings: { sampleMode: false } });
  for (const title of ['Bring in your data', 'About you', 'Before you start']) {
    await screen.findByText(title);
    await pressControl('Back');
  }
  expect(await screen.findByText('Get started')).toBeOnTheScreen();
});

test('the sleep goal stops at 11 hours', async () => {
  renderApp({ mode: 'ownData', settings: { sleepGoalMin: 650 } });
  await pressControl('Settings', 'tab');
  await pressControl('Longer sleep goal');
  expect(await screen.findByText('11h 00m')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Longer sleep goal' })).toBeDisabled();
});

if (Platform.OS === 'android') {
  test('the system back button goes back one step', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await openDemographicsStep();
    const [, handleBackPress] = addListener.mock.lastCall;
    act(() => void handleBackPress());
    expect(await screen.findByText('Before you start')).toBeOnTheScreen();
  });
}
