import {createSelector} from '@reduxjs/toolkit';
import {sortByName, sortDescending} from '../../utils/collections';
import {createRecordSelectors} from './records';

const machines = createRecordSelectors('machines');
const breakdowns = createRecordSelectors('breakdowns');

export const selectMachine = machines.selectById;

export const selectMachinesById = machines.selectMap;

/** Includes archived machines. */
export const selectMachines = createSelector([machines.selectAll], sortByName);

export const selectActiveMachines = createSelector([selectMachines], allMachines =>
  allMachines.filter(machine => !machine.archived),
);

export const selectBreakdown = breakdowns.selectById;

/** Selects the newest first. */
export const selectBreakdowns = createSelector([breakdowns.selectAll], allBreakdowns =>
  sortDescending(allBreakdowns, breakdown => Date.parse(breakdown.started_at)),
);

/** Selects a Map from the id of each machine that is down to its breakdown. */
export const selectOpenBreakdownsByMachineId = createSelector(
  [breakdowns.selectAll],
  allBreakdowns =>
    new Map(
      allBreakdowns
        .filter(breakdown => !breakdown.ended_at)
        .map(breakdown => [breakdown.machine_id, breakdown]),
    ),
);
