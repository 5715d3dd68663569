import { StyleSheet, View } from 'react-native';
import { corner, MOODS, space } from '../constants/theme';
import { useTheme } from './contexts/ThemeContext';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { NEEDS_CONNECTION, Touchable } from './Touchable';

/**
 * One line of a list. With `onPress` it is a button, and takes Touchable's props too.
 * @param {object} props
 * @param {string} props.title
 * @param {string} [props.subtitle]
 * @param {string} [props.icon] Drawn on a tile, in the colours of `mood`.
 * @param {keyof MOODS} [props.mood]
 * @param {React.ReactNode} [props.leading] In place of the icon, such as an Avatar.
 * @param {React.ReactNode} [props.trailing] In place of the chevron.
 * @param {number} [props.lines] The most lines that the title and the subtitle may each take.
 */
export function Row({ title, subtitle, icon, mood = 'accent', leading, trailing, lines, style, ...touchable }) {
  const { colors } = useTheme();

  const content = ({ busy, offline }) => (
    <>
      {leading}
      {icon && (
        <View style={[styles.tile, { backgroundColor: colors[MOODS[mood].fill] }]}>
          <Icon name={icon} size={18} tone={MOODS[mood].tone} />
        </View>
      )}
      <View style={styles.words}>
        <Text variant="strong" numberOfLines={lines}>
          {title}
        </Text>
        {Boolean(offline || subtitle) && (
          <Text variant="caption" tone="faint" numberOfLines={lines}>
            {offline ? NEEDS_CONNECTION : subtitle}
          </Text>
        )}
      </View>
      {busy ? <Spinner /> : (trailing ?? (touchable.onPress && <Icon name="chevron-forward" size={18} tone="faint" />))}
    </>
  );

  if (!touchable.onPress) return <View style={[styles.row, style]}>{content({})}</View>;
  return (
    <Touchable style={[styles.row, style]} {...touchable}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 58, flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: 10 },
  tile: { width: 38, height: 38, alignItems: 'center', justifyContent: 'center', borderRadius: corner.sm },
  words: { flex: 1 },
});
