import {useSelector} from 'react-redux';
import Notice from '../../../../components/Notice';
import DateField from '../../../../components/forms/DateField';
import FormScreen from '../../../../components/forms/FormScreen';
import RemoveRecordButton from '../../../../components/forms/RemoveRecordButton';
import SearchSelectField from '../../../../components/forms/SearchSelectField';
import HistoryLink from '../../../../components/records/HistoryLink';
import {requireRecord} from '../../../../components/requireRecord';
import {useRecordForm} from '../../../../hooks/useRecordForm';
import {
  createPayrollRate,
  deletePayrollRate,
  updatePayrollRate,
} from '../../../../redux/operations/payroll';
import {selectPayrollRate, selectPayrollRates} from '../../../../redux/selectors/payroll';
import {toFieldText, toRequestDecimal} from '../../../../utils/decimal';
import {STATE_NAMES, STATE_OPTIONS} from '../../../../utils/gstCodes';
import {TERM_FIELDS} from './rateFields';
import {RATE_KINDS, convertNumbers} from './rateKinds';

const toBody = values => ({...values, terms: convertNumbers(values.terms, toRequestDecimal)});

const PayrollRateFormScreen = ({navigation, route}) => {
  const {kind, rateId} = route.params;
  const rate = useSelector(state => selectPayrollRate(state, rateId));
  const rates = useSelector(selectPayrollRates).filter(other => other.kind === kind);
  const hasState = kind === 'pt';
  const TermFields = TERM_FIELDS[kind];

  // A new rate starts from the latest one, unless that could be another state's.
  const toFormValues = (source = hasState ? undefined : rates[0]) => ({
    state_code: source?.state_code ?? '',
    effective_from: rate?.effective_from ?? '',
    terms: source
      ? convertNumbers(source.terms, toFieldText)
      : {kind, ...RATE_KINDS[kind].blankTerms},
  });

  const editor = useRecordForm({
    record: rate,
    toFormValues,
    toBody,
    buildCreate: createPayrollRate,
    buildUpdate: updatePayrollRate,
    successMessage: 'Rate saved',
  });

  const validateDate = (date, {id, state_code}) =>
    rates.some(
      other => other.id !== id && other.state_code === state_code && other.effective_from === date,
    )
      ? 'There is already a rate from this date.'
      : undefined;

  const handleRevise = () =>
    navigation.replace('PayrollRateForm', {
      kind,
      initialValues: {...toFormValues(rate), effective_from: ''},
    });

  const removeButton = rate && (
    <RemoveRecordButton
      label="Remove rate"
      title="Remove this rate?"
      message="Finalised payslips do not change."
      editor={editor}
      buildOperation={() => deletePayrollRate(rate)}
    />
  );

  return (
    <FormScreen
      title={RATE_KINDS[kind].title}
      subtitle={rate ? STATE_NAMES[rate.state_code] : 'New rate'}
      actions={removeButton}
      editor={editor}
      saveLabel="Save rate">
      {rate && (
        <Notice
          tone="info"
          icon="calendar-plus"
          message="Has the law changed? Add a new rate from its date, so that earlier months keep this one."
          onPress={handleRevise}
        />
      )}
      {hasState && !rate && (
        <SearchSelectField name="state_code" label="State" options={STATE_OPTIONS} isRequired />
      )}
      <DateField name="effective_from" label="In force from" validate={validateDate} isRequired />
      <TermFields />
      {rate && <HistoryLink record={rate} />}
    </FormScreen>
  );
};

export default requireRecord(PayrollRateFormScreen, {
  title: 'Payroll rate',
  idParam: 'rateId',
  selectRecord: selectPayrollRate,
});
