import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { corner, fixed, space } from '../constants/theme';
import { useCameraPermission } from '../hooks/useCameraPermission';
import { useForeground } from '../hooks/useConnection';
import { useServices } from './contexts/ServicesContext';
import { EmptyState } from './EmptyState';
import { IconButton } from './IconButton';
import { Text } from './Text';

const CORNER_MARKS = 'M2 22V12Q2 2 12 2H22 M78 2H88Q98 2 98 12V22 M98 78V88Q98 98 88 98H78 M22 98H12Q2 98 2 88V78';

function Viewfinder({ hint, onCode, onError }) {
  const { QrCamera } = useServices();
  const isFocused = useIsFocused();
  const isForeground = useForeground();
  const [isTorchOn, setIsTorchOn] = useState(false);

  return (
    <View style={styles.viewfinder}>
      {/* expo-camera supports one active preview, so it is unmounted behind another screen. */}
      {isFocused && isForeground && <QrCamera isTorchOn={isTorchOn} onCode={onCode} onError={onError} />}
      <View aria-hidden style={styles.target}>
        <Svg width="100%" height="100%" viewBox="0 0 100 100">
          <Path d={CORNER_MARKS} fill="none" stroke={fixed.white} strokeWidth={2} strokeLinecap="round" />
        </Svg>
      </View>
      <View style={styles.controls}>
        <View style={styles.hint}>
          <Text aria-live="polite" variant="control" tone={fixed.white}>
            {hint}
          </Text>
        </View>
        <IconButton
          role="switch"
          aria-checked={isTorchOn}
          kind={isTorchOn ? 'primary' : 'floating'}
          icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
          label="Torch"
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </View>
    </View>
  );
}

function CameraPrompt(emptyState) {
  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.prompt}>
      <EmptyState icon="camera" {...emptyState} />
    </ScrollView>
  );
}

/**
 * A QR viewfinder with a torch, or the camera permission flow until access is granted. It fills the space left to it.
 * @param {object} props
 * @param {(text: string) => void} props.onCode Called repeatedly for as long as a QR code is in view.
 * @param {string} props.hint Shown over the preview.
 * @param {string} props.purpose Shown in place of the preview: why the camera is needed, and any alternative.
 */
export function CodeCamera({ onCode, hint, purpose, style }) {
  const { links } = useServices();
  const { status, requestAccess } = useCameraPermission();
  const [hasFailed, setHasFailed] = useState(false);

  const prompts = {
    requestable: { title: 'Use your camera', action: { label: 'Allow camera', onPress: requestAccess } },
    blocked: { title: 'Camera is off for Pinfolk', action: { label: 'Open settings', onPress: links.openSettings } },
    failed: { title: 'The camera did not start', action: { label: 'Try again', onPress: () => setHasFailed(false) } },
  };
  const state = hasFailed ? 'failed' : status;

  return (
    <View style={[styles.camera, style]}>
      {state === 'granted' && <Viewfinder hint={hint} onCode={onCode} onError={() => setHasFailed(true)} />}
      {prompts[state] && <CameraPrompt message={purpose} {...prompts[state]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  camera: { flex: 1 },
  prompt: { flexGrow: 1 },
  viewfinder: { flex: 1, borderRadius: corner.xl, overflow: 'hidden', backgroundColor: fixed.black },
  target: { flex: 1, alignSelf: 'center', width: '70%', marginTop: space.xl },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.md,
    padding: space.md,
  },
  hint: {
    flexShrink: 1,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: corner.md,
    backgroundColor: fixed.ink,
  },
});
