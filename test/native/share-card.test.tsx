import { act, fireEvent, screen } from '@testing-library/react-native';
import { captureRef } from 'react-native-view-shot';
import { CaptureSurface } from '@/screens/app/share-card/components/CaptureSurface';
import { renderApp } from '@test/support/native/render-app';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const pressShare = () => fireEvent.press(screen.getByRole('button', { name: 'Share' }));

async function openShareCard() {
  const { device } = renderApp({ mode: 'sample' });
  fireEvent.press(await screen.findByRole('button', { name: 'Share' }));
  await screen.findByRole('img', {
    name: /^Card for Thu 7 Jan 2027, sample data\. Readiness: \d+/,
  });
  return device;
}

/** Jest has no layout pass, so the event that starts the capture is sent by hand. */
const layOutCaptureSurface = () =>
  act(async () => screen.UNSAFE_getByType(CaptureSurface).props.onLayout());

test('a double press shares one image', async () => {
  captureRef.mockResolvedValue('/cache/capture.png');
  const device = await openShareCard();

  pressShare();
  pressShare();
  await layOutCaptureSurface();

  expect(device.shareSheet.sharedFiles).toEqual([
    { uri: '/cache/capture.png', fileName: 'dawnline-2027-01-07.png', mimeType: 'image/png' },
  ]);
});

test('a failed capture is shown, and Share works again', async () => {
  captureRef.mockRejectedValue(new Error('Failed to capture view snapshot'));
  await openShareCard();

  pressShare();
  await layOutCaptureSurface();

  expect(await screen.findByText(/^Couldn’t share the card/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Share' })).toBeEnabled();
});
