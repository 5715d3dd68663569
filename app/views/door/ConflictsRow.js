import { useNavigation } from '@react-navigation/native';
import { Row } from '../../components/Row';
import { formatCount } from '../../utils/format';

export function ConflictsRow({ eventId, conflictCount }) {
  const navigation = useNavigation();
  return (
    <Row
      icon="warning"
      mood="danger"
      title={formatCount(conflictCount, 'conflict')}
      subtitle="From offline scans"
      onPress={() => navigation.navigate('Conflicts', { eventId })}
    />
  );
}
