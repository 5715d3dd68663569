import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { useServices } from '../../components/contexts/ServicesContext';
import { space } from '../../constants/theme';
import { useServiceInfo } from '../../hooks/useServiceInfo';

/** The operator's terms and privacy policy, to read before signing up. */
export function TermsLine() {
  const { links } = useServices();
  const { termsUrl, privacyUrl } = useServiceInfo();
  if (!termsUrl && !privacyUrl) return null;

  return (
    <View style={styles.line}>
      {termsUrl && <Button small role="link" kind="plain" label="Terms of use" onPress={() => links.open(termsUrl)} />}
      {privacyUrl && (
        <Button small role="link" kind="plain" label="Privacy policy" onPress={() => links.open(privacyUrl)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', marginVertical: -space.md },
});
