import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';
import Button from '../../../../components/Button';
import FigureRow from '../../../../components/FigureRow';
import ListRow from '../../../../components/ListRow';
import MissingRecordScreen from '../../../../components/MissingRecordScreen';
import Notice from '../../../../components/Notice';
import QueryResult from '../../../../components/QueryResult';
import RecordList from '../../../../components/RecordList';
import RowGroup from '../../../../components/RowGroup';
import Screen from '../../../../components/Screen';
import ScrollBody from '../../../../components/ScrollBody';
import Section from '../../../../components/Section';
import StockMoveRow from '../../../../components/records/StockMoveRow';
import {useServerQuery} from '../../../../hooks/useServerQuery';
import {selectItemBatches} from '../../../../redux/selectors/batches';
import {selectItem, selectItemsById} from '../../../../redux/selectors/items';
import {buildRequest} from '../../../../services/api/requests';
import {formatBatch} from '../../../../utils/batches';
import {sumDecimals} from '../../../../utils/decimal';
import {formatNumber, formatQuantity} from '../../../../utils/numberFormat';
import BatchRow from './BatchRow';
import {useBatchAction} from './useBatchAction';

const LinkedBatches = ({title, references}) => {
  const navigation = useNavigation();
  const itemsById = useSelector(selectItemsById);
  return references.length > 0 ? (
    <Section title={title}>
      <RowGroup>
        {references.map(({item_id: itemId, batch_number: batchNumber}) => (
          <ListRow
            key={itemId + batchNumber}
            icon="factory"
            title={itemsById.get(itemId)?.name}
            subtitle={formatBatch(batchNumber)}
            onPress={() => navigation.push('BatchTrace', {itemId, batchNumber})}
          />
        ))}
      </RowGroup>
    </Section>
  ) : null;
};

const TraceList = ({item, stockSection, trace}) => {
  const header = (
    <>
      {stockSection}
      <LinkedBatches title="Made from" references={trace.input_batches} />
      <LinkedBatches title="Used to make" references={trace.output_batches} />
      {trace.moves.length > 0 && <Section title="Where it came from and went" />}
      {trace.move_count > trace.moves.length && (
        <Notice
          tone="warning"
          icon="alert-outline"
          message={`These are the first ${formatNumber(trace.moves.length)} of ${formatNumber(trace.move_count)} movements. The item's movements list the rest.`}
        />
      )}
    </>
  );
  return (
    <RecordList
      records={trace.moves}
      header={header}
      renderRow={move => <StockMoveRow move={{...move, item_id: item.id}} />}
      empty={{
        icon: 'tag-search-outline',
        title: 'No movements of this batch',
        message: 'Check the batch number. A new receipt shows here once it has synced.',
      }}
    />
  );
};

const BatchTraceScreen = ({route}) => {
  const {itemId, batchNumber} = route.params;
  const item = useSelector(state => selectItem(state, itemId));
  const batches = useSelector(state => selectItemBatches(state, itemId)).filter(
    batch => batch.batch_number === batchNumber,
  );
  const query = useServerQuery(
    buildRequest('GET', '/batch-trace', {query: {item_id: itemId, batch_number: batchNumber}}),
  );
  const getAction = useBatchAction();

  if (!item) {
    return <MissingRecordScreen title="Batch" recordId={itemId} />;
  }
  const figures = [
    query.data && {label: 'Came in', value: formatQuantity(query.data.received_qty, item.uom)},
    query.data && {label: 'Went out', value: formatQuantity(query.data.issued_qty, item.uom)},
    {label: 'In stock', value: formatQuantity(sumDecimals(batches.map(({qty}) => qty)), item.uom)},
  ];
  const action = batches.map(getAction).find(Boolean);
  const stockSection = batches.length > 0 && (
    <Section title="Where it is now">
      <RowGroup>
        {batches.map(batch => (
          <BatchRow key={batch.id} item={item} batch={batch} onPress={getAction(batch)?.onPress} />
        ))}
      </RowGroup>
    </Section>
  );

  return (
    <Screen
      title={formatBatch(batchNumber)}
      subtitle={item.name}
      header={<FigureRow figures={figures} isOnDark />}
      footer={action && <Button {...action} />}>
      {query.data ? (
        <QueryResult query={query}>
          {trace => <TraceList item={item} stockSection={stockSection} trace={trace} />}
        </QueryResult>
      ) : (
        <ScrollBody>
          {stockSection}
          <QueryResult query={query} isInline />
        </ScrollBody>
      )}
    </Screen>
  );
};

export default BatchTraceScreen;
