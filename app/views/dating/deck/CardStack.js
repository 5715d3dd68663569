import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../../constants/theme';
import { useBottomInset } from '../../../hooks/useBottomInset';
import { prefetchPhotos } from '../DatingPhoto';
import { CardSheet } from './CardSheet';
import { DeckControls } from './DeckControls';
import { SwipeCard } from './SwipeCard';

const RENDERED_CARD_COUNT = 2;
const PREFETCHED_CARD_COUNT = 5;

/** @param {{ cards: object[], onSwipe: (card: object, liked: boolean) => void }} props `cards` must not be empty. */
export function CardStack({ cards, onSwipe }) {
  const paddingBottom = useBottomInset() + space.lg;
  const topCardRef = useRef(null);
  const [detailsCardId, setDetailsCardId] = useState(null);
  const [topCard] = cards;
  const cardsInPaintOrder = cards.slice(0, RENDERED_CARD_COUNT).reverse();
  const openDetails = () => setDetailsCardId(topCard.id);

  useEffect(() => {
    prefetchPhotos(cards.slice(0, PREFETCHED_CARD_COUNT).map((card) => card.photos[0]));
  }, [cards]);

  return (
    <View style={[styles.container, { paddingBottom }]}>
      <View style={styles.stack}>
        {cardsInPaintOrder.map((card) => (
          <SwipeCard
            // A restored card must remount, to reset its exit animation.
            key={`${card.id}:${card.restoreCount}`}
            ref={card === topCard ? topCardRef : undefined}
            card={card}
            isTop={card === topCard}
            onSwipe={(liked) => onSwipe(card, liked)}
            onOpenDetails={openDetails}
          />
        ))}
      </View>
      <DeckControls
        onPass={() => topCardRef.current.startSwipe(false)}
        onRequest={openDetails}
        onLike={() => topCardRef.current.startSwipe(true)}
      />
      {detailsCardId === topCard.id && <CardSheet card={topCard} onClose={() => setDetailsCardId(null)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, gap: space.lg, padding: space.lg, overflow: 'hidden' },
  stack: { flex: 1, zIndex: 1 },
});
