export async function exportPayments({ models }, organiserId) {
  const account = await models.PayPalAccount.findOne({ where: { organiserId } });
  const payouts = await models.Payout.findAll({ where: { organiserId }, order: ['paidAt'] });
  return {
    paypalAccount: account && { connectedAt: account.connectedAt },
    payouts: payouts.map(({ amountMinor, currency, paidAt }) => ({
      amountMinor: Number(amountMinor),
      currency,
      paidAt,
    })),
  };
}
