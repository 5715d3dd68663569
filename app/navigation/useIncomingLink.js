import { useCallback, useEffect, useState } from 'react';
import { useServices } from '../components/contexts/ServicesContext';

/** The last link that opened the app, until `clear` says that it has been followed. */
export function useIncomingLink() {
  const { links } = useServices();
  const [url, setUrl] = useState(null);

  useEffect(() => {
    links.initial().then(setUrl);
    return links.onOpen(setUrl);
  }, [links]);

  return { url, clear: useCallback(() => setUrl(null), []) };
}
