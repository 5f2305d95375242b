import {useSelector} from 'react-redux';
import MissingRecordScreen from '../../../components/MissingRecordScreen';
import CustomFields from '../../../components/forms/CustomFields';
import FormScreen from '../../../components/forms/FormScreen';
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

  if (itemId && !item) {
    return <MissingRecordScreen title="Edit item" recordId={itemId} />;
  }
  return (
    <FormScreen title={item ? 'Edit item' : 'New item'} editor={editor} saveLabel="Save item">
      <ItemFields />
      <CustomFields entity="items" />
    </FormScreen>
  );
};

export default ItemFormScreen;
