import { View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { themedStyles } from '../../components/contexts/ThemeContext';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { PROMOTION_CATEGORIES } from '../../constants/promotionCategories';
import { corner, fixed, space, TOUCH } from '../../constants/theme';

const COUNT_TONES = { people: 'onAccent', events: fixed.white, promotions: fixed.onAmber };

/** The padding keeps the shadow inside the marker's snapshot, and makes the touch target large enough. */
function PinFrame({ style, children }) {
  const styles = useStyles();
  return (
    <View style={styles.target}>
      <View style={[styles.pin, style]}>{children}</View>
    </View>
  );
}

export function PersonPin({ person, onPhotoDisplay }) {
  return (
    <PinFrame>
      <Avatar handle={person.handle} photoUrl={person.photoUrl} size={36} onPhotoDisplay={onPhotoDisplay} />
    </PinFrame>
  );
}

export function EventPin({ timeLabel }) {
  const styles = useStyles();
  return (
    <PinFrame style={[styles.tile, styles.events]}>
      <Icon name="ticket" size={14} tone={fixed.white} />
      <Text variant="control" tone={fixed.white} allowFontScaling={false} numberOfLines={1}>
        {timeLabel}
      </Text>
    </PinFrame>
  );
}

export function PromotionPin({ category }) {
  const styles = useStyles();
  return (
    <PinFrame style={[styles.tile, styles.promotions]}>
      <Icon name={PROMOTION_CATEGORIES[category].icon} size={17} tone={fixed.onAmber} />
    </PinFrame>
  );
}

/** Adds a "+2" badge to the pin in `children`. */
export function StackedPin({ extraCount, children }) {
  const styles = useStyles();
  return (
    <View style={styles.stack}>
      {children}
      <View style={styles.badge}>
        <Text variant="tiny" tone={fixed.white} allowFontScaling={false}>
          +{extraCount}
        </Text>
      </View>
    </View>
  );
}

/** Takes the colour of the first of `layers`, and shows a dot for each of the others. */
export function ClusterPin({ count, layers: [mainLayer, ...otherLayers] }) {
  const styles = useStyles();
  return (
    <PinFrame style={[styles.cluster, styles[mainLayer]]}>
      <Text variant="strong" tone={COUNT_TONES[mainLayer]} allowFontScaling={false}>
        {count}
      </Text>
      <View style={styles.dots}>
        {otherLayers.map((layer) => (
          <View key={layer} style={[styles.dot, styles[layer]]} />
        ))}
      </View>
    </PinFrame>
  );
}

export function OwnPositionPin() {
  const styles = useStyles();
  return (
    <View style={styles.halo}>
      <View style={[styles.pin, styles.ownPosition]} />
    </View>
  );
}

export function SearchedPlacePin() {
  const styles = useStyles();
  return (
    <PinFrame style={styles.searchedPlace}>
      <Icon name="search" size={13} tone={fixed.white} />
    </PinFrame>
  );
}

const centred = { alignItems: 'center', justifyContent: 'center' };

const useStyles = themedStyles(({ colors }) => ({
  target: { ...centred, minWidth: TOUCH, minHeight: TOUCH, padding: space.xs },
  pin: {
    ...centred,
    borderRadius: corner.pill,
    borderWidth: 2.5,
    borderColor: fixed.white,
    backgroundColor: fixed.white,
    boxShadow: `0 1px 3px ${fixed.pinShadow}`,
  },
  tile: { height: 36, flexDirection: 'row', gap: space.xs, paddingHorizontal: 7, borderRadius: 13 },
  stack: { padding: space.xs },
  badge: {
    position: 'absolute',
    top: 0,
    right: 0,
    paddingHorizontal: space.xs,
    paddingVertical: 1,
    borderRadius: corner.pill,
    borderWidth: 1.5,
    borderColor: fixed.white,
    backgroundColor: fixed.ink,
  },
  cluster: { minWidth: 41, height: 41, paddingHorizontal: space.xs },
  dots: { position: 'absolute', top: -6, right: -6, flexDirection: 'row' },
  dot: { width: 15, height: 15, marginLeft: -4, borderRadius: corner.pill, borderWidth: 2, borderColor: fixed.white },
  halo: {
    ...centred,
    width: 58,
    height: 58,
    borderRadius: corner.pill,
    borderWidth: 1,
    borderColor: fixed.here,
    backgroundColor: fixed.hereHalo,
  },
  ownPosition: { width: 20, height: 20, backgroundColor: fixed.here },
  searchedPlace: { width: 28, height: 28, backgroundColor: fixed.ink },
  people: { backgroundColor: colors.accent },
  events: { backgroundColor: fixed.event },
  promotions: { backgroundColor: fixed.amber },
}));
