import Card from '../../../../components/Card';
import FigureRow from '../../../../components/FigureRow';
import Icon from '../../../../components/Icon';
import Stack from '../../../../components/Stack';
import StatusBadge from '../../../../components/StatusBadge';
import Text from '../../../../components/Text';
import SegmentedBar from '../../../../components/charts/SegmentedBar';
import {chartColors} from '../../../../theme';
import {calculateFraction} from '../../../../utils/decimal';
import {formatRupees} from '../../../../utils/numberFormat';

const describeProgress = ({target, achieved}) => {
  const remaining = target.minus(achieved);
  return remaining.gt(0) ? `${formatRupees(remaining)} to go` : 'Target met';
};

/** `row` comes from `buildTargetRows`. Without `hasSales`, its achievement is not known. */
const TargetCard = ({row, hasSales, onPress}) => {
  const hasTarget = row.target.gt(0);
  const isComparable = hasTarget && hasSales;
  const fraction = calculateFraction(row.achieved, row.target);
  const isMet = fraction >= 1;
  const percent = Math.floor(calculateFraction(row.achieved.times(100), row.target));

  return (
    <Card
      title={row.name}
      accessory={
        <>
          {isComparable && <StatusBadge label={`${percent}%`} tone={isMet ? 'success' : 'info'} />}
          {onPress && <Icon name="pencil-outline" size={20} />}
        </>
      }
      onPress={onPress}>
      <FigureRow
        figures={[
          {label: 'Achieved', value: hasSales ? formatRupees(row.achieved) : '–'},
          {label: 'Target', value: hasTarget ? formatRupees(row.target) : 'Not set'},
        ]}
      />
      {isComparable && (
        <Stack gap="xs">
          <SegmentedBar
            segments={[{fraction, color: isMet ? chartColors.green : chartColors.blue}]}
          />
          <Text variant="caption">{describeProgress(row)}</Text>
        </Stack>
      )}
    </Card>
  );
};

export default TargetCard;
