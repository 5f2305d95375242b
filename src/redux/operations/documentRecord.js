import {addDays, getBusinessDate} from '../../utils/dates';
import {DOCUMENT_KINDS, NOTE_KINDS, getLocationField} from '../../utils/documentKinds';
import {calculateTotals, isInterStateSupply} from '../../utils/documentTotals';
import {PENDING_NUMBER, listSourceIds} from '../../utils/documents';
import {EXPORT_STATE_CODE} from '../../utils/gstCodes';
import {generateId} from '../../utils/ids';
import {
  selectBranch,
  selectDefaultBranch,
  selectLocation,
  selectUserStores,
} from '../selectors/company';
import {selectCanViewAmounts, selectDocument} from '../selectors/documents';
import {selectParty} from '../selectors/parties';
import {selectAccess} from '../selectors/session';
import {createLineBuilder, toLineInput} from './documentLines';

/** The header fields of a request, with their values on a blank document. */
const BLANK_HEADER = {
  party_id: null,
  branch_id: null,
  date: null,
  due_date: null,
  promised_date: null,
  place_of_supply: null,
  destination_country: '',
  from_location_id: null,
  to_location_id: null,
  shipping_address: null,
  transport: null,
  is_tax_inclusive: false,
  is_reverse_charge: false,
  is_under_lut: false,
  is_stock_return: false,
  salesperson_id: null,
  lead_id: null,
  order_reference: '',
  supplier_bill_number: '',
  supplier_bill_date: null,
  terms: '',
  notes: '',
  custom: {},
};

const INHERITED_FIELDS = [
  'party_id',
  'branch_id',
  'place_of_supply',
  'destination_country',
  'shipping_address',
  'is_tax_inclusive',
  'is_reverse_charge',
  'is_under_lut',
  'salesperson_id',
  'lead_id',
  'order_reference',
  'terms',
];

// A note takes these from its source, even if either registration has changed since.
const TAX_TERM_FIELDS = [
  'branch_gstin',
  'party_gstin',
  'party_state_code',
  'gst_category',
  'place_of_supply',
  'is_inter_state',
  'is_reverse_charge',
  'is_under_lut',
];

const pickFields = (record, names) => Object.fromEntries(names.map(name => [name, record[name]]));

/** Returns the header fields that a document of `kind` takes from its first source. */
export const buildInheritedFields = (kind, source) => ({
  ...pickFields(source, source.party_id ? INHERITED_FIELDS : ['branch_id', 'promised_date']),
  custom: source.custom,
  transport: NOTE_KINDS.has(kind) ? null : source.transport,
  [kind === 'TRANSFER' ? 'to_location_id' : getLocationField(kind)]:
    source[getLocationField(source.kind)],
});

export const getDefaultPlaceOfSupply = (kind, branch, party) => {
  if (!party || DOCUMENT_KINDS[kind].side === 'purchase') {
    return branch.state_code;
  }
  return party.gst_category === 'overseas' ? EXPORT_STATE_CODE : party.state_code;
};

/** `party` is the receiving branch on a transfer, and is absent until one is chosen. */
const buildPartySnapshot = (party, branch) => ({
  party_name: party?.name ?? '',
  party_gstin: party?.gstin ?? null,
  party_state_code: (party ?? branch).state_code,
  gst_category: party?.gst_category ?? 'regular',
  billing_address: party ? pickFields(party, ['address', 'city', 'pincode', 'state_code']) : null,
});

/** Completes the header of `body`, a DocumentCreate, with the server's defaults and snapshots. */
export const buildDocumentHeader = (state, body) => {
  const {kind} = body;
  const source = selectDocument(state, body.source_doc_id);
  const fields = {
    ...BLANK_HEADER,
    salesperson_id: DOCUMENT_KINDS[kind].side === 'sales' ? selectAccess(state).user_id : null,
    ...(source && buildInheritedFields(kind, source)),
    ...body,
  };
  const findTransferBranch = locationId =>
    kind === 'TRANSFER'
      ? selectBranch(state, selectLocation(state, locationId)?.branch_id)
      : undefined;
  const branch =
    findTransferBranch(fields.from_location_id) ??
    selectBranch(state, fields.branch_id) ??
    selectDefaultBranch(state);
  const receivingBranch = findTransferBranch(fields.to_location_id);
  const party = receivingBranch ?? selectParty(state, fields.party_id);
  const date = fields.date ?? getBusinessDate();
  const locationField = getLocationField(kind);
  const header = {
    ...fields,
    ...buildPartySnapshot(party, branch),
    date,
    due_date: fields.due_date ?? addDays(date, party?.credit_days ?? 0),
    branch_id: branch.id,
    branch_gstin: fields.has_series_number ? fields.branch_gstin : branch.gstin,
    to_branch_id: receivingBranch?.id ?? null,
    place_of_supply:
      (fields.party_id && fields.place_of_supply) ?? getDefaultPlaceOfSupply(kind, branch, party),
    [locationField]:
      fields[locationField] ??
      selectUserStores(state).find(store => store.branch_id === branch.id)?.id ??
      null,
  };
  if (source && NOTE_KINDS.has(kind)) {
    return {...header, ...pickFields(source, TAX_TERM_FIELDS)};
  }
  return {
    ...header,
    is_inter_state: isInterStateSupply({...header, branch_state_code: branch.state_code}),
  };
};

/** Returns `header` with its `lines` and, for a user who may see them, its totals. */
export const attachLines = (state, header, lines) => ({
  ...header,
  lines,
  ...(selectCanViewAmounts(state, header.kind) && {
    ...calculateTotals(header, lines),
    tds: '0.00',
    settled_amount: '0.00',
    applied_amount: '0.00',
  }),
});

/** Returns the draft that the server makes of `body`. `storedDocument` is the draft being edited. */
export const buildDocumentRecord = (state, body, storedDocument) => {
  const header = buildDocumentHeader(state, {
    id: generateId(),
    status: 'draft',
    number: PENDING_NUMBER,
    created_by_id: selectAccess(state).user_id,
    approver_role_id: null,
    next_approver_role_ids: [],
    events: [],
    ...storedDocument,
    ...body,
    source_doc_id: listSourceIds(body)[0] ?? null,
  });
  return attachLines(
    state,
    header,
    body.lines.map(createLineBuilder(state, header, storedDocument?.lines)),
  );
};

/** Returns a request body that states every field, so that the server stores what the user saw. */
export const toRequestBody = document => ({
  ...pickFields(document, Object.keys(BLANK_HEADER)),
  lines: document.lines.map(line => ({...toLineInput(line), source_document_id: undefined})),
});
