import { SECOND } from '@pinfolk/common/time';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { Button } from '../../components/Button';
import { Body, Footer } from '../../components/Screen';
import { useNow } from '../../hooks/useNow';
import { useLiveOrder } from '../../hooks/useOrders';
import { useRefresh } from '../../hooks/useRefresh';
import { closeScreen } from '../../utils/closeScreen';
import { openTab } from '../../utils/openTab';
import { showToast } from '../../utils/toast';
import { HoldCountdown } from './HoldCountdown';
import { describeStage, getStage } from './orderStages';
import { OrderSummary } from './OrderSummary';
import { StatusCard } from './StatusCard';

/** Opens My Tickets, with the new tickets loaded, once `isPaid` is true and this screen is in front. */
function useTicketsRedirect(isPaid) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const refresh = useRefresh();

  const openTickets = useEffectEvent(async () => {
    await refresh('tickets');
    openTab(navigation, 'Events', { section: 'tickets' });
    showToast('Paid. Your tickets are ready.');
  });

  useEffect(() => {
    if (isPaid && isFocused) openTickets();
  }, [isPaid, isFocused]);
}

/**
 * The second step of checkout: the state of the order's payment, and the next action.
 * @param {{ event: object, initialOrder: object, activity: 'approving' | 'confirming' | null,
 *   onPay: (order: object) => Promise<void>, onEdit: (order: object) => void }} props
 */
export function OrderProgress({ event, initialOrder, activity, onPay, onEdit }) {
  const navigation = useNavigation();
  const order = useLiveOrder(initialOrder);
  const remainingMs = Date.parse(order.heldUntil) - useNow(SECOND);
  const stage = getStage(order, activity);
  useTicketsRedirect(stage === 'paid');

  return (
    <>
      <Body>
        <StatusCard {...describeStage(stage, order)}>
          {order.status === 'held' && <HoldCountdown remainingMs={remainingMs} />}
        </StatusCard>
        <OrderSummary event={event} order={order} />
      </Body>
      {['unpaid', 'declined'].includes(stage) && (
        <Footer>
          <Button
            sends
            icon="logo-paypal"
            label={stage === 'declined' ? 'Try again' : 'Continue with PayPal'}
            disabled={remainingMs <= 0}
            onPress={() => onPay(order)}
          />
          <Button small kind="plain" label="Change tickets" onPress={() => onEdit(order)} />
        </Footer>
      )}
      {stage === 'processing' && (
        <Footer>
          <Button kind="soft" label="Back to the event" onPress={() => closeScreen(navigation)} />
        </Footer>
      )}
      {['expired', 'processingLate', 'refunding', 'refunded'].includes(stage) && (
        <Footer>
          <Button label="Start again" onPress={() => onEdit(order)} />
        </Footer>
      )}
    </>
  );
}
