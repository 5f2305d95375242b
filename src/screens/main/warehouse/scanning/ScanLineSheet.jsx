import {useForm, useWatch} from 'react-hook-form';
import Button from '../../../../components/Button';
import Columns from '../../../../components/Columns';
import Sheet from '../../../../components/Sheet';
import DecimalField from '../../../../components/forms/DecimalField';
import Form from '../../../../components/forms/Form';
import {selectBookQty} from '../../../../redux/selectors/batches';
import {toBatchFields} from '../../../../utils/batches';
import {toFieldText} from '../../../../utils/decimal';
import {UNITS} from '../../../../utils/gstCodes';
import {formatNumber} from '../../../../utils/numberFormat';
import {findScanLine} from '../../../../utils/scanLines';
import {toBaseQty, toBaseUnitCost} from '../../../../utils/units';
import BatchFields from '../../scan/BatchFields';
import ItemQuantityFields from '../../scan/ItemQuantityFields';

/** Edits `line`. With `onRemove` it is a line of `draft`, and otherwise the start of a new one. */
const ScanLineSheet = ({draft, item, line, locationId, purpose, onSave, onRemove, onClose}) => {
  const form = useForm({
    defaultValues: {
      qty: toFieldText(line.qty),
      uom: item.uom,
      batch_number: line.batch_number ?? '',
      expiry_date: line.expiry_date ?? '',
      unit_cost: toFieldText(line.unit_cost),
    },
  });
  const values = useWatch({control: form.control});
  const stockFields = {item_id: item.id, ...toBatchFields(item, values)};
  const qty = toBaseQty(item, values.qty, values.uom);
  const storedLine = findScanLine(draft.lines, stockFields);
  const previousQty = storedLine && storedLine !== line ? storedLine.qty : null;
  const bookQty = selectBookQty(draft.state, item.id, locationId, stockFields.batch_number);
  const needsCost =
    purpose === 'count' && !item.has_default_cost && qty?.plus(previousQty ?? 0).gt(bookQty);

  const handleSave = form.handleSubmit(() =>
    onSave({
      ...stockFields,
      qty: qty.toFixed(),
      unit_cost: toBaseUnitCost(item, values.unit_cost, values.uom),
    }),
  );

  const footer = (
    <Columns>
      {onRemove && <Button variant="secondary" label="Remove" onPress={onRemove} />}
      <Button label={onRemove ? 'Update' : 'Add'} onPress={handleSave} />
    </Columns>
  );

  return (
    <Sheet
      title={item.name}
      footer={footer}
      hasUnsavedChanges={form.formState.isDirty}
      onClose={onClose}>
      <Form form={form}>
        <ItemQuantityFields
          item={item}
          isPositive={purpose !== 'count'}
          caption={previousQty && `on top of ${formatNumber(previousQty)} so far`}
        />
        {item.is_batch_tracked && (
          <BatchFields item={item} locationId={locationId} purpose={purpose} />
        )}
        {needsCost && (
          <DecimalField
            name="unit_cost"
            label={
              values.uom === item.uom ? 'Cost per unit' : `Cost per ${UNITS[values.uom].symbol}`
            }
            hint="This item has no cost yet, and the extra stock needs one."
            format="unitCost"
            isRequired
          />
        )}
      </Form>
    </Sheet>
  );
};

export default ScanLineSheet;
