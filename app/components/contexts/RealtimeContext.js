import { createContext, use, useEffect, useEffectEvent, useState } from 'react';
import { useForeground, useOnline } from '../../hooks/useConnection';
import { useServices } from './ServicesContext';
import { useSession } from './SessionContext';

const RealtimeContext = createContext(null);

/** Holds the live connection for as long as one account is signed in. */
export function RealtimeProvider({ children }) {
  const { apiUrl, createRealtime } = useServices();
  const session = useSession();
  const [realtime] = useState(() => createRealtime({ apiUrl, session }));
  const online = useOnline();
  const foreground = useForeground();

  useEffect(() => {
    if (online && foreground) realtime.open();
  }, [realtime, online, foreground]);

  useEffect(() => realtime.close, [realtime]);

  return <RealtimeContext value={realtime}>{children}</RealtimeContext>;
}

/** @returns {import('../../services/realtime').Realtime} */
export const useRealtime = () => use(RealtimeContext);

/** Hears one realtime event for as long as the component is mounted. */
export function useRealtimeEvent(event, listener) {
  const realtime = useRealtime();
  const onEvent = useEffectEvent(listener);
  useEffect(() => realtime.on(event, (payload) => onEvent(payload)), [realtime, event]);
}
