import {useSelector} from 'react-redux';
import CustomFields from '../../../components/forms/CustomFields';
import FormScreen from '../../../components/forms/FormScreen';
import {requireRecord} from '../../../components/requireRecord';
import {useRecordForm} from '../../../hooks/useRecordForm';
import {createItem, updateItem} from '../../../redux/operations/items';
import {selectItem} from '../../../redux/selectors/items';
import ItemFields from './ItemFields';
import {toItemBody, toItemFormValues} from './itemFormValues';

const ItemFormScreen = ({navigation, route}) => {
  const itemId = route.params?.itemId;
  const item = useSelector(state => selectItem(state, itemId));
  const editor = useRecordForm({
    record: item,
    customFieldEntity: 'items',
    toFormValues: toItemFormValues,
    toBody: toItemBody,
    buildCreate: createItem,
    buildUpdate: updateItem,
    successMessage: 'Item saved',
    onCreated: id => navigation.replace('ItemDetail', {itemId: id}),
  });

  return (
    <FormScreen title={item ? 'Edit item' : 'New item'} editor={editor} saveLabel="Save item">
      <ItemFields />
      <CustomFields entity="items" />
    </FormScreen>
  );
};

export default requireRecord(ItemFormScreen, {
  title: 'Edit item',
  idParam: 'itemId',
  selectRecord: selectItem,
});
