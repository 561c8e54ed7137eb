import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

/** Fails on any serious or critical axe violation in the current page. */
export async function expectNoAccessibilityViolations(page: Page): Promise<void> {
  // Legacy mode analyzes in the page itself. The default opens a second page to merge iframes.
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const descriptions = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`));
  expect(descriptions).toEqual([]);
}
