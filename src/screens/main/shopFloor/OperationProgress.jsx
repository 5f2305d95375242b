import {useIsFocused} from '@react-navigation/native';
import FigureRow from '../../../components/FigureRow';
import Notice from '../../../components/Notice';
import SegmentedBar from '../../../components/charts/SegmentedBar';
import {usePeriodicRender} from '../../../hooks/usePeriodicRender';
import {chartColors} from '../../../theme';
import {getCurrentTimestamp} from '../../../utils/clock';
import {formatDuration} from '../../../utils/dates';
import {calculateFraction} from '../../../utils/decimal';
import {formatNumber} from '../../../utils/numberFormat';
import {getCountedQty, getRunningMinutes} from '../../../utils/workOrders';

const CLOCK_INTERVAL_MS = 15_000;

/** Returns the operation's time so far, and renders again as a running operation's time grows. */
const useElapsedMinutes = operation => {
  usePeriodicRender(CLOCK_INTERVAL_MS, useIsFocused() && operation.status === 'running');

  return Number(operation.actual_minutes) + getRunningMinutes(operation, getCurrentTimestamp());
};

const OperationProgress = ({order, operation}) => {
  const elapsedMinutes = useElapsedMinutes(operation);
  const previousOperation = order.operations[operation.position - 1];
  const isBlocked = operation.status === 'pending' && previousOperation?.status === 'pending';
  const hasPlannedTime = Number(operation.planned_minutes) > 0;

  return (
    <>
      <SegmentedBar
        segments={[
          {fraction: calculateFraction(operation.good_qty, order.qty), color: chartColors.green},
          {fraction: calculateFraction(operation.rejected_qty, order.qty), color: chartColors.red},
        ]}
      />
      <FigureRow
        figures={[
          {
            label: 'Good',
            value: `${formatNumber(operation.good_qty)} of ${formatNumber(order.qty)}`,
          },
          {label: 'Rejected', value: formatNumber(operation.rejected_qty)},
          !operation.is_subcontracted && {
            label: hasPlannedTime ? `Plan ${formatDuration(operation.planned_minutes)}` : 'Time',
            value: formatDuration(elapsedMinutes),
          },
        ]}
      />
      {operation.status === 'paused' && (
        <Notice tone="warning" icon="pause-circle-outline" message={operation.pause_reason} />
      )}
      {isBlocked && getCountedQty(previousOperation).eq(0) && (
        <Notice
          icon="timer-sand"
          message={`${previousOperation.process} comes first, and has not started.`}
        />
      )}
    </>
  );
};

export default OperationProgress;
