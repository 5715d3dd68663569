import { View } from 'react-native';
import { Badge } from '../components/Badge';
import { themedStyles } from '../components/contexts/ThemeContext';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { TAB_BAR } from '../constants/layout';
import { corner, space } from '../constants/theme';

/** The floating pill at the foot of the five main screens. */
export function TabBar({ state, descriptors, navigation, insets }) {
  const styles = useStyles();

  return (
    <View role="tablist" aria-label="Main" style={[styles.bar, { bottom: Math.max(insets.bottom, TAB_BAR.gap) }]}>
      {state.routes.map(({ key, name }, index) => {
        const { icon, tabBarBadge } = descriptors[key].options;
        const selected = index === state.index;
        return (
          <Touchable
            key={key}
            role="tab"
            label={tabBarBadge ? `${name}, ${tabBarBadge} new` : name}
            aria-selected={selected}
            onPress={() => navigation.navigate(name, undefined, { merge: true })}
            style={styles.tab}
          >
            <View style={[styles.pill, selected && styles.selected]}>
              <Icon name={selected ? icon : `${icon}-outline`} size={21} tone={selected ? 'onAccent' : 'muted'} />
              <Badge count={tabBarBadge} style={styles.badge} />
            </View>
            <Text variant="tiny" tone={selected ? 'text' : 'muted'} maxFontSizeMultiplier={1.2}>
              {name}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(({ colors, floating }) => ({
  bar: {
    ...floating,
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    height: TAB_BAR.height,
    flexDirection: 'row',
    paddingHorizontal: space.xs,
    borderRadius: corner.xl,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
  pill: {
    width: 48,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 15,
    backgroundColor: colors.card,
  },
  selected: { backgroundColor: colors.accent },
  badge: { position: 'absolute', top: -4, right: -2 },
}));
