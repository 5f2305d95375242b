import {createSelector} from '@reduxjs/toolkit';
import {sortByName, sortDescending} from '../../utils/collections';
import {getUninspectedLineQty, listInspectableLines} from '../../utils/quality';
import {getUninspectedQty, suggestRejectedQty} from '../../utils/workOrders';
import {selectDocument} from './documents';
import {createFilterSelector} from './filteredRecords';
import {selectItemsById} from './items';
import {selectJobCard} from './jobCards';
import {createRecordSelectors} from './records';
import {selectWorkOrder} from './workOrders';

const inspections = createRecordSelectors('qc_inspections');
const templates = createRecordSelectors('qc_templates');

export const selectInspection = inspections.selectById;

/** Selects the newest first. */
export const selectInspections = createSelector([inspections.selectAll], allInspections =>
  sortDescending(allInspections, inspection => Date.parse(inspection.at)),
);

export const selectRecordInspections = createFilterSelector(selectInspections, 'ref_id');

export const selectItemTemplate = (state, itemId) =>
  templates.selectAll(state).find(template => template.item_id === itemId);

/** Selects each template with the `name` of its item. */
export const selectNamedTemplates = createSelector(
  [templates.selectAll, selectItemsById],
  (allTemplates, itemsById) =>
    sortByName(
      allTemplates
        .filter(template => itemsById.has(template.item_id))
        .map(template => ({...template, name: itemsById.get(template.item_id).name})),
    ),
);

const selectWorkOrderLot = (state, {refId}) => {
  const order = selectWorkOrder(state, refId);
  return (
    order && {
      record: order,
      itemId: order.item_id,
      qty: getUninspectedQty(order),
      rejectedQty: suggestRejectedQty(order),
    }
  );
};

const selectReceiptLot = (state, {refId, refLineId}) => {
  const receipt = selectDocument(state, refId);
  const line =
    receipt && listInspectableLines(receipt).find(({id}) => !refLineId || id === refLineId);
  const qty = line && getUninspectedLineQty(line, selectRecordInspections(state, refId));
  return line && {record: receipt, line, itemId: line.item_id, qty};
};

const selectJobCardLot = (state, {refId, itemId}) => {
  const card = selectJobCard(state, refId);
  return card && {record: card, itemId};
};

const LOT_SELECTORS = {
  work_order: selectWorkOrderLot,
  document: selectReceiptLot,
  job_card: selectJobCardLot,
};

/**
 * Selects what waits for QC on `reference`, which is `{refType, refId, refLineId, itemId}`. Returns
 * `{record, line, itemId, qty, rejectedQty}`. A job card has no `qty`, because its QC moves no
 * stock. Only a work order has `rejectedQty`.
 */
export const selectInspectionLot = (state, reference) =>
  LOT_SELECTORS[reference.refType](state, reference);
