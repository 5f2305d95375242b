import {formatDate} from '../../../utils/dates';
import {roundMoney, sumDecimals, toDecimal} from '../../../utils/decimal';
import {STATE_NAMES} from '../../../utils/gstCodes';
import {
  formatCount,
  formatMoney,
  formatNumber,
  formatQuantity,
  formatRate,
} from '../../../utils/numberFormat';
import {PARTY_TYPE_LABELS, describeBalanceDirection} from '../../../utils/parties';
import {joinDetails} from '../../../utils/text';

// A describe function returns the props of a ListRow, and a list function those of DetailLines.

const NOTE_LABELS = {CREDIT_NOTE: 'Credit note', DEBIT_NOTE: 'Debit note'};

const formatOptionalUnit = (qty, uom) => (uom ? formatQuantity(qty, uom) : formatNumber(qty));

const findStockValue = ({qty, value, unit_cost}) =>
  value ?? (unit_cost && roundMoney(toDecimal(qty).times(unit_cost)));

const buildTotal = (label, amounts) => ({label, value: formatMoney(sumDecimals(amounts))});

export const describeItem = item => ({
  title: item.name,
  subtitle: joinDetails(item.sku, item.hsn && `HSN ${item.hsn}`, `GST ${item.gst_rate}%`),
  value: item.sale_rate && formatRate(item.sale_rate),
  valueDetail: formatQuantity(item.opening_stock?.qty ?? '0', item.uom),
});

export const describeStock = stock => ({
  title: stock.item,
  subtitle: joinDetails(stock.location, stock.batch_number && `Batch ${stock.batch_number}`),
  value: formatOptionalUnit(stock.qty, stock.uom),
  valueDetail: findStockValue(stock) && formatMoney(findStockValue(stock)),
});

export const describeParty = party => {
  const balance = toDecimal(party.opening_balance);
  return {
    title: party.name,
    subtitle: joinDetails(
      PARTY_TYPE_LABELS[party.type],
      STATE_NAMES[party.state_code],
      party.gstin,
    ),
    ...(!balance.eq(0) && {
      value: formatMoney(balance.abs()),
      valueDetail: describeBalanceDirection(balance),
    }),
  };
};

export const describeDocument = document => ({
  title: document.party,
  subtitle: joinDetails(NOTE_LABELS[document.kind], document.number, formatDate(document.date)),
  value: formatMoney(document.amount),
  valueDetail: document.due_date && `Due ${formatDate(document.due_date)}`,
});

export const describePrice = ({item, min_qty, uom, rate}) => ({
  title: item,
  subtitle: min_qty === '0' ? 'Any quantity' : `From ${formatOptionalUnit(min_qty, uom)}`,
  value: formatRate(rate),
});

export const describeBom = bom => ({
  title: joinDetails(bom.product, bom.name),
  subtitle: bom.components.map(({item, qty}) => `${formatNumber(qty)} × ${item}`).join(', '),
  value: formatCount(bom.components.length, 'line'),
  valueDetail: `Makes ${formatNumber(bom.output_qty)}`,
});

export const describeEmployee = ({name, code, designation, doj, pay}) => ({
  title: name,
  subtitle: joinDetails(code, designation, `Joined ${formatDate(doj)}`),
  value: pay && formatMoney(sumDecimals(pay.components.map(({amount}) => amount))),
});

/** A row without a cost takes the item's, which only the server knows, so it prevents a total. */
export const listStockTotals = stocks => {
  const values = stocks.map(findStockValue);
  return values.length > 0 && values.every(Boolean) ? [buildTotal('Stock value', values)] : [];
};

export const listItemTotals = items =>
  listStockTotals(items.flatMap(item => item.opening_stock ?? []));

export const listPartyTotals = parties => {
  const balances = parties.map(party => toDecimal(party.opening_balance));
  const debits = balances.filter(balance => balance.gt(0));
  const credits = balances.filter(balance => balance.lt(0)).map(balance => balance.abs());
  return [buildTotal('To receive', debits), buildTotal('To pay', credits)];
};

export const listDocumentTotals = documents => {
  const amounts = documents.map(({kind, amount}) => (kind in NOTE_LABELS ? `-${amount}` : amount));
  return [buildTotal('Outstanding', amounts)];
};
