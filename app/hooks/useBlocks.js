import { useDialog } from '../components/contexts/DialogContext';
import { useApi } from '../components/contexts/SessionContext';
import { showToast } from '../utils/toast';
import { useChatRefresh } from './useChatRefresh';
import { usePagedQuery } from './usePagedQuery';
import { useRefresh } from './useRefresh';

/** Returns the paged query of `{ id, source, name, handle?, photoUrl?, createdAt }`, newest first. */
export const useBlocks = () => usePagedQuery({ queryKey: ['blocks'], path: '/blocks' });

function useRefreshAfterBlockChange() {
  const refresh = useRefresh();
  const refreshChats = useChatRefresh();
  return () => Promise.all([refresh('blocks', 'people', 'deck', 'guests'), refreshChats()]);
}

/**
 * Returns a function that asks for confirmation, blocks a face, and resolves to whether it was blocked.
 * @returns {(target: { targetId: string, source: 'map' | 'dating', name: string }) => Promise<boolean>}
 */
export function useBlock() {
  const api = useApi();
  const dialog = useDialog();
  const refreshQueries = useRefreshAfterBlockChange();

  return async ({ targetId, source, name }) => {
    const isConfirmed = await dialog.confirm({
      title: `Block ${name}?`,
      message: 'You will not see each other or be able to chat. They are not told. You can unblock them in Settings.',
      confirmLabel: 'Block',
      destructive: true,
    });
    if (!isConfirmed) return false;
    await api.post('/blocks', { targetId, source });
    showToast(`${name} is blocked`, { icon: 'ban' });
    // Not awaited, so the caller leaves its screen before that screen's own query returns 404.
    refreshQueries();
    return true;
  };
}

/** @returns {(blockId: string) => Promise<void>} */
export function useUnblock() {
  const api = useApi();
  const refreshQueries = useRefreshAfterBlockChange();
  return async (blockId) => {
    await api.delete(`/blocks/${blockId}`);
    await refreshQueries();
  };
}
