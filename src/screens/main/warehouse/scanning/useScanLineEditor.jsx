import {useState} from 'react';
import {listLocationBatches} from '../../../../redux/selectors/batches';
import {selectItem} from '../../../../redux/selectors/items';
import {isExpired} from '../../../../utils/batches';
import {getCurrentTimestamp} from '../../../../utils/clock';
import {addScanLine, findScanLine, removeScanLine} from '../../../../utils/scanLines';
import ScanLineSheet from './ScanLineSheet';

/** Adds to and edits the lines of `draft`. `purpose` is that of BatchFields. */
export const useScanLineEditor = (draft, locationId, purpose) => {
  const [sheet, setSheet] = useState(null);

  const addLine = (lines, line) => addScanLine(lines, {at: getCurrentTimestamp(), ...line});

  /** A sale takes the earliest expiry that has stock left. Otherwise the last batch repeats. */
  const suggestBatch = itemId => {
    const isAvailable = batch =>
      !isExpired(batch) && batch.qty.gt(findScanLine(draft.lines, batch)?.qty ?? 0);
    const batch =
      purpose === 'sale'
        ? listLocationBatches(draft.state, itemId, locationId).find(isAvailable)
        : draft.lines.find(line => line.item_id === itemId);
    return {batch_number: batch?.batch_number, expiry_date: batch?.expiry_date};
  };

  const openNewLine = line =>
    setSheet({line: 'batch_number' in line ? line : {...line, ...suggestBatch(line.item_id)}});
  const openStoredLine = line => setSheet({line, isStored: true});

  /** Opens the item's line, or a new one that starts at `qty`. A batch item always gets a new one. */
  const openItem = (item, qty) => {
    const storedLine = findScanLine(draft.lines, {item_id: item.id, batch_number: null});
    return storedLine ? openStoredLine(storedLine) : openNewLine({item_id: item.id, qty});
  };

  const addScan = item =>
    item.is_batch_tracked
      ? openItem(item, '1')
      : draft.updateLines(lines =>
          addLine(lines, {item_id: item.id, batch_number: null, qty: '1'}),
        );

  const replaceLine = newLine => {
    draft.updateLines(lines => {
      const otherLines = sheet.isStored ? removeScanLine(lines, sheet.line) : lines;
      return newLine ? addLine(otherLines, newLine) : otherLines;
    });
    setSheet(null);
  };

  // A line is compared with the stock at its time, so only a new quantity moves that time.
  const saveLine = line =>
    replaceLine(
      sheet.isStored && line.qty === sheet.line.qty ? {...line, at: sheet.line.at} : line,
    );

  const sheetElement = sheet && (
    <ScanLineSheet
      key={sheet.line.item_id}
      draft={draft}
      item={selectItem(draft.state, sheet.line.item_id)}
      line={sheet.line}
      locationId={locationId}
      purpose={purpose}
      onSave={saveLine}
      onRemove={sheet.isStored ? () => replaceLine(null) : undefined}
      onClose={() => setSheet(null)}
    />
  );

  return {addScan, openItem, openNewLine, openStoredLine, sheetElement};
};
