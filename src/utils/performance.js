import {calculateFraction, sumDecimals, toDecimal} from './decimal';
import {formatNumber} from './numberFormat';
import {describePeriod} from './periods';

export const MAX_RATING = 5;

export const CRITERION_LABELS = {
  quality: 'Quality of work',
  output: 'Output',
  punctuality: 'Punctuality',
  teamwork: 'Teamwork',
  safety: 'Safety',
};

/** With `isLimit`, the target is a maximum. */
export const GOAL_METRICS = {
  manual: {label: 'A number you update', unit: ''},
  attendance_pct: {label: 'Attendance', unit: '%'},
  late_count: {label: 'Late marks', unit: '', isLimit: true},
  good_qty: {label: 'Good output', unit: ''},
  rejection_pct: {label: 'Rejection', unit: '%', isLimit: true},
};

export const isSharedReview = review => review.status === 'shared';

/** Returns the mean of `ratings` as "4.4 of 5". */
export const formatMeanRating = ({ratings}) => {
  const values = Object.values(ratings);
  return `${formatNumber(sumDecimals(values).div(values.length).round(1))} of ${MAX_RATING}`;
};

export const describeRecordPeriod = record =>
  describePeriod({from: record.start_date, to: record.end_date});

/** Returns `{text, fraction, isMet}`, or undefined while the goal's figure is unknown. */
export const measureGoal = (goal, figures) => {
  const value = goal.metric === 'manual' ? goal.progress : figures?.[goal.metric];
  if (!value) {
    return undefined;
  }
  const {unit, isLimit} = GOAL_METRICS[goal.metric];
  const comparison = toDecimal(value).cmp(goal.target);
  return {
    text: formatNumber(value) + unit,
    fraction: comparison > 0 ? 1 : calculateFraction(value, goal.target),
    isMet: isLimit ? comparison <= 0 : comparison >= 0,
  };
};

export const getReviewBadge = review =>
  isSharedReview(review) ? {label: 'Shared', tone: 'success'} : {label: 'Draft', tone: 'warning'};
