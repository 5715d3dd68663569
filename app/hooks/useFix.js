import { useEffect, useState } from 'react';
import { useServices } from '../components/contexts/ServicesContext';
import { useForeground } from './useConnection';

/**
 * Follows the phone's own position while the app is in front. After a spell in the background the last `fix` is kept
 * for drawing, but is not `fresh` until the phone has confirmed or replaced it.
 */
export function useFix() {
  const { location, links } = useServices();
  const foreground = useForeground();
  const [permission, setPermission] = useState();
  const [reading, setReading] = useState({});
  const allowed = permission === 'granted' || permission === 'approximate';

  useEffect(() => location.onPermission(setPermission), [location]);

  useEffect(() => {
    if (!allowed || !foreground) return undefined;
    const stop = location.watch((fix) => setReading({ fix, fresh: true }));
    return () => {
      stop();
      setReading(({ fix }) => ({ fix }));
    };
  }, [location, allowed, foreground]);

  async function requestPermission() {
    const answer = await location.request();
    setPermission(answer);
    // Once refused, the system stops asking, and only its settings can change the answer.
    if (answer === 'denied' && permission === 'denied') await links.openSettings();
  }

  return { permission, requestPermission, ...(allowed && reading) };
}
