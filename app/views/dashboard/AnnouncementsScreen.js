import { LIMITS } from '@pinfolk/common/limits';
import { announcementSchema } from '@pinfolk/common/schemas/dashboard';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { useDialog } from '../../components/contexts/DialogContext';
import { FormBody } from '../../components/form/FormBody';
import { TextField } from '../../components/form/TextField';
import { Loaded } from '../../components/Loaded';
import { Notice } from '../../components/Notice';
import { Footer, Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useAnnouncements, useSendAnnouncement } from '../../hooks/useDashboard';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useUnsavedWarning } from '../../hooks/useUnsavedWarning';
import { formatCount } from '../../utils/format';
import { showToast } from '../../utils/toast';
import { formatTimeAndDay } from '../door/formatDoorTimes';

function SentAnnouncements({ announcements, hasNextPage, onLoadMore }) {
  if (announcements.length === 0) return null;
  return (
    <Section title="Sent">
      {announcements.map(({ id, text, sentAt, recipientCount }) => (
        <Card key={id}>
          <Text>{text}</Text>
          <Text variant="caption" tone="faint">
            To {formatCount(recipientCount, 'person', 'people')} at {formatTimeAndDay(sentAt)}
          </Text>
        </Card>
      ))}
      {hasNextPage && <Button sends kind="plain" label="Show earlier ones" onPress={onLoadMore} />}
    </Section>
  );
}

/** Opened with `{ eventId }`, by the organiser. */
export function AnnouncementsScreen({ route }) {
  const { eventId } = route.params;
  const { confirm } = useDialog();
  const query = useAnnouncements(eventId);
  const sendAnnouncement = useSendAnnouncement(eventId);
  const form = useSchemaForm(announcementSchema, { text: '' });
  useUnsavedWarning(form.formState.isDirty);

  const handleSend = form.submit(async (values) => {
    const isConfirmed = await confirm({
      title: 'Send to every ticket holder?',
      message: 'It cannot be taken back.',
      confirmLabel: 'Send',
    });
    if (!isConfirmed) return;
    const { recipientCount } = await sendAnnouncement(values);
    form.reset();
    showToast(`On its way to ${formatCount(recipientCount, 'person', 'people')}`);
  });

  return (
    <Screen title="Announcements">
      <FormBody form={form}>
        <Notice icon="lock-closed">
          Ticket holders get it by email or text message. You never see their contact details, and they never see yours.
        </Notice>
        <Card>
          <TextField
            multiline
            control={form.control}
            name="text"
            label="Announcement"
            placeholder="Doors open at 7. Use the side entrance."
            hint={`Up to ${LIMITS.announcementsPerDay} a day`}
            limit={LIMITS.announcement}
          />
        </Card>
        <Loaded query={query}>
          {(announcements) => (
            <SentAnnouncements
              announcements={announcements}
              hasNextPage={query.hasNextPage}
              onLoadMore={query.fetchNextPage}
            />
          )}
        </Loaded>
      </FormBody>
      <Footer>
        <Button sends icon="megaphone" label="Send announcement" onPress={handleSend} />
      </Footer>
    </Screen>
  );
}
