import {useWatch} from 'react-hook-form';
import Columns from '../../../components/Columns';
import DetailLine from '../../../components/DetailLine';
import DateField from '../../../components/forms/DateField';
import FormScreen from '../../../components/forms/FormScreen';
import SwitchField from '../../../components/forms/SwitchField';
import TextField from '../../../components/forms/TextField';
import {useOperationForm} from '../../../hooks/useOperationForm';
import {buildDocumentRecord} from '../../../redux/operations/documentRecord';
import {buildJobBillDocument, createJobBill} from '../../../redux/operations/jobCards';
import {
  selectIsBillable,
  selectJobCard,
  selectPartyJobCards,
  selectUnbilledQty,
} from '../../../redux/selectors/jobCards';
import {showErrorToast} from '../../../services/toasts';
import {getCurrentTimestamp} from '../../../utils/clock';
import {getBusinessDate} from '../../../utils/dates';
import {toFieldText, toRequestDecimal} from '../../../utils/decimal';
import {hasAmounts} from '../../../utils/documents';
import {generateId} from '../../../utils/ids';
import {isOutward} from '../../../utils/jobCards';
import {formatMoney} from '../../../utils/numberFormat';
import {MAX_LENGTHS} from '../../../utils/validation';
import PostingDateField from '../accounts/vouchers/PostingDateField';
import TotalsCard from '../documents/TotalsCard';
import JobBillLineFields, {exceedsAgreedRate} from './JobBillLineFields';
import JobCardLoader from './JobCardLoader';

/** Offers every unbilled card that can share a document with `card`. */
const buildFormValues = (state, card) => ({
  id: generateId(),
  date: getBusinessDate(),
  supplier_bill_number: '',
  supplier_bill_date: '',
  is_higher_rate_accepted: false,
  lines: selectPartyJobCards(state, card.party_id)
    .filter(other => other.direction === card.direction && other.branch_id === card.branch_id)
    .filter(other => selectIsBillable(state, other))
    .map(other => ({
      id: generateId(),
      job_card_id: other.id,
      isIncluded: other.id === card.id,
      qty: selectUnbilledQty(state, other),
      rate: toFieldText(other.rate_per_unit),
      gst_rate: toFieldText(other.gst_rate),
    })),
});

const toRequestBody = values => ({
  ...values,
  supplier_bill_number: values.supplier_bill_number.trim(),
  supplier_bill_date: values.supplier_bill_date || null,
  lines: values.lines
    .filter(line => line.isIncluded)
    .map(({id, job_card_id, qty, rate, gst_rate}) => ({
      id,
      job_card_id,
      qty: toRequestDecimal(qty) ?? '0',
      rate: toRequestDecimal(rate),
      gst_rate,
    })),
});

const BillSummary = ({state}) => {
  const body = toRequestBody(useWatch());
  if (body.lines.length === 0) {
    return null;
  }
  const document = buildDocumentRecord(state, buildJobBillDocument(state, body));
  const hasHigherRate = body.lines.some(line =>
    exceedsAgreedRate(selectJobCard(state, line.job_card_id), line.rate),
  );
  return (
    <>
      {hasHigherRate && (
        <SwitchField
          name="is_higher_rate_accepted"
          label="Accept the higher rate"
          hint="The extra is booked as a price difference"
        />
      )}
      {hasAmounts(document) && (
        <TotalsCard document={document}>
          <DetailLine label="Total" value={formatMoney(document.total)} isTotal />
        </TotalsCard>
      )}
    </>
  );
};

const JobBillForm = ({navigation, card, state}) => {
  const noun = isOutward(card) ? 'bill' : 'invoice';
  const editor = useOperationForm({
    getDefaultValues: () => buildFormValues(state, card),
    buildOperation: values => {
      const body = {...toRequestBody(values), at: getCurrentTimestamp()};
      return body.lines.length > 0
        ? createJobBill(state, body)
        : showErrorToast('Choose at least one job card.');
    },
    successMessage: `Job work ${noun} saved`,
    onSaved: ({id}) => navigation.replace('DocumentDetail', {documentId: id}),
  });

  const renderLine = ({id, job_card_id}, index) => {
    const lineCard = selectJobCard(state, job_card_id);
    const unbilledQty = selectUnbilledQty(state, lineCard);
    return (
      <JobBillLineFields
        key={id}
        card={lineCard}
        path={`lines.${index}`}
        unbilledQty={unbilledQty}
      />
    );
  };

  return (
    <FormScreen
      title={`Job work ${noun}`}
      subtitle={card.party_name}
      editor={editor}
      saveLabel={`Submit ${noun}`}>
      {isOutward(card) && (
        <Columns>
          <TextField
            name="supplier_bill_number"
            label="Their bill number"
            autoCapitalize="characters"
            maxLength={MAX_LENGTHS.code}
            isRequired
          />
          <DateField name="supplier_bill_date" label="Their bill date" />
        </Columns>
      )}
      <PostingDateField />
      {editor.form.getValues('lines').map(renderLine)}
      <BillSummary state={state} />
    </FormScreen>
  );
};

const JobBillScreen = ({navigation, route}) => (
  <JobCardLoader route={route}>
    {(card, state) => <JobBillForm navigation={navigation} card={card} state={state} />}
  </JobCardLoader>
);

export default JobBillScreen;
