import { CURRENCIES } from '@pinfolk/common/money';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard, View } from 'react-native';
import { PickerField } from '../../components/form/PickerField';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';

const SELECTED_ICON = { name: 'radio-button-on', tone: 'accentText' };
const UNSELECTED_ICON = { name: 'radio-button-off', tone: 'track' };

function CurrencySheet({ selectedCode, onSelect, onClose }) {
  return (
    <Sheet label="Currency" onClose={onClose}>
      <Text role="heading" variant="heading">
        Currency
      </Text>
      <Text tone="muted">Tickets are paid for through PayPal, so the price must be in one of these.</Text>
      <View role="radiogroup" aria-label="Currency">
        {Object.entries(CURRENCIES).map(([code, { name }]) => (
          <Row
            key={code}
            role="radio"
            aria-checked={code === selectedCode}
            title={name}
            subtitle={code}
            trailing={<Icon size={24} {...(code === selectedCode ? SELECTED_ICON : UNSELECTED_ICON)} />}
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

  function openSheet() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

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
      onPress={openSheet}
    >
      {isOpen && <CurrencySheet selectedCode={field.value} onSelect={handleSelect} onClose={() => setIsOpen(false)} />}
    </PickerField>
  );
}
