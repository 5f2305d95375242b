import {useSelector} from 'react-redux';
import RecordList from '../../../../components/RecordList';
import {selectStoreBatches} from '../../../../redux/selectors/batches';
import {createSearch} from '../../../../utils/search';
import BatchRow from './BatchRow';

const searchBatches = createSearch(({item, batch_number}) => [item.name, item.sku, batch_number]);

const renderRow = batch => <BatchRow item={batch.item} batch={batch} showsItem />;

const BatchListSection = ({query}) => {
  const batches = useSelector(selectStoreBatches);
  return (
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
  );
};

export default BatchListSection;
