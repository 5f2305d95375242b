import CustomFields from '../../../components/forms/CustomFields';
import FormScreen from '../../../components/forms/FormScreen';
import {requireRecord} from '../../../components/requireRecord';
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

export default requireRecord(JobCardFormScreen, {
  title: 'Edit job card',
  idParam: 'jobCardId',
  selectRecord: selectJobCard,
});
