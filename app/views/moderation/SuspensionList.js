import { REPORT_REASONS } from '@pinfolk/common/schemas/reports';
import { Button } from '../../components/Button';
import { RowsCard } from '../../components/Card';
import { useDialog } from '../../components/contexts/DialogContext';
import { EmptyState } from '../../components/EmptyState';
import { QueryList } from '../../components/QueryList';
import { Row } from '../../components/Row';
import { useModerate, useSuspensions } from '../../hooks/useModeration';
import { formatDay } from '../../utils/format';
import { showToast } from '../../utils/toast';
import { ReportRow } from './ReportRow';

function SuspensionCard({ suspension }) {
  const { confirm } = useDialog();
  const { liftSuspension } = useModerate();
  const { id, reference, reason, createdAt, accountDeleted, reports } = suspension;
  const facts = [REPORT_REASONS[reason], formatDay(createdAt), accountDeleted && 'Account deleted'];

  async function handleRestore() {
    const isConfirmed = await confirm({
      title: `Restore ${reference}?`,
      message: 'They can use Pinfolk again. Removed content and cancelled events do not come back.',
      confirmLabel: 'Restore',
    });
    if (!isConfirmed) return;
    await liftSuspension(id);
    showToast('Suspension lifted');
  }

  return (
    <RowsCard>
      <Row
        title={reference}
        subtitle={facts.filter(Boolean).join(' · ')}
        trailing={
          <Button small sends kind="soft" label="Restore" aria-label={`Restore ${reference}`} onPress={handleRestore} />
        }
      />
      {reports.map((report) => (
        <ReportRow key={report.id} report={report} />
      ))}
    </RowsCard>
  );
}

const renderSuspension = ({ item }) => <SuspensionCard suspension={item} />;

/** @param {{ reference: string }} props A prefix of the reference to filter by. An empty string lists all. */
export function SuspensionList({ reference }) {
  const suspensionsQuery = useSuspensions(reference);
  const emptyState = reference ? (
    <EmptyState
      icon="search"
      title="No such reference"
      message="Check it against their appeal. It looks like 1A2B-3C4D."
    />
  ) : (
    <EmptyState icon="people" title="Nobody is suspended" message="Suspended members are listed here, to restore." />
  );

  return <QueryList query={suspensionsQuery} renderItem={renderSuspension} empty={emptyState} />;
}
