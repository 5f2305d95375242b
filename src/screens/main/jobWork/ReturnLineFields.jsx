import {useFormContext, useWatch} from 'react-hook-form';
import {useSelector} from 'react-redux';
import Columns from '../../../components/Columns';
import Section from '../../../components/Section';
import CollapsibleSection from '../../../components/forms/CollapsibleSection';
import DecimalField from '../../../components/forms/DecimalField';
import TextField from '../../../components/forms/TextField';
import ItemField from '../../../components/pickers/ItemField';
import {useSuggestedValue} from '../../../hooks/useSuggestedValue';
import {selectItemsById} from '../../../redux/selectors/items';
import {findMinimum, sumDecimals} from '../../../utils/decimal';
import {UNITS} from '../../../utils/gstCodes';
import {getProcessedQty, getSettledQty} from '../../../utils/jobCards';
import {formatQuantity} from '../../../utils/numberFormat';
import {isStockItem} from '../../../utils/stock';
import {MAX_LENGTHS} from '../../../utils/validation';
import {getFormulaQty} from '../../../utils/workOrders';
import {toReturnLine} from './challanFormValues';

/** Returns what the order's BOM allows for the units entered, up to the balance, as field text. */
const suggestConsumedQty = (order, {itemId, outstandingQty}, linesByItemId) => {
  const material = order?.materials.find(({item_id}) => item_id === itemId);
  const lines = Object.entries(linesByItemId).map(entry => toReturnLine(...entry));
  const unitQty = sumDecimals(lines.map(getProcessedQty));
  return material && unitQty.gt(0)
    ? findMinimum(getFormulaQty(order, material, unitQty), outstandingQty).toFixed()
    : '';
};

/**
 * What came back of one sent item, whose totals are `balance`. Without `isCounted`, the item went
 * into units that another line counts. `order` is the card's work order, if any.
 */
const ReturnLineFields = ({balance, isCounted, order}) => {
  const {itemId, name, uom, outstandingQty} = balance;
  const path = `lines.${itemId}`;
  const {setValue} = useFormContext();
  const linesByItemId = useWatch({name: 'lines'});
  const values = linesByItemId[itemId];
  const itemsById = useSelector(selectItemsById);
  const item = itemsById.get(values.item_id);
  const scrapItem = itemsById.get(values.scrap_item_id);
  const isChanged = item.id !== itemId;
  const balanceText = formatQuantity(outstandingQty, uom);

  useSuggestedValue(`${path}.consumed_qty`, suggestConsumedQty(order, balance, linesByItemId));

  const validateBalance = (_, {lines}) =>
    getSettledQty(toReturnLine(itemId, lines[itemId])).gt(outstandingQty)
      ? `The balance is only ${balanceText}.`
      : undefined;

  const validateScrapItem = id =>
    id === itemId || id === item.id ? 'Choose a separate item for the scrap.' : undefined;

  const handleFill = () =>
    setValue(`${path}.${isChanged ? 'consumed_qty' : 'qty'}`, outstandingQty.toFixed(), {
      shouldDirty: true,
      shouldValidate: true,
    });

  const renderQuantity = (field, label, unit, props) => (
    <DecimalField
      name={`${path}.${field}`}
      label={label}
      format="quantity"
      suffix={UNITS[unit].symbol}
      {...props}
    />
  );
  const settlingProps = {validate: validateBalance};
  const processedProps = isChanged ? {} : settlingProps;

  return (
    <Section
      title={isChanged && isCounted ? `${item.name}, from ${name}` : name}
      actionLabel={`All ${balanceText}`}
      onAction={handleFill}>
      {isCounted && (
        <Columns>
          {renderQuantity('qty', 'Accepted', item.uom, processedProps)}
          {renderQuantity('rejected_qty', 'Rejected', item.uom, processedProps)}
        </Columns>
      )}
      {isChanged &&
        renderQuantity('consumed_qty', 'Material used', uom, {
          ...settlingProps,
          isRequired: getProcessedQty(toReturnLine(itemId, values)).gt(0),
        })}
      <Columns>
        {renderQuantity('unprocessed_qty', 'Unprocessed', uom, settlingProps)}
        {renderQuantity('loss_qty', 'Lost in process', uom, settlingProps)}
      </Columns>
      <CollapsibleSection title="Another item or scrap" summary={`Comes back as ${item.name}`}>
        <ItemField
          name={`${path}.item_id`}
          label="Comes back as"
          isSelectable={isStockItem}
          isRequired
        />
        {item.is_batch_tracked && (
          <TextField name={`${path}.batch_number`} label="Batch" maxLength={MAX_LENGTHS.code} />
        )}
        <ItemField
          name={`${path}.scrap_item_id`}
          label="Scrap item"
          isSelectable={isStockItem}
          validate={validateScrapItem}
        />
        {scrapItem && renderQuantity('scrap_qty', 'Scrap', scrapItem.uom, {isRequired: true})}
      </CollapsibleSection>
    </Section>
  );
};

export default ReturnLineFields;
