import Card from '../../../components/Card';
import FigureRow from '../../../components/FigureRow';
import RecordBadge from '../../../components/RecordBadge';
import SegmentedBar from '../../../components/charts/SegmentedBar';
import {chartColors} from '../../../theme';
import {formatRelativeDate} from '../../../utils/dates';
import {formatNumber} from '../../../utils/numberFormat';
import {GOAL_METRICS, measureGoal} from '../../../utils/performance';
import {usePerformanceFigures} from './usePerformance';

const STATUS_BADGES = {
  open: {label: 'Open', tone: 'info'},
  achieved: {label: 'Achieved', tone: 'success'},
  missed: {label: 'Missed', tone: 'danger'},
};

const GoalCard = ({goal, onPress}) => {
  const {label, unit, isLimit} = GOAL_METRICS[goal.metric];
  const isManual = goal.metric === 'manual';
  const measurement = measureGoal(goal, usePerformanceFigures(!isManual && goal).data);
  return (
    <Card
      title={goal.title}
      accessory={<RecordBadge recordId={goal.id} badge={STATUS_BADGES[goal.status]} />}
      onPress={onPress}>
      <FigureRow
        figures={[
          {label: isManual ? 'So far' : label, value: measurement?.text ?? '–'},
          {label: isLimit ? 'At most' : 'Target', value: formatNumber(goal.target) + unit},
          {label: 'By', value: formatRelativeDate(goal.end_date)},
        ]}
      />
      {measurement && (
        <SegmentedBar
          segments={[
            {
              fraction: measurement.fraction,
              color: measurement.isMet ? chartColors.green : chartColors.amber,
            },
          ]}
        />
      )}
    </Card>
  );
};

export default GoalCard;
