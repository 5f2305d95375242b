import MissingRecordScreen from '../../../components/MissingRecordScreen';
import CustomFields from '../../../components/forms/CustomFields';
import FormScreen from '../../../components/forms/FormScreen';
import {usePermission} from '../../../hooks/usePermission';
import {useRecordForm} from '../../../hooks/useRecordForm';
import {useStoreState} from '../../../hooks/useStoreState';
import {createJobCard, updateJobCard} from '../../../redux/operations/jobCards';
import {selectDefaultStore} from '../../../redux/selectors/company';
import {selectJobCard} from '../../../redux/selectors/jobCards';
import {selectWorkOrder} from '../../../redux/selectors/workOrders';
import {describeOrder} from '../../../utils/workOrders';
import JobCardFields from './JobCardFields';
import {toJobCardBody, toJobCardFormValues} from './jobCardFormValues';

const JobCardFormScreen = ({navigation, route}) => {
  const {jobCardId, initialValues, editedOperationId} = route.params ?? {};
  const state = useStoreState(editedOperationId);
  const card = selectJobCard(state, jobCardId);
  const order = selectWorkOrder(state, initialValues?.work_order_id);
  const canViewCost = usePermission('stock.view_cost');
  const editor = useRecordForm({
    record: card,
    customFieldEntity: 'job_cards',
    toFormValues: record => toJobCardFormValues(record, selectDefaultStore(state)?.id ?? ''),
    toBody: values => toJobCardBody(values, canViewCost),
    buildCreate: body => createJobCard(state, body),
    buildUpdate: updateJobCard,
    successMessage: 'Job card saved',
    onCreated: id => navigation.replace('JobCardDetail', {jobCardId: id}),
  });

  if (jobCardId && !card) {
    return <MissingRecordScreen title="Edit job card" recordId={jobCardId} />;
  }
  return (
    <FormScreen
      title={card ? 'Edit job card' : 'New job card'}
      subtitle={order ? describeOrder(order) : card?.party_name}
      editor={editor}
      saveLabel="Save job card">
      <JobCardFields card={card} order={order} />
      <CustomFields entity="job_cards" />
    </FormScreen>
  );
};

export default JobCardFormScreen;
