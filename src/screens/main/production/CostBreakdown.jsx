import {StyleSheet, View} from 'react-native';
import Grid from '../../../components/Grid';
import Stack from '../../../components/Stack';
import Text from '../../../components/Text';
import ColorDot from '../../../components/charts/ColorDot';
import SegmentedBar from '../../../components/charts/SegmentedBar';
import {chartColors} from '../../../theme';
import {calculateFraction, sumDecimals, toDecimal} from '../../../utils/decimal';
import {formatRupees} from '../../../utils/numberFormat';

const PART_COLORS = ['charcoal', 'blue', 'amber', 'violet', 'green', 'grey'].map(
  name => chartColors[name],
);

const sumAmounts = parts => sumDecimals(parts.map(part => part.amount));

/** A bar of `parts`, each `{label, amount}`, with its legend. The last colour takes the excess. */
const CostBreakdown = ({parts, formatAmount = formatRupees}) => {
  const visibleParts = parts.filter(part => toDecimal(part.amount).gt(0));
  if (visibleParts.length > PART_COLORS.length) {
    const otherParts = visibleParts.splice(PART_COLORS.length - 1);
    visibleParts.push({label: 'Other', amount: sumAmounts(otherParts)});
  }
  const segments = visibleParts.map((part, index) => ({
    ...part,
    color: PART_COLORS[index],
    fraction: calculateFraction(part.amount, sumAmounts(parts)),
  }));

  return (
    <>
      <SegmentedBar segments={segments} />
      <Grid>
        {segments.map(({label, amount, color}) => (
          <View key={color} accessible style={styles.part}>
            <Text variant="strong">{formatAmount(amount)}</Text>
            <Stack isRow gap="xs">
              <ColorDot color={color} />
              <Text variant="caption" numberOfLines={1}>
                {label}
              </Text>
            </Stack>
          </View>
        ))}
      </Grid>
    </>
  );
};

const styles = StyleSheet.create({
  part: {maxWidth: '100%', minWidth: '30%'},
});

export default CostBreakdown;
