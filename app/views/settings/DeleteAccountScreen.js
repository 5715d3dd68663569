import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/Button';
import { RowsCard } from '../../components/Card';
import { useDialog } from '../../components/contexts/DialogContext';
import { Loaded } from '../../components/Loaded';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { Body, Footer, Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { useDeleteAccount, useDeletionNotices, useExportData } from '../../hooks/useAccountData';
import { openTab } from '../../utils/openTab';
import { showToast } from '../../utils/toast';

const CONFIRMATION = {
  title: 'Delete your account?',
  message: 'This happens at once, and cannot be undone.',
  confirmLabel: 'Delete for good',
  cancelLabel: 'Keep my account',
  destructive: true,
};

function NoticeSection({ title, notices, icon, mood }) {
  if (notices.length === 0) return null;
  return (
    <Section title={title}>
      {notices.map(({ message }) => (
        <Notice key={message} icon={icon} mood={mood}>
          {message}
        </Notice>
      ))}
    </Section>
  );
}

function DeletionSummary({ notices }) {
  const navigation = useNavigation();
  const { confirm } = useDialog();
  const exportData = useExportData();
  const deleteAccount = useDeleteAccount();
  const blockers = notices.filter((notice) => notice.blocking);
  const warnings = notices.filter((notice) => !notice.blocking);

  async function handleDelete() {
    if (!(await confirm(CONFIRMATION))) return;
    await deleteAccount();
    showToast('Your account has been deleted');
  }

  return (
    <>
      <Body>
        <NoticeSection title="To do first" notices={blockers} icon="hand-left" mood="danger" />
        {blockers.some(({ code }) => code === 'events_with_guests') && (
          <Button label="Go to my events" onPress={() => openTab(navigation, 'Events', { section: 'hosting' })} />
        )}
        <NoticeSection title="What you will lose" notices={warnings} icon="warning" mood="warning" />
        <Section title="What happens" note="If you sign up again, you start afresh with a new handle.">
          <RowsCard>
            <Row
              icon="trash"
              mood="danger"
              title="We erase"
              subtitle="Your profile, photos, chats, dating card, promotion, events and tickets. Your chats go for the other person too."
            />
            <Row
              icon="archive"
              mood="neutral"
              title="We keep"
              subtitle="Payment records with nothing about you on them, the copies in reports that are still open, and any suspension."
            />
          </RowsCard>
        </Section>
        <Button sends kind="soft" icon="download" label="Export my data first" onPress={exportData} />
      </Body>
      <Footer>
        <Button sends kind="danger" label="Delete my account" disabled={blockers.length > 0} onPress={handleDelete} />
      </Footer>
    </>
  );
}

export function DeleteAccountScreen() {
  const noticesQuery = useDeletionNotices();

  return (
    <Screen title="Delete account">
      <Loaded query={noticesQuery}>{(notices) => <DeletionSummary notices={notices} />}</Loaded>
    </Screen>
  );
}
