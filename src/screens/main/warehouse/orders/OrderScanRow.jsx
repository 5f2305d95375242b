import {StyleSheet, View} from 'react-native';
import ListRow from '../../../../components/ListRow';
import {spacing} from '../../../../theme';
import {formatBatch, formatExpiry, getExpiryBadge} from '../../../../utils/batches';
import {formatQuantity} from '../../../../utils/numberFormat';
import {describeRowStock, findRowProblem, formatProgress} from './orderRows';

const getAppearance = (row, completeLabel) => {
  const problem = findRowProblem(row);
  if (problem) {
    return {icon: 'alert-outline', iconTone: problem.tone, badge: problem};
  }
  if (row.scannedQty.eq(row.pendingQty)) {
    return {icon: 'check', iconTone: 'success', badge: {label: completeLabel, tone: 'success'}};
  }
  return {icon: 'barcode-scan', iconTone: row.scannedQty.gt(0) ? 'info' : 'neutral'};
};

/** One item of the order, followed by the batches scanned of it. */
const OrderScanRow = ({row, completeLabel, lineEditor}) => {
  const {item} = row;
  const remainingQty = row.pendingQty.minus(row.scannedQty);
  return (
    <>
      <ListRow
        {...getAppearance(row, completeLabel)}
        title={item.name}
        subtitle={describeRowStock(row)}
        value={row.isOrdered ? formatProgress(row) : formatQuantity(row.scannedQty, item.uom)}
        onPress={() =>
          lineEditor.openItem(item, remainingQty.gt(0) ? remainingQty.toFixed() : null)
        }
      />
      {item.is_batch_tracked &&
        row.scanLines.map(line => (
          <View key={line.batch_number} style={styles.batch}>
            <ListRow
              title={formatBatch(line.batch_number)}
              subtitle={formatExpiry(line)}
              value={formatQuantity(line.qty, item.uom)}
              badge={getExpiryBadge(line)}
              onPress={() => lineEditor.openStoredLine(line)}
            />
          </View>
        ))}
    </>
  );
};

const styles = StyleSheet.create({
  batch: {paddingLeft: 40 + spacing.md},
});

export default OrderScanRow;
