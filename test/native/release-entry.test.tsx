import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { isTaskDefined } from 'expo-task-manager';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';
import { createMMKV } from 'react-native-mmkv';
import { renderApp } from '@test/support/native/render-app';
import { OWN_DATA_SETTINGS } from '@test/support/settings-seeds';

jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  isRunningInExpoGo: () => false,
  registerRootComponent: jest.fn(),
}));
// jest-expo's mock of this native module returns no subscription.
jest.mock('expo-network', () => ({
  ...jest.requireActual('expo-network'),
  addNetworkStateListener: () => ({ remove: jest.fn() }),
}));
jest.mock('expo-web-browser', () => ({
  openAuthSessionAsync: jest.fn(async () => ({ type: 'cancel' })),
}));
jest.mock('react-native-mmkv', () => {
  const sharedStore = jest.requireActual('react-native-mmkv').createMMKV();
  return { createMMKV: () => sharedStore };
});

async function pressConnect() {
  const [button] = await screen.findAllByRole('button', { name: 'Connect' });
  fireEvent.press(button);
}

describe('the release entry', () => {
  beforeAll(() => {
    process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID = '1-ios.apps.googleusercontent.com';
    process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID = '1-android.apps.googleusercontent.com';
    createMMKV().set('settings', JSON.stringify(OWN_DATA_SETTINGS));
    jest.requireActual('../../index');
  });

  test('defines the background task without rendering', () => {
    expect(isTaskDefined('dawnline-sync')).toBe(true);
  });

  test("renders, and signs in with the platform's client id and redirect", async () => {
    const [App] = jest.mocked(registerRootComponent).mock.calls[0];
    render(<App />);
    await pressConnect();
    await waitFor(() => expect(openAuthSessionAsync).toHaveBeenCalled());

    const url = new URL(jest.mocked(openAuthSessionAsync).mock.calls[0][0]);
    expect(url.origin).toBe('https://accounts.google.com');
    expect(Object.fromEntries(url.searchParams)).toMatchObject({
      client_id: `1-${Platform.OS}.apps.googleusercontent.com`,
      code_challenge_method: 'S256',
      redirect_uri: Platform.select({
        ios: 'com.googleusercontent.apps.1-ios:/oauth2redirect',
        android: 'com.dawnline.app:/oauthredirect',
      }),
    });
  });
});

test('a build without a client id explains on Overview why Connect is unavailable', async () => {
  renderApp({ mode: 'ownData' });
  await pressConnect();
  expect(await screen.findByText(/client id/i)).toBeOnTheScreen();
});
