import { useDialog } from '../components/contexts/DialogContext';
import { useSession } from '../components/contexts/SessionContext';
import { formatCount } from '../utils/format';
import { useOnline } from './useConnection';
import { useEditProfile } from './useMe';
import { useQuietPlaces } from './useQuietPlaces';
import { useWaitingScans } from './useWaitingScans';

const DEFAULT_QUESTION = {
  title: 'Sign out?',
  message: 'Your chats and tickets will be here when you sign in again. Event reminders stop until then.',
  confirmLabel: 'Sign out',
};

const getWaitingScansQuestion = (scanCount) => ({
  title: `${formatCount(scanCount, 'scan has', 'scans have')} not been sent`,
  message: 'Scans are sent by themselves once you are online. Signing out now loses any that are waiting.',
  confirmLabel: 'Sign out anyway',
  cancelLabel: 'Stay signed in',
  destructive: true,
});

const getQuietPlacesWarning = (canEditProfile) =>
  canEditProfile
    ? 'This phone forgets your quiet places, so we switch off “Visible on map”.'
    : 'This phone forgets your quiet places. If you are visible, you will appear in them when you next sign in.';

/** Returns a function that asks for confirmation, naming what the phone would lose, and then signs out. */
export function useSignOut({ isSuspended }) {
  const session = useSession();
  const { confirm } = useDialog();
  const editProfile = useEditProfile();
  const waitingScanCount = useWaitingScans();
  const hasQuietPlaces = useQuietPlaces().quietPlaces?.length > 0;
  const canEditProfile = useOnline() && !isSuspended;

  return async () => {
    const question = waitingScanCount > 0 ? getWaitingScansQuestion(waitingScanCount) : DEFAULT_QUESTION;
    const paragraphs = hasQuietPlaces ? [question.message, getQuietPlacesWarning(canEditProfile)] : [question.message];
    if (!(await confirm({ ...question, message: paragraphs.join('\n\n') }))) return;

    // Otherwise the next sign-in would publish a position inside a quiet place that the phone no longer knows.
    if (hasQuietPlaces && canEditProfile) await editProfile({ onMap: false });
    await session.signOut();
  };
}
