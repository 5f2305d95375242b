import {useState} from 'react';
import {useSelector} from 'react-redux';
import MissingRecordScreen from '../../../components/MissingRecordScreen';
import OverflowMenu from '../../../components/OverflowMenu';
import RecordList from '../../../components/RecordList';
import Screen from '../../../components/Screen';
import SearchBar from '../../../components/SearchBar';
import ItemRow from '../../../components/records/ItemRow';
import {useRecordActions} from '../../../hooks/useMenu';
import {usePermission} from '../../../hooks/usePermission';
import {selectLocation} from '../../../redux/selectors/company';
import {selectLocationTotals, selectStockedItemIds} from '../../../redux/selectors/stock';
import {formatCount, formatRupees} from '../../../utils/numberFormat';
import {isStore} from '../../../utils/stock';
import {joinDetails} from '../../../utils/text';
import {useFilteredItems} from './useFilteredItems';

const LocationStockScreen = ({navigation, route}) => {
  const {locationId} = route.params;
  const location = useSelector(state => selectLocation(state, locationId));
  const stockedItemIds = useSelector(state => selectStockedItemIds(state, locationId));
  const {itemCount, value} = useSelector(state => selectLocationTotals(state, locationId));
  const canViewCost = usePermission('stock.view_cost');
  const canAddStock = usePermission('stock.move') && isStore(location);
  const [query, setQuery] = useState('');
  const activeItems = useFilteredItems('active', query, stockedItemIds);
  const archivedItems = useFilteredItems('archived', query, stockedItemIds);
  const items = activeItems.concat(archivedItems);
  const {overflowActions} = useRecordActions('locationActions', location);

  if (!location) {
    return <MissingRecordScreen title="Location" recordId={locationId} />;
  }

  const labelAction = {
    label: 'Print labels for these items',
    icon: 'barcode',
    onPress: () => navigation.push('LabelSheet', {lines: items.map(item => ({item_id: item.id}))}),
  };
  const renderRow = item => (
    <ItemRow
      item={item}
      locationId={locationId}
      onPress={() => navigation.push('ItemDetail', {itemId: item.id})}
    />
  );

  return (
    <Screen
      title={location.name}
      subtitle={joinDetails(formatCount(itemCount, 'item'), canViewCost && formatRupees(value))}
      actions={<OverflowMenu actions={[...overflowActions, items.length > 0 && labelAction]} />}
      header={
        <SearchBar value={query} onChangeText={setQuery} placeholder="Item in this location" />
      }>
      <RecordList
        records={items}
        renderRow={renderRow}
        isFiltered={Boolean(query)}
        empty={{
          icon: 'package-variant',
          title: 'No stock here',
          message: 'Scan an item to bring it in.',
        }}
        createLabel="Add stock"
        onCreate={
          canAddStock
            ? () => navigation.navigate('Scan', {initialValues: {location_id: locationId}})
            : undefined
        }
      />
    </Screen>
  );
};

export default LocationStockScreen;
