import { RowsCard } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { QueryList } from '../../components/QueryList';
import { useOpenReports } from '../../hooks/useModeration';
import { ReportRow } from './ReportRow';

const renderReport = ({ item }) => (
  <RowsCard>
    <ReportRow report={item} />
  </RowsCard>
);

export function ReportList() {
  const reportsQuery = useOpenReports();

  return (
    <QueryList
      query={reportsQuery}
      renderItem={renderReport}
      empty={
        <EmptyState
          icon="checkmark-done"
          title="All clear"
          message="No reports are waiting."
          action={{ label: 'Check again', kind: 'soft', sends: true, onPress: reportsQuery.refetch }}
        />
      }
    />
  );
}
