import { UNREAD_EMAIL_DELAY_MINUTES } from '@pinfolk/common/schemas/alerts';
import { Button } from '../../components/Button';
import { Card, RowsCard } from '../../components/Card';
import { useServices } from '../../components/contexts/ServicesContext';
import { Loaded } from '../../components/Loaded';
import { Body, Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { SwitchRow } from '../../components/SwitchRow';
import { Text } from '../../components/Text';
import { useAlertPermission } from '../../hooks/useAlertPermission';
import { useAlertSettings, useUpdateAlertSettings } from '../../hooks/useAlertSettings';
import { useMe } from '../../hooks/useMe';

function PermissionCard() {
  const { links } = useServices();
  const { permission, requestPermission } = useAlertPermission();
  if (permission === undefined || permission === 'granted') return null;

  return (
    <Card>
      <Text variant="strong">Notifications are off on this phone</Text>
      <Text tone="muted">You still see banners inside Pinfolk, but we cannot remind you before an event.</Text>
      {permission === 'denied' ? (
        <Button kind="soft" icon="settings" label="Open phone settings" onPress={links.openSettings} />
      ) : (
        <Button icon="notifications" label="Allow notifications" onPress={requestPermission} />
      )}
    </Card>
  );
}

function AlertSwitches({ settings }) {
  const { email } = useMe();
  const updateSettings = useUpdateAlertSettings();
  const bindSetting = (name) => ({
    sends: true,
    value: settings[name],
    onChange: (value) => updateSettings({ [name]: value }),
  });

  return (
    <>
      <Section title="While Pinfolk is open" note="Alerts never show a name or a message, and never mention dating.">
        <RowsCard>
          <SwitchRow icon="chatbubbles" title="Messages" {...bindSetting('messages')} />
          <SwitchRow icon="person-add" title="Chat requests" {...bindSetting('requests')} />
          <SwitchRow icon="heart" title="Matches" {...bindSetting('matches')} />
        </RowsCard>
      </Section>
      <Section title="Even when it is closed" note="We always write to you about tickets, refunds and changed events.">
        <RowsCard>
          <SwitchRow
            icon="alarm"
            title="Event reminders"
            subtitle="An hour before each event that you booked"
            {...bindSetting('reminders')}
          />
          {email && (
            <SwitchRow
              icon="mail-unread"
              title="Email me"
              subtitle={`When a message or request has waited ${UNREAD_EMAIL_DELAY_MINUTES} minutes. It never says who or what.`}
              {...bindSetting('unreadEmail')}
            />
          )}
        </RowsCard>
      </Section>
    </>
  );
}

export function NotificationsScreen() {
  const settingsQuery = useAlertSettings();

  return (
    <Screen title="Notifications">
      <Body>
        <PermissionCard />
        <Loaded query={settingsQuery}>{(settings) => <AlertSwitches settings={settings} />}</Loaded>
      </Body>
    </Screen>
  );
}
