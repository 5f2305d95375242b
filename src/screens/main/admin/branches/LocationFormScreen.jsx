import {useSelector} from 'react-redux';
import ChoiceField from '../../../../components/forms/ChoiceField';
import FormScreen from '../../../../components/forms/FormScreen';
import TextField from '../../../../components/forms/TextField';
import HistoryLink from '../../../../components/records/HistoryLink';
import {requireRecord} from '../../../../components/requireRecord';
import {useRecordForm} from '../../../../hooks/useRecordForm';
import {createLocation, updateLocation} from '../../../../redux/operations/company';
import {selectBranch, selectLocation} from '../../../../redux/selectors/company';
import {toOptions} from '../../../../utils/collections';
import {STORE_TYPE_LABELS} from '../../../../utils/stock';

const LocationFormScreen = ({route}) => {
  const {branchId, locationId} = route.params;
  const branch = useSelector(state => selectBranch(state, branchId));
  const location = useSelector(state => selectLocation(state, locationId));
  const editor = useRecordForm({
    record: location,
    toFormValues: ({name = '', type = 'warehouse'} = {}) => ({name, type}),
    toBody: ({name, type}) => ({name: name.trim(), type, branch_id: branchId}),
    buildCreate: createLocation,
    buildUpdate: updateLocation,
    successMessage: 'Location saved',
  });

  return (
    <FormScreen
      title={location ? 'Edit location' : 'New location'}
      subtitle={branch?.name}
      editor={editor}
      saveLabel="Save location">
      <TextField
        name="name"
        label="Location name"
        hint="A place where stock is kept and counted."
        isRequired
      />
      <ChoiceField name="type" label="Kind of location" options={toOptions(STORE_TYPE_LABELS)} />
      {location && <HistoryLink record={location} />}
    </FormScreen>
  );
};

export default requireRecord(LocationFormScreen, {
  title: 'Edit location',
  idParam: 'locationId',
  selectRecord: selectLocation,
});
