import { useNavigation } from '@react-navigation/native';
import { IconButton } from '../../components/IconButton';

export function SettingsButton() {
  const navigation = useNavigation();
  return <IconButton icon="options" label="Dating settings" onPress={() => navigation.navigate('DatingSettings')} />;
}
