import {StyleSheet, View} from 'react-native';
import PieChart from 'react-native-pie-chart';
import {useBreakpoint} from '../../hooks/useBreakpoint';
import {chartColors, colors, sizes, spacing} from '../../theme';
import {sumDecimals} from '../../utils/decimal';
import {formatCompactValue} from '../../utils/reportValues';
import Text from '../Text';
import Touchable from '../Touchable';
import ColorDot from './ColorDot';

const {charcoal, blue, green, amber, violet, grey, red} = chartColors;
const SLICE_COLORS = [charcoal, blue, green, amber, violet, grey, red];
const EMPTY_RING = [{value: 1, color: colors.divider}];
const DIAMETER = 140;

const getSliceColor = index => SLICE_COLORS[index % SLICE_COLORS.length];

/** A negative point counts in the total and shows in the legend, but has no slice. */
const DonutChart = ({chart: {points, type}, getOpener}) => {
  const {isTablet} = useBreakpoint();
  const slices = points
    .map((point, index) => ({value: Number(point.values[0]), color: getSliceColor(index)}))
    .filter(slice => slice.value > 0);
  const hasLinks = points.some(point => getOpener?.(point));
  const total = sumDecimals(points.map(point => point.values[0]));

  return (
    <View style={styles.layout}>
      <View>
        <PieChart
          widthAndHeight={DIAMETER}
          series={slices.length > 0 ? slices : EMPTY_RING}
          cover={0.7}
          padAngle={0.02}
        />
        <View accessible style={[StyleSheet.absoluteFill, styles.centre]}>
          <Text variant="caption">Total</Text>
          <Text variant="strong">{formatCompactValue(total, type)}</Text>
        </View>
      </View>
      <View style={styles.legend}>
        {points.map((point, index) => (
          <Touchable
            key={index}
            onPress={getOpener?.(point)}
            style={[
              styles.legendEntry,
              hasLinks && styles.pressableEntry,
              isTablet && styles.tabletEntry,
            ]}>
            <ColorDot color={getSliceColor(index)} />
            <Text variant="caption" numberOfLines={2} style={styles.legendLabel}>
              {point.label}
            </Text>
            <Text variant="label">{formatCompactValue(point.values[0], type)}</Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  layout: {
    alignItems: 'center',
    columnGap: spacing.xl,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    rowGap: spacing.sm,
  },
  centre: {alignItems: 'center', justifyContent: 'center'},
  legend: {flexBasis: 260, flexDirection: 'row', flexGrow: 1, flexWrap: 'wrap'},
  legendEntry: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
    width: '100%',
  },
  pressableEntry: {borderTopColor: colors.divider, borderTopWidth: 1, minHeight: sizes.touchTarget},
  tabletEntry: {marginRight: '3%', width: '46%'},
  legendLabel: {flex: 1},
});

export default DonutChart;
