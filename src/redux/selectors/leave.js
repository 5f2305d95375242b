import {createSelector} from '@reduxjs/toolkit';
import {sortByName, sortDescending} from '../../utils/collections';
import {createRecordSelectors} from './records';

const leaveTypes = createRecordSelectors('leave_types');
const leaveRequests = createRecordSelectors('leave_requests');
const leaveAdjustments = createRecordSelectors('leave_adjustments');

export const selectLeaveType = leaveTypes.selectById;

export const selectAllLeaveTypes = createSelector([leaveTypes.selectAll], sortByName);

export const selectActiveLeaveTypes = createSelector([selectAllLeaveTypes], types =>
  types.filter(type => !type.archived),
);

export const selectLeaveTypesByCode = createSelector(
  [leaveTypes.selectAll],
  types => new Map(types.map(type => [type.code, type])),
);

export const selectLeaveRequests = createSelector([leaveRequests.selectAll], requests =>
  sortDescending(requests, request => request.from),
);

export const selectLeaveAdjustments = createSelector([leaveAdjustments.selectAll], adjustments =>
  sortDescending(adjustments, adjustment => adjustment.id),
);
