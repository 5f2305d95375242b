import {
  buildSourceLineInput,
  toLineInput,
  toSourceUnitQuantity,
} from '../../../../redux/operations/documentLines';
import {selectLineMovesStock} from '../../../../redux/operations/documentPostings';
import {listSourceDocuments, selectLineSource} from '../../../../redux/selectors/documents';
import {selectItem} from '../../../../redux/selectors/items';
import {selectPermissionCheck} from '../../../../redux/selectors/session';
import {selectItemStock} from '../../../../redux/selectors/stock';
import {clampToZero, sumDecimals, toDecimal} from '../../../../utils/decimal';
import {DOCUMENT_KINDS, getLocationField} from '../../../../utils/documentKinds';
import {getUnconvertedQty, isPriced, isRateDifference} from '../../../../utils/documents';
import {generateId} from '../../../../utils/ids';
import {formatQuantity} from '../../../../utils/numberFormat';

// Each function takes the `preview` of useDocumentPreview.

const sumConvertedQty = (lines, sourceLine) =>
  sumDecimals(
    lines.filter(line => line.source_line_id === sourceLine.id).map(line => line.base_qty),
  );

/** Returns how much of `sourceLine`, in the item's own unit, the line `lineId` may take. */
export const getAvailableQty = ({document, storedDocument}, sourceLine, lineId) => {
  const takenQty = sumConvertedQty(
    document.lines.filter(line => line.id !== lineId),
    sourceLine,
  );
  if (isRateDifference(document)) {
    return toDecimal(sourceLine.base_qty).minus(takenQty);
  }
  const reservedLines =
    storedDocument && !isRateDifference(storedDocument) ? storedDocument.lines : [];
  return getUnconvertedQty(sourceLine)
    .plus(sumConvertedQty(reservedLines, sourceLine))
    .minus(takenQty);
};

/** The rate stays null, so that it follows the price list until the user types one. */
export const buildNewLineInput = (preview, fields) => ({
  ...toLineInput(preview.buildLine({id: generateId(), ...fields})),
  rate: null,
});

export const buildRemainderInput = (preview, source, sourceLine) =>
  buildNewLineInput(preview, {
    ...buildSourceLineInput(source, sourceLine),
    ...toSourceUnitQuantity(
      getAvailableQty(preview, sourceLine),
      sourceLine,
      selectItem(preview.state, sourceLine.item_id),
    ),
  });

/** An item that is still pending on a source is added against it, as for a second batch. */
export const buildItemInput = (preview, item) => {
  for (const source of listSourceDocuments(preview.state, preview.document)) {
    const sourceLine = source.lines.find(
      line => line.item_id === item.id && getAvailableQty(preview, line).gt(0),
    );
    if (sourceLine) {
      return buildRemainderInput(preview, source, sourceLine);
    }
  }
  return buildNewLineInput(preview, {item_id: item.id});
};

export const isRateRequired = (preview, input) => {
  const {state, document, storedDocument, buildLine} = preview;
  if (!isPriced(document)) {
    // A user who may not see cost enters a rate only when the server has none for the item.
    const hasServerRate =
      input.source_line_id ||
      storedDocument?.lines.some(({id}) => id === input.id) ||
      selectItem(state, input.item_id)?.has_default_cost;
    return DOCUMENT_KINDS[document.kind].side === 'purchase' && !hasServerRate;
  }
  const inheritsRate =
    Boolean(selectLineSource(state, input)?.document.party_id) && !isRateDifference(document);
  return !inheritsRate && Number(buildLine({...input, rate: null}).rate) === 0;
};

export const hasBatch = ({state, document}, line) =>
  Boolean(selectItem(state, line.item_id)?.is_batch_tracked) &&
  selectLineMovesStock(state, document, line);

/** Purchased stock names its batch. An outflow may leave it to the earliest expiry. */
export const isBatchRequired = (preview, line) => {
  const {kind} = preview.document;
  return (
    hasBatch(preview, line) &&
    DOCUMENT_KINDS[kind].side === 'purchase' &&
    getLocationField(kind) === 'to_location_id'
  );
};

/** Returns the message for a quantity above what the source has left, or undefined. */
export const findExcessError = (preview, line) => {
  const source = selectLineSource(preview.state, line);
  const availableQty = source && getAvailableQty(preview, source.line, line.id);
  if (!availableQty?.lt(line.base_qty)) {
    return undefined;
  }
  return `Only ${formatQuantity(availableQty, (selectItem(preview.state, line.item_id) ?? line).uom)} left`;
};

/** Returns what must be corrected on a line before the document can be saved, or undefined. */
export const findLineError = (preview, input) => {
  const line = preview.buildLine(input);
  if (input.rate === null && isRateRequired(preview, input)) {
    return 'Enter the rate';
  }
  const source = isRateDifference(preview.document) && selectLineSource(preview.state, line);
  if (source && toDecimal(line.taxable).gt(toDecimal(source.line.taxable))) {
    return 'More than was billed';
  }
  return !line.batch_number && isBatchRequired(preview, line) ? 'Enter the batch' : undefined;
};

/** Returns the stock that an outgoing line draws on, or undefined when there is none to show. */
export const findStockQty = ({state, document}, line) => {
  const isOutflow =
    getLocationField(document.kind) === 'from_location_id' &&
    selectLineMovesStock(state, document, line);
  return isOutflow && selectPermissionCheck(state)('stock.view')
    ? selectItemStock(state, line.item_id, document.from_location_id).qty
    : undefined;
};

/** Returns the stock of the item of `line` that the document's preceding lines take. */
const sumPrecedingOutflowQty = ({state, document}, line) => {
  const outflowLines = document.lines.filter(
    other => other.item_id === line.item_id && selectLineMovesStock(state, document, other),
  );
  const index = outflowLines.findIndex(({id}) => id === line.id);
  return sumDecimals(outflowLines.slice(0, index).map(({base_qty}) => base_qty));
};

/** Only a warning, because the phone's stock may be out of date. The server decides. */
export const findStockWarning = (preview, line) => {
  const stockQty = findStockQty(preview, line);
  const remainingQty =
    stockQty && clampToZero(stockQty.minus(sumPrecedingOutflowQty(preview, line)));
  if (!remainingQty?.lt(line.base_qty)) {
    return undefined;
  }
  const shortQty = toDecimal(line.base_qty).minus(remainingQty);
  return `Short by ${formatQuantity(shortQty, selectItem(preview.state, line.item_id).uom)}`;
};
