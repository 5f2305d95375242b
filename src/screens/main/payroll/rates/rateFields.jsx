import {useWatch} from 'react-hook-form';
import Columns from '../../../../components/Columns';
import DecimalField from '../../../../components/forms/DecimalField';
import RepeatedFields from '../../../../components/forms/RepeatedFields';
import SelectField from '../../../../components/forms/SelectField';
import SwitchField from '../../../../components/forms/SwitchField';
import {formatDate, getMonthStart} from '../../../../utils/dates';
import {parseDecimal} from '../../../../utils/decimal';

const MONTH_OPTIONS = Array.from({length: 12}, (_, index) => ({
  value: String(index + 1),
  label: formatDate(getMonthStart('2000-01-01', index), 'MMMM'),
}));

const createRangeValidator = max => text =>
  parseDecimal(text).lt(1) || parseDecimal(text).gt(max) ? `Enter 1 to ${max}.` : undefined;

const validateAge = createRangeValidator(120);

const TermField = ({name, format = 'percent', ...props}) => (
  <DecimalField name={`terms.${name}`} format={format} isRequired {...props} />
);

const SlabStartField = ({listName, namePrefix}) => {
  const validateStart = (text, {terms}) =>
    terms[listName].filter(slab => parseDecimal(slab.above)?.eq(parseDecimal(text))).length > 1
      ? 'Two slabs start here.'
      : undefined;

  return (
    <DecimalField
      name={`${namePrefix}above`}
      label="Income above"
      format="money"
      validate={validateStart}
      isRequired
    />
  );
};

const RateSlabFields = ({listName, entryLabel}) => (
  <RepeatedFields
    name={`terms.${listName}`}
    entryLabel={entryLabel}
    addLabel={`Add a ${entryLabel.toLowerCase()}`}
    newEntry={{above: '', rate: ''}}>
    {namePrefix => (
      <Columns>
        <SlabStartField listName={listName} namePrefix={namePrefix} />
        <DecimalField name={`${namePrefix}rate`} label="Rate" format="percent" isRequired />
      </Columns>
    )}
  </RepeatedFields>
);

const ShareFields = () => (
  <Columns>
    <TermField name="employee_rate" label="Employee share" />
    <TermField name="employer_rate" label="Employer share" />
  </Columns>
);

const PfFields = () => (
  <>
    <TermField name="wage_ceiling" label="Wage ceiling" format="money" />
    <ShareFields />
    <Columns>
      <TermField name="pension_rate" label="Pension (EPS)" />
      <TermField name="pension_end_age" label="Until age" format="integer" validate={validateAge} />
    </Columns>
    <Columns>
      <TermField name="edli_rate" label="EDLI" />
      <TermField name="administration_rate" label="Admin charges" />
    </Columns>
  </>
);

const EsiFields = () => (
  <>
    <TermField name="wage_limit" label="Wage limit" format="money" />
    <ShareFields />
  </>
);

const PtFields = () => {
  const specialMonth = useWatch({name: 'terms.special_month'});
  const monthOption = MONTH_OPTIONS.find(option => option.value === specialMonth);
  return (
    <>
      <SwitchField name="terms.is_half_yearly" label="Slabs are for a half-year" />
      <SelectField
        name="terms.special_month"
        label="Month with a different amount"
        placeholder="None"
        options={MONTH_OPTIONS}
      />
      <TermField
        name="women_exempt_up_to"
        label="Women exempt up to"
        format="money"
        isRequired={false}
      />
      <TermField
        name="exempt_age"
        label="Exempt from age"
        format="integer"
        validate={validateAge}
        isRequired={false}
      />
      <RepeatedFields
        name="terms.slabs"
        entryLabel="Slab"
        addLabel="Add a slab"
        newEntry={{above: '', amount: '', special_month_amount: ''}}>
        {namePrefix => (
          <>
            <Columns>
              <SlabStartField listName="slabs" namePrefix={namePrefix} />
              <DecimalField name={`${namePrefix}amount`} label="Tax" format="money" isRequired />
            </Columns>
            {monthOption && (
              <DecimalField
                name={`${namePrefix}special_month_amount`}
                label={`Tax in ${monthOption.label}, if different`}
                format="money"
              />
            )}
          </>
        )}
      </RepeatedFields>
    </>
  );
};

const IncomeTaxFields = () => (
  <>
    <Columns>
      <TermField name="standard_deduction" label="Standard deduction" format="money" />
      <TermField name="cess_rate" label="Cess" />
    </Columns>
    <Columns>
      <TermField name="max_rebate" label="Rebate of up to" format="money" />
      <TermField name="rebate_income_limit" label="On income up to" format="money" />
    </Columns>
    <RateSlabFields listName="slabs" entryLabel="Slab" />
    <RateSlabFields listName="surcharge_slabs" entryLabel="Surcharge" />
  </>
);

const WorkingTimeFields = () => (
  <>
    <TermField
      name="days_per_month"
      label="Working days a month"
      format="integer"
      validate={createRangeValidator(31)}
    />
    <TermField
      name="hours_per_day"
      label="Hours a day"
      format="quantity"
      hint="The hourly rate is the full monthly pay, divided by these days and hours."
      validate={createRangeValidator(24)}
    />
  </>
);

/** The component that edits a form's `terms`, by kind of rate. */
export const TERM_FIELDS = {
  pf: PfFields,
  esi: EsiFields,
  pt: PtFields,
  income_tax: IncomeTaxFields,
  working_time: WorkingTimeFields,
};
