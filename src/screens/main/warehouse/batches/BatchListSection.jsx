import {useSelector} from 'react-redux';
import ListDetailLayout from '../../../../components/ListDetailLayout';
import RecordList from '../../../../components/RecordList';
import {useDetailPane} from '../../../../hooks/useDetailPane';
import {selectStoreBatches} from '../../../../redux/selectors/batches';
import {createSearch} from '../../../../utils/search';
import BatchRow from './BatchRow';
import BatchTraceScreen from './BatchTraceScreen';

const searchBatches = createSearch(({item, batch_number}) => [item.name, item.sku, batch_number]);

const BatchListSection = ({query}) => {
  const batches = useSelector(selectStoreBatches);
  const {paneParams, openDetail} = useDetailPane('BatchTrace');

  const renderRow = batch => (
    <BatchRow
      item={batch.item}
      batch={batch}
      showsItem
      isSelected={
        batch.item.id === paneParams?.itemId && batch.batch_number === paneParams.batchNumber
      }
      onOpenTrace={openDetail}
    />
  );

  return (
    <ListDetailLayout
      detailScreen={BatchTraceScreen}
      paneParams={paneParams}
      isEmpty={batches.length === 0}>
      <RecordList
        records={searchBatches(batches, query)}
        renderRow={renderRow}
        isFiltered={Boolean(query)}
        empty={{
          icon: 'tag-outline',
          title: 'No batches in stock',
          message: 'Track an item by batch to see its lots and their expiry here.',
        }}
      />
    </ListDetailLayout>
  );
};

export default BatchListSection;
