import {useForm, useWatch} from 'react-hook-form';
import Button from '../../../../components/Button';
import Columns from '../../../../components/Columns';
import DetailLine from '../../../../components/DetailLine';
import Sheet from '../../../../components/Sheet';
import ChoiceField from '../../../../components/forms/ChoiceField';
import DateField from '../../../../components/forms/DateField';
import DecimalField from '../../../../components/forms/DecimalField';
import Form from '../../../../components/forms/Form';
import QuantityStepper from '../../../../components/forms/QuantityStepper';
import TextField from '../../../../components/forms/TextField';
import {selectItem} from '../../../../redux/selectors/items';
import {toFieldText, toRequestDecimal} from '../../../../utils/decimal';
import {isPriced} from '../../../../utils/documents';
import {UNITS} from '../../../../utils/gstCodes';
import {formatMoney, formatNumber, formatQuantity} from '../../../../utils/numberFormat';
import {joinDetails} from '../../../../utils/text';
import {listUnitOptions} from '../../../../utils/units';
import {MAX_LENGTHS, validateHsn} from '../../../../utils/validation';
import LinePriceFields from './LinePriceFields';
import {
  findExcessError,
  findStockQty,
  hasBatch,
  isBatchRequired,
  isRateRequired,
} from './lineRules';

const toLineFormValues = input => ({
  ...input,
  qty: toFieldText(input.qty),
  rate: toFieldText(input.rate),
  discount_pct: Number(input.discount_pct) ? toFieldText(input.discount_pct) : '',
  gst_rate: toFieldText(input.gst_rate),
  expiry_date: input.expiry_date ?? '',
});

const toEditedInput = values => ({
  ...values,
  qty: toRequestDecimal(values.qty) ?? '0',
  rate: toRequestDecimal(values.rate),
  discount_pct: toRequestDecimal(values.discount_pct) ?? '0',
  batch_number: values.batch_number.trim().toUpperCase(),
  expiry_date: values.expiry_date || null,
});

const describeQuantity = (preview, line, item) => {
  const stockQty = findStockQty(preview, line);
  const {symbol} = UNITS[line.uom];
  return joinDetails(
    line.uom === item.uom ? symbol : `${symbol} = ${formatQuantity(line.base_qty, item.uom)}`,
    stockQty && `${formatNumber(stockQty)} in stock`,
  );
};

/** Edits one line. A line without an item is a charge, such as freight. */
const LineSheet = ({preview, input, onSave, onRemove, onClose}) => {
  const form = useForm({defaultValues: toLineFormValues(input)});
  const editedInput = toEditedInput(useWatch({control: form.control}));
  const line = preview.buildLine(editedInput);
  const item = selectItem(preview.state, line.item_id);
  const showsPrice = isPriced(preview.document);
  const needsBatch = isBatchRequired(preview, line);

  const validateQty = (_, values) =>
    findExcessError(preview, preview.buildLine(toEditedInput(values)));

  const footer = (
    <>
      {showsPrice && <DetailLine isTotal label="Taxable value" value={formatMoney(line.taxable)} />}
      <Columns>
        {onRemove && <Button variant="secondary" label="Remove" onPress={onRemove} />}
        <Button
          label={onRemove ? 'Update' : 'Add'}
          onPress={form.handleSubmit(values => onSave(toEditedInput(values)))}
        />
      </Columns>
    </>
  );

  return (
    <Sheet
      title={item?.name ?? 'Charge'}
      footer={footer}
      hasUnsavedChanges={form.formState.isDirty}
      onClose={onClose}>
      <Form form={form}>
        {item ? (
          <QuantityStepper
            name="qty"
            caption={describeQuantity(preview, line, item)}
            validate={validateQty}
          />
        ) : (
          <Columns>
            <TextField name="name" label="Charge for" placeholder="Freight" isRequired />
            <TextField name="hsn" label="SAC" inputMode="numeric" validate={validateHsn} />
          </Columns>
        )}
        {item?.alternate_units.length > 0 && (
          <ChoiceField
            name="uom"
            label="Unit"
            isLabelHidden
            options={listUnitOptions(item)}
            onChange={() => form.setValue('rate', '')}
          />
        )}
        {showsPrice && <LinePriceFields preview={preview} input={editedInput} />}
        {!showsPrice && isRateRequired(preview, input) && (
          <DecimalField name="rate" label="Rate" format="rate" isRequired />
        )}
        {hasBatch(preview, line) && (
          <Columns>
            <TextField
              name="batch_number"
              label="Batch"
              autoCapitalize="characters"
              maxLength={MAX_LENGTHS.code}
              isRequired={needsBatch}
              placeholder={needsBatch ? undefined : 'Automatic'}
            />
            {needsBatch && <DateField name="expiry_date" label="Expiry" placeholder="None" />}
          </Columns>
        )}
        <TextField name="description" label="Description" maxLength={MAX_LENGTHS.note} />
      </Form>
    </Sheet>
  );
};

export default LineSheet;
