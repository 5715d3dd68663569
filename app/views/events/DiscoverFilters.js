import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip, Chips } from '../../components/Chip';
import { useDialog } from '../../components/contexts/DialogContext';
import { useTheme } from '../../components/contexts/ThemeContext';
import { InlineDatePicker } from '../../components/InlineDatePicker';
import { RadioChips } from '../../components/RadioChips';
import { SearchBox } from '../../components/SearchBox';
import { space } from '../../constants/theme';
import { serverNow } from '../../services/serverTime';
import { formatShortDay } from '../../utils/eventTimes';
import { getDeviceDate } from '../../utils/wallClock';
import { DATE_FILTER_LABELS } from './dateFilters';

const WHERE_OPTIONS = [
  { value: 'nearby', label: 'Nearby' },
  { value: 'online', label: 'Online' },
];

const DATE_QUESTION = {
  title: 'When?',
  options: [
    ...Object.entries(DATE_FILTER_LABELS).map(([value, label]) => ({ value, label })),
    { value: 'pick', label: 'Pick a date' },
  ],
};

/**
 * @param {object} props
 * @param {{ searchText: string, where: 'nearby' | 'online', date: import('./dateFilters').DateFilter }} props.filters
 * @param {(change: object) => void} props.onChange Receives only the filters that changed.
 */
export function DiscoverFilters({ filters, onChange }) {
  const dialog = useDialog();
  const { colors } = useTheme();
  const [isPickingDate, setIsPickingDate] = useState(false);
  const presetLabel = DATE_FILTER_LABELS[filters.date];

  async function chooseDate() {
    const date = await dialog.choose(DATE_QUESTION);
    setIsPickingDate(date === 'pick');
    if (date in DATE_FILTER_LABELS) onChange({ date });
  }

  return (
    <View style={styles.filters}>
      <SearchBox
        label="Search events"
        value={filters.searchText}
        onChangeText={(searchText) => onChange({ searchText })}
        style={{ backgroundColor: colors.card }}
      />
      <Chips style={styles.chips}>
        <RadioChips
          label="Where"
          options={WHERE_OPTIONS}
          value={filters.where}
          onChange={(where) => onChange({ where })}
        />
        <Chip icon="calendar" label={presetLabel ?? formatShortDay(filters.date)} onPress={chooseDate} />
      </Chips>
      {isPickingDate && (
        <InlineDatePicker
          dateOnly
          label="Date"
          value={presetLabel ? getDeviceDate(serverNow()) : filters.date}
          onChange={(date) => onChange({ date })}
          onClose={() => setIsPickingDate(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  filters: { gap: space.sm, paddingHorizontal: space.lg, paddingTop: space.md, paddingBottom: space.xs },
  chips: { justifyContent: 'space-between' },
});
