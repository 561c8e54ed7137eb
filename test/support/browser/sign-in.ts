import { expect, type Locator } from '@playwright/test';
import type { ScopeName } from '@dev/health-service/oauth/scopes';

export interface SignInOptions {
  /** The id of a test login. Defaults to the wearer file, or else the first test login. */
  login?: string;
  deniedScopes?: ScopeName[];
  action?: 'Allow' | 'Cancel';
}

/** Presses `connectButton`, completes the stand-in's sign-in popup, and waits until it closes. */
export async function signIn(connectButton: Locator, options: SignInOptions = {}): Promise<void> {
  const { login, deniedScopes = [], action = 'Allow' } = options;
  await connectButton.waitFor();
  const [popup] = await Promise.all([
    connectButton.page().waitForEvent('popup'),
    connectButton.click(),
  ]);
  if (login) await popup.locator(`[name="login"][value="${login}"]`).check();
  for (const scope of deniedScopes) {
    await popup.locator(`[name="scope"][value="${scope}"]`).uncheck();
  }
  await popup.getByRole('button', { name: action }).click();
  await expect.poll(() => popup.isClosed(), { intervals: [50] }).toBe(true);
}
