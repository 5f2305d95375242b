import {useWatch} from 'react-hook-form';
import {useSelector} from 'react-redux';
import FigureRow from '../../../components/FigureRow';
import FormScreen from '../../../components/forms/FormScreen';
import {requireRecord} from '../../../components/requireRecord';
import {selectBinLabel} from '../../../redux/selectors/bins';
import {selectItem} from '../../../redux/selectors/items';
import {selectStockBalance} from '../../../redux/selectors/stock';
import {formatQuantity} from '../../../utils/numberFormat';
import StockEntryFields from './StockEntryFields';
import {useStockEntryForm} from './useStockEntryForm';

const StockFigures = ({item}) => {
  const locationId = useWatch({name: 'location_id'});
  const balance = useSelector(state => selectStockBalance(state, item.id, locationId));
  const binLabel = useSelector(state => selectBinLabel(state, item.id, locationId));
  const figures = [
    {label: 'At this location', value: formatQuantity(balance?.qty ?? 0, item.uom)},
    binLabel && {label: 'Bin', value: binLabel},
  ];
  return <FigureRow figures={figures} isOnDark />;
};

const StockEntryScreen = ({route}) => {
  const {itemId, initialValues} = route.params;
  const item = useSelector(state => selectItem(state, itemId));
  const editor = useStockEntryForm({item, initialValues});
  return (
    <FormScreen
      title="Move stock"
      subtitle={item.name}
      header={<StockFigures item={item} />}
      editor={editor}>
      <StockEntryFields item={item} editedOperation={editor.editedOperation} />
    </FormScreen>
  );
};

export default requireRecord(StockEntryScreen, {
  title: 'Move stock',
  idParam: 'itemId',
  selectRecord: selectItem,
});
