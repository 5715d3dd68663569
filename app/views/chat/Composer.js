import { LIMITS } from '@pinfolk/common/limits';
import { messageBody } from '@pinfolk/common/schemas/chat';
import { countCharacters } from '@pinfolk/common/schemas/fields';
import { useState } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../../components/contexts/ThemeContext';
import { IconButton } from '../../components/IconButton';
import { Footer } from '../../components/Screen';
import { Text } from '../../components/Text';
import { TextInput } from '../../components/TextInput';
import { corner, space, TOUCH } from '../../constants/theme';
import { useStored } from '../../hooks/useStored';
import { formatNumber } from '../../utils/format';

/** Returns `[text, setText]`, persisted per conversation. Local state keeps the controlled input synchronous. */
function useDraft(conversationId) {
  const [storedText, saveText] = useStored(`messageDraft:${conversationId}`, '');
  const [typedText, setTypedText] = useState();

  function setText(text) {
    setTypedText(text);
    saveText(text);
  }

  return [typedText ?? storedText ?? '', setText];
}

/** @param {{ conversationId: string, onSend: (body: string) => void }} props */
export function Composer({ conversationId, onSend }) {
  const styles = useStyles();
  const [text, setText] = useDraft(conversationId);
  const { data: body, error } = messageBody.safeParse(text);

  function handleSend() {
    setText('');
    onSend(body);
  }

  return (
    <Footer>
      {error && text.trim() !== '' && (
        <Text role="alert" variant="caption" tone="danger">
          {error.issues[0].message} ({formatNumber(countCharacters(text.trim()))}/{formatNumber(LIMITS.message)})
        </Text>
      )}
      <View style={styles.row}>
        <TextInput
          multiline
          aria-label="Message"
          placeholder="Message"
          value={text}
          onChangeText={setText}
          style={styles.input}
        />
        <IconButton sends kind="primary" icon="arrow-up" label="Send" disabled={!body} onPress={handleSend} />
      </View>
    </Footer>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm },
  input: {
    flex: 1,
    minHeight: TOUCH,
    maxHeight: 3 * TOUCH,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: corner.lg,
    backgroundColor: colors.well,
  },
}));
