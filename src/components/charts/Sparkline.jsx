import Svg, {Circle, Polygon, Polyline} from 'react-native-svg';
import {chartColors, colors} from '../../theme';
import {buildChartScale} from './chartScale';

const WIDTH = 120;
const HEIGHT = 52;
const DOT_RADIUS = 4;

/** The trend of two or more `values`, without axes, for a screen's header. */
const Sparkline = ({values}) => {
  const {getOffset} = buildChartScale(values, HEIGHT);
  const points = values.map((value, index) => [
    (index * WIDTH) / (values.length - 1),
    getOffset(value),
  ]);
  const [lastX, lastY] = points.at(-1);
  const [width, height] = [WIDTH + 2 * DOT_RADIUS, HEIGHT + 2 * DOT_RADIUS];

  return (
    <Svg
      width={width}
      height={height}
      viewBox={`-${DOT_RADIUS} -${DOT_RADIUS} ${width} ${height}`}
      aria-hidden>
      <Polygon
        points={[[0, HEIGHT], ...points, [WIDTH, HEIGHT]].join(' ')}
        fill={chartColors.green}
        opacity={0.25}
      />
      <Polyline
        points={points.join(' ')}
        fill="none"
        stroke={colors.onDarkPositive}
        strokeWidth={2.5}
        strokeLinejoin="round"
      />
      <Circle cx={lastX} cy={lastY} r={DOT_RADIUS} fill={colors.onDark} />
    </Svg>
  );
};

export default Sparkline;
