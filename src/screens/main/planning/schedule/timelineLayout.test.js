import {MINUTES_PER_DAY} from '../../../../utils/timeUnits';
import {DEFAULT_HOURS, buildWorkCalendar, getShiftStart} from '../../../../utils/workCalendar';
import {findDropTarget, layOutTimeline} from './timelineLayout';

const MONDAY = '2030-01-07';
const SHIFT_START = getShiftStart(DEFAULT_HOURS, MONDAY);
const VIEW = {startDate: MONDAY, dayCount: 7, dayWidth: 480, barHeight: 48, now: SHIFT_START};

const buildJob = (id, startOffset, endOffset) => ({
  id,
  start: SHIFT_START + startOffset,
  end: SHIFT_START + endOffset,
});

/** One point of width is one working minute. */
const layOutLanes = (jobsByMachineId, tasks = []) =>
  layOutTimeline(
    Object.entries(jobsByMachineId).map(([machineId, jobs]) => ({
      machineId,
      jobs,
      resource: DEFAULT_HOURS,
    })),
    () => buildWorkCalendar(DEFAULT_HOURS, tasks, [], MONDAY),
    VIEW,
  );

test('the night has no width', () => {
  const [row] = layOutLanes({lathe: [buildJob('a', 420, MINUTES_PER_DAY + 60)]});

  expect(row.bars[0].frame).toMatchObject({left: 420, width: 118});
});

test('Sunday is closed', () => {
  const [row] = layOutLanes({lathe: []});

  expect(row.closedDayIndexes).toEqual([6]);
});

test('overlapping jobs go on separate tracks', () => {
  const [row] = layOutLanes({lathe: [buildJob('a', 0, 60), buildJob('b', 30, 90)]});

  expect(row.bars.map(bar => bar.frame.top)).toEqual([10, 60]);
});

test('maintenance splits the job that it interrupts', () => {
  const task = {next_due: '2030-01-08', interval_days: 30, duration_minutes: 60};

  const [row] = layOutLanes({lathe: [buildJob('a', 420, MINUTES_PER_DAY + 120)]}, [task]);

  expect(row.bars.map(({frame}) => [frame.left, frame.top])).toEqual([
    [420, 10],
    [480, 10],
    [540, 10],
  ]);
});

test('a drop snaps to the end of a nearby job in the target lane', () => {
  const rows = layOutLanes({lathe: [buildJob('a', 0, 60)], grinder: [buildJob('b', 0, 97)]});

  const {lane, time} = findDropTarget(rows, rows[0].bars[0], 104, 70);

  expect(lane.machineId).toBe('grinder');
  expect(time - SHIFT_START).toBe(97);
});

test('a drop in free time snaps to a quarter of an hour', () => {
  const rows = layOutLanes({lathe: [buildJob('a', 0, 60)]});

  expect(findDropTarget(rows, rows[0].bars[0], 512, 0).time - SHIFT_START).toBe(1470);
});
