import {buildRequest} from '../../services/api/requests';
import {insertRecord, updateRecord} from '../../services/sync/optimisticChanges';
import {addDeltas, toDecimal} from '../../utils/decimal';
import {calculateOrderMove, hasScheduledWork} from '../../utils/machineSchedule';
import {formatQuantity} from '../../utils/numberFormat';
import {joinDetails} from '../../utils/text';
import {getFormulaQty, getInspectedQty, getUninspectedQty} from '../../utils/workOrders';
import {selectBom} from '../selectors/boms';
import {selectLocation} from '../selectors/company';
import {selectDocument} from '../selectors/documents';
import {selectItem} from '../selectors/items';
import {selectMoveTiming} from '../selectors/moveTiming';
import {copyBom, rescaleLines} from './workOrderLines';
import {applyMaterialFlows, consumeMaterials} from './workOrderStock';

/** @typedef {import('../../services/api/schema').components['schemas']} Schemas */

const NEW_ORDER = {
  number: null,
  status: 'planned',
  recorded_qty: '0',
  produced_qty: '0',
  rejected_qty: '0',
  output_value: '0',
  written_off_value: '0',
  closing_reason: '',
  closed_at: null,
  operations: [],
};

const getOrderParams = order => ({work_order_id: order.id});

const findLine = (lines, material) => lines.find(line => line.item_id === material.item_id);

export const buildOrderSummary = (title, order) => ({
  title,
  detail: joinDetails(order.item_name, order.number),
  icon: 'factory',
});

export const buildOrderChange = (order, fields) => updateRecord('work_orders', order.id, fields);

/** Returns the fields that the first issue, count or running operation changes. */
export const buildStartFields = order =>
  order.status === 'released' ? {status: 'in_progress'} : {};

/** Returns the fields of an order that closes, which also finishes its started operations. */
export const buildClosureFields = (order, status, at) => ({
  status,
  closed_at: at,
  operations: order.operations.map(operation =>
    operation.status === 'pending' ? operation : {...operation, status: 'finished'},
  ),
});

const buildResumeFields = order =>
  order.status === 'qc' ? {status: 'in_progress', closing_reason: ''} : {};

/** @param {Schemas['WorkOrderCreate']} body */
export const createWorkOrder = (state, body) => {
  const bom = selectBom(state, body.bom_id);
  const item = selectItem(state, bom.item_id);
  const order = {
    ...NEW_ORDER,
    ...body,
    branch_id: selectLocation(state, body.location_id).branch_id,
    item_id: item.id,
    item_name: item.name,
    uom: item.uom,
    sales_order_number: selectDocument(state, body.sales_order_id)?.number ?? '',
  };
  return {
    request: buildRequest('POST', '/work-orders', {body}),
    summary: buildOrderSummary('New work order', order),
    optimistic_changes: [insertRecord('work_orders', {...order, ...copyBom(state, order, bom)})],
  };
};

/** @param {Schemas['WorkOrderUpdate']} body Only the changed fields, so others' edits are kept. */
export const updateWorkOrder = (state, order, body) => {
  const changedOrder = {...order, ...body};
  const bom = order.status === 'planned' && selectBom(state, order.bom_id);
  const resizedFields = body.qty && {
    ...rescaleLines(state, changedOrder),
    ...buildResumeFields(order),
  };
  const derivedFields = bom ? copyBom(state, changedOrder, bom) : resizedFields;
  const editedOrder = {...changedOrder, ...derivedFields};
  const movedFields =
    editedOrder.planned_start !== order.planned_start &&
    hasScheduledWork(editedOrder) &&
    calculateOrderMove(editedOrder, selectMoveTiming(state, order.branch_id));
  const params = getOrderParams(order);
  return {
    request: buildRequest('PATCH', '/work-orders/{work_order_id}', {params, body}),
    summary: buildOrderSummary('Work order changed', order),
    optimistic_changes: [buildOrderChange(order, {...body, ...derivedFields, ...movedFields})],
  };
};

export const releaseWorkOrder = order => ({
  request: buildRequest('POST', '/work-orders/{work_order_id}/release', {
    params: getOrderParams(order),
  }),
  summary: buildOrderSummary('Work order released', order),
  optimistic_changes: [buildOrderChange(order, {status: 'released'})],
});

const buildMaterialMoveChanges = (state, order, body, sign) => {
  const {materials, changes} = applyMaterialFlows(state, order, {
    getFlow: material => {
      const line = findLine(body.lines, material);
      return {issuedQty: toDecimal(line?.qty).times(sign), batchNumber: line?.batch_number};
    },
    storeId: body.location_id,
    at: body.at,
  });
  return [buildOrderChange(order, {materials, ...buildStartFields(order)}), ...changes];
};

/** @param {Schemas['MaterialMove']} body */
export const issueMaterial = (state, order, body) => ({
  request: buildRequest('POST', '/work-orders/{work_order_id}/issue-material', {
    params: getOrderParams(order),
    body,
  }),
  summary: buildOrderSummary('Material issued', order),
  optimistic_changes: buildMaterialMoveChanges(state, order, body, 1),
});

/** @param {Schemas['MaterialMove']} body */
export const returnMaterial = (state, order, body) => ({
  request: buildRequest('POST', '/work-orders/{work_order_id}/return-material', {
    params: getOrderParams(order),
    body,
  }),
  summary: buildOrderSummary('Material returned', order),
  optimistic_changes: buildMaterialMoveChanges(state, order, body, -1),
});

/** @param {Schemas['OutputEntry']} body */
export const recordOutput = (order, body) => {
  const recordedQty = toDecimal(order.recorded_qty).plus(body.qty);
  const materials = order.materials.map(material => {
    const [qtyBefore, qtyAfter] = [order.recorded_qty, recordedQty].map(outputQty =>
      getFormulaQty(order, material, outputQty),
    );
    const usedQty = findLine(body.consumption, material)?.qty ?? qtyAfter.minus(qtyBefore);
    return addDeltas(material, {pending_qty: usedQty});
  });
  const status = recordedQty.eq(order.qty) ? 'qc' : 'in_progress';
  const params = getOrderParams(order);
  return {
    request: buildRequest('POST', '/work-orders/{work_order_id}/record-output', {params, body}),
    summary: buildOrderSummary(`Output: ${formatQuantity(body.qty, order.uom)}`, order),
    optimistic_changes: [
      buildOrderChange(order, {recorded_qty: recordedQty.toFixed(), status, materials}),
    ],
  };
};

export const undoOutput = order => ({
  request: buildRequest('POST', '/work-orders/{work_order_id}/undo-output', {
    params: getOrderParams(order),
  }),
  summary: buildOrderSummary('Output removed', order),
  optimistic_changes: [
    buildOrderChange(order, {
      recorded_qty: getInspectedQty(order).toFixed(),
      materials: order.materials.map(material => ({...material, pending_qty: '0'})),
      ...buildResumeFields(order),
    }),
  ],
});

const buildClosureChanges = (state, order, {reason, losses, at}, status) => {
  const isClosing = status !== 'qc';
  const getQty = material => findLine(losses, material)?.qty;
  const {materials, changes} = consumeMaterials(state, order, {getQty, isClosing, at});
  const statusFields = isClosing ? buildClosureFields(order, status, at) : {status};
  return [
    buildOrderChange(order, {...statusFields, closing_reason: reason, materials}),
    ...changes,
  ];
};

/** @param {Schemas['WorkOrderClosure']} body */
export const completeWorkOrderShort = (state, order, body) => {
  const status = getUninspectedQty(order).gt(0) ? 'qc' : 'completed';
  const params = getOrderParams(order);
  return {
    request: buildRequest('POST', '/work-orders/{work_order_id}/complete-short', {params, body}),
    summary: buildOrderSummary('Work order completed short', order),
    optimistic_changes: buildClosureChanges(state, order, body, status),
  };
};

/** @param {Schemas['WorkOrderClosure']} body */
export const cancelWorkOrder = (state, order, body) => ({
  request: buildRequest('POST', '/work-orders/{work_order_id}/cancel', {
    params: getOrderParams(order),
    body,
  }),
  summary: buildOrderSummary('Work order cancelled', order),
  optimistic_changes: [
    buildOrderChange(order, {recorded_qty: '0'}),
    ...buildClosureChanges(state, order, body, 'cancelled'),
  ],
});
