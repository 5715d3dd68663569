import { manualEntrySchema } from '@pinfolk/common/schemas/door';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { TextField } from '../../components/form/TextField';
import { Footer } from '../../components/Screen';
import { space } from '../../constants/theme';
import { useBackButton } from '../../hooks/useBackButton';
import { useSchemaForm } from '../../hooks/useSchemaForm';

/** @param {{ onSubmit: (text: string) => void, onClose: () => void }} props */
export function ManualEntryFooter({ onSubmit, onClose }) {
  const form = useSchemaForm(manualEntrySchema, { code: '' });
  const handleSubmit = form.submit(({ code }) => {
    onClose();
    onSubmit(code);
  });

  useBackButton(true, onClose);

  return (
    <Footer>
      <TextField
        autoFocus
        control={form.control}
        name="code"
        label="Ticket reference"
        hint="It is under the QR code, and in their confirmation."
        placeholder="K7QM-29XD"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={handleSubmit}
      />
      <View style={styles.buttons}>
        <Button kind="plain" label="Cancel" onPress={onClose} />
        <Button label="Check ticket" onPress={handleSubmit} style={styles.submit} />
      </View>
    </Footer>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: space.sm },
  submit: { flex: 1 },
});
