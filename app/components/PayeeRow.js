import { useNavigation } from '@react-navigation/native';
import { usePayee } from '../hooks/usePayee';
import { Row } from './Row';

const PAYEE_DESCRIPTIONS = {
  organiser: 'Goes straight to your PayPal account',
  operator: 'Collected by Pinfolk, then paid to you',
};

/** A Row that shows who receives the member's ticket sales, and opens the PayPalKeys screen. */
export function PayeeRow() {
  const navigation = useNavigation();
  const payee = usePayee().data?.payee;
  const hasNoPayee = payee === null;

  return (
    <Row
      icon="logo-paypal"
      mood={hasNoPayee ? 'warning' : 'accent'}
      title="Ticket money"
      subtitle={hasNoPayee ? 'Connect PayPal to sell tickets' : PAYEE_DESCRIPTIONS[payee]}
      onPress={() => navigation.navigate('PayPalKeys')}
    />
  );
}
