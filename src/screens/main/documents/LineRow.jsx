import {memo} from 'react';
import ListRow from '../../../components/ListRow';
import {describeBatch} from '../../../utils/documentLabels';
import {formatMoney, formatNumber, formatQuantity, formatRate} from '../../../utils/numberFormat';
import {joinDetails} from '../../../utils/text';

const describePrice = line =>
  joinDetails(
    (line.item_id || Number(line.qty) !== 1) &&
      `${formatQuantity(line.qty, line.uom)} × ${formatRate(line.rate)}`,
    Number(line.discount_pct) > 0 && `${formatNumber(line.discount_pct)}% off`,
    Number(line.tax) > 0 && `GST ${formatNumber(line.gst_rate)}%`,
  );

const LineRow = ({line, showsPrice, error, warning, onOpen}) => (
  <ListRow
    title={line.name}
    subtitle={joinDetails(showsPrice && describePrice(line), describeBatch(line), line.description)}
    value={showsPrice ? formatMoney(line.taxable) : formatQuantity(line.qty, line.uom)}
    badge={(error ?? warning) && {label: error ?? warning, tone: error ? 'danger' : 'warning'}}
    onPress={onOpen && (() => onOpen(line.id))}
  />
);

export default memo(LineRow);
