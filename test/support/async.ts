import { setImmediate } from 'node:timers/promises';

const MAX_WAIT_TURN_COUNT = 20_000;

/** Ends the current event-loop turn, and so runs every pending promise callback. */
export const yieldToEventLoop = () => setImmediate();

/** Waits by event-loop turns, so that the result does not depend on the machine's speed. */
export async function waitUntil(predicate) {
  for (let turnCount = 0; turnCount < MAX_WAIT_TURN_COUNT; turnCount++) {
    if (await predicate()) return;
    await yieldToEventLoop();
  }
  throw new Error(`predicate was still false after ${MAX_WAIT_TURN_COUNT} turns: ${predicate}`);
}

export function createDeferred() {
  let resolve;
  const promise = new Promise((resolvePromise) => {
    resolve = resolvePromise;
  });
  return { promise, resolve };
}
