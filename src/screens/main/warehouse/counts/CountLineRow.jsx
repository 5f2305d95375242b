import ListRow from '../../../../components/ListRow';
import {formatBatch} from '../../../../utils/batches';
import {toDecimal} from '../../../../utils/decimal';
import {formatNumber, formatQuantity} from '../../../../utils/numberFormat';
import {joinDetails} from '../../../../utils/text';

const getDifferenceBadge = ({difference_qty, is_superseded}) => {
  const difference = toDecimal(difference_qty);
  if (is_superseded) {
    return {label: 'Recounted since'};
  }
  if (difference.eq(0)) {
    return {label: 'Matches', tone: 'success'};
  }
  return difference.gt(0)
    ? {label: `${formatNumber(difference)} extra`, tone: 'warning'}
    : {label: `${formatNumber(difference.abs())} short`, tone: 'danger'};
};

/** `count` has the fields of a `stock_counts` record. `details` follow its batch in the subtitle. */
const CountLineRow = ({item, count, details, ...rowProps}) => (
  <ListRow
    title={item.name}
    subtitle={joinDetails(formatBatch(count.batch_number), ...details)}
    value={formatQuantity(count.counted_qty, item.uom)}
    badge={getDifferenceBadge(count)}
    {...rowProps}
  />
);

export default CountLineRow;
