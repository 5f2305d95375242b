import {buildRequest} from '../../services/api/requests';
import {
  adjustRecord,
  deleteRecord,
  insertRecord,
  updateRecord,
} from '../../services/sync/optimisticChanges';
import {toDecimal} from '../../utils/decimal';
import {joinDetails} from '../../utils/text';
import {selectLocation} from '../selectors/company';
import {selectItem} from '../selectors/items';
import {selectAccess} from '../selectors/session';
import {selectStockBalance} from '../selectors/stock';
import {buildStockChanges, estimateOutflowValue} from './stockChanges';
import {buildReceiptChanges} from './workOrderReceipts';
import {buildVirtualLocation} from './workOrderStock';

/** @typedef {import('../../services/api/schema').components['schemas']} Schemas */

const TEMPLATE_ICON = 'format-list-checks';

const buildRejectionChanges = (state, {record: receipt, line}, {id, rejected_qty, at}) => {
  const qty = toDecimal(rejected_qty);
  const store = selectLocation(state, receipt.to_location_id);
  const rejectionLocation = buildVirtualLocation(receipt, 'rejection');
  const value = estimateOutflowValue(selectStockBalance(state, line.item_id, store.id), qty);
  const move = {
    itemId: line.item_id,
    batch_number: line.batch_number ?? '',
    at,
    ref_type: 'qc_inspection',
    ref_id: id,
    narration: 'Rejected in QC',
  };
  return [
    adjustRecord('locations', rejectionLocation, {}),
    ...buildStockChanges({...move, location: store, qty: qty.neg(), value: value.neg()}),
    ...buildStockChanges({...move, location: rejectionLocation, qty, value}),
  ];
};

const buildLotChanges = (state, lot, body) => {
  const {ref_type, accepted_qty, rejected_qty, at} = body;
  if (ref_type === 'work_order') {
    return buildReceiptChanges(state, lot.record, {
      acceptedQty: accepted_qty,
      rejectedQty: rejected_qty,
      at,
    });
  }
  return lot.line && toDecimal(rejected_qty).gt(0) ? buildRejectionChanges(state, lot, body) : [];
};

/**
 * @param {object} lot The result of `selectInspectionLot`.
 * @param {Schemas['QcInspectionCreate']} body
 */
export const createInspection = (state, lot, body) => ({
  request: buildRequest('POST', '/qc-inspections', {body}),
  summary: {
    title: 'QC inspection',
    detail: joinDetails(selectItem(state, lot.itemId)?.name, lot.record?.number),
    icon: 'check-decagram-outline',
  },
  optimistic_changes: [
    insertRecord('qc_inspections', {
      ...body,
      ref_number: lot.record?.number,
      branch_id: lot.record?.branch_id,
      user_id: selectAccess(state).user_id,
    }),
    ...buildLotChanges(state, lot, body),
  ],
});

/** @param {Schemas['QcTemplateCreate']} body */
export const createQcTemplate = (item, body) => ({
  request: buildRequest('POST', '/qc-templates', {body}),
  summary: {title: 'New QC checklist', detail: item.name, icon: TEMPLATE_ICON},
  optimistic_changes: [insertRecord('qc_templates', body)],
});

export const updateQcTemplate = (item, {id, params}) => ({
  request: buildRequest('PATCH', '/qc-templates/{template_id}', {
    params: {template_id: id},
    body: {params},
  }),
  summary: {title: 'QC checklist changed', detail: item.name, icon: TEMPLATE_ICON},
  optimistic_changes: [updateRecord('qc_templates', id, {params})],
});

export const deleteQcTemplate = (item, {id}) => ({
  request: buildRequest('DELETE', '/qc-templates/{template_id}', {params: {template_id: id}}),
  summary: {title: 'QC checklist removed', detail: item.name, icon: TEMPLATE_ICON},
  optimistic_changes: [deleteRecord('qc_templates', id)],
});
