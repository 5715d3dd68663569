import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { RowsCard } from '../../components/Card';
import { Row } from '../../components/Row';
import { space } from '../../constants/theme';
import { useSetReveal } from '../../hooks/useConversations';
import { useKeyboardHeight } from '../../hooks/useKeyboardHeight';
import { formatRevealedFields } from './revealFields';

/** Lists what the member reveals in this chat. Hidden while the keyboard is open, to leave room for messages. */
export function RevealBanner({ conversation }) {
  const setReveal = useSetReveal(conversation.id);
  const isKeyboardOpen = useKeyboardHeight() > 0;
  const revealedFields = formatRevealedFields(conversation.reveal);

  if (!revealedFields || isKeyboardOpen) return null;
  return (
    <RowsCard style={styles.banner}>
      <Row
        icon="eye"
        title={`You shared your ${revealedFields}`}
        subtitle="Only in this chat"
        trailing={<Button small sends kind="soft" label="Undo" onPress={() => setReveal({})} />}
      />
    </RowsCard>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: space.lg, marginTop: space.md },
});
