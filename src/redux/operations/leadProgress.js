import {insertRecord, updateRecord} from '../../services/sync/optimisticChanges';
import {getCurrentTimestamp} from '../../utils/clock';
import {toDecimal} from '../../utils/decimal';
import {DOCUMENT_KINDS} from '../../utils/documentKinds';
import {isIssued} from '../../utils/documents';
import {generateId} from '../../utils/ids';
import {OPEN_STAGES} from '../../utils/leads';
import {listDocumentLeadIds, selectLead, selectLeadDocuments} from '../selectors/leads';
import {selectAccess} from '../selectors/session';

export const NO_FOLLOW_UP = {next_follow_up: null, follow_up_note: ''};

/** Returns the optimistic changes of moving `lead` to `stage`. On "lost", `note` is the reason. */
export const buildStageChanges = (state, lead, stage, note = '') => {
  if (stage === lead.stage) {
    return [];
  }
  const at = getCurrentTimestamp();
  return [
    updateRecord('leads', lead.id, {
      stage,
      lost_reason: stage === 'lost' ? note : '',
      ...(OPEN_STAGES.includes(stage) ? {closed_at: null} : {closed_at: at, ...NO_FOLLOW_UP}),
    }),
    insertRecord('activities', {
      id: generateId(),
      lead_id: lead.id,
      user_id: selectAccess(state).user_id,
      stage,
      note,
      at,
    }),
  ];
};

const describeDocument = ({kind, number}) => `${DOCUMENT_KINDS[kind].label} ${number}`;

const fillBlankFields = (lead, document, fields) =>
  updateRecord('leads', lead.id, {
    party_id: lead.party_id ?? document.party_id,
    value: toDecimal(lead.value).eq(0) ? document.subtotal : lead.value,
    ...fields,
  });

const buildQuotationChanges = (state, lead, quotation) => [
  fillBlankFields(lead, quotation),
  ...(lead.closed_at
    ? []
    : buildStageChanges(state, lead, 'proposal', describeDocument(quotation))),
];

const buildOrderChanges = (state, lead, order) => [
  fillBlankFields(lead, order, {order_id: lead.order_id ?? order.id}),
  ...buildStageChanges(state, lead, 'won', describeDocument(order)),
];

const buildCancelledOrderChanges = (state, lead, order) => {
  if (lead.order_id !== order.id) {
    return [];
  }
  const remainingOrder = selectLeadDocuments(state, lead.id).find(
    other => other.kind === 'SO' && other.id !== order.id && isIssued(other),
  );
  const note = `${describeDocument(order)} cancelled`;
  return [
    updateRecord('leads', lead.id, {order_id: remainingOrder?.id ?? null}),
    ...(remainingOrder ? [] : buildStageChanges(state, lead, 'proposal', note)),
  ];
};

const RULES = [
  {kind: 'QUOTE', sign: 1, buildChanges: buildQuotationChanges},
  {kind: 'SO', sign: 1, buildChanges: buildOrderChanges},
  {kind: 'SO', sign: -1, buildChanges: buildCancelledOrderChanges},
];

/** `sign` is 1 when `document` is issued, -1 when an issued one is cancelled, and otherwise 0. */
export const buildLeadProgressChanges = (state, document, sign) => {
  const rule = RULES.find(candidate => candidate.kind === document.kind && candidate.sign === sign);
  return rule
    ? listDocumentLeadIds(state, document)
        .map(leadId => selectLead(state, leadId))
        .filter(Boolean)
        .flatMap(lead => rule.buildChanges(state, lead, document))
    : [];
};
