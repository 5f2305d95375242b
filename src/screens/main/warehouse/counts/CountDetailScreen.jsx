import {useSelector} from 'react-redux';
import MenuSections from '../../../../components/MenuSections';
import MissingRecordScreen from '../../../../components/MissingRecordScreen';
import Card from '../../../../components/Card';
import DetailLine from '../../../../components/DetailLine';
import RecordList from '../../../../components/RecordList';
import RecordSyncNotice from '../../../../components/RecordSyncNotice';
import Screen from '../../../../components/Screen';
import {useOlderRecord, useOlderRecords} from '../../../../hooks/useOlderRecords';
import {usePermission} from '../../../../hooks/usePermission';
import {selectLocation, selectUser} from '../../../../redux/selectors/company';
import {selectCountLines, selectLocationCount} from '../../../../redux/selectors/counts';
import {selectItemsById} from '../../../../redux/selectors/items';
import {buildRequest} from '../../../../services/api/requests';
import {formatTimestamp} from '../../../../utils/dates';
import {toDecimal} from '../../../../utils/decimal';
import {formatMoney} from '../../../../utils/numberFormat';
import CountFigures from './CountFigures';
import CountLineRow from './CountLineRow';

const CountDetailScreen = ({navigation, route}) => {
  const {countId} = route.params;
  const count = useSelector(state => selectLocationCount(state, countId));
  const lines = useSelector(state => selectCountLines(state, countId));
  const location = useSelector(state => selectLocation(state, count?.location_id));
  const user = useSelector(state => selectUser(state, count?.counted_by_id));
  const itemsById = useSelector(selectItemsById);
  const canViewCost = usePermission('stock.view_cost');
  const status = useOlderRecord(
    'location_counts',
    buildRequest('GET', '/location-counts/{count_id}', {params: {count_id: countId}}),
    Boolean(count),
  );
  const olderLines = useOlderRecords(
    'stock_counts',
    buildRequest('GET', '/stock-counts', {query: {location_count_id: countId}}),
  );

  if (!count) {
    return <MissingRecordScreen title="Count" recordId={countId} status={status} />;
  }

  const renderRow = line => {
    const item = itemsById.get(line.item_id);
    const value = canViewCost && toDecimal(line.difference_value).abs();
    const hasValue = value && value.gt(0);
    return (
      <CountLineRow
        item={item}
        count={line}
        details={[!line.batch_number && item.sku, hasValue && formatMoney(value)]}
        onPress={() => navigation.push('ItemDetail', {itemId: item.id})}
      />
    );
  };

  const header = (
    <>
      <RecordSyncNotice recordId={countId} />
      <Card>
        <DetailLine label="Counted by" value={user?.name} />
        <DetailLine label="Finished" value={formatTimestamp(count.counted_at)} />
      </Card>
    </>
  );

  return (
    <Screen
      title={`Count of ${location.name}`}
      subtitle={count.number}
      header={<CountFigures totals={count} />}>
      <RecordList
        records={lines.filter(line => itemsById.has(line.item_id))}
        renderRow={renderRow}
        header={header}
        footer={
          <MenuSections
            menu="recordSections"
            entity="location_counts"
            refType="location_count"
            record={count}
          />
        }
        olderRecords={lines.length < count.line_count ? olderLines : undefined}
        empty={{
          icon: 'clipboard-check-outline',
          title: count.variance_count ? 'Lines not on this phone' : 'Everything matched',
          message: 'The lines show here once they come from the server.',
        }}
      />
    </Screen>
  );
};

export default CountDetailScreen;
