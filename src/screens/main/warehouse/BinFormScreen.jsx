import {useSelector, useStore} from 'react-redux';
import FormScreen from '../../../components/forms/FormScreen';
import TextField from '../../../components/forms/TextField';
import StoreField from '../../../components/pickers/StoreField';
import {requireRecord} from '../../../components/requireRecord';
import {useOperationForm} from '../../../hooks/useOperationForm';
import {setBin} from '../../../redux/operations/warehouse';
import {selectBinLabel} from '../../../redux/selectors/bins';
import {selectDefaultStore, selectLocation} from '../../../redux/selectors/company';
import {selectItem} from '../../../redux/selectors/items';
import {MAX_LENGTHS} from '../../../utils/validation';

const BinFormScreen = ({route}) => {
  const {itemId, locationId} = route.params;
  const store = useStore();
  const item = useSelector(state => selectItem(state, itemId));
  const getStoredLabel = id => selectBinLabel(store.getState(), itemId, id);

  const editor = useOperationForm({
    getDefaultValues: () => {
      const location_id = locationId ?? selectDefaultStore(store.getState())?.id ?? '';
      return {location_id, label: getStoredLabel(location_id)};
    },
    buildOperation: ({location_id, label}) =>
      setBin(item, selectLocation(store.getState(), location_id), label.trim()),
    successMessage: 'Bin saved',
  });

  return (
    <FormScreen title="Set bin" subtitle={item.name} editor={editor}>
      <StoreField
        name="location_id"
        onChange={id => editor.form.setValue('label', getStoredLabel(id))}
      />
      <TextField
        name="label"
        label="Bin"
        placeholder="A-01"
        hint="The rack or shelf. Leave it empty to remove the bin."
        autoCapitalize="characters"
        maxLength={MAX_LENGTHS.code}
      />
    </FormScreen>
  );
};

export default requireRecord(BinFormScreen, {
  title: 'Set bin',
  idParam: 'itemId',
  selectRecord: selectItem,
});
