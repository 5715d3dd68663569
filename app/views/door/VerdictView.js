import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { AccessibilityInfo, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../../components/Icon';
import { Spinner } from '../../components/Spinner';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { corner, fixed, space, TOUCH } from '../../constants/theme';
import { useAction } from '../../hooks/useAction';
import { useBackButton } from '../../hooks/useBackButton';
import { describeVerdict, vibrateForResult } from './verdicts';

function IconLabel({ icon, label, tone, variant = 'control', busy }) {
  return (
    <>
      {busy ? <Spinner tone={tone} /> : <Icon name={icon} size={18} tone={tone} />}
      <Text variant={variant} tone={tone} style={styles.label}>
        {label}
      </Text>
    </>
  );
}

/**
 * A scan's result, filling the screen.
 * @param {object} props
 * @param {import('../../services/door/offlineScan').Verdict} props.verdict
 * @param {import('../../services/door/listStore').DoorList} [props.list]
 * @param {string} [props.progress] Such as "41 of 94 checked in".
 */
export function VerdictView({ verdict, list, progress, onDismiss, onUndo }) {
  const insets = useSafeAreaInsets();
  const { background, foreground, icon, title, message, detail } = describeVerdict(verdict, list);
  const [undoCheckIn, isUndoing] = useAction(onUndo);
  const padding = { paddingTop: insets.top + space.md, paddingBottom: insets.bottom + space.lg };

  // An undo dismisses the verdict when it finishes, which by then must not be the next guest's.
  const handleDismiss = () => !isUndoing && onDismiss();

  useBackButton(true, handleDismiss);
  useEffect(() => {
    vibrateForResult(verdict.result);
    AccessibilityInfo.announceForAccessibility(title);
  }, [verdict, title]);

  return (
    <View
      role="alertdialog"
      aria-modal
      aria-label={title}
      style={[StyleSheet.absoluteFill, styles.verdict, padding, { backgroundColor: background }]}
    >
      <StatusBar style={foreground === fixed.white ? 'light' : 'dark'} />
      <View style={styles.topBar}>
        {verdict.result === 'valid' && (
          <Touchable onPress={undoCheckIn} style={[styles.row, styles.undo, { borderColor: foreground }]}>
            {({ busy }) => <IconLabel icon="arrow-undo" label="Undo" tone={foreground} busy={busy} />}
          </Touchable>
        )}
      </View>

      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        <View style={[styles.disc, { backgroundColor: foreground }]}>
          <Icon name={icon} size={68} tone={background} />
        </View>
        <Text role="heading" variant="title" tone={foreground} centred style={styles.title}>
          {title}
        </Text>
        <Text variant="heading" tone={foreground} centred>
          {message}
        </Text>
        {detail !== '' && (
          <Text tone={foreground} centred style={styles.detail}>
            {detail}
          </Text>
        )}
      </ScrollView>

      <View style={styles.row}>
        {verdict.offline && <IconLabel icon="cloud-offline" label="Offline, from the saved list" tone={foreground} />}
        {!verdict.offline && Boolean(progress) && <IconLabel icon="people" label={progress} tone={foreground} />}
      </View>
      <Touchable
        disabled={isUndoing}
        onPress={handleDismiss}
        style={[styles.row, styles.next, { backgroundColor: foreground }]}
      >
        <IconLabel icon="scan" label="Scan next" variant="strong" tone={background} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  verdict: { gap: space.md, paddingHorizontal: space.lg },
  topBar: { minHeight: TOUCH, alignItems: 'flex-end' },
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.sm },
  disc: {
    width: 116,
    height: 116,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: space.lg,
    borderRadius: corner.pill,
  },
  title: { fontSize: 38, lineHeight: 46, letterSpacing: -1 },
  detail: { fontSize: 18, lineHeight: 25 },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.sm },
  label: { flexShrink: 1 },
  undo: { minHeight: TOUCH, paddingHorizontal: space.lg, borderWidth: 1.5, borderRadius: corner.pill },
  next: { minHeight: 60, borderRadius: corner.md },
});
