import type { Locator, Page } from '@playwright/test';

type Name = string | RegExp;

/** A string `name` must match the whole accessible name. */
export function getButton(page: Page, name: Name): Locator {
  return page.getByRole('button', { name, exact: true });
}

/** A string `name` must match the whole accessible name. */
export function getHeading(page: Page, name: Name): Locator {
  return page.getByRole('heading', { name, exact: true });
}

export function getRadio(page: Page, name: Name): Locator {
  return page.getByRole('radio', { name });
}

export function getTextbox(page: Page, name: Name): Locator {
  return page.getByRole('textbox', { name });
}

/** Returns a card that cannot be pressed. */
export function getCard(page: Page, name: Name): Locator {
  return page.getByRole('group', { name });
}

/** Excludes the text of screens that stay mounted behind the current one. */
export function getVisibleText(page: Page, text: Name): Locator {
  return page.getByText(text).filter({ visible: true });
}

/** Returns the Overview card of the metric whose `fullLabel` is `label`. */
export function getOverviewCard(page: Page, label: string): Locator {
  return getButton(page, new RegExp(`^${label}:`));
}

/** Returns Overview's chip, which shows the sync state and starts a refresh. */
export function getSyncChip(page: Page): Locator {
  return getButton(page, /^Refresh\./);
}

export function getJournalEntries(page: Page): Locator {
  return getButton(page, /: mood \d of 5/);
}

export function getSharePreview(page: Page): Locator {
  return page.getByRole('img', { name: /^Card for/ });
}
