import { CODE_DIGITS, codeSchema } from '@pinfolk/common/schemas/auth';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { TextField } from '../../components/form/TextField';
import { Text } from '../../components/Text';
import { space } from '../../constants/theme';
import { useAction } from '../../hooks/useAction';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useSignIn } from '../../hooks/useSignIn';
import { closeScreen } from '../../utils/closeScreen';
import { showToast } from '../../utils/toast';
import { SkyScreen } from './SkyScreen';

export function CodeScreen({ navigation, route }) {
  const { contact } = route.params;
  const { requestCode, verify } = useSignIn();
  const form = useSchemaForm(codeSchema, { code: '' });
  const [signIn, signingIn] = useAction(form.submit(({ code }) => verify(contact, code)));

  function type(code) {
    form.setValue('code', code);
    form.clearErrors('code');
    if (codeSchema.safeParse({ code }).success) signIn();
  }

  async function resend() {
    await requestCode(contact);
    form.reset();
    showToast('We sent a new code');
  }

  return (
    <SkyScreen>
      <View style={styles.words}>
        <Text role="heading" aria-level={2} variant="heading">
          {contact.email ? 'Check your email' : 'Check your messages'}
        </Text>
        <Text tone="muted">We sent a code to {contact.email ?? contact.phone}</Text>
      </View>
      <TextField
        control={form.control}
        name="code"
        label={`${CODE_DIGITS}-digit code`}
        inputMode="numeric"
        autoComplete="one-time-code"
        maxFontSizeMultiplier={1.4}
        autoFocus
        onChangeText={type}
        onSubmitEditing={() => signIn()}
        inputStyle={styles.code}
      />
      <Button sends label="Sign in" busy={signingIn} onPress={signIn} />
      <View style={styles.otherWays}>
        <Button small kind="plain" icon="chevron-back" label="Back" onPress={() => closeScreen(navigation)} />
        <Button small sends kind="plain" icon="refresh" label="Send a new code" onPress={resend} />
      </View>
    </SkyScreen>
  );
}

const styles = StyleSheet.create({
  words: { gap: space.xs },
  code: { fontSize: 26, fontWeight: '800', letterSpacing: 8, textAlign: 'center' },
  otherWays: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', margin: -space.sm },
});
