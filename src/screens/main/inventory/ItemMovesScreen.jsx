import {useSelector} from 'react-redux';
import RecordList from '../../../components/RecordList';
import Screen from '../../../components/Screen';
import StockMoveRow from '../../../components/records/StockMoveRow';
import {requireRecord} from '../../../components/requireRecord';
import {useOlderRecords} from '../../../hooks/useOlderRecords';
import {usePermission} from '../../../hooks/usePermission';
import {selectItem} from '../../../redux/selectors/items';
import {selectItemMoves} from '../../../redux/selectors/stock';
import {buildRequest} from '../../../services/api/requests';

const renderRow = move => <StockMoveRow move={move} />;

const ItemMovesScreen = ({navigation, route}) => {
  const {itemId} = route.params;
  const item = useSelector(state => selectItem(state, itemId));
  const moves = useSelector(state => selectItemMoves(state, itemId));
  const canMoveStock = usePermission('stock.move');
  const olderRecords = useOlderRecords(
    'stock_moves',
    buildRequest('GET', '/stock-moves', {query: {item_id: itemId}}),
  );

  return (
    <Screen title="Movements" subtitle={item?.name}>
      <RecordList
        records={moves}
        renderRow={renderRow}
        olderRecords={olderRecords}
        empty={{
          icon: 'swap-vertical',
          title: 'No recent movements',
          message: 'Every stock in, out and transfer shows here.',
        }}
        createLabel="Move stock"
        onCreate={canMoveStock ? () => navigation.navigate('StockEntry', {itemId}) : undefined}
      />
    </Screen>
  );
};

export default requireRecord(ItemMovesScreen, {
  title: 'Movements',
  idParam: 'itemId',
  selectRecord: selectItem,
});
