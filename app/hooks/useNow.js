import { useEffect, useState } from 'react';
import { serverNow } from '../services/serverTime';

/** The server's time, brought up to date every `everyMs`. */
export function useNow(everyMs) {
  const [now, setNow] = useState(serverNow);

  useEffect(() => {
    const timer = setInterval(() => setNow(serverNow()), everyMs);
    return () => clearInterval(timer);
  }, [everyMs]);

  return now;
}
