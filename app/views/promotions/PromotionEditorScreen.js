import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { useOwnPromotion } from '../../hooks/usePromotions';
import { PromotionForm } from './PromotionForm';

export function PromotionEditorScreen() {
  const query = useOwnPromotion();

  return (
    <Screen title="Promotion">
      <Loaded query={query}>{(promotion) => <PromotionForm promotion={promotion} />}</Loaded>
    </Screen>
  );
}
