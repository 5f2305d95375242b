import {useWatch} from 'react-hook-form';
import {useSelector, useStore} from 'react-redux';
import Card from '../../../../components/Card';
import Columns from '../../../../components/Columns';
import ChoiceField from '../../../../components/forms/ChoiceField';
import CollapsibleSection from '../../../../components/forms/CollapsibleSection';
import DateField from '../../../../components/forms/DateField';
import DecimalField from '../../../../components/forms/DecimalField';
import FormScreen from '../../../../components/forms/FormScreen';
import SelectField from '../../../../components/forms/SelectField';
import SwitchField from '../../../../components/forms/SwitchField';
import TextField from '../../../../components/forms/TextField';
import MoneyAccountField from '../../../../components/pickers/MoneyAccountField';
import PartyField from '../../../../components/pickers/PartyField';
import {useGstinConfirmation} from '../../../../hooks/useGstinConfirmation';
import {createExpense} from '../../../../redux/operations/expenses';
import {selectBranch} from '../../../../redux/selectors/company';
import {selectParty} from '../../../../redux/selectors/parties';
import {selectTdsSectionOptions} from '../../../../redux/selectors/tdsRates';
import {EXPENSE_ENTRY_GROUPS} from '../../../../utils/accounts';
import {calculateExpense} from '../../../../utils/expenses';
import {GST_RATE_OPTIONS} from '../../../../utils/gstCodes';
import {findGstinError} from '../../../../utils/gstin';
import {MAX_LENGTHS, validateHsn} from '../../../../utils/validation';
import AccountField from '../AccountField';
import BranchAndNoteFields from '../vouchers/BranchAndNoteFields';
import PostingDateField from '../vouchers/PostingDateField';
import {useVoucherForm} from '../vouchers/useVoucherForm';
import ExpenseAmountsCard from './ExpenseAmountsCard';
import {buildExpenseValues, findSupplierError, hasGst, toExpenseBody} from './expenseFormValues';

const PAID_OPTIONS = [
  {value: true, label: 'Paid now'},
  {value: false, label: 'Pay later'},
];

const GstFields = ({values, party}) => {
  const branch = useSelector(state => selectBranch(state, values.branch_id));
  const body = toExpenseBody(values);

  return (
    <>
      {!party && (
        <TextField
          name="supplier_gstin"
          label="Supplier's GSTIN"
          autoCapitalize="characters"
          autoCorrect={false}
          validate={text => findGstinError(text)}
        />
      )}
      <Card>
        {!values.is_reverse_charge && (
          <SwitchField name="is_tax_inclusive" label="Amount includes GST" />
        )}
        <SwitchField
          name="has_input_credit"
          label="Claim GST credit"
          hint="Off for food, cars and personal use"
        />
        <SwitchField
          name="is_reverse_charge"
          label="Reverse charge"
          hint="You pay the GST, as on road freight"
        />
      </Card>
      <ExpenseAmountsCard expense={{...body, ...calculateExpense(body, branch, party)}} />
    </>
  );
};

const ExpenseFormScreen = () => {
  const store = useStore();
  const confirmGstin = useGstinConfirmation();
  const tdsOptions = useSelector(selectTdsSectionOptions);

  const buildOperation = async (values, voucherBody) => {
    const body = {...voucherBody, ...toExpenseBody(values)};
    return (await confirmGstin(body.supplier_gstin ?? ''))
      ? createExpense(store.getState(), body)
      : undefined;
  };

  const editor = useVoucherForm({
    refType: 'expense',
    getDefaultValues: buildExpenseValues,
    buildOperation,
    successMessage: 'Expense saved',
  });
  const values = useWatch({control: editor.form.control});
  const party = useSelector(state => selectParty(state, values.party_id));

  return (
    <FormScreen title="New expense" editor={editor} saveLabel="Save expense">
      <AccountField
        name="account"
        label="Spent on"
        isAllowed={account => EXPENSE_ENTRY_GROUPS.includes(account.group)}
      />
      <Columns>
        <DecimalField name="amount" label="Amount" format="money" isPositive isRequired />
        <PostingDateField />
      </Columns>
      <ChoiceField name="is_paid" label="Payment" options={PAID_OPTIONS} isLabelHidden />
      {values.is_paid && <MoneyAccountField name="payment_account" label="Paid from" />}
      <PartyField
        name="party_id"
        type="supplier"
        hint={values.is_paid && !party ? 'Optional, unless you deduct TDS.' : undefined}
        isRequired={!values.is_paid}
        onChange={supplier => editor.form.setValue('tds_section', supplier?.tds_section ?? '')}
      />
      {party && (
        <SelectField
          name="tds_section"
          label="TDS"
          hint={
            values.tds_section
              ? 'Worked out when the expense syncs, and taken off what you pay.'
              : undefined
          }
          options={[{value: '', label: 'No TDS'}, ...tdsOptions]}
        />
      )}
      <SelectField
        name="gst_rate"
        label="GST rate"
        options={GST_RATE_OPTIONS}
        validate={(_, formValues) => findSupplierError(formValues, party)}
      />
      {hasGst(values) && <GstFields values={values} party={party} />}
      <Columns>
        <TextField name="supplier_bill_number" label="Bill number" maxLength={MAX_LENGTHS.code} />
        <DateField name="supplier_bill_date" label="Bill date" placeholder="Same day" />
      </Columns>
      <CollapsibleSection summary="Payee, reference, branch and note">
        {!party && <TextField name="supplier_name" label="Paid to" autoCapitalize="words" />}
        {hasGst(values) && (
          <TextField name="hsn" label="HSN or SAC" inputMode="numeric" validate={validateHsn} />
        )}
        <TextField name="reference" label="Cheque or UTR number" />
        <BranchAndNoteFields />
      </CollapsibleSection>
    </FormScreen>
  );
};

export default ExpenseFormScreen;
