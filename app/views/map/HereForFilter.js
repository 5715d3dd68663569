import { HERE_FOR } from '@pinfolk/common/mapFace';
import { useDialog } from '../../components/contexts/DialogContext';
import { IconButton } from '../../components/IconButton';

const OPTIONS = [
  { value: null, label: 'Everyone' },
  ...Object.entries(HERE_FOR).map(([value, label]) => ({ value, label })),
];

/** The button that filters the People layer. A `value` of null shows everyone. */
export function HereForFilter({ value, onChange }) {
  const dialog = useDialog();

  async function chooseFilter() {
    const choice = await dialog.choose({
      title: 'Who do you want to see?',
      message: 'A filter finds only those who chose to show what they are here for.',
      options: OPTIONS.map((option) =>
        option.value === value ? { ...option, kind: 'primary', icon: 'checkmark' } : option,
      ),
    });
    if (choice !== undefined) onChange(choice);
  }

  return (
    <IconButton kind={value ? 'primary' : 'outlined'} icon="options" label="Filter people" onPress={chooseFilter} />
  );
}
