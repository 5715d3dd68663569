import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DateTimeField } from '../../components/form/DateTimeField';
import { TextField } from '../../components/form/TextField';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { space } from '../../constants/theme';
import { serverNow } from '../../services/serverTime';
import { getDeviceWallClock } from '../../utils/wallClock';

function SalesWindowFields({ control, typePath }) {
  const [startAt, salesStart, salesEnd] = useWatch({
    control,
    name: ['startAt', `${typePath}.salesStart`, `${typePath}.salesEnd`],
  });
  const [isExpanded, setIsExpanded] = useState(Boolean(salesStart || salesEnd));

  if (!isExpanded) {
    return <Button small kind="soft" icon="time" label="Set a sales window" onPress={() => setIsExpanded(true)} />;
  }
  return (
    <>
      <DateTimeField
        clearable
        control={control}
        name={`${typePath}.salesStart`}
        label="Sales open"
        placeholder="When published"
        initialValue={getDeviceWallClock(serverNow())}
      />
      <DateTimeField
        clearable
        control={control}
        name={`${typePath}.salesEnd`}
        label="Sales close"
        placeholder="When the event ends"
        initialValue={startAt}
      />
    </>
  );
}

/** The fields of the ticket type at `index`. */
export function TicketTypeCard({ control, index, onRemove }) {
  const currency = useWatch({ control, name: 'currency' });
  const typePath = `ticketTypes.${index}`;
  const title = `Ticket type ${index + 1}`;

  return (
    <Card role="group" aria-label={title}>
      <View style={styles.header}>
        <Text variant="strong" style={styles.flexible}>
          {title}
        </Text>
        <IconButton kind="plain" icon="trash" label={`Remove ${title.toLowerCase()}`} onPress={onRemove} />
      </View>
      <TextField control={control} name={`${typePath}.name`} label="Name" placeholder="Standard, Early bird…" />
      <View style={styles.numbers}>
        <TextField
          control={control}
          name={`${typePath}.price`}
          label={`Price (${currency})`}
          placeholder="0 for free"
          inputMode="decimal"
          style={styles.flexible}
        />
        <TextField
          control={control}
          name={`${typePath}.quantity`}
          label="Quantity"
          placeholder="All places"
          inputMode="numeric"
          style={styles.flexible}
        />
      </View>
      <SalesWindowFields control={control} typePath={typePath} />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', marginVertical: -space.sm, marginRight: -space.sm },
  numbers: { flexDirection: 'row', gap: space.md },
  flexible: { flex: 1 },
});
