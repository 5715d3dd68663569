import { CURRENCIES } from '@pinfolk/common/money';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard, View } from 'react-native';
import { PickerField } from '../../components/form/PickerField';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';

function CurrencySheet({ selectedCode, onSelect, onClose }) {
  return (
    <Sheet label="Currency" onClose={onClose}>
      <Text role="heading" variant="heading">
        Currency
      </Text>
      <Text tone="muted">Tickets are paid for through PayPal, which takes only these currencies.</Text>
      <View role="radiogroup" aria-label="Currency">
        {Object.entries(CURRENCIES).map(([code, { name }]) => (
          <Row
            key={code}
            role="radio"
            aria-checked={code === selectedCode}
            title={name}
            subtitle={code}
            trailing={code === selectedCode && <Icon name="checkmark-circle" size={24} tone="accentText" />}
            onPress={() => onSelect(code)}
          />
        ))}
      </View>
    </Sheet>
  );
}

export function CurrencyField({ control }) {
  const { field, fieldState } = useController({ control, name: 'currency' });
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
