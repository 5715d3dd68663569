import { Button } from '../../components/Button';
import { useDialog } from '../../components/contexts/DialogContext';
import { useGuestCheckIn } from '../../hooks/useDoor';
import { showToast } from '../../utils/toast';
import { describeVerdict, vibrateForResult } from './verdicts';

/** Checks `guest` in, or undoes their check-in. A cancelled ticket has no button. */
export function CheckInButton({ eventId, guest, small }) {
  const { choose, confirm } = useDialog();
  const { checkInGuest, undoCheckIn } = useGuestCheckIn(eventId);

  async function handleCheckIn() {
    const verdict = await checkInGuest(guest.reference);
    vibrateForResult(verdict.result);
    if (verdict.result === 'valid') {
      showToast('Checked in');
    } else {
      // Another phone, or a refund, changed the ticket after this list was loaded.
      const { title, message } = describeVerdict(verdict);
      await choose({ title, message, options: [], cancelLabel: 'Close' });
    }
  }

  async function handleUndo() {
    const isConfirmed = await confirm({
      title: 'Undo this check-in?',
      message: `${guest.name}’s ticket can then be used again.`,
      confirmLabel: 'Undo check-in',
    });
    if (!isConfirmed) return;
    await undoCheckIn(guest.reference);
    showToast('Check-in undone');
  }

  if (guest.status === 'cancelled') return null;
  if (guest.status === 'valid') return <Button sends small={small} label="Check in" onPress={handleCheckIn} />;
  return <Button sends small={small} kind="soft" label={small ? 'Undo' : 'Undo check-in'} onPress={handleUndo} />;
}
