import {useState} from 'react';
import {StyleSheet, View, useWindowDimensions} from 'react-native';
import {useSelector, useStore} from 'react-redux';
import Card from '../../../../components/Card';
import Text from '../../../../components/Text';
import {useRecordOpener} from '../../../../hooks/useMenu';
import {usePermission} from '../../../../hooks/usePermission';
import {useSaveOperation} from '../../../../hooks/useSaveOperation';
import {moveOperation} from '../../../../redux/operations/machineSchedule';
import {selectCalendarLookup} from '../../../../redux/selectors/machineSchedule';
import {showErrorToast} from '../../../../services/toasts';
import {sizes, spacing} from '../../../../theme';
import {addDays, formatDate, getBusinessDate, listDates} from '../../../../utils/dates';
import {
  HORIZON_MESSAGE,
  describeScheduledTime,
  getJobBadge,
  isOperationMovable,
} from '../../../../utils/machineSchedule';
import {formatNumber, formatQuantity} from '../../../../utils/numberFormat';
import {joinDetails} from '../../../../utils/text';
import {toTimestamp} from '../../../../utils/workCalendar';
import TimelineBar from './TimelineBar';
import TimelineRow from './TimelineRow';
import {findDropTarget, layOutTimeline} from './timelineLayout';

const SIDE_LABEL_WIDTH = 152;
const MIN_WEEKDAY_NAME_WIDTH = 60;
const MIN_SIDE_LABEL_LAYOUT_WIDTH = 560;

const describeJobBar = job => {
  const {order, operation} = job;
  const badge = getJobBadge(job);
  const progress = Number(operation.good_qty)
    ? `${formatNumber(operation.good_qty)} of ${formatNumber(order.qty)}`
    : formatQuantity(order.qty, order.uom);
  return {
    title: order.item_name,
    detail: badge.tone === 'danger' ? badge.label : progress,
    tone: badge.tone,
    label: joinDetails(
      order.item_name,
      operation.process,
      describeScheduledTime(operation),
      badge.label,
    ),
  };
};

const Timeline = ({branchId, lanes, period, now, selectedJobId, onOpenJob, onOpenLane}) => {
  const store = useStore();
  const saveOperation = useSaveOperation();
  const getOpener = useRecordOpener();
  const canMove = usePermission('schedule.update');
  const today = getBusinessDate(toTimestamp(now));
  const getCalendar = useSelector(state => selectCalendarLookup(state, branchId, today));
  const textScale = Math.max(useWindowDimensions().fontScale, 1);
  const [width, setWidth] = useState(0);

  const labelWidth = width >= MIN_SIDE_LABEL_LAYOUT_WIDTH ? SIDE_LABEL_WIDTH * textScale : 0;
  const view = {
    ...period,
    now,
    labelWidth,
    dayWidth: (width - labelWidth) / period.dayCount,
    headingHeight: labelWidth ? 0 : sizes.touchTarget * textScale,
    barHeight: sizes.touchTarget * textScale,
  };
  const rows = width ? layOutTimeline(lanes, getCalendar, view) : [];

  const handleDrop = async (bar, ...translation) => {
    const {lane, time} = findDropTarget(rows, bar, ...translation);
    const {is_subcontracted, process} = bar.job.operation;
    const draft = moveOperation(store.getState(), bar.job, {
      machine_id: is_subcontracted ? undefined : lane.machineId,
      scheduled_start: toTimestamp(time),
    });
    if (draft) {
      await saveOperation(draft, `${process} moved`);
    } else {
      showErrorToast(HORIZON_MESSAGE);
    }
  };

  const renderBar = bar => {
    const {job, task} = bar;
    const frame = {...bar.frame, left: labelWidth + bar.frame.left};
    return task ? (
      <TimelineBar
        key={`${task.id} ${bar.start}`}
        frame={frame}
        title="Service"
        detail={task.title}
        tone="warning"
        label={joinDetails('Service', task.title)}
        onPress={getOpener('maintenance_task', task.id)}
      />
    ) : (
      <TimelineBar
        key={`${job.id} ${bar.start}`}
        frame={frame}
        {...describeJobBar(job)}
        isOutlined={job.id === selectedJobId}
        onPress={() => onOpenJob(job)}
        onDrop={
          canMove && isOperationMovable(job.operation)
            ? (...translation) => handleDrop(bar, ...translation)
            : undefined
        }
      />
    );
  };

  return (
    <Card>
      <View onLayout={({nativeEvent}) => setWidth(nativeEvent.layout.width || width)}>
        <View style={[styles.days, {paddingLeft: labelWidth}]}>
          {listDates(period.startDate, addDays(period.startDate, period.dayCount - 1)).map(date => (
            <Text
              key={date}
              variant="label"
              color={date === today ? 'text' : 'secondaryText'}
              style={styles.day}>
              {formatDate(date, view.dayWidth < MIN_WEEKDAY_NAME_WIDTH ? 'dd\nD' : 'ddd D')}
            </Text>
          ))}
        </View>
        <View>
          {rows.map(row => (
            <TimelineRow
              key={row.lane.resource.id}
              row={row}
              view={view}
              onPress={() => onOpenLane(row.lane)}
            />
          ))}
          {rows.flatMap(row => row.bars).map(renderBar)}
        </View>
      </View>
      {canMove && <Text variant="caption">Hold a job and drag it to another time or machine.</Text>}
    </Card>
  );
};

const styles = StyleSheet.create({
  days: {flexDirection: 'row', paddingBottom: spacing.sm},
  day: {flex: 1},
});

export default Timeline;
