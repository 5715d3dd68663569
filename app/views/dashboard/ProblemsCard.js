import { formatMoney } from '@pinfolk/common/money';
import { Button } from '../../components/Button';
import { RowsCard } from '../../components/Card';
import { Row } from '../../components/Row';
import { useRefunds } from '../../hooks/useDashboard';
import { formatCount } from '../../utils/format';
import { showToast } from '../../utils/toast';
import { ConflictsRow } from '../door/ConflictsRow';

/** Refunds that PayPal refused and conflicts at the door. It renders nothing when there are none. */
export function ProblemsCard({ stats: { eventId, owedMinor, owedCount, currency, conflictCount } }) {
  const { retryOwedRefunds } = useRefunds();

  async function handleRetry() {
    await retryOwedRefunds(eventId);
    showToast('We have asked PayPal again', { icon: 'refresh' });
  }

  if (owedCount === 0 && conflictCount === 0) return null;
  return (
    <RowsCard>
      {owedCount > 0 && (
        <Row
          icon="cash"
          mood="danger"
          title={`${formatMoney(owedMinor, currency)} owed`}
          subtitle={`PayPal refused ${formatCount(owedCount, 'refund')}. We keep trying.`}
          trailing={<Button sends small kind="soft" label="Retry" onPress={handleRetry} />}
        />
      )}
      {conflictCount > 0 && <ConflictsRow eventId={eventId} conflictCount={conflictCount} />}
    </RowsCard>
  );
}
