import {v5 as uuidV5} from 'uuid';
import {
  applyOperationRate,
  calculateStandardMinutes,
  getItemCost,
  scaleBomQty,
} from '../../utils/boms';
import {roundMoney} from '../../utils/decimal';
import {selectItem} from '../selectors/items';
import {selectMachine} from '../selectors/machines';

// Builds the lines that the server will give an order, with the ids that it will derive.

const DEFAULT_OPERATION = {
  id: 'default',
  process: 'Production',
  machine_id: null,
  setup_minutes: '0',
  run_minutes: '0',
  rate_basis: 'hourly',
  rate: '0',
  is_subcontracted: false,
  subcontractor_id: null,
  lead_time_days: 0,
};

const UNUSED_MATERIAL = {issued_qty: '0', pending_qty: '0', consumed_qty: '0', cost: '0'};

const UNSTARTED_OPERATION = {
  status: 'pending',
  status_changed_at: null,
  operator_id: null,
  pause_reason: '',
  actual_minutes: '0',
  good_qty: '0',
  rejected_qty: '0',
  cost: '0',
};

const buildItemLine = (state, order, kind, line) => {
  const {id, name, uom} = selectItem(state, line.item_id);
  return {
    id: uuidV5(`${kind}:${id}`, order.id),
    item_id: id,
    item_name: name,
    uom,
    bom_qty: line.qty,
  };
};

const buildOperation = (state, order, bomOperation, position) => {
  const id = uuidV5(`operation:${bomOperation.id}`, order.id);
  const scheduled = order.operations.find(stored => stored.id === id && stored.scheduled_start);
  const bomMachine = selectMachine(state, bomOperation.machine_id);
  const machineId = bomMachine?.branch_id === order.branch_id ? bomMachine.id : order.machine_id;
  return {
    ...bomOperation,
    ...UNSTARTED_OPERATION,
    id,
    work_order_id: order.id,
    position,
    machine_id: bomOperation.is_subcontracted ? null : (scheduled?.machine_id ?? machineId),
    scheduled_start: scheduled?.scheduled_start ?? null,
    scheduled_end: scheduled?.scheduled_end ?? null,
  };
};

/** Returns the order's lines with their planned figures for `order.qty`. */
export const rescaleLines = (state, order) => {
  const scaleLine = line =>
    scaleBomQty(order.qty, line.bom_qty, order.bom_output_qty, line.scrap_pct);
  return {
    materials: order.materials.map(material => {
      const qty = scaleLine(material);
      const cost = roundMoney(qty.times(getItemCost(selectItem(state, material.item_id))));
      return {...material, required_qty: qty.toFixed(), planned_cost: cost.toFixed()};
    }),
    by_products: order.by_products.map(line => ({
      ...line,
      expected_qty: scaleLine(line).toFixed(),
    })),
    operations: order.operations.map(operation => {
      const minutes = calculateStandardMinutes(operation, order.qty);
      const cost = roundMoney(applyOperationRate(operation, order.qty, minutes));
      return {...operation, planned_minutes: minutes.toFixed(), planned_cost: cost.toFixed()};
    }),
  };
};

/** Returns the fields that a planned `order` takes from `bom`. */
export const copyBom = (state, order, bom) => {
  const needsDefaultOperation = order.machine_id && bom.operations.length === 0;
  const copiedOrder = {
    qty: order.qty,
    bom_output_qty: bom.output_qty,
    materials: bom.lines.map(line => ({
      ...buildItemLine(state, order, 'material', line),
      ...UNUSED_MATERIAL,
      scrap_pct: line.scrap_pct,
    })),
    by_products: bom.by_products.map(line => ({
      ...buildItemLine(state, order, 'by_product', line),
      rate: line.rate,
      received_qty: '0',
      value: '0',
    })),
    operations: (needsDefaultOperation ? [DEFAULT_OPERATION] : bom.operations).map(
      (operation, position) => buildOperation(state, order, operation, position),
    ),
  };
  return {bom_output_qty: bom.output_qty, ...rescaleLines(state, copiedOrder)};
};
