import {Rect} from 'react-native-svg';

const MAX_BAR_WIDTH = 28;
const MIN_BAR_HEIGHT = 2;
const GROUP_WIDTH_FRACTION = 0.72;
const GAP_FRACTION = 0.12;

/** The bars of one series of an AxisChart. */
const BarMarks = ({values, color, seriesIndex, seriesCount, slotWidth, getY}) => {
  const pitch = Math.min((slotWidth * GROUP_WIDTH_FRACTION) / seriesCount, MAX_BAR_WIDTH);
  const inset = (slotWidth - pitch * seriesCount) / 2 + pitch * (seriesIndex + GAP_FRACTION / 2);

  return values.map((value, index) => {
    const height = value ? Math.max(Math.abs(getY(value) - getY(0)), MIN_BAR_HEIGHT) : 0;
    return (
      <Rect
        key={index}
        x={index * slotWidth + inset}
        y={value > 0 ? getY(0) - height : getY(0)}
        width={pitch * (1 - GAP_FRACTION)}
        height={height}
        rx={Math.min(pitch / 4, 4)}
        fill={color}
      />
    );
  });
};

export default BarMarks;
