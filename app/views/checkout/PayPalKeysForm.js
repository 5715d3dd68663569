import { payPalKeysSchema } from '@pinfolk/common/schemas/payments';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { useServices } from '../../components/contexts/ServicesContext';
import { FormBody } from '../../components/form/FormBody';
import { TextField } from '../../components/form/TextField';
import { Footer } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useConnectPayPal } from '../../hooks/usePayee';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useUnsavedWarning } from '../../hooks/useUnsavedWarning';
import { showToast } from '../../utils/toast';

const PAYPAL_DASHBOARD_URL = 'https://developer.paypal.com/dashboard/';

const KEY_INPUT_PROPS = { autoCapitalize: 'none', autoComplete: 'off', autoCorrect: false };

/** The form that connects or replaces an organiser's PayPal keys, below `children`. */
export function PayPalKeysForm({ onConnected, children }) {
  const { links } = useServices();
  const connectPayPal = useConnectPayPal();
  const form = useSchemaForm(payPalKeysSchema, { clientId: '', clientSecret: '' });
  useUnsavedWarning(form.formState.isDirty);

  const handleConnect = form.submit(async (keys) => {
    await connectPayPal(keys);
    onConnected();
    showToast('PayPal is connected');
  });

  return (
    <>
      <FormBody form={form}>
        {children}
        <Section
          title="Your PayPal keys"
          note="We check the keys with PayPal, keep the secret encrypted, and never show them again."
        >
          <Card>
            <Text tone="muted">
              You need a PayPal Business account. Under Apps & Credentials, create a Live app just for Pinfolk, and copy
              its two keys.
            </Text>
            <Button
              small
              kind="soft"
              icon="open-outline"
              label="Get keys from PayPal"
              onPress={() => links.open(PAYPAL_DASHBOARD_URL)}
            />
            <TextField
              control={form.control}
              name="clientId"
              label="Client ID"
              returnKeyType="next"
              submitBehavior="submit"
              onSubmitEditing={() => form.setFocus('clientSecret')}
              {...KEY_INPUT_PROPS}
            />
            <TextField
              control={form.control}
              name="clientSecret"
              label="Secret key"
              secureTextEntry
              {...KEY_INPUT_PROPS}
            />
          </Card>
        </Section>
      </FormBody>
      <Footer>
        <Button sends label="Connect PayPal" onPress={handleConnect} />
      </Footer>
    </>
  );
}
