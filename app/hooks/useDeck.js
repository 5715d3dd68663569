import { useIsFocused } from '@react-navigation/native';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { useApi } from '../components/contexts/SessionContext';
import { UNSEEN_MATCHES_KEY } from './useMatches';

/**
 * @typedef {object} DeckCard
 * @property {string} id
 * @property {string} name
 * @property {number} age
 * @property {string[]} photos
 * @property {string} bio
 * @property {string} distanceBand
 * @property {number} [restoreCount] How often an undo or a failed swipe has returned it to the deck.
 * @property {boolean} [wasLiked] Whether the swipe that it last returned from was a like.
 */

export const DECK_KEY = ['deck'];

const REFILL_THRESHOLD = 5;

/** Returns the cards of `fetched`, with the cached ones first and in their cached order, so the top card stays put. */
function mergeCards(cached, fetched) {
  const findById = (cards, { id }) => cards.find((card) => card.id === id);
  const retained = cached.filter((card) => findById(fetched, card));
  const added = fetched.filter((card) => !findById(cached, card));
  return [...retained.map((card) => ({ ...card, ...findById(fetched, card) })), ...added];
}

/** The swipe deck. `query.data` is its `DeckCard`s, top first. */
export function useDeck() {
  const api = useApi();
  const queryClient = useQueryClient();
  // A page that was fetched while a swipe was in flight still contains that card.
  const swipedIds = useRef(new Set());
  const [pendingCount, setPendingCount] = useState(0);
  const [lastPass, setLastPass] = useState(null);

  const query = useQuery({
    queryKey: DECK_KEY,
    subscribed: useIsFocused(),
    async queryFn() {
      const { items } = await api.get('/dating/deck');
      const unswiped = items.filter((card) => !swipedIds.current.has(card.id));
      return mergeCards(queryClient.getQueryData(DECK_KEY) ?? [], unswiped);
    },
  });

  const getOtherCards = ({ id }) => (queryClient.getQueryData(DECK_KEY) ?? []).filter((card) => card.id !== id);

  function removeCard(card) {
    swipedIds.current.add(card.id);
    queryClient.setQueryData(DECK_KEY, getOtherCards(card));
  }

  async function restoreCard(card, wasLiked) {
    // A page in flight may lack the card, and would drop it again.
    await queryClient.cancelQueries({ queryKey: DECK_KEY });
    swipedIds.current.delete(card.id);
    const restored = { ...card, wasLiked, restoreCount: (card.restoreCount ?? 0) + 1 };
    queryClient.setQueryData(DECK_KEY, [restored, ...getOtherCards(card)]);
  }

  const clearLastPass = (card) => setLastPass((pass) => (pass?.card === card ? null : pass));

  /** Removes `card` at once and saves the swipe. On failure it restores the card, unless that is gone, and rethrows. */
  async function swipeCard(card, liked) {
    const request = api.post('/dating/swipes', { toId: card.id, liked });
    removeCard(card);
    if (!liked) setLastPass({ card, request });
    setPendingCount((count) => count + 1);
    try {
      const { matched } = await request;
      if (matched) queryClient.invalidateQueries({ queryKey: UNSEEN_MATCHES_KEY });
    } catch (error) {
      clearLastPass(card);
      if (error.status !== 404) await restoreCard(card, liked);
      throw error;
    } finally {
      if (getOtherCards(card).length < REFILL_THRESHOLD) queryClient.invalidateQueries({ queryKey: DECK_KEY });
      setPendingCount((count) => count - 1);
    }
  }

  async function undoPass() {
    const { card, request } = lastPass;
    // The undo must not overtake its pass.
    await request;
    await api.delete(`/dating/swipes/${card.id}`);
    clearLastPass(card);
    await restoreCard(card, false);
  }

  // The deck is empty only once a refill has said so. Until then it is loading, offline or failed.
  const isRefillComplete = pendingCount === 0 && query.fetchStatus === 'idle' && !query.isError;
  const cards = query.data?.length > 0 || isRefillComplete ? query.data : undefined;

  return { query: { ...query, data: cards }, canUndo: Boolean(lastPass), swipeCard, undoPass };
}
