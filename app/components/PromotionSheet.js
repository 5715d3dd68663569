import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useDirections } from '../hooks/useDirections';
import { useHideBusiness } from '../hooks/usePromotions';
import { showError, showToast } from '../utils/toast';
import { Button } from './Button';
import { PromotionCard } from './PromotionCard';
import { Sheet } from './Sheet';

/** A promotion's details and actions. It has no chat button, because a chat would identify the owner. */
export function PromotionSheet({ promotion, onClose }) {
  const navigation = useNavigation();
  const openDirections = useDirections();
  const { hideBusiness, unhideBusiness } = useHideBusiness();
  const { id, name } = promotion;

  function closeAndNavigate(screen, params) {
    onClose();
    navigation.navigate(screen, params);
  }

  async function handleHide() {
    const entry = await hideBusiness(id);
    onClose();
    showToast(`${name} is hidden`, {
      icon: 'eye-off',
      detail: 'Tap to undo, or find it later in Settings.',
      onPress: () => unhideBusiness(entry.id).catch(showError),
    });
  }

  return (
    <Sheet label={name} onClose={onClose}>
      <PromotionCard promotion={promotion} />
      <Button icon="navigate" label="Directions" onPress={() => openDirections(promotion)} />
      {promotion.mine ? (
        <Button
          kind="soft"
          icon="create"
          label="Edit your promotion"
          onPress={() => closeAndNavigate('PromotionEditor')}
        />
      ) : (
        <View style={styles.secondaryActions}>
          <Button small sends kind="plain" icon="eye-off-outline" label="Hide this business" onPress={handleHide} />
          <Button
            small
            kind="plain"
            icon="flag-outline"
            label="Report"
            onPress={() => closeAndNavigate('Report', { kind: 'promotion', targetId: id, name })}
          />
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  secondaryActions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-evenly' },
});
