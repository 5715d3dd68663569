import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useDirections } from '../hooks/useDirections';
import { useHideBusiness } from '../hooks/usePromotions';
import { showError, showToast } from '../utils/toast';
import { Button } from './Button';
import { PromotionCard } from './PromotionCard';
import { Sheet } from './Sheet';

/** A promotion in full. It offers no chat, since that would lead to its owner. */
export function PromotionSheet({ promotion, onClose }) {
  const navigation = useNavigation();
  const openDirections = useDirections();
  const { hide, unhide } = useHideBusiness();
  const { id, name } = promotion;

  function leaveFor(screen, params) {
    onClose();
    navigation.navigate(screen, params);
  }

  async function hideBusiness() {
    const hidden = await hide(id);
    onClose();
    showToast(`${name} is hidden`, {
      icon: 'eye-off',
      detail: 'Tap to undo, or find it later in Settings.',
      onPress: () => unhide(hidden.id).catch(showError),
    });
  }

  return (
    <Sheet label={name} onClose={onClose}>
      <PromotionCard promotion={promotion} />
      <Button icon="navigate" label="Directions" onPress={() => openDirections(promotion)} />
      {promotion.mine ? (
        <Button kind="soft" icon="create" label="Edit your promotion" onPress={() => leaveFor('PromotionEditor')} />
      ) : (
        <View style={styles.quiet}>
          <Button small sends kind="plain" icon="eye-off-outline" label="Hide this business" onPress={hideBusiness} />
          <Button
            small
            kind="plain"
            icon="flag-outline"
            label="Report"
            onPress={() => leaveFor('Report', { kind: 'promotion', targetId: id, name })}
          />
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  quiet: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-evenly' },
});
