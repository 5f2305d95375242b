import {createSelector} from '@reduxjs/toolkit';
import {groupRecords, sortDescending} from '../../utils/collections';
import {createRecordSelectors} from './records';

const goals = createRecordSelectors('goals');
const reviews = createRecordSelectors('performance_reviews');

const groupLatestFirst = records =>
  groupRecords(
    sortDescending(records, record => record.end_date + record.id),
    record => record.employee_id,
  );

export const selectGoal = goals.selectById;
export const selectReview = reviews.selectById;
export const selectGoalsByEmployeeId = createSelector([goals.selectAll], groupLatestFirst);
export const selectReviewsByEmployeeId = createSelector([reviews.selectAll], groupLatestFirst);
