import Stack from './Stack';
import Text from './Text';
import SegmentedBar from './charts/SegmentedBar';

/** The progress of long work. `fraction` runs from 0 to 1. */
const ProgressLine = ({label, fraction}) => {
  const percent = Math.round(fraction * 100);
  return (
    <Stack
      gap="sm"
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}>
      <Text variant="caption">
        {label} · {percent}%
      </Text>
      <SegmentedBar segments={[{fraction}]} />
    </Stack>
  );
};

export default ProgressLine;
