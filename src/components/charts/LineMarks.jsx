import {Circle, Polyline} from 'react-native-svg';

const MAX_DOT_RADIUS = 4;

/** The line and dots of one series of an AxisChart. */
const LineMarks = ({values, color, slotWidth, getY}) => {
  const positions = values.map((value, index) => [(index + 0.5) * slotWidth, getY(value)]);
  return (
    <>
      <Polyline
        points={positions.join(' ')}
        fill="none"
        stroke={color}
        strokeWidth={2.5}
        strokeLinejoin="round"
      />
      {positions.map(([x, y]) => (
        <Circle key={x} cx={x} cy={y} r={Math.min(slotWidth / 5, MAX_DOT_RADIUS)} fill={color} />
      ))}
    </>
  );
};

export default LineMarks;
