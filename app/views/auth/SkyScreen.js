import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Card } from '../../components/Card';
import { Logo } from '../../components/Logo';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Body, Screen } from '../../components/Screen';
import { Sky } from '../../components/Sky';
import { Text } from '../../components/Text';
import { corner, space } from '../../constants/theme';

/** The frame of the sign-in screens: our name on the sky, over one card. */
export function SkyScreen({ children }) {
  const { top } = useSafeAreaInsets();

  return (
    <Screen>
      <Sky />
      <Body style={{ paddingTop: top + space.lg }}>
        <OfflineBanner />
        <View style={styles.brand}>
          <Logo size={96} />
          <Text role="heading" variant="title" style={styles.name}>
            Pinfolk
          </Text>
          <Text centred style={styles.promise}>
            See who and what is near you. Show only what you choose.
          </Text>
        </View>
        <Card style={styles.card}>{children}</Card>
      </Body>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.sm },
  name: { fontSize: 40, lineHeight: 46, letterSpacing: -1.2 },
  promise: { maxWidth: 260, fontSize: 16, lineHeight: 23 },
  card: { gap: space.lg, padding: 20, borderRadius: corner.xl },
});
