import {createPayment} from '../../../../redux/operations/payments';
import {selectOpenAmount, selectPartyOpenAmounts} from '../../../../redux/selectors/openAmounts';
import {selectParty} from '../../../../redux/selectors/parties';
import {toFieldText, toRequestDecimal} from '../../../../utils/decimal';
import {planAllocations} from '../../../../utils/openAmounts';
import {PAYMENT_DIRECTIONS, getGrossAmount, sumAllocations} from '../../../../utils/payments';

/** `targetId` is the invoice, bill or expense that the payment is recorded from. */
export const buildPaymentValues = (state, targetId) => {
  const values = {
    direction: 'in',
    party_id: null,
    amount: '',
    tds: '',
    discount: '',
    mode: 'bank_transfer',
    account: 'bank',
    allocation_mode: 'oldest_first',
    allocations: [],
  };
  const target = selectOpenAmount(state, targetId);
  return target
    ? {
        ...values,
        direction: target.sign > 0 ? 'in' : 'out',
        party_id: target.party_id,
        branch_id: target.branch_id,
        amount: toFieldText(target.outstanding),
        allocation_mode: 'manual',
        allocations: [{target_id: target.id, amount: ''}],
      }
    : values;
};

export const listPaymentTargets = (openAmounts, direction) =>
  openAmounts.filter(openAmount => openAmount.sign === PAYMENT_DIRECTIONS[direction].sign);

/** Returns the supplier's TDS section if part of the payment stays on account. */
export const findAdvanceTdsSection = (state, values) => {
  const {party_id, direction, amount, discount} = values;
  const paidAmount = getGrossAmount({amount, discount, tds: ''});
  const targets = listPaymentTargets(selectPartyOpenAmounts(state, party_id), direction);
  const isAdvance =
    direction === 'out' &&
    paidAmount.gt(sumAllocations(planAllocations(paidAmount, targets, values)));
  return isAdvance ? selectParty(state, party_id)?.tds_section : null;
};

/** A supplier's bills bear their own TDS, so money out has it only on an advance. */
export const toPaymentAmounts = (state, values) => {
  const hasTds = values.direction === 'in' || findAdvanceTdsSection(state, values);
  return {
    amount: toRequestDecimal(values.amount) ?? '0',
    tds: (hasTds ? toRequestDecimal(values.tds) : null) ?? '0',
    discount: toRequestDecimal(values.discount) ?? '0',
  };
};

export const buildPaymentOperation = (state, values, voucherBody) => {
  const {party_id, direction, mode, account} = values;
  const amounts = toPaymentAmounts(state, values);
  const targets = listPaymentTargets(selectPartyOpenAmounts(state, party_id), direction);
  return createPayment(
    {
      ...voucherBody,
      ...amounts,
      party_id,
      direction,
      mode,
      account,
      allocate_oldest_first: values.allocation_mode === 'oldest_first',
    },
    selectParty(state, party_id),
    planAllocations(getGrossAmount(amounts), targets, values),
  );
};
