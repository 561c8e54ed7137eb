import { useDeferredValue, type PropsWithChildren } from 'react';

/** Mounts `children` in a background render, so that the content above them paints first. */
export function DeferredContent({ children }: PropsWithChildren) {
  const isReady = useDeferredValue(true, false);
  return isReady ? children : null;
}
