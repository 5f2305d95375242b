import {useNavigation} from '@react-navigation/native';
import {useMemo} from 'react';
import {useSelector} from 'react-redux';
import ListDetailLayout from '../../../components/ListDetailLayout';
import RecordList from '../../../components/RecordList';
import StockMoveRow from '../../../components/records/StockMoveRow';
import {useBreakpoint} from '../../../hooks/useBreakpoint';
import {useDetailPane} from '../../../hooks/useDetailPane';
import {useOlderRecords} from '../../../hooks/useOlderRecords';
import {usePermission} from '../../../hooks/usePermission';
import {selectStockMoves} from '../../../redux/selectors/stock';
import {buildRequest} from '../../../services/api/requests';
import {isInBranch} from '../../../utils/stock';
import ItemDetailScreen from './ItemDetailScreen';
import {useFilteredItems} from './useFilteredItems';

const MoveListSection = ({query, branchId, locationId, itemView}) => {
  const navigation = useNavigation();
  const allMoves = useSelector(selectStockMoves);
  const movedItemIds = useMemo(() => new Set(allMoves.map(move => move.item_id)), [allMoves]);
  const items = useFilteredItems(itemView, query, movedItemIds);
  const canMoveStock = usePermission('stock.move');
  const olderRecords = useOlderRecords(
    'stock_moves',
    buildRequest('GET', '/stock-moves', {query: {location_id: locationId}}),
  );
  const filtersByItem = Boolean(query) || itemView !== 'active';
  const moves = useMemo(() => {
    const itemIds = filtersByItem && new Set(items.map(item => item.id));
    return allMoves.filter(
      move =>
        isInBranch(move, branchId) &&
        (!itemIds || itemIds.has(move.item_id)) &&
        (!locationId || move.location_id === locationId),
    );
  }, [allMoves, items, filtersByItem, branchId, locationId]);

  const {isTablet} = useBreakpoint();
  const {paneParams, openDetail} = useDetailPane('ItemDetail');

  // On a tablet a row shows its item, whose own movements lead on to their documents.
  const getPaneProps = move => ({
    isSelected: move.id === paneParams?.moveId,
    onPress: () => openDetail({itemId: move.item_id, moveId: move.id}),
  });
  const renderRow = move => (
    <StockMoveRow move={move} showsItem {...(isTablet && getPaneProps(move))} />
  );

  return (
    <ListDetailLayout
      detailScreen={ItemDetailScreen}
      paneParams={paneParams}
      isEmpty={allMoves.length === 0}>
      <RecordList
        records={moves}
        renderRow={renderRow}
        olderRecords={olderRecords}
        isFiltered={filtersByItem || Boolean(locationId)}
        empty={{
          icon: 'swap-vertical',
          title: 'No movements yet',
          message: 'Every stock in, out and transfer shows here.',
        }}
        createLabel="Move stock"
        onCreate={canMoveStock ? () => navigation.navigate('Scan') : undefined}
      />
    </ListDetailLayout>
  );
};

export default MoveListSection;
