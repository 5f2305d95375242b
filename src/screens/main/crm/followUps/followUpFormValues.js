import {getCurrentTimeMs} from '../../../../utils/clock';
import {addDays, buildTimestamp, getBusinessDate, getClockTime} from '../../../../utils/dates';

const DEFAULT_FOLLOW_UP_TIME = '10:00';

/** Returns the values of a follow-up in `dayCount` days. Without `dayCount` there is none. */
export const buildFollowUpValues = dayCount => ({
  follow_up_date: dayCount ? addDays(getBusinessDate(), dayCount) : '',
  follow_up_time: DEFAULT_FOLLOW_UP_TIME,
  follow_up_type: 'call',
  follow_up_note: '',
});

/** A follow-up whose time has passed is proposed for the same time tomorrow. */
export const toFollowUpValues = ({next_follow_up, follow_up_type, follow_up_note}) => ({
  ...buildFollowUpValues(1),
  ...(next_follow_up && {
    follow_up_time: getClockTime(next_follow_up),
    follow_up_type,
    follow_up_note,
  }),
  ...(Date.parse(next_follow_up) > getCurrentTimeMs() && {
    follow_up_date: getBusinessDate(next_follow_up),
  }),
});

export const toFollowUpBody = ({
  follow_up_date,
  follow_up_time,
  follow_up_type,
  follow_up_note,
}) => ({
  next_follow_up: follow_up_date ? buildTimestamp(follow_up_date, follow_up_time) : null,
  follow_up_type,
  follow_up_note: follow_up_date ? follow_up_note.trim() : '',
});
