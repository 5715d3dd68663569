import { corner, TOUCH } from '../constants/theme';
import { themedStyles } from './contexts/ThemeContext';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Touchable } from './Touchable';

const TONES = { soft: 'accentText', floating: 'accentText', outlined: 'text', primary: 'onAccent', plain: 'faint' };

/**
 * A round button with no words, so `label` is required. Takes Touchable's props too.
 * @param {{ icon: string, label: string, kind?: keyof TONES }} props
 */
export function IconButton({ icon, kind = 'soft', style, ...touchable }) {
  const styles = useStyles();
  return (
    <Touchable style={[styles.button, styles[kind], style]} {...touchable}>
      {({ busy }) => (busy ? <Spinner tone={TONES[kind]} /> : <Icon name={icon} size={21} tone={TONES[kind]} />)}
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors, floating }) => ({
  button: { width: TOUCH, height: TOUCH, alignItems: 'center', justifyContent: 'center', borderRadius: corner.pill },
  soft: { backgroundColor: colors.accentSoft },
  primary: { backgroundColor: colors.accent },
  floating,
  outlined: { borderWidth: 1, borderColor: colors.line, backgroundColor: colors.card },
}));
