import {useWatch} from 'react-hook-form';
import {useSelector} from 'react-redux';
import Columns from '../../../components/Columns';
import Notice from '../../../components/Notice';
import ChoiceField from '../../../components/forms/ChoiceField';
import DecimalField from '../../../components/forms/DecimalField';
import SwitchField from '../../../components/forms/SwitchField';
import TextField from '../../../components/forms/TextField';
import {formatRatePlaceholder} from '../../../components/forms/amountMask';
import StoreField from '../../../components/pickers/StoreField';
import {usePermission} from '../../../hooks/usePermission';
import {useStoreState} from '../../../hooks/useStoreState';
import {selectBookQty} from '../../../redux/selectors/batches';
import {selectLocationsById} from '../../../redux/selectors/company';
import {selectStockBalance} from '../../../redux/selectors/stock';
import {normalizeBatchNumber} from '../../../utils/batches';
import {toOptions} from '../../../utils/collections';
import {UNITS} from '../../../utils/gstCodes';
import {formatNumber, formatQuantity} from '../../../utils/numberFormat';
import {getUnitRatio, toBaseQty} from '../../../utils/units';
import {MAX_LENGTHS} from '../../../utils/validation';
import BatchFields from './BatchFields';
import ItemQuantityFields from './ItemQuantityFields';

const MOVE_OPTIONS = toOptions({in: 'Stock in', out: 'Stock out', transfer: 'Transfer'});
const COUNT_OPTIONS = toOptions({count: 'Count'});

const BATCH_PURPOSES = {in: 'receipt', out: 'issue', transfer: 'issue', count: 'count'};

const describeResult = (action, stockQty, qty) => {
  if (action !== 'count') {
    return `${formatNumber(action === 'in' ? stockQty.plus(qty) : stockQty.minus(qty))} after this`;
  }
  const difference = qty.minus(stockQty);
  if (difference.eq(0)) {
    return 'matches the books';
  }
  return `${formatNumber(difference.abs())} ${difference.gt(0) ? 'more' : 'less'} than the books`;
};

const StockEntryFields = ({item, editedOperation}) => {
  const [action, qtyText, uom, locationId, batchText] = useWatch({
    name: ['action', 'qty', 'uom', 'location_id', 'batch_number'],
  });
  const batchNumber = normalizeBatchNumber(batchText);
  const isSingleBatch = item.is_batch_tracked && (action === 'count' || Boolean(batchNumber));
  const locationsById = useSelector(selectLocationsById);
  const state = useStoreState(editedOperation?.client_op_id);
  const canMoveStock = usePermission('stock.move');
  const canCountStock = usePermission('stock.count');
  const canViewCost = usePermission('stock.view_cost');
  const branchId = locationsById.get(locationId)?.branch_id;
  const stockQty = selectBookQty(state, item.id, locationId, isSingleBatch ? batchNumber : null);
  const qty = toBaseQty(item, qtyText, uom);
  const exceedsStock = Boolean(qty?.gt(stockQty));
  const isOutflow = action === 'out' || action === 'transfer';
  const defaultCost = item.latest_cost ?? item.purchase_rate;
  const needsCost =
    !item.has_default_cost && (action === 'in' || (action === 'count' && exceedsStock));

  const validateDestination = id =>
    id === locationId || locationsById.get(id).branch_id !== branchId
      ? 'Choose another location.'
      : undefined;

  return (
    <>
      <ChoiceField
        name="action"
        label="Action"
        isLabelHidden
        options={[...(canMoveStock ? MOVE_OPTIONS : []), ...(canCountStock ? COUNT_OPTIONS : [])]}
      />
      <ItemQuantityFields
        item={item}
        isPositive={action !== 'count'}
        caption={qty && describeResult(action, stockQty, qty)}
      />
      {isOutflow && exceedsStock && (
        <Notice
          tone="warning"
          icon="alert-outline"
          message={`This phone shows only ${formatQuantity(stockQty, item.uom)} here. The entry fails if the stock is short when it syncs.`}
        />
      )}
      <Columns>
        <StoreField
          name="location_id"
          label={action === 'transfer' ? 'From' : 'Location'}
          includesRejected
        />
        {action === 'transfer' && (
          <StoreField
            name="to_location_id"
            label="To"
            branchId={branchId}
            validate={validateDestination}
          />
        )}
        {action === 'out' && (
          <TextField name="narration" label="Reason" maxLength={MAX_LENGTHS.note} />
        )}
        {(needsCost || (action === 'in' && canViewCost)) && (
          <DecimalField
            name="unit_cost"
            label={uom === item.uom ? 'Cost per unit' : `Cost per ${UNITS[uom].symbol}`}
            format="unitCost"
            isRequired={needsCost}
            placeholder={
              defaultCost
                ? formatRatePlaceholder(getUnitRatio(item, uom).times(defaultCost).round(4))
                : ''
            }
          />
        )}
      </Columns>
      {item.is_batch_tracked && (
        <BatchFields item={item} locationId={locationId} purpose={BATCH_PURPOSES[action]} />
      )}
      {action === 'in' && !selectStockBalance(state, item.id, locationId) && (
        <SwitchField
          name="is_opening_stock"
          label="Opening stock"
          hint="You had it before you started with Dhuri"
        />
      )}
    </>
  );
};

export default StockEntryFields;
