import {toFieldText, toRequestDecimal} from '../../../../utils/decimal';
import {generateId} from '../../../../utils/ids';

const NEW_PAY = {
  pay_basis: 'monthly',
  components: [{name: 'Basic', amount: null, is_pf_wage: true, is_esi_wage: true}],
  overtime_rule: 'none',
  overtime_multiplier: '2',
};

export const toPayFormValues = (revision = NEW_PAY) => {
  const [basic, ...allowances] = revision.components.map(
    ({name, amount, is_pf_wage, is_esi_wage}) => ({
      name,
      amount: toFieldText(amount),
      is_pf_wage,
      is_esi_wage,
    }),
  );
  return {
    id: generateId(),
    pay_basis: revision.pay_basis,
    basic,
    allowances,
    overtime_rule: revision.overtime_rule,
    overtime_multiplier: toFieldText(revision.overtime_multiplier),
    overtime_hourly_rate: toFieldText(revision.overtime_hourly_rate),
  };
};

/** A field that the overtime rule hides is not validated, so its text is not sent. */
export const toPayBody = ({basic, allowances, ...values}) => ({
  ...values,
  components: [basic, ...allowances].map(component => ({
    ...component,
    amount: toRequestDecimal(component.amount),
  })),
  overtime_multiplier:
    values.overtime_rule === 'multiple'
      ? toRequestDecimal(values.overtime_multiplier)
      : NEW_PAY.overtime_multiplier,
  overtime_hourly_rate:
    values.overtime_rule === 'fixed_rate' ? toRequestDecimal(values.overtime_hourly_rate) : '0',
});
