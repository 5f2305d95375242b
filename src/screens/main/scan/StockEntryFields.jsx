import {useWatch} from 'react-hook-form';
import {useSelector} from 'react-redux';
import Columns from '../../../components/Columns';
import Notice from '../../../components/Notice';
import ChoiceField from '../../../components/forms/ChoiceField';
import DateField from '../../../components/forms/DateField';
import DecimalField from '../../../components/forms/DecimalField';
import QuantityStepper from '../../../components/forms/QuantityStepper';
import SwitchField from '../../../components/forms/SwitchField';
import TextField from '../../../components/forms/TextField';
import StoreField from '../../../components/pickers/StoreField';
import {usePermission} from '../../../hooks/usePermission';
import {selectLocationsById} from '../../../redux/selectors/company';
import {omitPendingOp} from '../../../redux/selectors/queue';
import {selectStockBalance} from '../../../redux/selectors/stock';
import {toOptions} from '../../../utils/collections';
import {parseDecimal, toDecimal, toFieldText} from '../../../utils/decimal';
import {UNITS} from '../../../utils/gstCodes';
import {formatNumber, formatQuantity} from '../../../utils/numberFormat';
import {joinDetails} from '../../../utils/text';
import {MAX_LENGTHS} from '../../../utils/validation';

const MOVE_OPTIONS = toOptions({in: 'Stock in', out: 'Stock out', transfer: 'Transfer'});
const COUNT_OPTIONS = toOptions({count: 'Count'});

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
  const [action, qtyText, locationId] = useWatch({name: ['action', 'qty', 'location_id']});
  const locationsById = useSelector(selectLocationsById);
  const storedQty = useSelector(
    state => selectStockBalance(omitPendingOp(state, editedOperation), item.id, locationId)?.qty,
  );
  const canMoveStock = usePermission('stock.move');
  const canCountStock = usePermission('stock.count');
  const canViewCost = usePermission('stock.view_cost');
  const branchId = locationsById.get(locationId)?.branch_id;
  const stockQty = toDecimal(storedQty);
  const qty = parseDecimal(qtyText);
  const exceedsStock = Boolean(qty?.gt(stockQty));
  const isOutflow = action === 'out' || action === 'transfer';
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
      <QuantityStepper
        name="qty"
        isPositive={action !== 'count'}
        caption={joinDetails(UNITS[item.uom].symbol, qty && describeResult(action, stockQty, qty))}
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
            label="Cost per unit"
            format="unitCost"
            isRequired={needsCost}
            placeholder={toFieldText(item.latest_cost ?? item.purchase_rate)}
          />
        )}
      </Columns>
      {item.is_batch_tracked && action !== 'count' && (
        <Columns>
          <TextField
            name="batch_number"
            label="Batch"
            autoCapitalize="characters"
            maxLength={MAX_LENGTHS.code}
            isRequired={action === 'in'}
            placeholder={isOutflow ? 'Earliest expiry' : undefined}
          />
          {action === 'in' && <DateField name="expiry_date" label="Expiry" placeholder="None" />}
        </Columns>
      )}
      {action === 'in' && storedQty === undefined && (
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
