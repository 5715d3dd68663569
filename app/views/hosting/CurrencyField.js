import { CURRENCIES } from '@pinfolk/common/money';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { PickerField } from '../../components/form/PickerField';
import { RadioRow } from '../../components/RadioRow';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';

function CurrencySheet({ selectedCode, onSelect, onClose }) {
  return (
    <Sheet label="Currency" onClose={onClose}>
      <Text role="heading" variant="heading">
        Currency
      </Text>
      <Text tone="muted">Tickets are paid for through PayPal, so the price must be in one of these.</Text>
      <View role="radiogroup" aria-label="Currency">
        {Object.entries(CURRENCIES).map(([code, { name }]) => (
          <RadioRow
            key={code}
            title={name}
            subtitle={code}
            isSelected={code === selectedCode}
            onPress={() => onSelect(code)}
          />
        ))}
      </View>
    </Sheet>
  );
}

export function CurrencyField({ control }) {
  // The currency determines how many decimals a price may have, so a change revalidates the ticket types.
  const { field, fieldState } = useController({ control, name: 'currency', rules: { deps: 'ticketTypes' } });
  const [isOpen, setIsOpen] = useState(false);

  function handleSelect(code) {
    field.onChange(code);
    setIsOpen(false);
  }

  return (
    <PickerField
      label="Currency"
      icon="cash"
      valueText={`${CURRENCIES[field.value].name} (${field.value})`}
      error={fieldState.error?.message}
      onPress={() => setIsOpen(true)}
    >
      {isOpen && <CurrencySheet selectedCode={field.value} onSelect={handleSelect} onClose={() => setIsOpen(false)} />}
    </PickerField>
  );
}
