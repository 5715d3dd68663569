import { View } from 'react-native';
import { corner, fixed, space, TOUCH } from '../constants/theme';
import { themedStyles } from './contexts/ThemeContext';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { NEEDS_CONNECTION, Touchable } from './Touchable';

const TONES = { primary: 'onAccent', soft: 'accentText', plain: 'muted', danger: fixed.white, softDanger: 'danger' };

/**
 * Takes Touchable's props too.
 * @param {{ label: string, kind?: keyof TONES, icon?: string, small?: boolean }} props
 */
export function Button({ label, kind = 'primary', icon, small, style, ...touchable }) {
  const styles = useStyles();
  const tone = TONES[kind];

  return (
    <Touchable label={label} style={[styles.button, small && styles.small, styles[kind], style]} {...touchable}>
      {({ busy, offline }) => (
        <>
          {busy && <Spinner tone={tone} />}
          {!busy && (offline || icon) && (
            <Icon name={offline ? 'cloud-offline' : icon} size={small ? 16 : 19} tone={tone} />
          )}
          <View style={styles.words}>
            <Text variant={small ? 'control' : 'strong'} tone={tone} centred>
              {label}
            </Text>
            {offline && !small && (
              <Text variant="tiny" tone={tone} centred>
                {NEEDS_CONNECTION}
              </Text>
            )}
          </View>
        </>
      )}
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: corner.md,
  },
  small: { minHeight: TOUCH, gap: 6, paddingHorizontal: 14, borderRadius: corner.pill },
  words: { flexShrink: 1 },
  primary: { backgroundColor: colors.accent },
  soft: { backgroundColor: colors.accentSoft },
  danger: { backgroundColor: fixed.red },
  softDanger: { backgroundColor: colors.dangerSoft },
}));
