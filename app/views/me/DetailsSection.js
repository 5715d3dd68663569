import { LIMITS } from '@pinfolk/common/limits';
import { HERE_FOR } from '@pinfolk/common/mapFace';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { RowsCard } from '../../components/Card';
import { ChoiceField } from '../../components/form/ChoiceField';
import { FieldFrame } from '../../components/form/FieldFrame';
import { usePictureField } from '../../components/form/PictureField';
import { TextField } from '../../components/form/TextField';
import { IconButton } from '../../components/IconButton';
import { Section } from '../../components/Section';
import { space } from '../../constants/theme';
import { SharedDetail } from './SharedDetail';

const HERE_FOR_OPTIONS = Object.entries(HERE_FOR).map(([value, label]) => ({ value, label }));

function PhotoField({ form }) {
  const { url, error, pick, remove } = usePictureField({ form, name: 'photoId', urlName: 'photoUrl' });

  return (
    <FieldFrame error={error}>
      <View style={styles.photo}>
        {Boolean(url) && <Avatar photoUrl={url} size={44} />}
        <Button small sends kind="soft" icon="camera" label={url ? 'Change' : 'Add photo'} onPress={pick} />
        {Boolean(url) && <IconButton kind="plain" icon="trash-outline" label="Remove photo" onPress={remove} />}
      </View>
    </FieldFrame>
  );
}

export function DetailsSection({ form }) {
  const { control } = form;

  return (
    <Section title="Your details">
      <RowsCard>
        <SharedDetail control={control} name="visibility.photo" icon="image" title="Photo">
          <PhotoField form={form} />
        </SharedDetail>
        <SharedDetail control={control} name="visibility.displayName" icon="person" title="Display name">
          <TextField
            control={control}
            name="displayName"
            label="Display name"
            labelHidden
            placeholder="What people call you"
            autoCapitalize="words"
          />
        </SharedDetail>
        <SharedDetail control={control} name="visibility.bio" icon="document-text" title="Bio">
          <TextField
            control={control}
            name="bio"
            label="Bio"
            labelHidden
            placeholder="A line or two about you"
            limit={LIMITS.bio}
            multiline
          />
        </SharedDetail>
        <SharedDetail control={control} name="visibility.hereFor" icon="compass" title="Here for">
          <ChoiceField
            control={control}
            name="hereFor"
            label="Here for"
            labelHidden
            options={HERE_FOR_OPTIONS}
            clearable
          />
        </SharedDetail>
      </RowsCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  photo: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
});
