import { useState } from 'react';
import { useServices } from '../../components/contexts/ServicesContext';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { useEvent } from '../../hooks/useEvents';
import { useActiveHold, useCaptureOrder, useCreateOrder } from '../../hooks/useOrders';
import { useRefresh } from '../../hooks/useRefresh';
import { OrderProgress } from './OrderProgress';
import { TicketSelection } from './TicketSelection';

function Checkout({ event, initialOrder }) {
  const { paymentApproval } = useServices();
  const refresh = useRefresh();
  const createOrder = useCreateOrder();
  const { mutateAsync: captureOrder } = useCaptureOrder();
  const [order, setOrder] = useState(initialOrder);
  const [previousOrder, setPreviousOrder] = useState(null);
  const [activity, setActivity] = useState(null);

  async function payOrder({ id, approveUrl }) {
    try {
      setActivity('approving');
      await paymentApproval.requestApproval(approveUrl);
      setActivity('confirming');
      await captureOrder(id);
    } finally {
      setActivity(null);
    }
  }

  async function handleSubmit({ lines, holderName }) {
    const createdOrder = await createOrder({ eventId: event.id, lines, holderName });
    setOrder(createdOrder);
    await payOrder(createdOrder);
  }

  async function handleEdit(latestOrder) {
    // An expired hold has released its seats, which the cached event still counts as taken.
    await refresh('events');
    setPreviousOrder(latestOrder);
    setOrder(null);
  }

  if (!order) return <TicketSelection event={event} previousOrder={previousOrder} onSubmit={handleSubmit} />;
  return <OrderProgress event={event} initialOrder={order} activity={activity} onPay={payOrder} onEdit={handleEdit} />;
}

export function CheckoutScreen({ route }) {
  const { eventId } = route.params;
  const eventQuery = useEvent(eventId);
  const holdQuery = useActiveHold(eventId);

  return (
    <Screen title="Checkout">
      <Loaded query={eventQuery}>
        {(event) => (
          <Loaded query={holdQuery}>{(hold) => <Checkout key={eventId} event={event} initialOrder={hold} />}</Loaded>
        )}
      </Loaded>
    </Screen>
  );
}
