import {useSelector} from 'react-redux';
import Columns from '../../../components/Columns';
import ChoiceField from '../../../components/forms/ChoiceField';
import DateField from '../../../components/forms/DateField';
import DecimalField from '../../../components/forms/DecimalField';
import FormScreen from '../../../components/forms/FormScreen';
import TextField from '../../../components/forms/TextField';
import StoreField from '../../../components/pickers/StoreField';
import {requireRecord} from '../../../components/requireRecord';
import {usePermission} from '../../../hooks/usePermission';
import {useRecordForm} from '../../../hooks/useRecordForm';
import {createMachine, updateMachine} from '../../../redux/operations/maintenance';
import {selectDefaultStore, selectLocationsById} from '../../../redux/selectors/company';
import {selectMachine} from '../../../redux/selectors/machines';
import {WEEKDAY_OPTIONS} from '../../../utils/dates';
import {parseDecimal, toFieldText, toRequestDecimal} from '../../../utils/decimal';

const NEW_MACHINE = {
  name: '',
  start_time: '09:00',
  working_hours: '8',
  working_weekdays: [1, 2, 3, 4, 5, 6],
};

const toFormValues = machine => ({
  name: machine.name,
  location_id: machine.location_id,
  start_time: machine.start_time.slice(0, 'HH:mm'.length),
  working_hours: toFieldText(machine.working_hours),
  working_weekdays: machine.working_weekdays,
  hourly_rate: toFieldText(machine.hourly_rate),
});

const toBody = values => ({
  ...values,
  name: values.name.trim(),
  working_hours: toRequestDecimal(values.working_hours),
  working_weekdays: [...values.working_weekdays].sort(),
  hourly_rate: toRequestDecimal(values.hourly_rate) ?? '0',
});

const validateHours = text => {
  const hours = parseDecimal(text);
  return hours.lt(1) || hours.gt(24) ? 'Enter 1 to 24 hours.' : undefined;
};

const MachineFormScreen = ({navigation, route}) => {
  const machineId = route.params?.machineId;
  const machine = useSelector(state => selectMachine(state, machineId));
  const defaultStore = useSelector(selectDefaultStore);
  const locationsById = useSelector(selectLocationsById);
  const canViewCost = usePermission('stock.view_cost');
  const editor = useRecordForm({
    record: machine,
    toFormValues: record => toFormValues(record ?? {...NEW_MACHINE, location_id: defaultStore?.id}),
    toBody,
    buildCreate: body => createMachine(body, locationsById.get(body.location_id)),
    buildUpdate: updateMachine,
    successMessage: 'Machine saved',
    onCreated: id => navigation.replace('MachineDetail', {machineId: id}),
  });

  return (
    <FormScreen
      title={machine ? 'Edit machine' : 'New machine'}
      editor={editor}
      saveLabel="Save machine">
      <TextField name="name" label="Name" placeholder="CNC lathe 1" isRequired />
      <StoreField name="location_id" branchId={machine?.branch_id} />
      <Columns>
        <DateField name="start_time" label="Starts at" mode="time" isRequired />
        <DecimalField
          name="working_hours"
          label="Hours a day"
          format="quantity"
          validate={validateHours}
          isRequired
        />
      </Columns>
      <ChoiceField
        name="working_weekdays"
        label="Working days"
        options={WEEKDAY_OPTIONS}
        isRequired
      />
      {canViewCost && (
        <DecimalField
          name="hourly_rate"
          label="Cost per hour"
          format="rate"
          hint="Used to cost the time that work orders spend on it."
        />
      )}
    </FormScreen>
  );
};

export default requireRecord(MachineFormScreen, {
  title: 'Edit machine',
  idParam: 'machineId',
  selectRecord: selectMachine,
});
