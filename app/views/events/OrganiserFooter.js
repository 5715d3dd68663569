import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Footer } from '../../components/Screen';

export function OrganiserFooter({ event: { id, status } }) {
  const navigation = useNavigation();
  // The dashboard links back here, so `pop` keeps the two from stacking up.
  const openScreen = (name) => navigation.navigate(name, { eventId: id }, { pop: true });

  return (
    <Footer style={styles.footer}>
      {(status === 'draft' || status === 'published') && (
        <Button
          kind="soft"
          icon="create"
          label="Edit"
          onPress={() => openScreen('EventEditor')}
          style={styles.button}
        />
      )}
      {status !== 'draft' && (
        <Button icon="stats-chart" label="Dashboard" onPress={() => openScreen('Dashboard')} style={styles.button} />
      )}
    </Footer>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row' },
  button: { flexGrow: 1, flexShrink: 1 },
});
