import {createSelector, weakMapMemoize} from '@reduxjs/toolkit';
import {groupRecords, sortRecords} from '../../utils/collections';
import {clampToZero, findMinimum, sumDecimals} from '../../utils/decimal';
import {getUnconvertedQty, getUndeliveredQty} from '../../utils/documents';
import {getScheduledInterval, listOpenOperations, markOverloads} from '../../utils/machineSchedule';
import {DEFAULT_HOURS, buildWorkCalendar} from '../../utils/workCalendar';
import {getOrderDeadline, getUnissuedQty, isOrderOpen} from '../../utils/workOrders';
import {selectDefaultBomsByItemId} from './boms';
import {selectUnsortedDocuments} from './documents';
import {selectHolidays} from './holidays';
import {selectItemsById} from './items';
import {selectMachines, selectMachinesById, selectOpenBreakdownsByMachineId} from './machines';
import {selectMaintenanceTasks} from './maintenance';
import {selectStockLookup} from './stock';
import {selectUnfilteredWorkOrders} from './workOrders';

const UNASSIGNED_LANE = {...DEFAULT_HOURS, id: 'none', name: 'No machine'};
const SUBCONTRACT_LANE = {...DEFAULT_HOURS, id: 'subcontract', name: 'Subcontracted'};

const selectBranchOrders = createSelector(
  [selectUnfilteredWorkOrders, (_, branchId) => branchId],
  (orders, branchId) =>
    sortRecords(
      orders.filter(order => order.branch_id === branchId && isOrderOpen(order)),
      getOrderDeadline,
    ),
);

/** Takes `(state, branchId, today)`, and selects `getCalendar(machineId)`. */
export const selectCalendarLookup = createSelector(
  [
    selectMachinesById,
    selectMaintenanceTasks,
    selectHolidays,
    (_, branchId) => branchId,
    (_, __, today) => today,
  ],
  (machinesById, tasks, holidays, branchId, today) => {
    const holidayDates = holidays
      .filter(holiday => !holiday.branch_id || holiday.branch_id === branchId)
      .map(holiday => holiday.date);
    return weakMapMemoize(machineId =>
      buildWorkCalendar(
        machinesById.get(machineId) ?? DEFAULT_HOURS,
        tasks.filter(task => task.machine_id === machineId && !task.archived),
        holidayDates,
        today,
      ),
    );
  },
);

const getLaneId = ({operation}) =>
  operation.is_subcontracted ? SUBCONTRACT_LANE.id : (operation.machine_id ?? UNASSIGNED_LANE.id);

/**
 * Takes `(state, branchId)`. A job is `{id, order, operation}`, and a lane holds the scheduled jobs
 * of one `resource`, which also have `start`, `end` and `isOverloaded`.
 */
export const selectSchedule = createSelector(
  [selectBranchOrders, selectMachines, selectOpenBreakdownsByMachineId, (_, branchId) => branchId],
  (orders, machines, breakdownsByMachineId, branchId) => {
    const allJobs = orders.flatMap(order =>
      listOpenOperations(order).map(operation => ({
        id: operation.id,
        order,
        operation,
        ...getScheduledInterval(operation),
      })),
    );
    const scheduledJobs = allJobs.filter(job => job.start);
    const jobsByLaneId = groupRecords(
      sortRecords(scheduledJobs, job => job.start),
      getLaneId,
    );
    const machineLanes = machines
      .filter(
        ({id, archived, branch_id}) =>
          branch_id === branchId && (!archived || jobsByLaneId.has(id)),
      )
      .map(machine => ({
        resource: machine,
        machineId: machine.id,
        isDown: breakdownsByMachineId.has(machine.id),
        jobs: markOverloads(jobsByLaneId.get(machine.id) ?? []),
      }));
    const otherLanes = [UNASSIGNED_LANE, SUBCONTRACT_LANE]
      .filter(({id}) => jobsByLaneId.has(id))
      .map(resource => ({resource, jobs: jobsByLaneId.get(resource.id)}));
    const lanes = sortRecords([...machineLanes, ...otherLanes], lane => lane.jobs.length === 0);
    return {
      lanes,
      jobs: [...lanes.flatMap(lane => lane.jobs), ...allJobs.filter(job => !job.start)],
    };
  },
);

export const selectJob = (state, branchId, operationId) =>
  selectSchedule(state, branchId).jobs.find(job => job.id === operationId);

const sumOnOrderQty = (documents, branchId, itemId) =>
  sumDecimals(
    documents
      .filter(({kind}) => kind === 'PO' || kind === 'REQUISITION')
      .filter(
        ({branch_id, status, is_closed_short}) =>
          branch_id === branchId && status !== 'cancelled' && !is_closed_short,
      )
      .flatMap(({kind, lines}) =>
        lines
          .filter(line => line.item_id === itemId)
          .map(kind === 'PO' ? getUndeliveredQty : getUnconvertedQty),
      ),
  );

const sumUnissuedQty = (orders, itemId) =>
  sumDecimals(
    orders.flatMap(order =>
      order.materials
        .filter(material => material.item_id === itemId)
        .map(material => getUnissuedQty(order, material)),
    ),
  );

/**
 * Selects `{material, isMadeHere, unorderedQty}` for each component that the store of `order` is
 * short of. Open purchases cover it only as far as they also cover the store's other orders.
 */
export const selectOrderShortages = createSelector(
  [
    (_, order) => order,
    (state, order) => selectBranchOrders(state, order.branch_id),
    selectUnsortedDocuments,
    selectStockLookup,
    selectItemsById,
    selectDefaultBomsByItemId,
  ],
  (order, orders, documents, getStock, itemsById, bomsByItemId) =>
    order.materials.flatMap(material => {
      const itemId = material.item_id;
      const stockQty = getStock(itemId, order.location_id).qty;
      const shortQty = getUnissuedQty(order, material).minus(stockQty);
      if (shortQty.lte(0)) {
        return [];
      }
      const storeOrders = orders.filter(other => other.location_id === order.location_id);
      const uncoveredQty = sumUnissuedQty(storeOrders, itemId)
        .minus(stockQty)
        .minus(sumOnOrderQty(documents, order.branch_id, itemId));
      return {
        material,
        isMadeHere: bomsByItemId.has(itemId) || Boolean(itemsById.get(itemId)?.is_manufactured),
        unorderedQty: clampToZero(findMinimum(shortQty, uncoveredQty)),
      };
    }),
);
