import FormScreen from '../../../components/forms/FormScreen';
import {useRecordForm} from '../../../hooks/useRecordForm';
import {updateChallanReferences} from '../../../redux/operations/jobCards';
import {formatJobNumber} from '../../../utils/jobCards';
import EwayBillFields, {toEwayBillBody, toEwayBillValues} from '../documents/editor/EwayBillFields';
import ChallanLoader from './ChallanLoader';

const toFormValues = ({transport, vehicle_number, ...challan}) =>
  toEwayBillValues({...challan, transport: {...transport, vehicle_number}});

const ReferencesForm = ({card, challan}) => {
  const editor = useRecordForm({
    record: challan,
    toFormValues,
    toBody: toEwayBillBody,
    buildUpdate: (record, body) => updateChallanReferences(card, record, body),
    successMessage: 'References saved',
  });

  return (
    <FormScreen
      editor={editor}
      title="Transport and references"
      subtitle={formatJobNumber(challan)}>
      <EwayBillFields />
    </FormScreen>
  );
};

const ChallanReferencesScreen = ({route}) => (
  <ChallanLoader route={route}>
    {(card, challan) => <ReferencesForm card={card} challan={challan} />}
  </ChallanLoader>
);

export default ChallanReferencesScreen;
