import {useNavigation} from '@react-navigation/native';
import {useMemo, useState} from 'react';
import {shallowEqual, useSelector} from 'react-redux';
import ListDetailLayout from '../../../../components/ListDetailLayout';
import ListRow from '../../../../components/ListRow';
import RecordList from '../../../../components/RecordList';
import RecordRow from '../../../../components/RecordRow';
import RowGroup from '../../../../components/RowGroup';
import Sheet from '../../../../components/Sheet';
import {useDetailPane} from '../../../../hooks/useDetailPane';
import {useOlderRecords} from '../../../../hooks/useOlderRecords';
import {usePermission} from '../../../../hooks/usePermission';
import {
  selectBranch,
  selectLocationsById,
  selectUserStores,
} from '../../../../redux/selectors/company';
import {selectPastCounts} from '../../../../redux/selectors/counts';
import {selectItemsById} from '../../../../redux/selectors/items';
import {selectScanDraft} from '../../../../redux/selectors/scanDrafts';
import {selectStockedItemIds} from '../../../../redux/selectors/stock';
import {buildRequest} from '../../../../services/api/requests';
import {formatRelativeDate, getBusinessDate} from '../../../../utils/dates';
import {formatCount, formatNumber} from '../../../../utils/numberFormat';
import {createSearch} from '../../../../utils/search';
import {isInBranch} from '../../../../utils/stock';
import {joinDetails} from '../../../../utils/text';
import CountDetailScreen from './CountDetailScreen';
import CountLineRow from './CountLineRow';

const searchCounts = createSearch(count => [count.location.name, count.number, count.item?.name]);

const formatCountDate = count => formatRelativeDate(getBusinessDate(count.counted_at));

const StoreRow = ({store, onPress}) => {
  const branch = useSelector(state => selectBranch(state, store.branch_id));
  const itemCount = useSelector(state => selectStockedItemIds(state, store.id).size);
  const scanLines = useSelector(state => selectScanDraft(state, store.id));
  return (
    <ListRow
      icon={scanLines ? 'barcode-scan' : 'warehouse'}
      iconTone={scanLines && 'warning'}
      title={store.name}
      subtitle={branch.name}
      value={
        scanLines ? `${formatNumber(scanLines.length)} counted` : formatCount(itemCount, 'item')
      }
      badge={scanLines && {label: 'In progress', tone: 'warning'}}
      onPress={onPress}
    />
  );
};

const LocationCountRow = ({count, ...rowProps}) => {
  const resultBadge = count.variance_count
    ? {label: formatCount(count.variance_count, 'difference'), tone: 'warning'}
    : {label: 'Matches', tone: 'success'};
  return (
    <RecordRow
      recordId={count.id}
      icon="clipboard-check-outline"
      title={count.location.name}
      subtitle={joinDetails(count.number, formatCountDate(count))}
      value={formatCount(count.line_count, 'line')}
      badge={resultBadge}
      {...rowProps}
    />
  );
};

const usePastCounts = branchId => {
  const counts = useSelector(selectPastCounts);
  const locationsById = useSelector(selectLocationsById);
  const itemsById = useSelector(selectItemsById);
  return useMemo(
    () =>
      counts
        .map(count => ({
          ...count,
          location: locationsById.get(count.location_id),
          item: itemsById.get(count.item_id),
        }))
        .filter(count => isInBranch(count.location, branchId) && (count.item || !count.item_id)),
    [counts, locationsById, itemsById, branchId],
  );
};

/** Lists the counts in progress on this device, then the past counts of locations and single items. */
const CountListSection = ({query, branchId}) => {
  const navigation = useNavigation();
  const counts = usePastCounts(branchId);
  const stores = useSelector(selectUserStores).filter(store => isInBranch(store, branchId));
  const storesInProgress = useSelector(
    state => stores.filter(store => selectScanDraft(state, store.id)),
    shallowEqual,
  );
  const canCountStock = usePermission('stock.count');
  const olderRecords = useOlderRecords('location_counts', buildRequest('GET', '/location-counts'));
  const {paneParams, openDetail} = useDetailPane('CountDetail');
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const openCount = store => {
    setIsPickerOpen(false);
    navigation.push('CountScan', {locationId: store.id});
  };
  const handleCreate = () => (stores.length === 1 ? openCount(stores[0]) : setIsPickerOpen(true));

  const renderStores = listedStores => (
    <RowGroup>
      {listedStores.map(store => (
        <StoreRow key={store.id} store={store} onPress={() => openCount(store)} />
      ))}
    </RowGroup>
  );
  const renderRow = count =>
    count.item ? (
      <CountLineRow
        icon="package-variant-closed"
        item={count.item}
        count={count}
        details={[count.location.name, formatCountDate(count)]}
        onPress={() => navigation.push('ItemDetail', {itemId: count.item_id})}
      />
    ) : (
      <LocationCountRow
        count={count}
        isSelected={count.id === paneParams?.countId}
        onPress={() => openDetail({countId: count.id})}
      />
    );

  return (
    <ListDetailLayout
      detailScreen={CountDetailScreen}
      paneParams={paneParams}
      isEmpty={counts.length === 0}>
      <RecordList
        records={searchCounts(counts, query)}
        renderRow={renderRow}
        header={storesInProgress.length > 0 && renderStores(storesInProgress)}
        olderRecords={olderRecords}
        isFiltered={Boolean(query)}
        empty={{
          icon: 'clipboard-check-outline',
          title: 'No counts posted yet',
          message: 'Scan a location, and see where it differs from the books.',
        }}
        createLabel="New count"
        onCreate={canCountStock ? handleCreate : undefined}
      />
      {isPickerOpen && (
        <Sheet title="Choose a location" onClose={() => setIsPickerOpen(false)}>
          {renderStores(stores)}
        </Sheet>
      )}
    </ListDetailLayout>
  );
};

export default CountListSection;
