import {StyleSheet, View} from 'react-native';
import FittedText from '../../../../components/FittedText';
import Touchable from '../../../../components/Touchable';
import {memoizePressable} from '../../../../components/memoizePressable';
import {chartColors, colors, radii, spacing, surfaces} from '../../../../theme';
import {LEAD_STAGES} from '../../../../utils/leads';
import {formatCompactMoney, formatCount} from '../../../../utils/numberFormat';

/** A stage's count and total. With `onPress` it is one of the tabs above a single list. */
const StageHeading = ({column: {stage, leads, total}, isSelected, onPress}) => {
  const {label, chartColor} = LEAD_STAGES[stage];
  const totalText = formatCompactMoney(total);
  const color = isSelected ? 'onDark' : undefined;

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${label}: ${formatCount(leads.length, 'lead')}, ${totalText}`}
      onPress={onPress}
      style={[styles.heading, isSelected && styles.selected]}>
      <View style={[styles.accent, {backgroundColor: chartColors[chartColor]}]} />
      <FittedText variant="badge" color={color}>
        {label}
      </FittedText>
      <FittedText variant="title" color={color}>
        {leads.length}
      </FittedText>
      <FittedText variant="badge" color={isSelected ? 'onDarkSecondary' : 'secondaryText'}>
        {totalText}
      </FittedText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  heading: {
    ...surfaces.card,
    alignItems: 'center',
    borderRadius: radii.field,
    overflow: 'hidden',
    paddingBottom: spacing.sm,
  },
  selected: {backgroundColor: colors.primary, borderColor: colors.primary},
  accent: {alignSelf: 'stretch', height: spacing.xs, marginBottom: spacing.sm},
});

export default memoizePressable(StageHeading);
