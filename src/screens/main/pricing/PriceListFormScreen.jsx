import {useSelector} from 'react-redux';
import ChoiceField from '../../../components/forms/ChoiceField';
import FormScreen from '../../../components/forms/FormScreen';
import TextField from '../../../components/forms/TextField';
import {requireRecord} from '../../../components/requireRecord';
import {usePermission} from '../../../hooks/usePermission';
import {useRecordForm} from '../../../hooks/useRecordForm';
import {createPriceList, updatePriceList} from '../../../redux/operations/priceLists';
import {selectPriceList, selectPriceLists} from '../../../redux/selectors/pricing';
import {findDuplicateRecord, toOptions} from '../../../utils/collections';
import {PRICE_LIST_SIDE_LABELS} from '../../../utils/priceLists';

const NEW_PRICE_LIST = {name: '', side: 'sales'};

const PriceListFormScreen = ({navigation, route}) => {
  const priceListId = route.params?.priceListId;
  const priceList = useSelector(state => selectPriceList(state, priceListId));
  const priceLists = useSelector(selectPriceLists);
  const canViewCost = usePermission('stock.view_cost');
  const editor = useRecordForm({
    record: priceList,
    toFormValues: ({name, side} = NEW_PRICE_LIST) => ({name, side}),
    toBody: ({name, side}) => ({name: name.trim(), side}),
    buildCreate: createPriceList,
    buildUpdate: updatePriceList,
    successMessage: 'Price list saved',
    onCreated: id => navigation.replace('PriceListDetail', {priceListId: id}),
  });

  const validateName = (name, {id}) =>
    findDuplicateRecord(priceLists, {id, name}, 'name')
      ? 'Another price list has this name.'
      : undefined;

  return (
    <FormScreen
      title={priceList ? 'Rename price list' : 'New price list'}
      editor={editor}
      saveLabel="Save price list">
      <TextField
        name="name"
        label="Name"
        placeholder="Dealers"
        validate={validateName}
        isRequired
      />
      {!priceList && canViewCost && (
        <ChoiceField name="side" label="Rates for" options={toOptions(PRICE_LIST_SIDE_LABELS)} />
      )}
    </FormScreen>
  );
};

export default requireRecord(PriceListFormScreen, {
  title: 'Rename price list',
  idParam: 'priceListId',
  selectRecord: selectPriceList,
});
