import { useDialog } from '../components/contexts/DialogContext';
import { useSession } from '../components/contexts/SessionContext';
import { formatCount } from '../utils/format';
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

const QUIET_PLACES_WARNING = 'This phone forgets your quiet places, so you will be hidden when you next sign in.';

/** Returns a function that asks for confirmation, naming what the phone would lose, and then signs out. */
export function useSignOut() {
  const session = useSession();
  const { confirm } = useDialog();
  const waitingScanCount = useWaitingScans();
  const hasQuietPlaces = useQuietPlaces().quietPlaces?.length > 0;

  return async () => {
    const question = waitingScanCount > 0 ? getWaitingScansQuestion(waitingScanCount) : DEFAULT_QUESTION;
    const paragraphs = hasQuietPlaces ? [question.message, QUIET_PLACES_WARNING] : [question.message];
    if (await confirm({ ...question, message: paragraphs.join('\n\n') })) await session.signOut();
  };
}
