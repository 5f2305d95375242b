import {createSelector} from '@reduxjs/toolkit';
import {filterByBranch, sortDescending, sortRecords} from '../../utils/collections';
import {getOrderDeadline, isOrderOpen} from '../../utils/workOrders';
import {selectBranchFilter} from './company';
import {createRecordSelectors} from './records';

const workOrders = createRecordSelectors('work_orders');

export const selectWorkOrder = workOrders.selectById;

export const selectUnfilteredWorkOrders = workOrders.selectAll;

/** Selects the orders of the branch chosen on Home, newest first. */
export const selectWorkOrders = createSelector(
  [workOrders.selectAll, selectBranchFilter],
  (orders, branch) => sortDescending(filterByBranch(orders, branch), order => order.id),
);

/** Selects the earliest deadline first. */
export const selectOpenWorkOrders = createSelector([selectWorkOrders], orders =>
  sortRecords(orders.filter(isOrderOpen), getOrderDeadline),
);

/** A sheet that was printed before its order had a number carries the id instead. */
export const selectWorkOrderByScannedCode = (state, code) => {
  const text = code.trim().toLowerCase();
  return workOrders
    .selectAll(state)
    .find(order => order.id === text || order.number?.toLowerCase() === text);
};
