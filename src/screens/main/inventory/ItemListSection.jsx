import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {useSelector} from 'react-redux';
import ListDetailLayout from '../../../components/ListDetailLayout';
import RecordList from '../../../components/RecordList';
import ItemRow from '../../../components/records/ItemRow';
import {useDetailPane} from '../../../hooks/useDetailPane';
import {usePermission} from '../../../hooks/usePermission';
import {selectStockedItemIds} from '../../../redux/selectors/stock';
import ItemDetailScreen from './ItemDetailScreen';
import {useFilteredItems} from './useFilteredItems';

const ItemList = memo(({items, isFiltered, branchId, locationId}) => {
  const navigation = useNavigation();
  const canCreateItem = usePermission('item.create');
  const canScan = usePermission('stock.view');
  const {paneParams, openDetail} = useDetailPane('ItemDetail');

  const renderRow = item => (
    <ItemRow
      item={item}
      locationId={locationId}
      branchId={branchId}
      isSelected={item.id === paneParams?.itemId}
      onPress={() => openDetail({itemId: item.id})}
    />
  );

  return (
    <ListDetailLayout
      detailScreen={ItemDetailScreen}
      paneParams={paneParams}
      isEmpty={items.length === 0 && !isFiltered}>
      <RecordList
        records={items}
        renderRow={renderRow}
        isFiltered={isFiltered}
        empty={{
          icon: 'package-variant-closed',
          title: 'No items yet',
          message: 'Add what you buy, make and sell.',
        }}
        createLabel="New item"
        onCreate={canCreateItem ? () => navigation.navigate('ItemForm') : undefined}
        floatingAction={
          canScan
            ? {label: 'Scan', icon: 'barcode-scan', onPress: () => navigation.navigate('Scan')}
            : undefined
        }
      />
    </ListDetailLayout>
  );
});

const ItemListSection = ({query, branchId, locationId, itemView}) => {
  const stockedItemIds = useSelector(
    state => locationId && selectStockedItemIds(state, locationId),
  );
  const items = useFilteredItems(itemView, query, stockedItemIds);
  const isFiltered = Boolean(query || locationId) || itemView !== 'active';
  return (
    <ItemList items={items} isFiltered={isFiltered} branchId={branchId} locationId={locationId} />
  );
};

export default ItemListSection;
