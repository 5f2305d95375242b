import {useCallback} from 'react';
import {useFieldArray, useWatch} from 'react-hook-form';
import Button from '../../../components/Button';
import Columns from '../../../components/Columns';
import Section from '../../../components/Section';
import DecimalField from '../../../components/forms/DecimalField';
import TextField from '../../../components/forms/TextField';
import {useItemPicker} from '../../../components/pickers/useItemPicker';
import {usePermission} from '../../../hooks/usePermission';
import {selectItem} from '../../../redux/selectors/items';
import {selectItemStock} from '../../../redux/selectors/stock';
import {UNITS} from '../../../utils/gstCodes';
import {generateId} from '../../../utils/ids';
import {formatNumber, formatQuantity} from '../../../utils/numberFormat';
import {joinDetails} from '../../../utils/text';
import {MAX_LENGTHS, MAX_LINE_COUNT} from '../../../utils/validation';
import ChallanValueField from './ChallanValueField';

export const buildMaterialLineValues = (itemId, qty = '') => ({
  id: generateId(),
  item_id: itemId,
  qty,
  taxable_value: '',
  batch_number: '',
});

/** Edits `lines`. With `order`, only that work order's components can be added. */
const MaterialLineFields = ({state, card, order, isOwnStock, hasValue}) => {
  const {fields, append, remove} = useFieldArray({name: 'lines', keyName: 'fieldKey'});
  const locationId = useWatch({name: 'location_id'});
  const showsStock = usePermission('stock.view') && isOwnStock;
  const materials = order?.materials;
  const isSelectable = useCallback(
    item => materials?.some(({item_id}) => item_id === item.id) ?? !item.is_service,
    [materials],
  );
  const {openPicker, pickerElement} = useItemPicker({
    onSelect: item => append(buildMaterialLineValues(item.id)),
    isSelectable,
    locationId,
  });

  const renderLine = ({fieldKey, item_id}, index) => {
    const {name, uom, is_batch_tracked} = selectItem(state, item_id);
    const material = materials?.find(each => each.item_id === item_id);
    const hint = joinDetails(
      material &&
        `${formatNumber(material.issued_qty)} of ${formatQuantity(material.required_qty, uom)} issued`,
      showsStock &&
        `${formatQuantity(selectItemStock(state, item_id, locationId).qty, uom)} in store`,
    );
    return (
      <Section key={fieldKey} title={name} actionLabel="Remove" onAction={() => remove(index)}>
        <Columns>
          <DecimalField
            name={`lines.${index}.qty`}
            label="Quantity"
            format="quantity"
            suffix={UNITS[uom].symbol}
            hint={hint}
            isPositive
            isRequired
          />
          {hasValue && <ChallanValueField path={`lines.${index}`} card={card} itemId={item_id} />}
        </Columns>
        {is_batch_tracked && (
          <TextField
            name={`lines.${index}.batch_number`}
            label="Batch"
            autoCapitalize="characters"
            maxLength={MAX_LENGTHS.code}
          />
        )}
      </Section>
    );
  };

  return (
    <>
      {fields.map(renderLine)}
      {fields.length < MAX_LINE_COUNT && (
        <Button variant="secondary" icon="plus" label="Add item" onPress={openPicker} />
      )}
      {pickerElement}
    </>
  );
};

export default MaterialLineFields;
