import { REPORT_REASONS } from '@pinfolk/common/schemas/reports';
import { RowsCard } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { QueryList } from '../../components/QueryList';
import { Row } from '../../components/Row';
import { REPORT_KIND_LABELS } from '../../constants/reportKinds';
import { useModerationActions } from '../../hooks/useModeration';
import { formatTimestamp } from '../../utils/format';

const ACTION_ROW_PROPS = {
  dismiss: { title: 'Dismissed a report', icon: 'close-circle', mood: 'neutral' },
  remove: { title: 'Removed content', icon: 'trash', mood: 'warning' },
  suspend: { title: 'Suspended a member', icon: 'ban', mood: 'danger' },
  restore: { title: 'Restored a member', icon: 'refresh', mood: 'success' },
};

function renderAction({ item }) {
  const { action, kind, reason, reference, moderatorHandle = 'A former moderator', createdAt } = item;
  const subject = [REPORT_KIND_LABELS[kind]?.name, REPORT_REASONS[reason], reference].filter(Boolean).join(' · ');
  const attribution = `${moderatorHandle} · ${formatTimestamp(createdAt)}`;

  return (
    <RowsCard>
      <Row {...ACTION_ROW_PROPS[action]} subtitle={`${subject}\n${attribution}`} />
    </RowsCard>
  );
}

export function ActionList() {
  const actionsQuery = useModerationActions();

  return (
    <QueryList
      query={actionsQuery}
      renderItem={renderAction}
      empty={
        <EmptyState icon="time" title="No decisions yet" message="Each decision is recorded here, with who made it." />
      }
    />
  );
}
