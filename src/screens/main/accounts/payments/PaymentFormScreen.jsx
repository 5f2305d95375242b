import {useFormContext, useWatch} from 'react-hook-form';
import {shallowEqual, useSelector, useStore} from 'react-redux';
import Columns from '../../../../components/Columns';
import Notice from '../../../../components/Notice';
import ChoiceField from '../../../../components/forms/ChoiceField';
import CollapsibleSection from '../../../../components/forms/CollapsibleSection';
import DecimalField from '../../../../components/forms/DecimalField';
import FormScreen from '../../../../components/forms/FormScreen';
import SelectField from '../../../../components/forms/SelectField';
import TextField from '../../../../components/forms/TextField';
import MoneyAccountField from '../../../../components/pickers/MoneyAccountField';
import PartyField from '../../../../components/pickers/PartyField';
import {requireRecord} from '../../../../components/requireRecord';
import {selectAccountsByCode} from '../../../../redux/selectors/accounts';
import {selectOpenAmount, selectPartyOpenAmounts} from '../../../../redux/selectors/openAmounts';
import {selectBaseState} from '../../../../redux/selectors/queue';
import {toOptions} from '../../../../utils/collections';
import {sumDecimals, toFieldText} from '../../../../utils/decimal';
import {formatMoney} from '../../../../utils/numberFormat';
import {PAYMENT_DIRECTIONS, PAYMENT_MODE_LABELS, getGrossAmount} from '../../../../utils/payments';
import BranchAndNoteFields from '../vouchers/BranchAndNoteFields';
import PostingDateField from '../vouchers/PostingDateField';
import {useVoucherForm} from '../vouchers/useVoucherForm';
import AllocationFields from './AllocationFields';
import {
  buildPaymentOperation,
  buildPaymentValues,
  findAdvanceTdsSection,
  listPaymentTargets,
  toPaymentAmounts,
} from './paymentFormValues';

const DIRECTION_OPTIONS = toOptions({in: 'Money in', out: 'Money out'});
const MODE_OPTIONS = toOptions(PAYMENT_MODE_LABELS);

const ModeAndAccountFields = ({isReceipt}) => {
  const {getValues, setValue} = useFormContext();
  const accountsByCode = useSelector(selectAccountsByCode);

  const handleModeChange = mode => {
    // The default cash and bank accounts have the same codes as their groups.
    const group = mode === 'cash' ? 'cash' : 'bank';
    if (accountsByCode.get(getValues('account'))?.group !== group) {
      setValue('account', group);
    }
  };

  return (
    <>
      <SelectField
        name="mode"
        label="Mode"
        options={MODE_OPTIONS}
        onChange={handleModeChange}
        isRequired
      />
      <MoneyAccountField name="account" label={isReceipt ? 'Received in' : 'Paid from'} />
    </>
  );
};

const PaymentFormScreen = ({route}) => {
  const store = useStore();
  const getBaseState = state => selectBaseState(state, route.params?.editedOperationId);
  const editor = useVoucherForm({
    refType: 'payment',
    getDefaultValues: () => buildPaymentValues(store.getState(), route.params?.targetId),
    buildOperation: (values, voucherBody) =>
      buildPaymentOperation(getBaseState(store.getState()), values, voucherBody),
    successMessage: 'Payment saved',
  });
  const values = useWatch({control: editor.form.control});
  const openAmounts = useSelector(state =>
    selectPartyOpenAmounts(getBaseState(state), values.party_id),
  );
  const targets = listPaymentTargets(openAmounts, values.direction);
  const outstanding = sumDecimals(targets.map(target => target.outstanding));
  // Advances and notes that are not applied yet lower what has to move.
  const netAmount = sumDecimals(
    openAmounts.map(entry => entry.outstanding.times(entry.sign)),
  ).times(PAYMENT_DIRECTIONS[values.direction].sign);
  const isReceipt = values.direction === 'in';
  const amounts = useSelector(state => toPaymentAmounts(getBaseState(state), values), shallowEqual);
  const advanceTdsSection = useSelector(state =>
    findAdvanceTdsSection(getBaseState(state), values),
  );

  const clearAllocations = () => editor.form.setValue('allocations', []);

  const handleSettleInFull = () =>
    editor.form.setValue('amount', toFieldText(netAmount), {
      shouldDirty: true,
      shouldValidate: true,
    });

  return (
    <FormScreen
      title={isReceipt ? 'Receive payment' : 'Make payment'}
      editor={editor}
      saveLabel="Save payment">
      <ChoiceField
        name="direction"
        label="Direction"
        options={DIRECTION_OPTIONS}
        onChange={clearAllocations}
        isLabelHidden
      />
      <PartyField
        name="party_id"
        type={PAYMENT_DIRECTIONS[values.direction].partyType}
        label={isReceipt ? 'Received from' : 'Paid to'}
        hint={values.party_id ? `${formatMoney(outstanding)} outstanding` : undefined}
        onChange={clearAllocations}
        isRequired
      />
      <Columns>
        <DecimalField name="amount" label="Amount" format="money" isPositive isRequired />
        <PostingDateField />
      </Columns>
      {!values.amount && netAmount.gt(0) && (
        <Notice
          tone="info"
          icon="check-all"
          message={`Settle in full: ${formatMoney(netAmount)}`}
          onPress={handleSettleInFull}
        />
      )}
      {advanceTdsSection && (
        <DecimalField
          name="tds"
          label="TDS on the advance"
          format="money"
          hint={`${advanceTdsSection} applies to advances too. Enter what you held back, on top of the amount paid. Their bill then bears only the rest.`}
        />
      )}
      <ModeAndAccountFields isReceipt={isReceipt} />
      <TextField name="reference" label="Cheque or UTR number" autoCapitalize="characters" />
      <CollapsibleSection
        title="Deductions and note"
        summary={isReceipt ? 'TDS withheld, discount, branch' : 'Discount, branch'}>
        <Columns>
          {isReceipt && <DecimalField name="tds" label="TDS withheld" format="money" />}
          <DecimalField name="discount" label="Discount" format="money" />
        </Columns>
        <BranchAndNoteFields />
      </CollapsibleSection>
      {values.party_id && (
        <AllocationFields
          targets={targets}
          availableAmount={getGrossAmount(amounts)}
          allowsAdvance
        />
      )}
    </FormScreen>
  );
};

export default requireRecord(PaymentFormScreen, {
  title: 'Payment',
  idParam: 'targetId',
  selectRecord: selectOpenAmount,
});
