import {getClockTime} from '../../../../utils/dates';
import {parseDecimal, toFieldText, toRequestDecimal} from '../../../../utils/decimal';

export const toPunchTimeValues = row => ({
  in_time: row?.in_time ? getClockTime(row.in_time) : '',
  out_time: row?.out_time ? getClockTime(row.out_time) : '',
});

export const toAttendanceFormValues = row => ({
  status: row?.status ?? 'present',
  ...toPunchTimeValues(row),
  overtime_minutes: toFieldText(row?.manual_overtime_minutes),
  piece_qty: Number(row?.piece_qty) ? toFieldText(row.piece_qty) : '',
  note: row?.note ?? '',
});

/** Times that came from punches and were not edited stay automatic, so later punches count. */
export const toManualEntry = (values, {date, row}, schedule) => {
  const {status, note} = values;
  if (status === 'absent') {
    return {status, note};
  }
  const initialTimes = toPunchTimeValues(row);
  const isManual = name => Boolean(row?.[`manual_${name}`]) || values[name] !== initialTimes[name];
  const times = schedule.resolvePunchTimes(date, values);
  return {
    status,
    note,
    in_time: isManual('in_time') || isManual('out_time') ? times.in_time : null,
    out_time: isManual('out_time') ? times.out_time : null,
    overtime_minutes: parseDecimal(values.overtime_minutes)?.toNumber() ?? null,
    piece_qty: toRequestDecimal(values.piece_qty) ?? '0',
  };
};
