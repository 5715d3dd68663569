import { mapFace } from '@pinfolk/common/mapFace';
import { Card, RowsCard } from '../../components/Card';
import { PersonCard } from '../../components/PersonCard';
import { Row } from '../../components/Row';
import { Body, Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { useMe } from '../../hooks/useMe';

export function MeScreen({ navigation }) {
  const me = useMe();
  const open = (screen) => () => navigation.navigate(screen);

  return (
    <Screen title="Me">
      <Body>
        <Section title="How others see you">
          <Card>
            <PersonCard person={mapFace(me)} />
          </Card>
        </Section>
        <RowsCard>
          <Row
            icon="shield-checkmark"
            title="Profile and Privacy"
            subtitle={me.onMap ? 'You are visible on the map' : 'You are hidden from the map'}
            onPress={open('Profile')}
          />
          <Row
            icon="qr-code"
            title="Connect by QR"
            subtitle="Swap cards with someone in the room"
            onPress={open('ConnectQr')}
          />
          <Row
            icon="home"
            title="Quiet places"
            subtitle="Where you never appear on the map"
            onPress={open('QuietPlaces')}
          />
        </RowsCard>
        <RowsCard>
          <Row
            icon="storefront"
            title="Promotion"
            subtitle="Put your business on the map"
            onPress={open('PromotionEditor')}
          />
          {me.moderator && (
            <Row icon="flag" title="Moderation" subtitle="Review what members report" onPress={open('Moderation')} />
          )}
          <Row
            icon="settings"
            title="Settings"
            subtitle="Notifications, privacy and account"
            onPress={open('Settings')}
          />
        </RowsCard>
      </Body>
    </Screen>
  );
}
