import Card from '../../../../components/Card';
import FigureRow from '../../../../components/FigureRow';
import Icon from '../../../../components/Icon';
import Stack from '../../../../components/Stack';
import StatusBadge from '../../../../components/StatusBadge';
import Text from '../../../../components/Text';
import SegmentedBar from '../../../../components/charts/SegmentedBar';
import {useQueuedRecordId} from '../../../../hooks/useQueuedRecordId';
import {useSyncBadge} from '../../../../hooks/useSyncBadge';
import {chartColors} from '../../../../theme';
import {calculateFraction} from '../../../../utils/decimal';
import {formatRupees} from '../../../../utils/numberFormat';

const describeProgress = ({target, achieved}) => {
  const remaining = target.minus(achieved);
  return remaining.gt(0) ? `${formatRupees(remaining)} to go` : 'Target met';
};

/** `row` comes from `buildTargetRows` for `months`. Without `hasSales`, its sales are unknown. */
const TargetCard = ({row, months, hasSales, onPress}) => {
  const queuedTargetId = useQueuedRecordId({
    targets: target => target.user_id === row.id && months.includes(target.period),
  });
  const syncBadge = useSyncBadge(queuedTargetId);
  const hasTarget = row.target.gt(0);
  const isComparable = hasTarget && hasSales;
  const fraction = calculateFraction(row.achieved, row.target);
  const isMet = fraction >= 1;
  const percent = Math.floor(calculateFraction(row.achieved.times(100), row.target));
  const badge =
    syncBadge ?? (isComparable && {label: `${percent}%`, tone: isMet ? 'success' : 'info'});

  return (
    <Card
      title={row.name}
      accessory={
        <Stack isRow>
          {badge && <StatusBadge {...badge} />}
          {onPress && <Icon name="pencil-outline" size={20} />}
        </Stack>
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
