import { useEffect, useState } from 'react';
import { useServices } from '../components/contexts/ServicesContext';
import { useForeground } from './useConnection';

/**
 * Watches the device's position while the app is in the foreground. After a period in the background the last `fix` is
 * kept for rendering, but `isFresh` is false until the device reports a new one.
 */
export function useFix() {
  const { location } = useServices();
  const isForeground = useForeground();
  const [permission, setPermission] = useState();
  const [reading, setReading] = useState({});
  const isPermitted = permission === 'granted' || permission === 'approximate';

  useEffect(() => location.onPermission(setPermission), [location]);

  useEffect(() => {
    if (!isPermitted || !isForeground) return undefined;
    const stopWatching = location.watch((fix) => setReading({ fix, isFresh: true }));
    return () => {
      stopWatching();
      setReading(({ fix }) => ({ fix, isFresh: false }));
    };
  }, [location, isPermitted, isForeground]);

  const requestPermission = async () => setPermission(await location.request());

  return { permission, requestPermission, ...(isPermitted && reading) };
}
