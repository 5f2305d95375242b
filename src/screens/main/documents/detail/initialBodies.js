import {buildSourceLineInput} from '../../../../redux/operations/documentLines';
import {toRequestBody} from '../../../../redux/operations/documentRecord';
import {selectUserStores} from '../../../../redux/selectors/company';
import {selectStockBalance} from '../../../../redux/selectors/stock';
import {sortDescending} from '../../../../utils/collections';
import {pickReusableValues} from '../../../../utils/customFields';
import {getUnconvertedQty} from '../../../../utils/documents';

/** Returns the user's store, other than the destination, that can fill the most requested lines. */
export const findSupplyingStore = (state, {lines, to_location_id}) => {
  const countFilledLines = store =>
    lines.filter(line =>
      getUnconvertedQty(line).lte(selectStockBalance(state, line.item_id, store.id)?.qty ?? 0),
    ).length;
  const stores = selectUserStores(state).filter(({id}) => id !== to_location_id);
  return sortDescending(stores, countFilledLines)[0];
};

// Each function below returns the `initialBody` of an editor that starts from `document`.

export const buildConversionBody = (state, document, targetKind) => ({
  party_id: document.party_id,
  branch_id: document.branch_id,
  ...(targetKind === 'TRANSFER' && {from_location_id: findSupplyingStore(state, document).id}),
  lines: document.lines
    .filter(line => getUnconvertedQty(line).gt(0))
    .map(line => buildSourceLineInput(document, line)),
});

/** A duplicate has none of the original's dates, references, batches and links. */
export const buildDuplicateBody = (document, customFields) => {
  const body = toRequestBody(document);
  return {
    ...body,
    date: null,
    due_date: null,
    promised_date: null,
    supplier_bill_date: null,
    supplier_bill_number: '',
    order_reference: '',
    transport: null,
    lead_id: null,
    custom: pickReusableValues(customFields, document.custom),
    lines: body.lines.map(line => ({
      ...line,
      id: null,
      source_line_id: null,
      batch_number: '',
      expiry_date: null,
    })),
  };
};
