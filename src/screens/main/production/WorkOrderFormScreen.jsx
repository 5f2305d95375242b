import {useSelector, useStore} from 'react-redux';
import CustomFields from '../../../components/forms/CustomFields';
import FormScreen from '../../../components/forms/FormScreen';
import {requireRecord} from '../../../components/requireRecord';
import {useRecordForm} from '../../../hooks/useRecordForm';
import {createWorkOrder, updateWorkOrder} from '../../../redux/operations/workOrders';
import {selectDefaultStore} from '../../../redux/selectors/company';
import {selectWorkOrder} from '../../../redux/selectors/workOrders';
import {describeOrder} from '../../../utils/workOrders';
import WorkOrderFields from './WorkOrderFields';
import {toWorkOrderBody, toWorkOrderFormValues} from './workOrderFormValues';

const WorkOrderFormScreen = ({navigation, route}) => {
  const workOrderId = route.params?.workOrderId;
  const store = useStore();
  const order = useSelector(state => selectWorkOrder(state, workOrderId));
  const defaultStore = useSelector(selectDefaultStore);
  const editor = useRecordForm({
    record: order,
    customFieldEntity: 'work_orders',
    toFormValues: record => toWorkOrderFormValues(record, defaultStore?.id ?? ''),
    toBody: toWorkOrderBody,
    buildCreate: body => createWorkOrder(store.getState(), body),
    buildUpdate: (record, body) => updateWorkOrder(store.getState(), record, body),
    successMessage: 'Work order saved',
    onCreated: id => navigation.replace('WorkOrderDetail', {workOrderId: id}),
  });

  return (
    <FormScreen
      title={order ? 'Edit work order' : 'New work order'}
      subtitle={order && describeOrder(order)}
      editor={editor}
      saveLabel="Save work order">
      <WorkOrderFields order={order} />
      <CustomFields entity="work_orders" />
    </FormScreen>
  );
};

export default requireRecord(WorkOrderFormScreen, {
  title: 'Edit work order',
  idParam: 'workOrderId',
  selectRecord: selectWorkOrder,
});
