import {useSelector} from 'react-redux';
import Columns from '../../../components/Columns';
import Notice from '../../../components/Notice';
import ChoiceField from '../../../components/forms/ChoiceField';
import DateField from '../../../components/forms/DateField';
import DecimalField from '../../../components/forms/DecimalField';
import FormScreen from '../../../components/forms/FormScreen';
import RemoveRecordButton from '../../../components/forms/RemoveRecordButton';
import SwitchField from '../../../components/forms/SwitchField';
import TextField from '../../../components/forms/TextField';
import HistoryLink from '../../../components/records/HistoryLink';
import {requireRecord} from '../../../components/requireRecord';
import {useRecordForm} from '../../../hooks/useRecordForm';
import {createTdsRate, deleteTdsRate, updateTdsRate} from '../../../redux/operations/tdsRates';
import {selectTdsRate, selectTdsRates} from '../../../redux/selectors/tdsRates';
import {toOptions} from '../../../utils/collections';
import {toFieldText, toRequestDecimal} from '../../../utils/decimal';
import {isSameRateSeries} from '../../../utils/tdsRates';
import {MAX_LENGTHS} from '../../../utils/validation';

const PERIOD_OPTIONS = toOptions({year: 'Financial year', month: 'Month'});

const toFormValues = (rate = {}) => ({
  section: rate.section ?? '',
  is_for_individuals: rate.is_for_individuals ?? false,
  description: rate.description ?? '',
  effective_from: rate.effective_from ?? '',
  rate: toFieldText(rate.rate),
  no_pan_rate: toFieldText(rate.no_pan_rate),
  bill_threshold: toFieldText(rate.bill_threshold),
  period_threshold: toFieldText(rate.period_threshold),
  threshold_period: rate.threshold_period ?? 'year',
  is_excess_only: rate.is_excess_only ?? false,
  current_section: rate.current_section ?? '',
  payment_code: rate.payment_code ?? '',
});

const toBody = values => ({
  ...values,
  section: values.section.trim(),
  rate: toRequestDecimal(values.rate),
  no_pan_rate: toRequestDecimal(values.no_pan_rate),
  bill_threshold: toRequestDecimal(values.bill_threshold),
  period_threshold: toRequestDecimal(values.period_threshold),
});

const TdsRateFormScreen = ({navigation, route}) => {
  const rateId = route.params?.rateId;
  const rate = useSelector(state => selectTdsRate(state, rateId));
  const rates = useSelector(selectTdsRates);
  const editor = useRecordForm({
    record: rate,
    toFormValues,
    toBody,
    buildCreate: createTdsRate,
    buildUpdate: updateTdsRate,
    successMessage: 'TDS rate saved',
  });

  const validateDate = (date, values) =>
    rates.some(
      other =>
        other.id !== values.id && other.effective_from === date && isSameRateSeries(other, values),
    )
      ? 'This section already has a rate from this date.'
      : undefined;

  const handleRevise = () =>
    navigation.replace('TdsRateForm', {initialValues: {...toFormValues(rate), effective_from: ''}});

  const removeButton = rate && (
    <RemoveRecordButton
      label="Remove rate"
      title={`Remove this ${rate.section} rate?`}
      message="TDS already deducted does not change."
      editor={editor}
      buildOperation={() => deleteTdsRate(rate)}
    />
  );

  return (
    <FormScreen
      title={rate ? `Section ${rate.section}` : 'New TDS rate'}
      subtitle={rate?.is_for_individuals ? 'For individuals and HUFs' : undefined}
      actions={removeButton}
      editor={editor}
      saveLabel="Save rate">
      {rate ? (
        <Notice
          tone="info"
          icon="calendar-plus"
          message="Has the law changed? Add a new rate from its date, so that earlier bills keep this one."
          onPress={handleRevise}
        />
      ) : (
        <>
          <TextField
            name="section"
            label="Section"
            placeholder="194C"
            maxLength={MAX_LENGTHS.code}
            isRequired
          />
          <SwitchField
            name="is_for_individuals"
            label="Only for individuals and HUFs"
            hint="The party's PAN shows which they are"
          />
        </>
      )}
      <TextField name="description" label="Nature of payment" />
      <DateField name="effective_from" label="In force from" validate={validateDate} isRequired />
      <Columns>
        <DecimalField name="rate" label="Rate" format="percent" isRequired />
        <DecimalField name="no_pan_rate" label="Without PAN" format="percent" isRequired />
      </Columns>
      <Columns>
        <DecimalField name="bill_threshold" label="Limit for one bill" format="money" />
        <DecimalField name="period_threshold" label="Limit for the period" format="money" />
      </Columns>
      <ChoiceField name="threshold_period" label="Period" options={PERIOD_OPTIONS} />
      <SwitchField name="is_excess_only" label="Tax only the part above the limit" />
      <Columns>
        <TextField name="current_section" label="Current section" maxLength={MAX_LENGTHS.code} />
        <TextField name="payment_code" label="Payment code" maxLength={MAX_LENGTHS.code} />
      </Columns>
      {rate && <HistoryLink record={rate} />}
    </FormScreen>
  );
};

export default requireRecord(TdsRateFormScreen, {
  title: 'TDS rate',
  idParam: 'rateId',
  selectRecord: selectTdsRate,
});
