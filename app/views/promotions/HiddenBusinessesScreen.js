import { Button } from '../../components/Button';
import { RowsCard } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { PromotionTile } from '../../components/PromotionTile';
import { QueryList } from '../../components/QueryList';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { useHiddenBusinesses, useHideBusiness } from '../../hooks/usePromotions';
import { describePromotion } from '../../utils/describePromotion';
import { showToast } from '../../utils/toast';

function HiddenBusinessRow({ entry }) {
  const { unhideBusiness } = useHideBusiness();

  async function handleUnhide() {
    await unhideBusiness(entry.id);
    showToast(`${entry.name} can appear on your map again`, { icon: 'eye' });
  }

  return (
    <RowsCard>
      <Row
        leading={<PromotionTile category={entry.category} />}
        title={entry.name}
        subtitle={describePromotion(entry)}
        lines={2}
        trailing={
          <Button small sends kind="soft" label="Unhide" aria-label={`Unhide ${entry.name}`} onPress={handleUnhide} />
        }
      />
    </RowsCard>
  );
}

export function HiddenBusinessesScreen() {
  const query = useHiddenBusinesses();

  return (
    <Screen title="Hidden businesses">
      <QueryList
        query={query}
        renderItem={({ item }) => <HiddenBusinessRow entry={item} />}
        empty={
          <EmptyState
            icon="storefront"
            title="No hidden businesses"
            message="To take a business off your map, open its promotion and choose “Hide this business”. It is never told."
          />
        }
      />
    </Screen>
  );
}
