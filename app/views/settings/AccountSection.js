import { useNavigation } from '@react-navigation/native';
import { RowsCard } from '../../components/Card';
import { useDialog } from '../../components/contexts/DialogContext';
import { useSession } from '../../components/contexts/SessionContext';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { useExportData } from '../../hooks/useAccountData';
import { useWaitingScans } from '../../hooks/useScanLog';
import { formatCount } from '../../utils/format';

function getSignOutQuestion(waitingScanCount) {
  if (waitingScanCount > 0) {
    return {
      title: `${formatCount(waitingScanCount, 'scan has', 'scans have')} not been sent`,
      message: 'Scans are sent by themselves once you are online. Signing out now loses any that are waiting.',
      confirmLabel: 'Sign out anyway',
      cancelLabel: 'Stay signed in',
      destructive: true,
    };
  }
  return {
    title: 'Sign out?',
    message:
      'You leave the map, and this phone forgets your quiet places and reminders. ' +
      'Your chats and tickets will be here when you sign in again.',
    confirmLabel: 'Sign out',
  };
}

/** @param {{ contact?: string }} props `contact` is the account's email address or phone number. */
export function AccountSection({ contact }) {
  const navigation = useNavigation();
  const session = useSession();
  const { confirm } = useDialog();
  const exportData = useExportData();
  const waitingScanCount = useWaitingScans();

  async function handleSignOut() {
    if (await confirm(getSignOutQuestion(waitingScanCount))) await session.signOut();
  }

  return (
    <Section title="Account">
      <RowsCard>
        <Row
          sends
          icon="download"
          title="Export my data"
          subtitle="All that we hold, in one file"
          onPress={exportData}
        />
        <Row icon="log-out" label="Sign out" title="Sign out" subtitle={contact} lines={1} onPress={handleSignOut} />
        <Row icon="trash" mood="danger" title="Delete account" onPress={() => navigation.navigate('DeleteAccount')} />
      </RowsCard>
    </Section>
  );
}
