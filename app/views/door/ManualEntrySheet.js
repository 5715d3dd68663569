import { manualEntrySchema } from '@pinfolk/common/schemas/door';
import { Button } from '../../components/Button';
import { TextField } from '../../components/form/TextField';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useSchemaForm } from '../../hooks/useSchemaForm';

/** @param {{ onSubmit: (text: string) => void, onClose: () => void }} props */
export function ManualEntrySheet({ onSubmit, onClose }) {
  const form = useSchemaForm(manualEntrySchema, { code: '' });
  const handleSubmit = form.submit(({ code }) => {
    onClose();
    onSubmit(code);
  });

  return (
    <Sheet label="Enter a code" onClose={onClose}>
      <Text role="heading" variant="heading">
        Enter a code
      </Text>
      <TextField
        autoFocus
        control={form.control}
        name="code"
        label="Ticket reference"
        hint="It is under the QR code, and in the guest’s confirmation."
        placeholder="K7QM-29XD"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={handleSubmit}
      />
      <Button label="Check ticket" onPress={handleSubmit} />
    </Sheet>
  );
}
