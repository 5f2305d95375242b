import {buildSourceLineInput} from '../../../../redux/operations/documentLines';
import {toRequestBody} from '../../../../redux/operations/documentRecord';
import {pickReusableValues} from '../../../../utils/customFields';
import {getUnconvertedQty} from '../../../../utils/documents';

// Each function returns the `initialBody` of an editor that starts from `document`.

export const buildConversionBody = document => ({
  party_id: document.party_id,
  branch_id: document.branch_id,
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
