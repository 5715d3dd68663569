import { describePromotion } from '../utils/describePromotion';
import { RowsCard } from './Card';
import { PromotionTile } from './PromotionTile';
import { Row } from './Row';

/** A promotion as a card in a list. */
export function PromotionRow({ promotion, onPress }) {
  return (
    <RowsCard>
      <Row
        leading={<PromotionTile category={promotion.category} imageUrl={promotion.imageUrl} />}
        title={promotion.name}
        subtitle={describePromotion(promotion)}
        lines={2}
        onPress={onPress}
      />
    </RowsCard>
  );
}
