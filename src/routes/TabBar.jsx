import {StyleSheet, View} from 'react-native';
import FittedText from '../components/FittedText';
import Icon from '../components/Icon';
import Touchable from '../components/Touchable';
import {useBreakpoint} from '../hooks/useBreakpoint';
import {colors, radii, spacing} from '../theme';

/** The bottom tabs of a phone, which become a rail on a tablet. */
const TabBar = ({state, descriptors, navigation, insets}) => {
  const {isTablet} = useBreakpoint();
  const layout = isTablet
    ? [styles.rail, {paddingTop: insets.top + spacing.xl}]
    : [styles.bar, {paddingBottom: insets.bottom}];

  return (
    <View role="tablist" style={[styles.container, layout]}>
      {state.routes.map((route, index) => {
        const isSelected = index === state.index;
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(route.name, route.params)}
            style={[styles.tab, isTablet ? styles.railTab : styles.barTab]}>
            <View style={[styles.pill, isSelected && styles.selectedPill]}>
              <Icon
                name={descriptors[route.key].options.icon}
                color={isSelected ? colors.onDark : colors.secondaryText}
              />
            </View>
            <FittedText variant="badge" color={isSelected ? 'text' : 'secondaryText'}>
              {route.name}
            </FittedText>
          </Touchable>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  container: {backgroundColor: colors.card, borderColor: colors.border},
  bar: {borderTopWidth: 1, flexDirection: 'row'},
  rail: {borderRightWidth: 1, gap: spacing.sm},
  tab: {alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.sm},
  barTab: {flex: 1},
  railTab: {width: 96},
  pill: {
    alignItems: 'center',
    backgroundColor: colors.card,
    borderRadius: radii.pill,
    height: 30,
    justifyContent: 'center',
    width: 56,
  },
  selectedPill: {backgroundColor: colors.primary},
});

export default TabBar;
