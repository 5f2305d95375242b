import {useSelector} from 'react-redux';
import DecimalField from '../../../components/forms/DecimalField';
import FormScreen from '../../../components/forms/FormScreen';
import RemoveRecordButton from '../../../components/forms/RemoveRecordButton';
import TextField from '../../../components/forms/TextField';
import HistoryLink from '../../../components/records/HistoryLink';
import {requireRecord} from '../../../components/requireRecord';
import {useRecordForm} from '../../../hooks/useRecordForm';
import {
  createProcessRate,
  deleteProcessRate,
  updateProcessRate,
} from '../../../redux/operations/jobWorkSettings';
import {selectPartyProcessRates, selectProcessRate} from '../../../redux/selectors/jobCards';
import {selectParty} from '../../../redux/selectors/parties';
import {findDuplicateRecord} from '../../../utils/collections';
import {toFieldText, toRequestDecimal} from '../../../utils/decimal';

const ProcessRateFormScreen = ({route}) => {
  const {partyId, rateId} = route.params;
  const party = useSelector(state => selectParty(state, partyId));
  const rate = useSelector(state => selectProcessRate(state, rateId));
  const rates = useSelector(state => selectPartyProcessRates(state, partyId));
  const editor = useRecordForm({
    record: rate,
    toFormValues: record => ({process: record?.process ?? '', rate: toFieldText(record?.rate)}),
    toBody: values => ({
      party_id: partyId,
      process: values.process.trim(),
      rate: toRequestDecimal(values.rate),
    }),
    buildCreate: createProcessRate,
    buildUpdate: updateProcessRate,
    successMessage: 'Rate saved',
  });

  const validateProcess = (process, {id}) =>
    findDuplicateRecord(rates, {id, process}, 'process')
      ? 'This process already has a rate.'
      : undefined;

  const removeButton = rate && (
    <RemoveRecordButton
      label="Remove rate"
      title={`Remove the rate for ${rate.process}?`}
      message="Existing job cards keep their rates."
      editor={editor}
      buildOperation={() => deleteProcessRate(rate)}
    />
  );

  return (
    <FormScreen
      title="Job work rate"
      subtitle={party?.name}
      actions={removeButton}
      editor={editor}
      saveLabel="Save rate">
      <TextField name="process" label="Process" validate={validateProcess} isRequired />
      <DecimalField
        name="rate"
        label="Rate per unit"
        format="rate"
        hint="Before GST. It applies to new job cards."
        isRequired
      />
      {rate && <HistoryLink record={rate} />}
    </FormScreen>
  );
};

export default requireRecord(ProcessRateFormScreen, {
  title: 'Job work rate',
  idParam: 'rateId',
  selectRecord: selectProcessRate,
});
