import { useState } from 'react';
import { RowsCard } from '../../components/Card';
import { useDialog } from '../../components/contexts/DialogContext';
import { Loaded } from '../../components/Loaded';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { Body, Screen } from '../../components/Screen';
import { useDisconnectPayPal, usePayee } from '../../hooks/usePayee';
import { PayPalKeysForm } from './PayPalKeysForm';
import { StatusCard } from './StatusCard';

const FORM_NOTICES = {
  organiser: 'These keys will replace the ones that you connected before.',
  operator: 'Pinfolk collects your ticket money and pays you afterwards. Connect PayPal to be paid directly.',
  none: 'Connect PayPal to sell tickets. Free events do not need it.',
};

const DISCONNECT_QUESTION = {
  title: 'Disconnect PayPal?',
  message: 'New sales will no longer go to your account, and earlier orders can only be refunded on PayPal’s website.',
  confirmLabel: 'Disconnect',
  destructive: true,
};

function ConnectedAccount({ onReplace }) {
  const dialog = useDialog();
  const disconnectPayPal = useDisconnectPayPal();

  async function handleDisconnect() {
    if (await dialog.confirm(DISCONNECT_QUESTION)) await disconnectPayPal();
  }

  return (
    <Body>
      <StatusCard
        icon="logo-paypal"
        mood="success"
        title="You are paid directly"
        message="Ticket money goes straight to your PayPal account, and refunds come out of it."
      />
      <RowsCard>
        <Row icon="key" title="Replace keys" subtitle="If you made a new secret at PayPal" onPress={onReplace} />
        <Row sends icon="unlink" mood="danger" title="Disconnect PayPal" onPress={handleDisconnect} />
      </RowsCard>
    </Body>
  );
}

function PayeeSettings({ payee }) {
  const [isReplacing, setIsReplacing] = useState(false);

  if (payee === 'organiser' && !isReplacing) return <ConnectedAccount onReplace={() => setIsReplacing(true)} />;
  return (
    <PayPalKeysForm onConnected={() => setIsReplacing(false)}>
      <Notice mood={payee ? 'accent' : 'warning'}>{FORM_NOTICES[payee ?? 'none']}</Notice>
    </PayPalKeysForm>
  );
}

export function PayPalKeysScreen() {
  const payeeQuery = usePayee();
  return (
    <Screen title="Ticket money">
      <Loaded query={payeeQuery}>{({ payee }) => <PayeeSettings payee={payee} />}</Loaded>
    </Screen>
  );
}
