import type { Locator, Page } from '@playwright/test';

/** Returns the Overview card of the metric whose `fullLabel` is `label`. */
export function getCard(page: Page, label: string): Locator {
  return page.getByRole('button', { name: new RegExp(`^${label}:`) });
}
