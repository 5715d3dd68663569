import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useMarkMatchSeen, useUnseenMatches } from '../hooks/useMatches';

/**
 * Opens the Match screen once for each unseen match, while the calling screen is focused. Called by the tabs, so that
 * a match never interrupts a form, a checkout, or a QR code that someone else is looking at.
 */
export function useMatchMoments() {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { data: matches } = useUnseenMatches();
  const markMatchSeen = useMarkMatchSeen();
  const displayedIds = useRef(new Set());

  useEffect(() => {
    const match = matches?.items.find(({ conversationId }) => !displayedIds.current.has(conversationId));
    if (!match || !isFocused) return;
    displayedIds.current.add(match.conversationId);
    markMatchSeen(match.conversationId);
    navigation.navigate('Match', match);
  }, [matches, isFocused, markMatchSeen, navigation]);
}
