import {hasAmounts, isIssued, isRateDifference} from './documents';
import {EXPORT_STATE_CODE} from './gstCodes';

export const E_INVOICE_KINDS = ['INVOICE', 'CREDIT_NOTE', 'TRANSFER'];

export const EWAY_BILL_KINDS = [...E_INVOICE_KINDS, 'DELIVERY_CHALLAN', 'DEBIT_NOTE'];

const isReportable = document => isIssued(document) && hasAmounts(document) && !document.is_opening;

export const canHaveEwayBill = document =>
  isReportable(document) &&
  !isRateDifference(document) &&
  document.lines.some(line => !line.is_service);

export const canHaveEInvoice = document =>
  isReportable(document) &&
  (document.place_of_supply === EXPORT_STATE_CODE ||
    (Boolean(document.party_gstin) && document.party_gstin !== document.branch_gstin));
