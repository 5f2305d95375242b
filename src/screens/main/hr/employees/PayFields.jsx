import {useWatch} from 'react-hook-form';
import Columns from '../../../../components/Columns';
import ChoiceField from '../../../../components/forms/ChoiceField';
import DecimalField from '../../../../components/forms/DecimalField';
import RepeatedFields from '../../../../components/forms/RepeatedFields';
import SwitchField from '../../../../components/forms/SwitchField';
import TextField from '../../../../components/forms/TextField';
import {toOptions} from '../../../../utils/collections';
import {parseDecimal} from '../../../../utils/decimal';
import {PAY_UNITS} from '../../../../utils/hr';

const BASIS_OPTIONS = toOptions({
  monthly: 'Monthly',
  daily: 'Daily rate',
  piece_rate: 'Piece rate',
});
const OVERTIME_OPTIONS = toOptions({
  none: 'Not paid',
  multiple: 'Times pay',
  fixed_rate: 'Fixed rate',
});
const NEW_ALLOWANCE = {name: '', amount: '', is_pf_wage: false, is_esi_wage: true};
const MAX_OVERTIME_MULTIPLIER = 10;

const validateMultiplier = (text, {pay}) => {
  if (pay.pay_basis === 'piece_rate') {
    return 'Piece-rate pay has no hourly rate. Choose a fixed rate.';
  }
  const multiplier = parseDecimal(text);
  return multiplier.lt(1) || multiplier.gt(MAX_OVERTIME_MULTIPLIER)
    ? `Enter 1 to ${MAX_OVERTIME_MULTIPLIER}.`
    : undefined;
};

const WageSwitches = ({namePrefix}) => (
  <Columns gap="xl">
    <SwitchField name={`${namePrefix}is_pf_wage`} label="PF wage" />
    <SwitchField name={`${namePrefix}is_esi_wage`} label="ESI wage" />
  </Columns>
);

/** Edits the form's `pay`, which comes from `toPayFormValues`. */
const PayFields = () => {
  const [payBasis, overtimeRule] = useWatch({name: ['pay.pay_basis', 'pay.overtime_rule']});
  const unit = PAY_UNITS[payBasis];

  return (
    <>
      <ChoiceField name="pay.pay_basis" label="How pay is counted" options={BASIS_OPTIONS} />
      <DecimalField name="pay.basic.amount" label="Basic" format="money" suffix={unit} isRequired />
      <WageSwitches namePrefix="pay.basic." />
      <RepeatedFields
        name="pay.allowances"
        entryLabel="Allowance"
        addLabel="Add an allowance"
        newEntry={NEW_ALLOWANCE}>
        {namePrefix => (
          <>
            <Columns>
              <TextField
                name={`${namePrefix}name`}
                label="Allowance"
                placeholder="HRA"
                isRequired
              />
              <DecimalField
                name={`${namePrefix}amount`}
                label={`Amount ${unit}`}
                format="money"
                isRequired
              />
            </Columns>
            <WageSwitches namePrefix={namePrefix} />
          </>
        )}
      </RepeatedFields>
      <ChoiceField name="pay.overtime_rule" label="Overtime" options={OVERTIME_OPTIONS} />
      {overtimeRule === 'multiple' && (
        <DecimalField
          name="pay.overtime_multiplier"
          label="Overtime pays"
          format="quantity"
          suffix="× the hourly rate"
          validate={validateMultiplier}
          isRequired
        />
      )}
      {overtimeRule === 'fixed_rate' && (
        <DecimalField
          name="pay.overtime_hourly_rate"
          label="Overtime rate"
          format="money"
          suffix="an hour"
          isPositive
          isRequired
        />
      )}
    </>
  );
};

export default PayFields;
