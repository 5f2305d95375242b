import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useSelector} from 'react-redux';
import Button from '../../../../components/Button';
import ListRow from '../../../../components/ListRow';
import RowGroup from '../../../../components/RowGroup';
import Section from '../../../../components/Section';
import Sheet from '../../../../components/Sheet';
import Form from '../../../../components/forms/Form';
import TextField from '../../../../components/forms/TextField';
import {selectItemBatches} from '../../../../redux/selectors/batches';
import {normalizeBatchNumber} from '../../../../utils/batches';
import {MAX_LENGTHS} from '../../../../utils/validation';
import BatchRow from './BatchRow';

/** Reaches a batch that is used up, and so is in no list. */
const TraceSheet = ({item, onOpenTrace, onClose}) => {
  const form = useForm({defaultValues: {batch_number: ''}});

  const handleTrace = form.handleSubmit(values => {
    onClose();
    const batchNumber = normalizeBatchNumber(values.batch_number);
    onOpenTrace({itemId: item.id, batchNumber});
  });

  return (
    <Sheet
      title="Trace a batch"
      footer={<Button label="Trace" onPress={handleTrace} />}
      onClose={onClose}>
      <Form form={form}>
        <TextField
          name="batch_number"
          label="Batch"
          hint="It can be a batch that is no longer in stock."
          autoCapitalize="characters"
          autoFocus
          maxLength={MAX_LENGTHS.code}
          isRequired
        />
      </Form>
    </Sheet>
  );
};

const ItemBatchSection = ({item}) => {
  const navigation = useNavigation();
  const batches = useSelector(state => selectItemBatches(state, item.id));
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const openTrace = params => navigation.push('BatchTrace', params);

  return item.is_batch_tracked ? (
    <Section title="Batches" actionLabel="Trace a batch" onAction={() => setIsSheetOpen(true)}>
      <RowGroup>
        {batches.length === 0 && (
          <ListRow
            icon="tag-outline"
            title="No batches in stock"
            subtitle="Each receipt names its batch."
          />
        )}
        {batches.map(batch => (
          <BatchRow key={batch.id} item={item} batch={batch} onOpenTrace={openTrace} />
        ))}
      </RowGroup>
      {isSheetOpen && (
        <TraceSheet item={item} onOpenTrace={openTrace} onClose={() => setIsSheetOpen(false)} />
      )}
    </Section>
  ) : null;
};

export default ItemBatchSection;
