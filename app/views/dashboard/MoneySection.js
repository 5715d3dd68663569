import { formatMoney } from '@pinfolk/common/money';
import { RowsCard } from '../../components/Card';
import { PayeeRow } from '../../components/PayeeRow';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { formatCount } from '../../utils/format';

export function MoneySection({ stats: { pendingRefundMinor, pendingRefundCount, currency } }) {
  return (
    <Section title="Money" note="Revenue is what buyers paid, less refunds and before PayPal’s fees.">
      <RowsCard>
        <PayeeRow />
        {pendingRefundCount > 0 && (
          <Row
            icon="time"
            mood="neutral"
            title={`${formatMoney(pendingRefundMinor, currency)} being refunded`}
            subtitle={`Waiting for PayPal to confirm ${formatCount(pendingRefundCount, 'refund')}`}
          />
        )}
      </RowsCard>
    </Section>
  );
}
