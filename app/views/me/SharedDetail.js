import { StyleSheet, View } from 'react-native';
import { SwitchField } from '../../components/form/SwitchField';
import { space } from '../../constants/theme';

/** One detail of a profile, under the switch that shows or hides it. */
export function SharedDetail({ title, children, ...field }) {
  return (
    <View style={styles.detail}>
      <SwitchField title={title} label={`Show ${title}`} whenOn="Shown" whenOff="Hidden" {...field} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  detail: { paddingBottom: space.md },
});
