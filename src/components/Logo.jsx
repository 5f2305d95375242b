import Svg, {Circle} from 'react-native-svg';
import {colors} from '../theme';

const STUD_COUNT = 5;
const STUD_ANGLES = Array.from(
  {length: STUD_COUNT},
  (_, index) => (index * 2 * Math.PI) / STUD_COUNT,
);

/** A wheel hub, seen along its axle. */
const Logo = ({size = 36, color = colors.onDark}) => (
  <Svg width={size} height={size} viewBox="-24 -24 48 48" aria-hidden>
    <Circle r={21} stroke={color} strokeWidth={4} fill="none" />
    <Circle r={5} stroke={color} strokeWidth={3.5} fill="none" />
    {STUD_ANGLES.map(angle => (
      <Circle
        key={angle}
        cx={13 * Math.sin(angle)}
        cy={-13 * Math.cos(angle)}
        r={2.6}
        fill={color}
      />
    ))}
  </Svg>
);

export default Logo;
