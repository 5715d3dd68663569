import { LIMITS } from '@pinfolk/common/limits';
import { PLATFORMS } from '@pinfolk/common/socialLinks';
import { useFieldArray, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { RowsCard } from '../../components/Card';
import { Chip, Chips } from '../../components/Chip';
import { TextField } from '../../components/form/TextField';
import { IconButton } from '../../components/IconButton';
import { Section } from '../../components/Section';
import { platformIcon } from '../../utils/platformIcon';
import { SharedDetail } from './SharedDetail';

function LinkDetail({ control, index, platform, onRemove }) {
  const { label } = PLATFORMS[platform];
  const broadcasting = useWatch({ control, name: 'broadcastLinks' });

  return (
    <SharedDetail
      control={control}
      name={`links.${index}.visible`}
      icon={platformIcon(platform)}
      title={label}
      whenOn={broadcasting ? 'Shown' : 'Shown once you broadcast links'}
    >
      <View style={styles.address}>
        <TextField
          control={control}
          name={`links.${index}.url`}
          label={`${label} link`}
          labelHidden
          placeholder={platform === 'website' ? 'example.com' : '@name or profile address'}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          style={styles.field}
        />
        <IconButton kind="plain" icon="trash-outline" label={`Remove ${label}`} onPress={onRemove} />
      </View>
    </SharedDetail>
  );
}

export function LinksSection({ form: { control } }) {
  const { fields, append, remove } = useFieldArray({ control, name: 'links' });

  return (
    <Section title={`Your links (${fields.length} of ${LIMITS.links})`}>
      {fields.length > 0 && (
        <RowsCard>
          {fields.map(({ id, platform }, index) => (
            <LinkDetail key={id} control={control} index={index} platform={platform} onRemove={() => remove(index)} />
          ))}
        </RowsCard>
      )}
      {fields.length < LIMITS.links && (
        <Chips>
          {Object.entries(PLATFORMS).map(([platform, { label }]) => (
            <Chip
              key={platform}
              icon="add"
              label={label}
              aria-label={`Add ${label}`}
              onPress={() => append({ platform, url: '', visible: false })}
            />
          ))}
        </Chips>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  address: { flexDirection: 'row' },
  field: { flex: 1 },
});
