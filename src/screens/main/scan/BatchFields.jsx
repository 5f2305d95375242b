import {useEffect} from 'react';
import {useFormContext, useWatch} from 'react-hook-form';
import {useSelector} from 'react-redux';
import ChipGroup from '../../../components/ChipGroup';
import Columns from '../../../components/Columns';
import DateField from '../../../components/forms/DateField';
import TextField from '../../../components/forms/TextField';
import {selectItemBatches} from '../../../redux/selectors/batches';
import {formatExpiry, isExpired, normalizeBatchNumber} from '../../../utils/batches';
import {formatQuantity} from '../../../utils/numberFormat';
import {joinDetails} from '../../../utils/text';
import {MAX_LENGTHS} from '../../../utils/validation';

const MAX_CHIP_COUNT = 8;

/**
 * The `batch_number` and `expiry_date` of an entry, with a chip for each batch at `locationId`.
 * `purpose` is "receipt", "issue", "sale" or "count". A batch in stock keeps its expiry.
 */
const BatchFields = ({item, locationId, purpose}) => {
  const {setValue} = useFormContext();
  const batchNumber = normalizeBatchNumber(useWatch({name: 'batch_number'}));
  const itemBatches = useSelector(state => selectItemBatches(state, item.id));
  const batches = itemBatches.filter(batch => batch.location_id === locationId);
  const isSelected = batch => batch.batch_number === batchNumber;
  const knownExpiryDate = itemBatches.find(isSelected)?.expiry_date;
  const acceptsNewBatch = purpose === 'receipt' || purpose === 'count';
  const hasUnbatchedStock = batches.some(batch => !batch.batch_number);
  const options = batches
    .filter(batch => purpose !== 'receipt' && !(purpose === 'sale' && isExpired(batch)))
    .slice(0, MAX_CHIP_COUNT)
    .map(batch => ({
      value: batch.batch_number,
      label: joinDetails(batch.batch_number || 'No batch', formatQuantity(batch.qty, item.uom)),
    }));

  useEffect(() => {
    if (!knownExpiryDate) {
      return undefined;
    }
    setValue('expiry_date', knownExpiryDate);
    return () => setValue('expiry_date', '');
  }, [knownExpiryDate, setValue]);

  const validateSaleBatch = text => {
    const batch = batches.find(({batch_number}) => batch_number === normalizeBatchNumber(text));
    if (!batch) {
      return 'This batch is not in stock here.';
    }
    return isExpired(batch) ? 'This batch has expired.' : undefined;
  };

  return (
    <>
      <Columns>
        <TextField
          name="batch_number"
          label="Batch"
          autoCapitalize="characters"
          maxLength={MAX_LENGTHS.code}
          isRequired={purpose === 'receipt' || (purpose !== 'issue' && !hasUnbatchedStock)}
          validate={purpose === 'sale' ? validateSaleBatch : undefined}
          placeholder={purpose === 'issue' ? 'Earliest expiry' : undefined}
          hint={formatExpiry({expiry_date: knownExpiryDate})}
        />
        {acceptsNewBatch && !knownExpiryDate && (
          <DateField name="expiry_date" label="Expiry" placeholder="None" />
        )}
      </Columns>
      {options.length > 0 && (
        <ChipGroup
          label="Batches in stock"
          options={options}
          value={batchNumber}
          onChange={value => setValue('batch_number', value, {shouldValidate: true})}
        />
      )}
    </>
  );
};

export default BatchFields;
