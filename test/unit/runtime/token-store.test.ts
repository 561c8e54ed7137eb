import { createTokenStore } from '@/services/health/token-store';
import { createMemorySecretStore } from '@dev/node/memory-stores';

const STORED_TOKENS = { accessToken: 'access-1', refreshToken: 'refresh-1', expiresAt: 1 };
const REFRESHED_TOKENS = { ...STORED_TOKENS, accessToken: 'access-2' };

let tokenStore;

beforeEach(async () => {
  tokenStore = createTokenStore(createMemorySecretStore());
  await tokenStore.save(STORED_TOKENS);
});

test('replaces the expected tokens', async () => {
  await tokenStore.compareAndSet(STORED_TOKENS, REFRESHED_TOKENS);

  expect(await tokenStore.load()).toEqual(REFRESHED_TOKENS);
});

test('keeps the tokens of a later sign-in', async () => {
  const signInTokens = { accessToken: 'access-3', refreshToken: 'refresh-3', expiresAt: 3 };
  await tokenStore.save(signInTokens);

  await tokenStore.compareAndSet(STORED_TOKENS, REFRESHED_TOKENS);

  expect(await tokenStore.load()).toEqual(signInTokens);
});

test('stays empty when it is cleared between the comparison and the write', async () => {
  await Promise.all([
    tokenStore.compareAndSet(STORED_TOKENS, REFRESHED_TOKENS),
    tokenStore.clear(),
  ]);

  expect(await tokenStore.load()).toBeNull();
});
