import { contactSchema } from '@pinfolk/common/schemas/auth';
import { getLocales } from 'expo-localization';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { TextField } from '../../components/form/TextField';
import { Segmented } from '../../components/Segmented';
import { useAction } from '../../hooks/useAction';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useServiceInfo } from '../../hooks/useServiceInfo';
import { useSignIn } from '../../hooks/useSignIn';
import { SkyScreen } from './SkyScreen';
import { TermsLine } from './TermsLine';

const METHODS = [
  { value: 'email', label: 'Email' },
  { value: 'phone', label: 'Phone' },
];

const INPUTS = {
  email: { label: 'Email address', placeholder: 'you@example.com', inputMode: 'email', autoComplete: 'email' },
  phone: { label: 'Phone number', placeholder: '+44 20 7946 0018', inputMode: 'tel', autoComplete: 'tel' },
};

function ContactForm({ method, onSent }) {
  const { requestCode } = useSignIn();
  // The phone's region reads a number that is typed without its country code.
  const country = method === 'phone' ? (getLocales()[0].regionCode ?? undefined) : undefined;
  const form = useSchemaForm(contactSchema, { [method]: '', country });

  const [send, sending] = useAction(
    form.submit(async (contact) => {
      await requestCode(contact);
      onSent(contact);
    }),
  );

  return (
    <>
      <TextField
        control={form.control}
        name={method}
        {...INPUTS[method]}
        hint="We send a code to sign you in or up. Other members never see this."
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={() => send()}
      />
      <Button sends label="Send code" busy={sending} onPress={send} />
    </>
  );
}

export function SignInScreen({ navigation }) {
  const { phoneSignIn } = useServiceInfo();
  const [method, setMethod] = useState('email');

  return (
    <SkyScreen>
      {phoneSignIn && <Segmented label="Sign in with" options={METHODS} value={method} onChange={setMethod} />}
      <ContactForm key={method} method={method} onSent={(contact) => navigation.navigate('Code', { contact })} />
      <TermsLine />
    </SkyScreen>
  );
}
