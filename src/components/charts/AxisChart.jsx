import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {G, Line, Text as SvgText} from 'react-native-svg';
import {chartColors, colors, radii, sizes, spacing, typography} from '../../theme';
import {formatCompactValue, formatValue} from '../../utils/reportValues';
import Icon from '../Icon';
import Stack from '../Stack';
import Text from '../Text';
import Touchable from '../Touchable';
import BarMarks from './BarMarks';
import ColorDot from './ColorDot';
import LineMarks from './LineMarks';
import {buildChartScale} from './chartScale';

const {charcoal, grey, blue, green, amber, violet} = chartColors;
const SERIES_COLORS = [charcoal, grey, blue, green, amber, violet];
const PLOT_TOP = 8;
const PLOT_HEIGHT = 124;
const CHART_HEIGHT = PLOT_TOP + PLOT_HEIGHT + 24;
const LABEL_CHARACTER_WIDTH = 6.6;
const LABEL_PROPS = {
  fill: colors.secondaryText,
  fontFamily: typography.caption.fontFamily,
  fontSize: 11,
};
// A label keeps this many characters even in a narrower slot, and its neighbours are skipped.
const MIN_LABEL_LENGTH = 10;
const ADJUST_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];

const shortenLabel = (label, slotWidth) => {
  const fittingLength = Math.floor((slotWidth - spacing.sm) / LABEL_CHARACTER_WIDTH);
  const maxLength = Math.max(fittingLength, MIN_LABEL_LENGTH);
  return label.length > maxLength ? `${label.slice(0, maxLength - 1)}…` : label;
};

const estimateLabelWidth = labels =>
  Math.max(...labels.map(label => label.length)) * LABEL_CHARACTER_WIDTH + spacing.sm;

const PointReadout = ({chart, point, onPress}) => (
  <Touchable onPress={onPress} style={styles.readout}>
    <Stack isFlexible gap="none">
      <Text variant="label">{point.label}</Text>
      <View style={styles.legend}>
        {chart.series.map((name, index) => (
          <Stack key={name} isRow gap="xs" style={styles.series}>
            <ColorDot color={SERIES_COLORS[index]} />
            <Text variant="caption" isAmount style={styles.seriesText}>
              {name} {formatValue(point.values[index], chart.type)}
            </Text>
          </Stack>
        ))}
      </View>
    </Stack>
    {onPress && <Icon name="chevron-right" />}
  </Touchable>
);

/** A bar or line chart. Touching a point shows its exact figures, which lead to its records. */
const AxisChart = ({chart, getOpener}) => {
  const {kind, series, points, type} = chart;
  const [width, setWidth] = useState(0);
  const [touchedIndex, setTouchedIndex] = useState(Infinity);
  const selectedIndex = Math.min(touchedIndex, points.length - 1);
  const Marks = kind === 'line' ? LineMarks : BarMarks;

  const valuesBySeries = series.map((_, index) => points.map(({values}) => Number(values[index])));
  const {ticks, getOffset} = buildChartScale(valuesBySeries.flat(), PLOT_HEIGHT);
  const getY = value => PLOT_TOP + getOffset(value);
  const tickLabels = ticks.map(tick => formatCompactValue(tick, type));
  const axisWidth = estimateLabelWidth(tickLabels);
  const slotWidth = (width - axisWidth) / points.length;
  const pointLabels = points.map(point => shortenLabel(point.label, slotWidth));
  const labelInterval = Math.ceil(estimateLabelWidth(pointLabels) / slotWidth);
  const hasLabel = index =>
    (points.length - 1 - index) % labelInterval === Math.floor(labelInterval / 2);

  const selectedPoint = points[selectedIndex];
  const selectedValues = selectedPoint.values.map(value => formatValue(value, type));

  const selectPoint = index => setTouchedIndex(Math.max(index, 0));
  const handleTouch = ({nativeEvent}) =>
    selectPoint(Math.floor((nativeEvent.locationX - axisWidth) / slotWidth));
  const handleAdjust = ({nativeEvent}) =>
    selectPoint(selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1));

  // A point is narrower than a finger, so the whole plot is one control that follows the touch.
  return (
    <>
      <View
        accessible
        role="slider"
        aria-label={series.join(', ')}
        aria-valuemin={0}
        aria-valuemax={points.length - 1}
        aria-valuenow={selectedIndex}
        aria-valuetext={`${selectedPoint.label}: ${selectedValues.join(', ')}`}
        accessibilityActions={ADJUST_ACTIONS}
        onAccessibilityAction={handleAdjust}
        onStartShouldSetResponder={() => true}
        onResponderGrant={handleTouch}
        onResponderMove={handleTouch}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
        style={styles.plot}>
        <View style={[StyleSheet.absoluteFill, styles.slots, {left: axisWidth}]}>
          {points.map((_, index) => (
            <View
              key={index}
              style={[styles.slot, index === selectedIndex && styles.selectedSlot]}
            />
          ))}
        </View>
        {slotWidth > 0 && (
          <View aria-hidden style={styles.drawing}>
            <Svg width={width} height={CHART_HEIGHT}>
              <G transform={`translate(${axisWidth} 0)`}>
                {ticks.map((tick, index) => (
                  <G key={tick} transform={`translate(0 ${getY(tick)})`}>
                    <Line x2={width} stroke={tick ? colors.border : colors.strongBorder} />
                    <SvgText {...LABEL_PROPS} x={-6} y={4} textAnchor="end">
                      {tickLabels[index]}
                    </SvgText>
                  </G>
                ))}
                {valuesBySeries.map((values, index) => (
                  <Marks
                    key={series[index]}
                    values={values}
                    color={SERIES_COLORS[index]}
                    seriesIndex={index}
                    seriesCount={series.length}
                    slotWidth={slotWidth}
                    getY={getY}
                  />
                ))}
                {pointLabels.map(
                  (label, index) =>
                    hasLabel(index) && (
                      <SvgText
                        key={index}
                        {...LABEL_PROPS}
                        x={(index + 0.5) * slotWidth}
                        y={CHART_HEIGHT - 7}
                        textAnchor="middle">
                        {label}
                      </SvgText>
                    ),
                )}
              </G>
            </Svg>
          </View>
        )}
      </View>
      <PointReadout chart={chart} point={selectedPoint} onPress={getOpener?.(selectedPoint)} />
    </>
  );
};

const styles = StyleSheet.create({
  plot: {height: CHART_HEIGHT},
  drawing: {pointerEvents: 'none', position: 'absolute'},
  slots: {flexDirection: 'row', pointerEvents: 'none'},
  slot: {borderRadius: spacing.sm, flex: 1},
  selectedSlot: {backgroundColor: colors.page},
  readout: {
    alignItems: 'center',
    backgroundColor: colors.page,
    borderRadius: radii.field,
    flexDirection: 'row',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  series: {maxWidth: '100%'},
  seriesText: {flexShrink: 1},
  legend: {columnGap: spacing.md, flexDirection: 'row', flexWrap: 'wrap'},
});

export default AxisChart;
