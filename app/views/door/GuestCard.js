import { formatReference } from '@pinfolk/common/ticketReference';
import { RowsCard } from '../../components/Card';
import { Row } from '../../components/Row';
import { formatTimeAndDay } from './formatDoorTimes';

const STATUS_STYLES = {
  valid: { icon: 'ticket', mood: 'accent' },
  checked_in: { icon: 'checkmark-circle', mood: 'success' },
  cancelled: { icon: 'ban', mood: 'danger' },
};

/** Returns the Row props that show one ticket: its guest, type, reference and status. */
export function describeGuest({ name, typeName, reference, status, checkedInAt }) {
  const lines = [`${formatReference(reference)} · ${typeName}`];
  if (status === 'checked_in') lines.push(`Checked in at ${formatTimeAndDay(checkedInAt)}`);
  if (status === 'cancelled') lines.push('Cancelled');
  return { ...STATUS_STYLES[status], title: name, subtitle: lines.join('\n') };
}

/** One ticket in a list. Takes Row's props too. */
export function GuestCard({ guest, ...row }) {
  return (
    <RowsCard>
      <Row {...describeGuest(guest)} {...row} />
    </RowsCard>
  );
}
