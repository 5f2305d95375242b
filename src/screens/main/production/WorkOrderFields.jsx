import {useFormContext, useWatch} from 'react-hook-form';
import {useSelector} from 'react-redux';
import Columns from '../../../components/Columns';
import ListRow from '../../../components/ListRow';
import RowGroup from '../../../components/RowGroup';
import Section from '../../../components/Section';
import CollapsibleSection from '../../../components/forms/CollapsibleSection';
import DateField from '../../../components/forms/DateField';
import DecimalField from '../../../components/forms/DecimalField';
import TextField from '../../../components/forms/TextField';
import MachineField from '../../../components/pickers/MachineField';
import StoreField from '../../../components/pickers/StoreField';
import {usePermission} from '../../../hooks/usePermission';
import {selectBom} from '../../../redux/selectors/boms';
import {selectLocationsById} from '../../../redux/selectors/company';
import {selectItem, selectItemsById} from '../../../redux/selectors/items';
import {selectStockLookup} from '../../../redux/selectors/stock';
import {scaleBomQty} from '../../../utils/boms';
import {parseDecimal} from '../../../utils/decimal';
import {UNITS} from '../../../utils/gstCodes';
import {hasScheduledWork} from '../../../utils/machineSchedule';
import {formatQuantity} from '../../../utils/numberFormat';
import {MAX_LENGTHS} from '../../../utils/validation';
import {getShortageBadge} from '../../../utils/workOrders';
import BomField from '../boms/BomField';
import SalesOrderField from './SalesOrderField';

const validateEndDate = (date, values) =>
  date < values.planned_start ? 'The end cannot be before the start.' : undefined;

const MaterialPreview = ({bom, qty, locationId}) => {
  const itemsById = useSelector(selectItemsById);
  const getStock = useSelector(selectStockLookup);
  return (
    <Section title="Material">
      <RowGroup>
        {bom.lines.map(line => {
          const item = itemsById.get(line.item_id);
          const requiredQty = scaleBomQty(qty, line.qty, bom.output_qty, line.scrap_pct);
          return (
            <ListRow
              key={line.id}
              title={item.name}
              subtitle={`Needs ${formatQuantity(requiredQty, item.uom)}`}
              badge={getShortageBadge(requiredQty.minus(getStock(item.id, locationId).qty))}
            />
          );
        })}
      </RowGroup>
    </Section>
  );
};

/** `order` is the order being edited, whose BOM and sales order are fixed. */
const WorkOrderFields = ({order}) => {
  const form = useFormContext();
  const [bomId, locationId, qtyText] = useWatch({name: ['bom_id', 'location_id', 'qty']});
  const bom = useSelector(state => selectBom(state, bomId));
  const item = useSelector(state => selectItem(state, (order ?? bom)?.item_id));
  const locationsById = useSelector(selectLocationsById);
  const canViewStock = usePermission('stock.view');
  const branchId = locationsById.get(locationId)?.branch_id;
  const qty = parseDecimal(qtyText);
  const isScheduled = order && hasScheduledWork(order);

  const validateQty = text =>
    order && !parseDecimal(text).eq(order.qty) && parseDecimal(text).lte(order.recorded_qty)
      ? `Enter more than the ${formatQuantity(order.recorded_qty, order.uom)} already made.`
      : undefined;

  const handleStartChange = date => {
    if (form.getValues('planned_end') < date) {
      form.setValue('planned_end', date);
    }
  };

  const handleStoreChange = storeId => {
    if (locationsById.get(storeId)?.branch_id !== branchId) {
      form.setValue('machine_id', '');
      form.setValue('output_location_id', '');
    }
  };

  return (
    <>
      {!order && <BomField name="bom_id" onChange={() => form.setValue('sales_order_id', '')} />}
      <DecimalField
        name="qty"
        label="Quantity"
        format="quantity"
        suffix={item && UNITS[item.uom].symbol}
        isRequired
        isPositive
        validate={validateQty}
      />
      <Columns>
        <DateField
          name="planned_start"
          label="Start"
          hint={isScheduled ? 'Its operations and its end move with this date.' : undefined}
          isRequired
          onChange={handleStartChange}
        />
        {!isScheduled && (
          <DateField name="planned_end" label="End" isRequired validate={validateEndDate} />
        )}
      </Columns>
      <StoreField
        name="location_id"
        label="Material from"
        branchId={order?.branch_id}
        onChange={handleStoreChange}
      />
      {(!order || order.status === 'planned') && (
        <MachineField
          name="machine_id"
          branchId={branchId}
          hint={bom?.operations.length > 0 && 'For operations that have no machine in the BOM.'}
        />
      )}
      <CollapsibleSection summary="Sales order, due date, output store, notes">
        {!order && item && <SalesOrderField itemId={item.id} />}
        <DateField name="due_date" label="Due date" placeholder="None" />
        <StoreField
          name="output_location_id"
          label="Output to"
          placeholder="The same store"
          branchId={branchId}
          isRequired={false}
        />
        {item?.is_batch_tracked && (
          <Columns>
            <TextField
              name="batch_number"
              label="Batch"
              placeholder="Order number"
              autoCapitalize="characters"
              maxLength={MAX_LENGTHS.code}
            />
            <DateField name="expiry_date" label="Expiry" placeholder="None" />
          </Columns>
        )}
        <TextField name="notes" label="Notes" maxLength={MAX_LENGTHS.note} multiline />
      </CollapsibleSection>
      {!order && bom && canViewStock && qty?.gt(0) && (
        <MaterialPreview bom={bom} qty={qty} locationId={locationId} />
      )}
    </>
  );
};

export default WorkOrderFields;
