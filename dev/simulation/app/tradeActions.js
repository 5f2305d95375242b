import {buildSourceLineInput, toLineInput} from '../../../src/redux/operations/documentLines';
import {
  approveDocument,
  cancelDocument,
  createDocument,
  receiveTransfer,
  submitDocument,
  updateDocument,
} from '../../../src/redux/operations/documents';
import {createPayment, reversePayment} from '../../../src/redux/operations/payments';
import {
  selectAllLocations,
  selectUserBranches,
  selectUserStores,
} from '../../../src/redux/selectors/company';
import {
  selectCreatableKinds,
  selectUnsortedDocuments,
} from '../../../src/redux/selectors/documents';
import {selectPartyOpenAmounts} from '../../../src/redux/selectors/openAmounts';
import {selectPayments} from '../../../src/redux/selectors/payments';
import {getBusinessDate} from '../../../src/utils/dates';
import {toDecimal} from '../../../src/utils/decimal';
import {DOCUMENT_KINDS, NOTE_KINDS, getLocationField} from '../../../src/utils/documentKinds';
import {getUnconvertedQty, getUndeliveredQty, isOpen} from '../../../src/utils/documents';
import {generateId} from '../../../src/utils/ids';
import {isDebt, planAllocations} from '../../../src/utils/openAmounts';
import {PAYMENT_DIRECTIONS} from '../../../src/utils/payments';
import {isStore} from '../../../src/utils/stock';
import {createRecordBuilder, drawItem, drawName, drawParty, drawQty, drawRate} from './draws';

const PARTY_TYPES_BY_SIDE = {sales: 'customer', purchase: 'supplier'};

const isCreatable = (state, kind) => selectCreatableKinds(state).includes(kind);

const isOwnDraft = (state, {kind, status}) => status === 'draft' && isCreatable(state, kind);

const listTargetKinds = (state, document) =>
  DOCUMENT_KINDS[document.kind].targetKinds.filter(
    kind => kind !== 'TRANSFER' && isCreatable(state, kind),
  );

const listUnconvertedLines = ({lines}) => lines.filter(line => getUnconvertedQty(line).gt(0));

const createDocumentBuilder = (isEligible, buildOperation) =>
  createRecordBuilder(
    state => selectUnsortedDocuments(state).filter(document => isEligible(state, document)),
    buildOperation,
  );

const drawCommonFields = (kind, random) => ({
  kind,
  submit: random.drawBoolean(0.7),
  ...(kind === 'PURCHASE_BILL' && {
    supplier_bill_number: `B${random.drawInteger(1, 1e9)}`,
    supplier_bill_date: getBusinessDate(),
  }),
});

const drawCounterpart = (state, kind, store, random) => {
  if (kind === 'TRANSFER') {
    const stores = selectAllLocations(state).filter(other => isStore(other) && other !== store);
    return {to_location_id: random.drawElement(stores).id};
  }
  const partyType = PARTY_TYPES_BY_SIDE[DOCUMENT_KINDS[kind].side];
  return partyType && {party_id: drawParty(state, partyType, random).id};
};

export const TRADE_ACTIONS = {
  createDocument: {
    weight: 16,
    build(state, random) {
      const kinds = selectCreatableKinds(state).filter(kind => !NOTE_KINDS.has(kind));
      const kind = random.drawElement(kinds);
      const store = random.drawElement(selectUserStores(state));
      return createDocument(state, {
        ...drawCommonFields(kind, random),
        ...drawCounterpart(state, kind, store, random),
        branch_id: store.branch_id,
        [getLocationField(kind)]: store.id,
        lines: Array.from({length: random.drawInteger(1, 3)}, () => ({
          item_id: drawItem(state, random).id,
          qty: drawQty(10, random),
          rate: drawRate(random),
        })),
      });
    },
  },
  convertDocument: {
    weight: 12,
    build: createDocumentBuilder(
      (state, source) =>
        isOpen(source) &&
        listTargetKinds(state, source).length > 0 &&
        listUnconvertedLines(source).length > 0,
      (state, source, random) => {
        const kind = random.drawElement(listTargetKinds(state, source));
        return createDocument(state, {
          ...drawCommonFields(kind, random),
          party_id: source.party_id ?? drawParty(state, 'supplier', random).id,
          is_stock_return: NOTE_KINDS.has(kind),
          lines: listUnconvertedLines(source).map(line => ({
            ...buildSourceLineInput(source, line),
            qty: random.drawElement(['1', undefined]),
          })),
        });
      },
    ),
  },
  editDraft: {
    weight: 6,
    build: createDocumentBuilder(isOwnDraft, (state, draft, random) =>
      updateDocument(state, draft, {
        notes: drawName('Note', random),
        lines: draft.lines.map(line => ({...toLineInput(line), qty: drawQty(3, random)})),
        submit: random.drawBoolean(0.2),
      }),
    ),
  },
  submitDocument: {weight: 4, build: createDocumentBuilder(isOwnDraft, submitDocument)},
  approveDocument: {
    weight: 3,
    permissions: ['owner'],
    build: createDocumentBuilder((_, {status}) => status === 'submitted', approveDocument),
  },
  cancelDocument: {
    weight: 2,
    build: createDocumentBuilder(
      (state, {kind, status}) => status !== 'cancelled' && isCreatable(state, kind),
      (state, document) => cancelDocument(state, document, 'Entered by mistake'),
    ),
  },
  receiveTransfer: {
    weight: 3,
    permissions: ['transfer.create'],
    build: createDocumentBuilder(
      (state, document) =>
        document.kind === 'TRANSFER' &&
        isOpen(document) &&
        selectUserBranches(state).some(branch => branch.id === document.to_branch_id),
      (state, transfer) =>
        receiveTransfer(
          state,
          transfer,
          transfer.lines.map(line => ({line_id: line.id, qty: getUndeliveredQty(line).toFixed()})),
        ),
    ),
  },
  createPayment: {
    weight: 12,
    permissions: ['payment.create'],
    build(state, random) {
      const direction = random.drawElement(['in', 'out']);
      const party = drawParty(state, PAYMENT_DIRECTIONS[direction].partyType, random);
      const fields = {
        id: generateId(),
        party_id: party.id,
        branch_id: random.drawElement(selectUserBranches(state)).id,
        direction,
        amount: drawQty(600, random),
        date: getBusinessDate(),
        allocate_oldest_first: random.drawBoolean(0.5),
      };
      const debts = selectPartyOpenAmounts(state, party.id).filter(isDebt);
      const plan = {allocation_mode: 'oldest_first'};
      return createPayment(fields, party, planAllocations(toDecimal(fields.amount), debts, plan));
    },
  },
  reversePayment: {
    weight: 2,
    permissions: ['payment.reverse'],
    build: createRecordBuilder(
      state => selectPayments(state).filter(payment => payment.status === 'posted'),
      (state, payment) =>
        reversePayment(state, payment, {reason: 'Cheque returned', date: getBusinessDate()}),
    ),
  },
};
