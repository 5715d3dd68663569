import { getFaceName } from '@pinfolk/common/faces';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useBlock } from '../hooks/useBlocks';
import { Button } from './Button';

/**
 * The footer of a sheet about another member. The sheet stays open during a report, so that Block can follow it.
 * @param {object} props
 * @param {object} props.face A map face or a dating face.
 * @param {'map' | 'dating'} props.source
 * @param {{ kind: string, targetId: string }} props.reportTarget
 * @param {() => void} props.onBlocked
 */
export function BlockReportButtons({ face, source, reportTarget, onBlocked }) {
  const navigation = useNavigation();
  const blockFace = useBlock();
  const name = getFaceName(face);

  async function handleBlock() {
    if (await blockFace({ targetId: face.id, source, name })) onBlocked();
  }

  const handleReport = () => navigation.navigate('Report', { ...reportTarget, name });

  return (
    <View style={styles.row}>
      <Button small sends kind="plain" icon="ban-outline" label="Block" onPress={handleBlock} />
      <Button small kind="plain" icon="flag-outline" label="Report" onPress={handleReport} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-evenly' },
});
