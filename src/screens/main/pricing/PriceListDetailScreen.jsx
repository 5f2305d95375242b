import {useMemo, useState} from 'react';
import {useSelector} from 'react-redux';
import ListRow from '../../../components/ListRow';
import MissingRecordScreen from '../../../components/MissingRecordScreen';
import Notice from '../../../components/Notice';
import OverflowMenu from '../../../components/OverflowMenu';
import RecordList from '../../../components/RecordList';
import RecordSyncNotice from '../../../components/RecordSyncNotice';
import Screen from '../../../components/Screen';
import SearchBar from '../../../components/SearchBar';
import HistoryLink from '../../../components/records/HistoryLink';
import {useArchiveAction} from '../../../hooks/useArchiveAction';
import {usePermission} from '../../../hooks/usePermission';
import {updatePriceList} from '../../../redux/operations/priceLists';
import {selectActiveItems} from '../../../redux/selectors/items';
import {selectPriceList} from '../../../redux/selectors/pricing';
import {formatCount, formatQuantity, formatRate} from '../../../utils/numberFormat';
import {PRICE_LIST_SIDE_LABELS, groupBreaksByItemId} from '../../../utils/priceLists';
import {searchItems} from '../../../utils/search';
import {joinDetails} from '../../../utils/text';
import PriceListParties from './PriceListParties';

const NO_LINES = [];

const describeBreak = ({min_qty, rate}, uom) =>
  `${formatRate(rate)} from ${formatQuantity(min_qty, uom)}`;

const PriceListDetailScreen = ({navigation, route}) => {
  const {priceListId} = route.params;
  const priceList = useSelector(state => selectPriceList(state, priceListId));
  const activeItems = useSelector(selectActiveItems);
  const canManage = usePermission('price_list.manage');
  const archiveAction = useArchiveAction(priceList, updatePriceList, 'price list');
  const [query, setQuery] = useState('');
  const breaksByItemId = groupBreaksByItemId(priceList?.lines ?? NO_LINES);
  const items = useMemo(
    () => activeItems.filter(item => breaksByItemId.has(item.id)),
    [activeItems, breaksByItemId],
  );

  if (!priceList) {
    return <MissingRecordScreen title="Price list" recordId={priceListId} />;
  }
  const openForm = (screen, itemId) => navigation.push(screen, {priceListId, itemId});
  const actions = [
    items.length > 0 && {
      label: 'Change all rates',
      icon: 'percent-outline',
      onPress: () => openForm('BulkRateChange'),
    },
    {label: 'Rename price list', icon: 'pencil-outline', onPress: () => openForm('PriceListForm')},
    archiveAction,
  ];

  const renderRow = item => {
    const [firstBreak, ...laterBreaks] = breaksByItemId.get(item.id);
    return (
      <ListRow
        title={item.name}
        subtitle={
          joinDetails(...laterBreaks.map(entry => describeBreak(entry, item.uom))) || item.sku
        }
        value={formatRate(firstBreak.rate)}
        valueDetail={
          Number(firstBreak.min_qty) > 0
            ? `from ${formatQuantity(firstBreak.min_qty, item.uom)}`
            : undefined
        }
        onPress={canManage ? () => openForm('ItemRatesForm', item.id) : undefined}
      />
    );
  };

  return (
    <Screen
      title={priceList.name}
      subtitle={joinDetails(
        `${PRICE_LIST_SIDE_LABELS[priceList.side]} rates before GST`,
        formatCount(items.length, 'item'),
      )}
      actions={canManage && <OverflowMenu actions={actions} />}
      header={
        <SearchBar value={query} onChangeText={setQuery} placeholder="Name, SKU or barcode" />
      }>
      <RecordList
        records={searchItems(items, query)}
        renderRow={renderRow}
        isFiltered={Boolean(query)}
        header={
          <>
            <RecordSyncNotice recordId={priceListId} />
            {priceList.archived ? (
              <Notice
                tone="warning"
                icon="archive-outline"
                message="This list is archived, so its rates are not used."
              />
            ) : (
              <PriceListParties priceList={priceList} />
            )}
            <HistoryLink record={priceList} />
          </>
        }
        empty={{
          icon: 'tag-plus-outline',
          title: 'No rates yet',
          message: 'An item that is not on the list keeps its own rate.',
        }}
        createLabel="Add item"
        onCreate={canManage ? () => openForm('ItemRatesForm') : undefined}
      />
    </Screen>
  );
};

export default PriceListDetailScreen;
