import {useDispatch, useSelector} from 'react-redux';
import Columns from '../../../../components/Columns';
import DecimalField from '../../../../components/forms/DecimalField';
import FormScreen from '../../../../components/forms/FormScreen';
import TextField from '../../../../components/forms/TextField';
import {useRequestForm} from '../../../../hooks/useRequestForm';
import {useUnsavedChangesGuard} from '../../../../hooks/useUnsavedChangesGuard';
import {selectPayslipAdjustment} from '../../../../redux/selectors/payroll';
import {adjustPayslip} from '../../../../redux/thunks/payroll';
import {showSuccessToast} from '../../../../services/toasts';
import {toFieldText, toRequestDecimal} from '../../../../utils/decimal';
import {formatMoney} from '../../../../utils/numberFormat';
import {formatPayMonth} from '../../../../utils/payroll';
import {joinDetails} from '../../../../utils/text';
import {withPayslip} from '../withRecord';

const toFormValues = (adjustment = {}) => ({
  extra_pay: toFieldText(adjustment.extra_pay),
  extra_pay_name: adjustment.extra_pay_name ?? 'Incentive',
  tds: toFieldText(adjustment.tds),
  advance_recovery: toFieldText(adjustment.advance_recovery),
});

const toBody = values => ({
  extra_pay: toRequestDecimal(values.extra_pay) ?? '0',
  extra_pay_name: values.extra_pay_name,
  tds: toRequestDecimal(values.tds),
  advance_recovery: toRequestDecimal(values.advance_recovery),
});

const PayslipAdjustmentScreen = ({navigation, payslip}) => {
  const dispatch = useDispatch();
  const adjustment = useSelector(state => selectPayslipAdjustment(state, payslip.id));
  const {form, handleSubmit} = useRequestForm({
    defaultValues: toFormValues(adjustment),
    onSubmit: async values => {
      await dispatch(adjustPayslip(payslip, toBody(values)));
      markSaved();
      showSuccessToast('Payslip recalculated');
      navigation.goBack();
    },
  });
  const markSaved = useUnsavedChangesGuard(form.formState.isDirty);

  return (
    <FormScreen
      title="Adjust payslip"
      subtitle={joinDetails(payslip.employee_name, formatPayMonth(payslip.month))}
      editor={{form, handleSave: handleSubmit}}
      saveLabel="Save and recalculate">
      <Columns>
        <DecimalField name="extra_pay" label="Extra pay" format="money" />
        <TextField name="extra_pay_name" label="Shown as" isRequired />
      </Columns>
      <DecimalField
        name="tds"
        label="TDS this month"
        format="money"
        hint={`Now ${formatMoney(payslip.tds)}. Leave it empty to have it worked out.`}
      />
      <DecimalField
        name="advance_recovery"
        label="Advance to recover"
        format="money"
        hint={`Now ${formatMoney(payslip.advance_recovery)}. Leave it empty for the usual instalment.`}
      />
    </FormScreen>
  );
};

export default withPayslip(PayslipAdjustmentScreen);
