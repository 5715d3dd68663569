import { useEffect } from 'react';
import { Keyboard, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { corner, fixed, space } from '../constants/theme';
import { useBackButton } from '../hooks/useBackButton';
import { Button } from './Button';
import { themedStyles } from './contexts/ThemeContext';
import { Text } from './Text';

/**
 * @typedef {object} Question
 * @property {string} title
 * @property {string} [message]
 * @property {({ value: unknown } & Parameters<typeof Button>[0])[]} options
 * @property {string} [cancelLabel]
 */

/**
 * Draws a question over the app. It is not a native modal, because iOS cannot open a picker or a share sheet while one
 * of those is closing.
 * @param {{ question?: Question, onAnswer: (value?: unknown) => void, children: React.ReactNode }} props
 */
export function Dialog({ question, onAnswer, children }) {
  const styles = useStyles();
  const isOpen = Boolean(question);
  const cancel = () => onAnswer(undefined);

  useBackButton(isOpen, cancel);
  useEffect(() => {
    if (isOpen) Keyboard.dismiss();
  }, [isOpen]);

  return (
    <>
      <View aria-hidden={isOpen} collapsable={false} style={styles.app}>
        {children}
      </View>
      {isOpen && (
        <View style={[StyleSheet.absoluteFill, styles.scrim]}>
          <Pressable aria-hidden tabIndex={-1} onPress={cancel} style={StyleSheet.absoluteFill} />
          <View role="alertdialog" aria-modal aria-label={question.title} style={styles.dialog}>
            <ScrollView contentContainerStyle={styles.content}>
              <View style={styles.words}>
                <Text role="heading" variant="heading">
                  {question.title}
                </Text>
                {Boolean(question.message) && <Text tone="muted">{question.message}</Text>}
              </View>
              {question.options.map(({ value, ...button }) => (
                <Button key={button.label} kind="soft" {...button} onPress={() => onAnswer(value)} />
              ))}
              <Button kind="plain" label={question.cancelLabel ?? 'Cancel'} onPress={cancel} />
            </ScrollView>
          </View>
        </View>
      )}
    </>
  );
}

const useStyles = themedStyles(({ floating }) => ({
  app: { flex: 1 },
  scrim: { alignItems: 'center', justifyContent: 'center', padding: space.xl, backgroundColor: fixed.scrim },
  dialog: { ...floating, width: '100%', maxWidth: 380, maxHeight: '90%', borderRadius: corner.xl },
  content: { gap: space.sm, padding: space.xl, paddingBottom: space.md },
  words: { gap: space.sm, marginBottom: space.sm },
}));
