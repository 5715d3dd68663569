import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { corner, fixed, space } from '../constants/theme';

/** Black on white with a margin in both themes, since scanners need that. */
export function QrCode({ value, label, size = 220 }) {
  return (
    <View accessible role="img" aria-label={label} style={styles.paper}>
      <QRCode value={value} size={size} color={fixed.black} backgroundColor={fixed.white} />
    </View>
  );
}

const styles = StyleSheet.create({
  paper: { alignSelf: 'center', padding: space.xl, borderRadius: corner.md, backgroundColor: fixed.white },
});
