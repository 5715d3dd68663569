import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { useDialog } from '../../components/contexts/DialogContext';
import { Footer } from '../../components/Screen';
import { REPORT_KIND_LABELS } from '../../constants/reportKinds';
import { space } from '../../constants/theme';
import { useModerate } from '../../hooks/useModeration';
import { closeScreen } from '../../utils/closeScreen';
import { showToast } from '../../utils/toast';

const SUCCESS_MESSAGES = { dismiss: 'Report dismissed', remove: 'Content removed', suspend: 'Member suspended' };

const DISMISS_QUESTION = {
  title: 'Dismiss this report?',
  message: 'Nothing happens to the member, and this copy is erased.',
  options: [{ label: 'Dismiss report', kind: 'primary', value: { action: 'dismiss' } }],
};

const SUSPEND_QUESTION = {
  title: 'Suspend this member?',
  message: 'They vanish for everyone until they are restored. Their upcoming events are cancelled and refunded.',
  options: [
    { label: 'Suspend and remove content', kind: 'danger', value: { action: 'suspend', removeContent: true } },
    { label: 'Suspend only', kind: 'softDanger', value: { action: 'suspend' } },
  ],
};

const getRemoveQuestion = (kind) => ({
  title: 'Remove this content?',
  message: `${REPORT_KIND_LABELS[kind].removalEffect} This cannot be undone.`,
  options: [{ label: 'Remove content', kind: 'danger', value: { action: 'remove' } }],
});

export function DecisionFooter({ report }) {
  const navigation = useNavigation();
  const { choose } = useDialog();
  const { decideReport } = useModerate();

  async function promptForDecision(question) {
    const decision = await choose(question);
    if (!decision) return;
    await decideReport(report.id, decision);
    showToast(SUCCESS_MESSAGES[decision.action]);
    closeScreen(navigation);
  }

  return (
    <Footer>
      {!report.accountDeleted && (
        <View style={styles.buttonRow}>
          <Button
            sends
            kind="softDanger"
            icon="trash"
            label="Remove"
            onPress={() => promptForDecision(getRemoveQuestion(report.kind))}
            style={styles.button}
          />
          <Button
            sends
            kind="softDanger"
            icon="ban"
            label="Suspend"
            onPress={() => promptForDecision(SUSPEND_QUESTION)}
            style={styles.button}
          />
        </View>
      )}
      <Button sends kind="soft" label="Dismiss" onPress={() => promptForDecision(DISMISS_QUESTION)} />
    </Footer>
  );
}

const styles = StyleSheet.create({
  buttonRow: { flexDirection: 'row', gap: space.sm },
  button: { flex: 1 },
});
