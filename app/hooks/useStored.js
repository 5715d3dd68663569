import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useAccount } from '../components/contexts/SessionContext';

/**
 * A small value that this account keeps on the phone alone. Every component that names it sees the same one.
 * @returns {[value: any, save: (value: any) => Promise<unknown>]} The value is undefined until it has been read.
 */
export function useStored(name, initialValue) {
  const { storage } = useAccount();
  const queryClient = useQueryClient();
  const queryKey = ['stored', name];

  const { data } = useQuery({
    queryKey,
    queryFn: async () => JSON.parse(await storage.getItem(name)) ?? initialValue,
    networkMode: 'always',
    staleTime: 'static',
  });

  function save(value) {
    queryClient.setQueryData(queryKey, value);
    return storage.setItem(name, JSON.stringify(value));
  }

  return [data, save];
}
