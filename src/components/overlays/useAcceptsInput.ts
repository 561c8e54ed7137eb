import { useEffect, useState } from 'react';

const DOUBLE_PRESS_MS = 300;

/** False just after mount, when a press may be the second half of the one that opened an overlay. */
export function useAcceptsInput(): boolean {
  const [acceptsInput, setAcceptsInput] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setAcceptsInput(true), DOUBLE_PRESS_MS);
    return () => clearTimeout(timer);
  }, []);

  return acceptsInput;
}
