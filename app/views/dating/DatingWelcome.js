import { MIN_DATING_AGE } from '@pinfolk/common/age';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { RowsCard } from '../../components/Card';
import { Row } from '../../components/Row';
import { Body } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Sky } from '../../components/Sky';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { corner, space } from '../../constants/theme';
import { useMe } from '../../hooks/useMe';
import { HeartBadge } from './HeartBadge';

export function DatingWelcome() {
  const navigation = useNavigation();
  const { earlyUser } = useMe();

  return (
    <Body>
      <View style={styles.hero}>
        <Sky stars={36} />
        <HeartBadge size={64} />
        <Text role="heading" aria-level={2} variant="heading" centred>
          Date with a separate profile
        </Text>
        {earlyUser && <Tag icon="sparkles" label="Free for life" style={styles.tag} />}
        <Button label="Set up dating" onPress={() => navigation.navigate('DatingSetup')} style={styles.action} />
      </View>
      <Section
        title="Kept apart from the map"
        note={`For people aged ${MIN_DATING_AGE} or over. Pause or delete at any time.`}
      >
        <RowsCard>
          <Row icon="id-card" title="Its own name and photos" subtitle="Daters never see your handle or map profile" />
          <Row icon="location" title="An area, never a pin" subtitle="You choose it, and it does not follow you" />
          <Row icon="eye-off" title="Likes stay secret" subtitle="Until they like you too" />
        </RowsCard>
      </Section>
    </Body>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    padding: space.xl,
    borderRadius: corner.xl,
    overflow: 'hidden',
  },
  tag: { alignSelf: 'center' },
  action: { minWidth: 200, marginTop: space.sm },
});
