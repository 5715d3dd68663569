import { Image } from 'expo-image';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { themedStyles } from '../../components/contexts/ThemeContext';
import { Text } from '../../components/Text';
import { corner, space } from '../../constants/theme';

// The label of the reporter's own messages in a chat, which are set apart so that they are not judged by mistake.
const REPORTER_LABEL = 'Reporter';

/** The copy of the reported content that was taken when the report was sent. */
export function Evidence({ report }) {
  const styles = useStyles();
  const { title, lines, images } = report;

  return (
    <Card>
      <Text variant="heading">{title}</Text>
      {lines.map(({ label, text }, index) => (
        <View key={index} style={label === REPORTER_LABEL && styles.reporterLine}>
          <Text variant="control" tone="faint">
            {label}
          </Text>
          <Text selectable>{text}</Text>
        </View>
      ))}
      {images.map((dataUrl, index) => (
        <Image
          key={index}
          source={{ uri: dataUrl }}
          accessibilityLabel={`Reported photo ${index + 1}`}
          cachePolicy="none"
          contentFit="contain"
          style={styles.image}
        />
      ))}
      {lines.length === 0 && images.length === 0 && <Text tone="muted">Nothing else was on show.</Text>}
    </Card>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  reporterLine: {
    alignSelf: 'flex-end',
    maxWidth: '85%',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: corner.md,
    backgroundColor: colors.well,
  },
  image: { width: '100%', aspectRatio: 4 / 3, borderRadius: corner.md, backgroundColor: colors.well },
}));
