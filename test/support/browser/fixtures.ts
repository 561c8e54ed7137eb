import { test as base, expect, type ConsoleMessage } from '@playwright/test';
import type { PreviewGlobals } from '@dev/browser/preview-globals';
import { startHealthService, type HealthService } from '@dev/health-service/server';
import { TEST_NOW } from '@dev/node/test-time';
import { serveWebBuild, type WebServer } from '@dev/preview/web-build';

/** Set with `test.use`, like Playwright's own `timezoneId`, `locale` and `colorScheme`. */
interface TestOptions {
  /** The ISO 8601 instant at which the clocks of the page and the stand-in start running. */
  now: string;
}

interface TestClock {
  now(): number;
  /** Moves both clocks forward. Due timers fire, so any request in flight times out. */
  advanceBy(durationMs: number): Promise<void>;
}

interface TestFixtures {
  clock: TestClock;
  service: HealthService;
  errorCheck: void;
}

/** Chromium logs every failed request, including those that a fault of the stand-in causes. */
function isFailedServiceRequest(message: ConsoleMessage, service: HealthService): boolean {
  return (
    message.text().startsWith('Failed to load resource') &&
    message.location().url.startsWith(service.url)
  );
}

export const test = base.extend<TestOptions & TestFixtures, { webServer: WebServer }>({
  now: [TEST_NOW, { option: true }],

  webServer: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern.
    async ({}, provide) => {
      const server = await serveWebBuild();
      await provide(server);
      await server.close();
    },
    { scope: 'worker' },
  ],

  baseURL: ({ webServer }, provide) => provide(webServer.url),

  clock: async ({ context, now }, provide) => {
    let offsetMs = Date.parse(now) - Date.now();
    await context.clock.install({ time: now });
    await provide({
      now: () => Date.now() + offsetMs,
      async advanceBy(durationMs) {
        offsetMs += durationMs;
        await context.clock.fastForward(durationMs);
      },
    });
  },

  service: async ({ context, clock, timezoneId }, provide) => {
    const service = await startHealthService({ now: clock.now, timeZone: timezoneId });
    const globals: PreviewGlobals = { dawnlineStandInUrl: service.url };
    await context.addInitScript((values) => void Object.assign(globalThis, values), globals);
    await provide(service);
    await service.close();
  },

  errorCheck: [
    async ({ context, service }, provide) => {
      const errors: string[] = [];
      context.on('weberror', (event) => errors.push(event.error().stack ?? String(event.error())));
      context.on('console', (message) => {
        if (message.type() === 'error' && !isFailedServiceRequest(message, service)) {
          errors.push(message.text());
        }
      });
      await provide();
      expect(errors, 'console errors and uncaught errors').toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
