/** `Promise.all` that waits for every promise before it rejects, so that no read outlives its run. */
export async function settleAll<Promises extends readonly unknown[] | []>(promises: Promises) {
  await Promise.allSettled(promises);
  return Promise.all(promises);
}
