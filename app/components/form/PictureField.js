import { Image } from 'expo-image';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { corner, space } from '../../constants/theme';
import { usePickPhoto } from '../../hooks/usePickPhoto';
import { reasonFor } from '../../services/apiError';
import { themedStyles } from '../contexts/ThemeContext';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Spinner } from '../Spinner';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { FieldFrame } from './FieldFrame';

/** One uploaded picture in a form, which keeps its id in the field `name` and its address in the field `urlName`. */
export function usePictureField({ form, name, urlName }) {
  const id = useController({ control: form.control, name });
  const url = useController({ control: form.control, name: urlName });
  const pickPhoto = usePickPhoto();

  function set(picture) {
    form.clearErrors(name);
    id.field.onChange(picture.id);
    url.field.onChange(picture.url);
  }

  return {
    url: url.field.value,
    error: id.fieldState.error?.message,
    remove: () => set({ id: null, url: null }),
    pick: () =>
      pickPhoto().then(
        (picture) => picture && set(picture),
        (error) => form.setError(name, { message: reasonFor(error) }),
      ),
  };
}

/** A wide picture, such as a cover. */
export function PictureField({ label, hint, ...field }) {
  const styles = useStyles();
  const { url, error, pick, remove } = usePictureField(field);
  const noun = label.toLowerCase();

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <View>
        <Touchable sends label={`${url ? 'Change' : 'Add'} ${noun}`} onPress={pick} style={styles.frame}>
          {({ busy }) => (
            <>
              {busy ? <Spinner /> : <Icon name="image" size={26} tone="accentText" />}
              <Text variant="control" tone="accentText">
                Add {noun}
              </Text>
              {Boolean(url) && !busy && <Image source={url} accessibilityLabel="" style={StyleSheet.absoluteFill} />}
            </>
          )}
        </Touchable>
        {Boolean(url) && (
          <IconButton kind="floating" icon="trash" label={`Remove ${noun}`} onPress={remove} style={styles.remove} />
        )}
      </View>
    </FieldFrame>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  frame: {
    height: 140,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    borderRadius: corner.md,
    overflow: 'hidden',
    backgroundColor: colors.accentSoft,
  },
  remove: { position: 'absolute', top: space.sm, right: space.sm },
}));
