import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createTestDeviceServices } from '@dev/node/test-device-services';
import { openTab, pressButton, pressControl, typeText } from '@test/support/native/actions';
import { renderApp } from '@test/support/native/render-app';
import { pressSystemBack } from '@test/support/native/system-back';
import { createFixedService } from '@test/support/sync/fixed-service';

async function openDemographicsStep() {
  renderApp({ mode: 'fresh' });
  await pressButton('Get started');
  await pressControl('checkbox', 'I understand');
  await pressButton('Next');
  await screen.findByText('About you');
}

test('the disclaimer must be acknowledged', async () => {
  renderApp({ mode: 'fresh' });
  await pressButton('Get started');
  expect(await screen.findByRole('button', { name: 'Next' })).toBeDisabled();
});

test('a build without a client id says what Connect lacks, and offers Explore', async () => {
  await openDemographicsStep();
  await pressButton('Next');
  await pressButton('Connect');
  expect(await screen.findByText(/has no Google Health client ID/)).toBeOnTheScreen();

  await pressButton('OK');
  await pressButton('Explore with sample data');
  expect(await screen.findByText('Sample data')).toBeOnTheScreen();
});

test('First Sync shows until today is stored', async () => {
  const device = createTestDeviceServices();
  const service = createFixedService(device.clock, '2027-01-06');
  const { createSource } = service.provider;
  service.holdResponses();
  renderApp({ mode: 'sample', settings: { sampleMode: false }, device, createSource });
  await pressButton('Connect');
  expect(await screen.findByLabelText('Sleep: Loading')).toBeOnTheScreen();

  service.resumeResponses();

  expect(await screen.findByLabelText(/^Sleep score: 93/)).toBeOnTheScreen();
});

test('the disclaimer opens the privacy statement', async () => {
  renderApp({ mode: 'fresh' });
  await pressButton('Get started');
  await pressButton('Read the privacy statement');
  expect(await screen.findByRole('heading', { name: 'Privacy' })).toBeOnTheScreen();
});

test('going back a step keeps the typed birth year', async () => {
  await openDemographicsStep();
  await typeText('Birth year', '1991');
  await pressButton('Back');
  await pressButton('Next');
  expect(await screen.findByLabelText('Birth year')).toHaveDisplayValue('1991');
});

test('leaving sample mode without own data opens the last set-up step', async () => {
  renderApp({ mode: 'sample' });
  await openTab('Settings');
  await pressControl('switch', /Sample mode/);
  expect(await screen.findByText('Bring in your data')).toBeOnTheScreen();
});

test('Back leads from a resumed set-up to Welcome', async () => {
  renderApp({ mode: 'sample', settings: { sampleMode: false } });
  for (const title of ['Bring in your data', 'About you', 'Before you start']) {
    await screen.findByText(title);
    await pressButton('Back');
  }
  expect(await screen.findByText('Get started')).toBeOnTheScreen();
});

test('the sleep goal stops at 11 hours', async () => {
  renderApp({ mode: 'ownData', settings: { sleepGoalMin: 650 } });
  await openTab('Settings');
  await pressButton('Longer sleep goal');
  expect(await screen.findByText('11h 00m')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Longer sleep goal' })).toBeDisabled();
});

if (Platform.OS === 'android') {
  test('the system back button goes back one step', async () => {
    await openDemographicsStep();
    pressSystemBack();
    expect(await screen.findByText('Before you start')).toBeOnTheScreen();
  });
}
