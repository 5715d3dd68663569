import Constants from 'expo-constants';
import { StyleSheet, View } from 'react-native';
import { RowsCard } from '../../components/Card';
import { Logo } from '../../components/Logo';
import { Body, Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Sky } from '../../components/Sky';
import { Text } from '../../components/Text';
import { corner, space } from '../../constants/theme';
import { ExternalLinkRow } from './ExternalLinkRow';

const CREDITS = [
  { icon: 'map', title: 'Google Maps', subtitle: 'The map', url: 'https://www.google.com/help/terms_maps/' },
  { icon: 'earth', title: 'GeoNames', subtitle: 'Towns and cities, under CC BY 4.0', url: 'https://www.geonames.org' },
  {
    icon: 'business',
    title: 'OpenStreetMap',
    subtitle: 'Venues may include data © OpenStreetMap contributors, under the ODbL',
    url: 'https://www.openstreetmap.org/copyright',
  },
  { icon: 'shapes', title: 'Ionicons', subtitle: 'Icons, under the MIT licence', url: 'https://ionic.io/ionicons' },
  { icon: 'code-slash', title: 'Expo and React Native', subtitle: 'Under the MIT licence', url: 'https://expo.dev' },
];

export function CreditsScreen() {
  return (
    <Screen title="Credits">
      <Body>
        <View style={styles.brand}>
          <Sky stars={30} />
          <Logo size={72} />
          <Text variant="heading">Pinfolk</Text>
          <Text variant="caption" tone="muted">
            Version {Constants.expoConfig.version}
          </Text>
        </View>
        <Section title="Made with">
          <RowsCard>
            {CREDITS.map((credit) => (
              <ExternalLinkRow key={credit.title} {...credit} />
            ))}
          </RowsCard>
        </Section>
      </Body>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: {
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.xl,
    borderRadius: corner.lg,
    overflow: 'hidden',
  },
});
