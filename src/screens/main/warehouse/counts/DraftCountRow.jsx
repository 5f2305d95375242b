import {formatNumber} from '../../../../utils/numberFormat';
import {formatBin} from '../../../../utils/stock';
import CountLineRow from './CountLineRow';

export const isCostMissing = ({item, line, difference}) =>
  difference.gt(0) && !item.has_default_cost && !line.unit_cost;

/** A row of an unposted count. An uncounted row shows its shortage only with `isWrittenOff`. */
const DraftCountRow = ({row, lineEditor, isWrittenOff}) => {
  const {item, line, isUncounted} = row;
  const {item_id, batch_number} = line;

  const handlePress = () =>
    isUncounted ? lineEditor.openNewLine({item_id, batch_number}) : lineEditor.openStoredLine(line);

  return (
    <CountLineRow
      item={item}
      count={{batch_number, counted_qty: line.qty, difference_qty: row.difference}}
      details={[formatBin(row.binLabel), `${formatNumber(row.bookQty)} in the books`]}
      onPress={handlePress}
      {...(isUncounted && !isWrittenOff && {value: '', badge: {label: 'Not counted'}})}
      {...(isCostMissing(row) && {badge: {label: 'Needs a cost', tone: 'danger'}})}
    />
  );
};

export default DraftCountRow;
