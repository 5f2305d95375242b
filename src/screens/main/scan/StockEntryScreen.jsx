import {useSelector} from 'react-redux';
import MissingRecordScreen from '../../../components/MissingRecordScreen';
import FormScreen from '../../../components/forms/FormScreen';
import {selectItem} from '../../../redux/selectors/items';
import StockEntryFields from './StockEntryFields';
import {useStockEntryForm} from './useStockEntryForm';

const StockEntryForm = ({item, initialValues}) => {
  const editor = useStockEntryForm({item, initialValues});
  return (
    <FormScreen title="Move stock" subtitle={item.name} editor={editor}>
      <StockEntryFields item={item} editedOperation={editor.editedOperation} />
    </FormScreen>
  );
};

const StockEntryScreen = ({route}) => {
  const {itemId, initialValues} = route.params;
  const item = useSelector(state => selectItem(state, itemId));
  return item ? (
    <StockEntryForm item={item} initialValues={initialValues} />
  ) : (
    <MissingRecordScreen title="Move stock" recordId={itemId} />
  );
};

export default StockEntryScreen;
