import { Card, RowsCard } from '../../components/Card';
import { useTheme } from '../../components/contexts/ThemeContext';
import { Row } from '../../components/Row';
import { Body, Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Segmented } from '../../components/Segmented';
import { useMe } from '../../hooks/useMe';
import { AboutSection } from './AboutSection';
import { AccountSection } from './AccountSection';

const APPEARANCE_OPTIONS = [
  { value: 'system', label: 'Automatic' },
  { value: 'day', label: 'Day' },
  { value: 'night', label: 'Night' },
];

export function SettingsScreen({ navigation }) {
  const me = useMe();
  const { appearance, chooseAppearance } = useTheme();

  return (
    <Screen title="Settings">
      <Body>
        <RowsCard>
          <Row
            icon="notifications"
            title="Notifications"
            subtitle="Messages, requests and reminders"
            onPress={() => navigation.navigate('Notifications')}
          />
        </RowsCard>
        <Section title="Appearance">
          <Card>
            <Segmented label="Appearance" options={APPEARANCE_OPTIONS} value={appearance} onChange={chooseAppearance} />
          </Card>
        </Section>
        <Section title="Privacy">
          <RowsCard>
            <Row icon="ban" title="Blocked users" onPress={() => navigation.navigate('BlockedUsers')} />
            <Row icon="eye-off" title="Hidden businesses" onPress={() => navigation.navigate('HiddenBusinesses')} />
            <Row
              icon="shield-checkmark"
              title="How your privacy works"
              onPress={() => navigation.navigate('PrivacyGuide')}
            />
          </RowsCard>
        </Section>
        <AboutSection />
        <AccountSection contact={me.email ?? me.phone} />
      </Body>
    </Screen>
  );
}
