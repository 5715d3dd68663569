import { Image } from 'expo-image';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { themedStyles } from '../../components/contexts/ThemeContext';
import { Text } from '../../components/Text';
import { corner } from '../../constants/theme';

/** The copy of the reported content that was taken when the report was sent. */
export function Evidence({ report }) {
  const styles = useStyles();
  const { title, lines, images } = report;

  return (
    <Card>
      <Text variant="heading">{title}</Text>
      {lines.map(({ label, text }, index) => (
        <View key={index}>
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
  image: { width: '100%', aspectRatio: 4 / 3, borderRadius: corner.md, backgroundColor: colors.well },
}));
