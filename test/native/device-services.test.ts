import { mkdir } from '@dr.pogodin/react-native-fs';
import { BackgroundTaskResult } from 'expo-background-task';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { getNetworkStateAsync, NetworkStateType } from 'expo-network';
import { shareAsync } from 'expo-sharing';
import { defineTask } from 'expo-task-manager';
import { openAuthSessionAsync, WebBrowserResultType } from 'expo-web-browser';
import { Platform } from 'react-native';
import { createDeviceServices } from '@/services/device/device-services';

jest.mock('expo-document-picker');
jest.mock('expo-network');
jest.mock('expo-sharing');
jest.mock('expo-task-manager');
jest.mock('expo-web-browser');

const device = createDeviceServices();

function writeCacheFile(relativePath: string, text: string): File {
  const file = new File(Paths.cache, relativePath);
  file.create({ intermediates: true, overwrite: true });
  file.write(text);
  return file;
}

describe('sign-in browser', () => {
  const request = {
    authorizationEndpoint: 'https://accounts.example.com/auth',
    clientId: 'client',
    redirectUri: 'com.dawnline.app:/oauthredirect',
    scopes: ['sleep'],
    extraParams: {},
  };

  function mockRedirect(parameters: Record<string, string>) {
    jest.mocked(openAuthSessionAsync).mockImplementation(async (url) => {
      const state = String(new URL(url).searchParams.get('state'));
      const query = new URLSearchParams({ state, ...parameters });
      return { type: 'success', url: `${request.redirectUri}?${query}` };
    });
  }

  test.each([
    [{ code: 'abc' }, { outcome: 'granted', code: 'abc', codeVerifier: expect.any(String) }],
    [{ error: 'access_denied' }, { outcome: 'cancelled' }],
    [{ error: 'invalid_scope' }, { outcome: 'failed', errorCode: 'invalid_scope' }],
    [
      { code: 'abc', state: 'other' },
      { outcome: 'failed', errorCode: 'state_mismatch' },
    ],
  ])('maps a redirect with %j to its outcome', async (parameters, expected) => {
    mockRedirect(parameters);
    expect(await device.signInBrowser.requestCode(request)).toEqual(expected);
  });

  test('reports a dismissed browser as cancelled', async () => {
    jest.mocked(openAuthSessionAsync).mockResolvedValue({ type: WebBrowserResultType.DISMISS });
    expect(await device.signInBrowser.requestCode(request)).toEqual({ outcome: 'cancelled' });
  });
});

describe('files', () => {
  function mockPickedFile(text: string): File {
    const file = writeCacheFile('DocumentPicker/copy.json', text);
    const assets = [{ name: 'export.json', uri: file.uri, lastModified: 0 }];
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });
    return file;
  }

  async function shareCapture(): Promise<{ captureUri: string; sharedUri: string }> {
    const captureUri = writeCacheFile('snapshot-123.png', 'pixels').uri;
    const uri = Platform.OS === 'ios' ? captureUri.replace('file://', '') : captureUri;
    await device.shareSheet.shareFile({ uri, fileName: 'card.png', mimeType: 'image/png' });
    return { captureUri, sharedUri: getLastSharedUri() };
  }

  const getLastSharedUri = () => String(jest.mocked(shareAsync).mock.lastCall?.[0]);

  test('shares every chunk that was appended to an export', async () => {
    const fileName = 'export.json';
    const file = await device.files.createTemporaryFile(fileName);
    await file.appendText('{"plans":');
    await file.appendText('[]}');
    await device.shareSheet.shareFile({ uri: file.uri, fileName, mimeType: 'application/json' });
    expect(await new File(getLastSharedUri()).text()).toBe('{"plans":[]}');
  });

  test('shares a view capture under its file name', async () => {
    const { sharedUri } = await shareCapture();
    expect(new File(sharedUri)).toMatchObject({ name: 'card.png', exists: true });
  });

  test('deletes shared captures and picked copies', async () => {
    const { captureUri, sharedUri } = await shareCapture();
    const pickedUri = mockPickedFile('{}').uri;
    await device.files.deleteTemporaryFiles();
    expect([captureUri, sharedUri, pickedUri].filter((uri) => new File(uri).exists)).toEqual([]);
  });

  test('reads a picked file without its byte-order mark', async () => {
    mockPickedFile('\uFEFF{}');
    const pickedFile = await device.files.pickFile();
    expect(await pickedFile?.readText()).toBe('{}');
  });
});

test('excludes the database and the settings from backups on iOS only', async () => {
  await device.databases.openPersistent();
  const directories = Platform.OS === 'ios' ? ['/Documents/SQLite', '/Documents/mmkv'] : [];
  expect(jest.mocked(mkdir).mock.calls).toEqual(
    directories.map((directory) => [directory, { NSURLIsExcludedFromBackupKey: true }]),
  );
});

test.each([
  [NetworkStateType.NONE, false],
  [NetworkStateType.UNKNOWN, true],
])('maps the network type %s to isOnline %s', async (type, expected) => {
  jest.mocked(getNetworkStateAsync).mockResolvedValue({ type, isConnected: false });
  expect(await device.network.isOnline()).toBe(expected);
});

test('reports a rejected background task as failed', async () => {
  device.background.defineTask(() => Promise.reject(new Error('Sync failed.')));
  const [, executeTask] = jest.mocked(defineTask).mock.calls[0];
  expect(await executeTask({} as never)).toBe(BackgroundTaskResult.Failed);
});

test('reads a United States locale as Sunday-first with pounds', () => {
  expect(device.locale).toMatchObject({ firstWeekday: 0, usesPounds: true });
});
