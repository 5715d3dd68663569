import { useEffect, useState } from 'react';

/** A value once it has stopped changing, so that a search waits for a pause in typing. */
export function useDebounced(value, delayMs = 200) {
  const [settled, setSettled] = useState(value);

  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), delayMs);
    return () => clearTimeout(timer);
  }, [value, delayMs]);

  return settled;
}
