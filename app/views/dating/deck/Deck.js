import { IconButton } from '../../../components/IconButton';
import { Loaded } from '../../../components/Loaded';
import { Screen } from '../../../components/Screen';
import { useDeck } from '../../../hooks/useDeck';
import { showError } from '../../../utils/toast';
import { SettingsButton } from '../SettingsButton';
import { CardStack } from './CardStack';
import { EmptyDeck } from './EmptyDeck';

export function Deck({ profile }) {
  const { query, canUndo, swipeCard, undoPass } = useDeck();
  const handleSwipe = (card, liked) => swipeCard(card, liked).catch(showError);

  const actions = (
    <>
      {canUndo && <IconButton sends icon="arrow-undo" label="Undo last pass" onPress={undoPass} />}
      <SettingsButton />
    </>
  );

  return (
    <Screen title="Dating" actions={actions}>
      <Loaded query={query}>
        {(cards) =>
          cards.length > 0 ? <CardStack cards={cards} onSwipe={handleSwipe} /> : <EmptyDeck profile={profile} />
        }
      </Loaded>
    </Screen>
  );
}
