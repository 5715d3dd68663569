import { MINUTE } from '@pinfolk/common/time';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useAccount, useSession } from '../components/contexts/SessionContext';
import { loadDoorList } from '../services/door/listStore';
import { createScanner } from '../services/door/scanner';
import { isAccessLost, refreshDoorList } from '../services/door/sync';
import { useRefresh } from './useRefresh';

const getListKey = (eventId) => ['doorList', eventId];

/** Loads an event's saved list, and downloads it again every minute. `list` is null when the phone has none. */
function useDoorList(eventId) {
  const { api } = useSession();
  const { storage } = useAccount();
  const queryClient = useQueryClient();

  const savedList = useQuery({
    queryKey: getListKey(eventId),
    queryFn: () => loadDoorList(storage, eventId),
    networkMode: 'always',
    staleTime: 'static',
    structuralSharing: false,
    gcTime: 0,
  });

  const download = useQuery({
    queryKey: ['doorListRefresh', eventId],
    enabled: !savedList.isPending,
    refetchInterval: MINUTE,
    gcTime: 0,
    async queryFn({ signal }) {
      const onDownload = (list) => queryClient.setQueryData(getListKey(eventId), list);
      await refreshDoorList(api, storage, eventId, { signal, onDownload });
      return null;
    },
  });

  return { list: savedList.data, listError: download.error, retryList: download.refetch };
}

/** Returns an event's scanner: `scanCode` and `undoCheckIn`, with the state of the list that they use offline. */
export function useScanner(eventId) {
  const session = useSession();
  const { storage } = useAccount();
  const queryClient = useQueryClient();
  const refresh = useRefresh();
  const scanner = useMemo(
    () => createScanner({ session, storage, eventId, getList: () => queryClient.getQueryData(getListKey(eventId)) }),
    [session, storage, eventId, queryClient],
  );

  return {
    ...useDoorList(eventId),

    async scanCode(text) {
      try {
        const verdict = await scanner.scanCode(text);
        if (!verdict.offline) refresh('door');
        return verdict;
      } catch (error) {
        // The refresh is refused too, which deletes the saved list and closes the scanner.
        if (isAccessLost(error)) refresh('doorListRefresh');
        throw error;
      }
    },

    async undoCheckIn(text) {
      await scanner.undoCheckIn(text);
      refresh('door', 'doorListRefresh');
    },
  };
}
