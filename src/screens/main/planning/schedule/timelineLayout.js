import {sortRecords} from '../../../../utils/collections';
import {calculateLoad} from '../../../../utils/machineSchedule';
import {MINUTES_PER_DAY} from '../../../../utils/timeUnits';
import {getShiftMinutes, getShiftStart, isOverlapping} from '../../../../utils/workCalendar';

// A day's column spans the lane's own shift, so the hours between shifts have no width.

const BAR_GAP = 2;
const MIN_BAR_WIDTH = 6;
const ROW_PADDING = 10;
const SNAP_DISTANCE = 12;
const SNAP_MINUTES = 15;

const clamp = (value, min, max) => Math.min(Math.max(value, min), max);

const createScale = (resource, {startDate, dayCount, dayWidth}) => {
  const start = getShiftStart(resource, startDate);
  const shiftMinutes = getShiftMinutes(resource);
  const shifts = Array.from({length: dayCount}, (_, dayIndex) => ({
    start: start + dayIndex * MINUTES_PER_DAY,
    end: start + dayIndex * MINUTES_PER_DAY + shiftMinutes,
  }));
  return {
    shifts,
    period: {start, end: shifts.at(-1).end},
    getX: time => {
      const dayIndex = Math.floor((time - start) / MINUTES_PER_DAY);
      const fraction = Math.min((time - start - dayIndex * MINUTES_PER_DAY) / shiftMinutes, 1);
      return clamp(dayIndex + fraction, 0, dayCount) * dayWidth;
    },
    getTime: x => {
      const dayIndex = clamp(Math.floor((x + SNAP_DISTANCE) / dayWidth), 0, dayCount);
      const minutes = clamp(x / dayWidth - dayIndex, 0, 1) * shiftMinutes;
      return start + dayIndex * MINUTES_PER_DAY + Math.round(minutes / SNAP_MINUTES) * SNAP_MINUTES;
    },
  };
};

/** Entries that overlap in time go on separate tracks, one below the other. */
const layOutBars = (entries, scale, top, barHeight) => {
  const trackEnds = [0];
  const bars = sortRecords(entries, entry => entry.start).map(entry => {
    const freeIndex = trackEnds.findIndex(end => end <= entry.start);
    const trackIndex = freeIndex < 0 ? trackEnds.length : freeIndex;
    trackEnds[trackIndex] = entry.end;
    const left = scale.getX(entry.start);
    const width = Math.max(scale.getX(entry.end) - left - BAR_GAP, MIN_BAR_WIDTH);
    const barTop = top + trackIndex * (barHeight + BAR_GAP);
    return {...entry, frame: {left, width, top: barTop, height: barHeight}};
  });
  return {bars, bottom: top + trackEnds.length * (barHeight + BAR_GAP)};
};

/** Returns the parts of `job` that maintenance `reservations` leave. */
const splitJob = (job, reservations) => {
  const interruptions = reservations.filter(({start, end}) => job.start < start && end < job.end);
  const starts = [job.start, ...interruptions.map(({end}) => end)];
  return starts.map((start, index) => ({job, start, end: interruptions[index]?.start ?? job.end}));
};

/**
 * Returns a row for each lane, with its `load` from `view.now` and its `bars`. A bar has a `job` or
 * a maintenance `task`, and a `frame` relative to the first day's column in the first row.
 */
export const layOutTimeline = (lanes, getCalendar, view) => {
  const rows = [];
  let top = 0;
  for (const lane of lanes) {
    const scale = createScale(lane.resource, view);
    const isVisible = ({start, end}) => scale.getX(start) < scale.getX(end);
    const jobs = lane.jobs.filter(isVisible);
    if (!lane.machineId && jobs.length === 0) {
      continue;
    }
    const calendar = getCalendar(lane.machineId);
    const reservations = calendar.reservations.filter(isVisible);
    const openIntervals = [...calendar.windows.filter(isVisible), ...reservations];
    const segments = jobs.flatMap(job => splitJob(job, reservations)).filter(isVisible);
    const barsTop = top + (view.headingHeight || ROW_PADDING);
    const {bars, bottom} = layOutBars(
      [...reservations, ...segments],
      scale,
      barsTop,
      view.barHeight,
    );
    const futurePeriod = {...scale.period, start: Math.max(scale.period.start, view.now)};
    rows.push({
      lane,
      scale,
      bars,
      top,
      height: bottom + ROW_PADDING - top,
      load: calculateLoad(calendar, jobs, futurePeriod),
      isOverloaded: jobs.some(job => job.isOverloaded),
      closedDayIndexes: scale.shifts.flatMap((shift, dayIndex) =>
        openIntervals.some(interval => isOverlapping(interval, shift)) ? [] : dayIndex,
      ),
    });
    top = bottom + ROW_PADDING;
  }
  return rows;
};

/** Returns the lane and time at which a dragged bar starts. It snaps to a nearby bar's edge. */
export const findDropTarget = (rows, {job, frame}, translationX, translationY) => {
  const x = Math.max(frame.left + translationX, 0);
  const y = frame.top + frame.height / 2 + translationY;
  const {lane, scale, bars} = rows.find(row => y < row.top + row.height) ?? rows.at(-1);
  const measureDistance = time => Math.abs(scale.getX(time) - x);
  const edgeTimes = bars
    .flatMap(bar => (bar.job?.id === job.id ? [] : [bar.start, bar.end]))
    .filter(time => measureDistance(time) <= SNAP_DISTANCE);
  return {lane, time: sortRecords(edgeTimes, measureDistance)[0] ?? scale.getTime(x)};
};
