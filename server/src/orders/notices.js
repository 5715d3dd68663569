import { formatMoney } from '@pinfolk/common/money';
import { REFUND_EXPLANATIONS } from '@pinfolk/common/refundReasons';
import { sendToMember } from '../members/contact.js';

/** Notifies the buyer, by mail or SMS, that PayPal has confirmed the refund of `orderId`. */
export async function sendRefundNotice(ctx, { orderId }) {
  const { buyerId, event, totalMinor, currency, refundReason } = await ctx.models.Order.findByPk(orderId, {
    include: { association: 'event', attributes: ['title'] },
  });
  const amount = refundReason === 'wrong_amount' ? 'payment' : formatMoney(totalMinor, currency, 'en-GB');
  const lines = [
    `Your ${amount} for ${event.title} has been refunded through PayPal.`,
    REFUND_EXPLANATIONS[refundReason],
    'It can take a few days to reach your card or bank.',
  ];
  await sendToMember(ctx, buyerId, { subject: `Your refund for ${event.title}`, text: lines.join('\n') });
}
