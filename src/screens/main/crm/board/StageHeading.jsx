import {StyleSheet, View} from 'react-native';
import Text from '../../../../components/Text';
import Touchable from '../../../../components/Touchable';
import {chartColors, colors, radii, spacing, surfaces} from '../../../../theme';
import {LEAD_STAGES} from '../../../../utils/leads';
import {formatCompactMoney, formatCount} from '../../../../utils/numberFormat';

/** A stage's count and total. With `onPress` it is one of the tabs above a single list. */
const StageHeading = ({column: {stage, leads, total}, isSelected, onPress}) => {
  const {label, chartColor} = LEAD_STAGES[stage];
  const totalText = formatCompactMoney(total);
  const textProps = {
    color: isSelected ? 'onDark' : undefined,
    numberOfLines: 1,
    adjustsFontSizeToFit: true,
  };

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${label}: ${formatCount(leads.length, 'lead')}, ${totalText}`}
      onPress={onPress}
      style={[styles.heading, isSelected && styles.selected]}>
      <View style={[styles.accent, {backgroundColor: chartColors[chartColor]}]} />
      <Text variant="badge" {...textProps}>
        {label}
      </Text>
      <Text variant="title" {...textProps}>
        {leads.length}
      </Text>
      <Text variant="badge" {...textProps} color={isSelected ? 'onDarkSecondary' : 'secondaryText'}>
        {totalText}
      </Text>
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

export default StageHeading;
