import {buildRequest} from '../../services/api/requests';
import {insertRecord, updateRecord} from '../../services/sync/optimisticChanges';
import {roundMoney, toDecimal} from '../../utils/decimal';
import {describeCard, getBillingUnit, getDirectionTerms} from '../../utils/jobCards';
import {selectLocation} from '../selectors/company';
import {selectJobCard} from '../selectors/jobCards';
import {selectParty} from '../selectors/parties';
import {selectWorkOrder} from '../selectors/workOrders';
import {createDocument} from './documents';
import {buildOrderChange} from './workOrders';

/** @typedef {import('../../services/api/schema').components['schemas']} Schemas */

const NEW_CARD = {
  number: null,
  status: 'open',
  work_order_id: null,
  received_qty: '0',
  rejected_qty: '0',
  cost: '0',
  material_cost: '0',
  written_off_value: '0',
  closed_on: null,
  closing_reason: '',
  challans: [],
  out_lines: [],
  in_lines: [],
  consumptions: [],
  billings: [],
};

export const buildCardSummary = (title, card) => ({
  title,
  detail: describeCard(card),
  icon: getDirectionTerms(card).icon,
});

export const buildCardChange = (card, fields) => updateRecord('job_cards', card.id, fields);

export const buildCardOptions = (card, body) => ({params: {job_card_id: card.id}, body});

/** Returns the changes that apply `update(operation)` to the card's work order operation, if any. */
export const buildCardOperationChanges = (state, card, update) => {
  const order = selectWorkOrder(state, card.work_order_id);
  if (!order) {
    return [];
  }
  const operations = order.operations.map(operation =>
    operation.id === card.operation_id ? update(operation) : operation,
  );
  return [buildOrderChange(order, {operations})];
};

/** @param {Schemas['JobCardCreate']} body */
export const createJobCard = (state, body) => {
  const party = selectParty(state, body[getDirectionTerms(body).partyField]);
  const card = {
    ...NEW_CARD,
    ...body,
    branch_id: selectLocation(state, body.location_id).branch_id,
    party_id: party.id,
    party_name: party.name,
    work_order_number: selectWorkOrder(state, body.work_order_id)?.number ?? '',
  };
  const attachCard = operation => ({
    ...operation,
    status: 'pending',
    has_job_card: true,
    open_job_card_count: (operation.open_job_card_count ?? 0) + 1,
  });
  return {
    request: buildRequest('POST', '/job-cards', {body}),
    summary: buildCardSummary('New job card', card),
    optimistic_changes: [
      insertRecord('job_cards', card),
      ...buildCardOperationChanges(state, card, attachCard),
    ],
  };
};

/** @param {Schemas['JobCardUpdate']} body Only the changed fields. */
export const updateJobCard = (card, body) => ({
  request: buildRequest('PATCH', '/job-cards/{job_card_id}', buildCardOptions(card, body)),
  summary: buildCardSummary('Job card changed', card),
  optimistic_changes: [buildCardChange(card, body)],
});

/**
 * Returns the DocumentCreate that the server makes of `body`.
 *
 * @param {Schemas['JobBillCreate']} body Each line has its `qty` and `rate`.
 */
export const buildJobBillDocument = (state, {lines, ...header}) => {
  const cards = lines.map(line => selectJobCard(state, line.job_card_id));
  return {
    ...header,
    kind: getDirectionTerms(cards[0]).documentKind,
    party_id: cards[0].party_id,
    branch_id: cards[0].branch_id,
    lines: cards.map((card, index) => ({
      name: card.process,
      description: card.number,
      hsn: card.hsn,
      uom: getBillingUnit(card),
      gst_rate: card.gst_rate,
      ...lines[index],
    })),
  };
};

/** @param {Schemas['JobBillCreate']} body */
export const createJobBill = (state, body) => {
  const documentBody = {...buildJobBillDocument(state, body), submit: true};
  const {summary, optimistic_changes} = createDocument(state, documentBody);
  const cardChanges = body.lines.map(({id, job_card_id, qty}) => {
    const card = selectJobCard(state, job_card_id);
    const cost = roundMoney(toDecimal(card.rate_per_unit).times(qty)).toFixed();
    const billing = {id, document_id: body.id, qty, cost, is_cancelled: false, at: body.at};
    return buildCardChange(card, {billings: [...card.billings, billing]});
  });
  return {
    request: buildRequest('POST', '/job-work-bills', {body}),
    summary,
    optimistic_changes: [...optimistic_changes, ...cardChanges],
  };
};

/** @param {Schemas['JobValueDeclaration']} body */
export const declareJobValues = (card, body) => {
  const valuesByLineId = new Map(body.lines.map(line => [line.line_id, line.taxable_value]));
  const applyValue = line =>
    valuesByLineId.has(line.id) ? {...line, taxable_value: valuesByLineId.get(line.id)} : line;
  const options = buildCardOptions(card, body);
  return {
    request: buildRequest('POST', '/job-cards/{job_card_id}/declare-values', options),
    summary: buildCardSummary('Challan value added', card),
    optimistic_changes: [
      buildCardChange(card, {
        out_lines: card.out_lines.map(applyValue),
        in_lines: card.in_lines.map(applyValue),
      }),
    ],
  };
};

/** @param {Schemas['JobChallanReferences']} body Only the changed fields. */
export const updateChallanReferences = (card, challan, body) => {
  const params = {job_card_id: card.id, challan_id: challan.id};
  const vehicleField = 'transport' in body && {
    vehicle_number: body.transport?.vehicle_number ?? '',
  };
  const challans = card.challans.map(other =>
    other.id === challan.id ? {...other, ...body, ...vehicleField} : other,
  );
  return {
    request: buildRequest('PATCH', '/job-cards/{job_card_id}/challans/{challan_id}', {
      params,
      body,
    }),
    summary: buildCardSummary('Challan transport changed', card),
    optimistic_changes: [buildCardChange(card, {challans})],
  };
};
