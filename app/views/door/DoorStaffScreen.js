import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { RowsCard } from '../../components/Card';
import { useDialog } from '../../components/contexts/DialogContext';
import { useServices } from '../../components/contexts/ServicesContext';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { QueryList } from '../../components/QueryList';
import { Row } from '../../components/Row';
import { Footer, Screen } from '../../components/Screen';
import { useDoorStaff, useStaffChanges } from '../../hooks/useDoorStaff';
import { formatDay } from '../../utils/format';
import { formatTimeAndDay } from './formatDoorTimes';

const describeMember = ({ handle, joinedAt }) => ({
  row: {
    leading: <Avatar handle={handle} size={38} />,
    title: handle,
    subtitle: `Joined at ${formatTimeAndDay(joinedAt)}`,
  },
  removeLabel: `Remove ${handle}`,
  confirmLabel: 'Remove',
  warning: 'They can no longer scan or search. Offline scans still waiting on their phone will not be counted.',
});

const describeInvitation = ({ expiresAt }) => ({
  row: { icon: 'link', mood: 'neutral', title: 'Open invitation', subtitle: `Expires: ${formatDay(expiresAt)}` },
  removeLabel: 'Withdraw this invitation',
  confirmLabel: 'Withdraw',
  warning: 'Its link will stop working.',
});

function StaffCard({ staff, onRemove }) {
  const { confirm } = useDialog();
  const { row, removeLabel, confirmLabel, warning } = staff.handle ? describeMember(staff) : describeInvitation(staff);

  async function handleRemove() {
    const isConfirmed = await confirm({ title: `${removeLabel}?`, message: warning, confirmLabel, destructive: true });
    if (isConfirmed) await onRemove(staff.id);
  }

  return (
    <RowsCard>
      <Row
        {...row}
        trailing={<IconButton sends kind="plain" icon="trash" label={removeLabel} onPress={handleRemove} />}
      />
    </RowsCard>
  );
}

/** Opened with `{ eventId }`, by the organiser. */
export function DoorStaffScreen({ route }) {
  const { eventId } = route.params;
  const { share } = useServices();
  const query = useDoorStaff(eventId);
  const { createInvitation, removeStaff } = useStaffChanges(eventId);

  async function handleInvite() {
    const { url } = await createInvitation();
    await share.shareLink({ title: 'Help me scan tickets at the door', url });
  }

  return (
    <Screen title="Door staff">
      <QueryList
        query={query}
        header={
          <Notice icon="lock-closed">
            Door staff can scan tickets and find guests at this event only. They never see your revenue.
          </Notice>
        }
        renderItem={({ item }) => <StaffCard staff={item} onRemove={removeStaff} />}
        empty={
          <EmptyState
            icon="key"
            title="Only you can scan"
            message="Send each helper their own link. It works once, for 7 days."
          />
        }
      />
      <Footer>
        <Button sends icon="person-add" label="Invite someone" onPress={handleInvite} />
      </Footer>
    </Screen>
  );
}
