import {createSelector} from '@reduxjs/toolkit';
import {selectBranchFilter} from '../../../redux/selectors/company';
import {selectDocuments} from '../../../redux/selectors/documents';
import {selectInspections, selectNamedTemplates} from '../../../redux/selectors/quality';
import {selectOpenWorkOrders} from '../../../redux/selectors/workOrders';
import {addDays, getBusinessDate} from '../../../utils/dates';
import {getUninspectedLineQty, listInspectableLines} from '../../../utils/quality';
import {getUninspectedQty} from '../../../utils/workOrders';

// Many businesses inspect no receipts, so only recent ones of items with a checklist are listed.
const RECEIPT_DAY_COUNT = 7;

const selectWaitingOrders = createSelector([selectOpenWorkOrders], orders =>
  orders
    .filter(order => getUninspectedQty(order).gt(0))
    .map(order => ({
      id: order.id,
      record: order,
      itemId: order.item_id,
      qty: getUninspectedQty(order),
      params: {refType: 'work_order', refId: order.id},
    })),
);

const selectWaitingReceiptLines = createSelector(
  [selectDocuments, selectInspections, selectNamedTemplates, () => getBusinessDate()],
  (documents, inspections, templates, today) => {
    const firstDate = addDays(today, -RECEIPT_DAY_COUNT);
    const itemIds = new Set(templates.map(template => template.item_id));
    const listLots = receipt =>
      listInspectableLines(receipt)
        .filter(line => itemIds.has(line.item_id))
        .map(line => ({
          id: line.id,
          record: receipt,
          itemId: line.item_id,
          qty: getUninspectedLineQty(line, inspections),
          params: {refType: 'document', refId: receipt.id, refLineId: line.id},
        }));
    return documents
      .filter(({date}) => date >= firstDate)
      .flatMap(listLots)
      .filter(lot => lot.qty.gt(0));
  },
);

/** Selects what waits for QC in the chosen branch. `params` opens each in `QcInspectionForm`. */
export const selectWaitingLots = createSelector(
  [selectWaitingOrders, selectWaitingReceiptLines, selectBranchFilter],
  (orderLots, receiptLots, branch) =>
    [...orderLots, ...receiptLots].filter(({record}) => !branch || record.branch_id === branch.id),
);
