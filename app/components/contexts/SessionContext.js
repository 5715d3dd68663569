import { focusManager } from '@tanstack/react-query';
import { createContext, use, useEffect, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { createSession } from '../../services/session';
import { useServices } from './ServicesContext';

export const SessionContext = createContext(null);

export function SessionProvider({ children }) {
  const services = useServices();
  const [session] = useState(() => createSession(services));

  useEffect(() => {
    session.restore();
    const stopWatchingNetwork = services.network.onChange(session.checkConnection);
    const foreground = AppState.addEventListener('change', (state) => focusManager.setFocused(state !== 'background'));
    return () => {
      stopWatchingNetwork();
      foreground.remove();
    };
  }, [services, session]);

  return <SessionContext value={session}>{children}</SessionContext>;
}

/** @returns {ReturnType<typeof createSession>} */
export const useSession = () => use(SessionContext);

export const useApi = () => useSession().api;

/** @returns {import('../../services/session').Account | null | undefined} Null when signed out, undefined at launch. */
export function useAccount() {
  const session = useSession();
  return useSyncExternalStore(session.subscribe, session.account);
}
