import { useNavigation } from '@react-navigation/native';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Body } from '../../../components/Screen';
import { DISTANCE_OPTIONS_KM } from '../../../constants/dating';
import { useDatingProfileActions } from '../../../hooks/useDatingProfile';

export function EmptyDeck({ profile }) {
  const navigation = useNavigation();
  const { saveProfile } = useDatingProfileActions();
  const { ageMin, ageMax, maxKm } = profile;
  const widerKm = DISTANCE_OPTIONS_KM.find((km) => km > maxKm);
  const widenAction = { sends: true, label: `Widen to ${widerKm} km`, onPress: () => saveProfile({ maxKm: widerKm }) };

  return (
    <Body>
      <EmptyState
        icon="telescope"
        title="Nobody new for now"
        message={`You are looking for people aged ${ageMin} to ${ageMax} within ${maxKm} km.`}
        action={widerKm ? widenAction : undefined}
      >
        <Button
          kind={widerKm ? 'plain' : 'primary'}
          label="Change preferences"
          onPress={() => navigation.navigate('DatingEditor', { section: 'preferences' })}
        />
      </EmptyState>
    </Body>
  );
}
