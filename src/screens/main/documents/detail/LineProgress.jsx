import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import FigureRow from '../../../../components/FigureRow';
import Stack from '../../../../components/Stack';
import SegmentedBar from '../../../../components/charts/SegmentedBar';
import {selectItem} from '../../../../redux/selectors/items';
import {chartColors, spacing} from '../../../../theme';
import {calculateFraction, toDecimal} from '../../../../utils/decimal';
import {BILL_KINDS} from '../../../../utils/documentKinds';
import {formatNumber, formatQuantity} from '../../../../utils/numberFormat';

/** Each kind's labelled quantities. The second one measures its progress. */
const QUANTITY_LABELS = {
  QUOTE: {base_qty: 'Quoted', converted_qty: 'Ordered'},
  SO: {base_qty: 'Ordered', delivered_qty: 'Delivered', billed_qty: 'Billed'},
  DELIVERY_CHALLAN: {base_qty: 'Delivered', billed_qty: 'Billed'},
  INVOICE: {base_qty: 'Sold', converted_qty: 'Returned'},
  REQUISITION: {base_qty: 'Requested', converted_qty: 'Arranged'},
  PO: {base_qty: 'Ordered', delivered_qty: 'Received', billed_qty: 'Billed'},
  GOODS_RECEIPT: {base_qty: 'Received', billed_qty: 'Billed'},
  PURCHASE_BILL: {base_qty: 'Bought', converted_qty: 'Returned'},
  TRANSFER: {base_qty: 'Sent', delivered_qty: 'Received'},
};

const getRemainderLabel = document => {
  if (BILL_KINDS.has(document.kind)) {
    return 'Kept';
  }
  return document.is_closed_short ? 'Short' : 'Pending';
};

/** What has become of one line of an issued document. A bill shows it only after a return. */
const LineProgress = ({document, line}) => {
  const uom = useSelector(state => (selectItem(state, line.item_id) ?? line).uom);
  const labels = QUANTITY_LABELS[document.kind];
  const isBill = BILL_KINDS.has(document.kind);

  if (!labels || (isBill && Number(line.converted_qty) === 0)) {
    return null;
  }
  const completedQty = line[Object.keys(labels)[1]];
  const figures = [
    ...Object.entries(labels).map(([field, label]) => ({label, value: formatNumber(line[field])})),
    {
      label: getRemainderLabel(document),
      value: formatQuantity(toDecimal(line.base_qty).minus(completedQty), uom),
    },
  ];

  return (
    <Stack gap="sm" style={styles.progress}>
      <SegmentedBar
        segments={[
          {
            fraction: calculateFraction(completedQty, line.base_qty),
            color: isBill ? chartColors.amber : chartColors.green,
          },
        ]}
      />
      <FigureRow figures={figures} />
    </Stack>
  );
};

const styles = StyleSheet.create({
  progress: {paddingBottom: spacing.md, paddingHorizontal: spacing.lg},
});

export default LineProgress;
