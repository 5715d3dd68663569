import { StyleSheet } from 'react-native';
import { CodeCamera } from '../../components/CodeCamera';
import { Screen } from '../../components/Screen';
import { Segmented } from '../../components/Segmented';
import { space } from '../../constants/theme';
import { useBottomInset } from '../../hooks/useBottomInset';
import { OwnCode } from './OwnCode';
import { ScanResult } from './ScanResult';

const MODE_OPTIONS = [
  { value: 'show', label: 'My code' },
  { value: 'scan', label: 'Scan a code' },
];

/** Route params: `{ mode?, code? }`. `code` comes from the camera, or from a link that the system camera opened. */
export function ConnectQrScreen({ navigation, route }) {
  const code = route.params?.code;
  const mode = code ? 'scan' : (route.params?.mode ?? 'show');
  const marginBottom = useBottomInset() + space.lg;
  const selectMode = (value) => navigation.setParams({ mode: value, code: undefined });

  return (
    <Screen
      title="Connect by QR"
      below={<Segmented label="Connect by QR" options={MODE_OPTIONS} value={mode} onChange={selectMode} />}
    >
      {mode === 'show' && <OwnCode />}
      {mode === 'scan' && !code && (
        <CodeCamera
          hint="Point at the code on their phone"
          purpose="The camera reads the other person's code. No picture is taken or kept."
          onCode={(text) => navigation.setParams({ code: text })}
          style={[styles.camera, { marginBottom }]}
        />
      )}
      {Boolean(code) && <ScanResult key={code} code={code} onScanAgain={() => selectMode('scan')} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  camera: { margin: space.lg },
});
