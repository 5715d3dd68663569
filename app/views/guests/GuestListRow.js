import { useNavigation } from '@react-navigation/native';
import { Row } from '../../components/Row';

/** A Row that opens the guest list of `eventId`. */
export function GuestListRow({ eventId }) {
  const navigation = useNavigation();
  return (
    <Row
      icon="people"
      title="Who's going"
      subtitle="Meet other guests, if you choose to"
      onPress={() => navigation.navigate('Guests', { eventId })}
    />
  );
}
