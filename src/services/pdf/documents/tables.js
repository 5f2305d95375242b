import {groupRecords} from '../../../utils/collections';
import {describeBatch} from '../../../utils/documentLabels';
import {sumLineAmounts} from '../../../utils/documentTotals';
import {CHARGE_UNIT} from '../../../utils/documents';
import {formatMoney, formatNumber, formatQuantity, formatRate} from '../../../utils/numberFormat';
import {joinDetails} from '../../../utils/text';
import {html} from '../html';
import {renderTable} from '../table';

const formatPercent = value => `${formatNumber(value)}%`;

const renderDescription = (line, customValues = []) =>
  html`<b>${line.name}</b>
    <p class="secondary">${joinDetails(line.description, describeBatch(line))}</p>
    ${customValues.map(({label, value}) => html`<p class="secondary">${label}: ${value}</p>`)}`;

export const renderLineTable = ({lines, is_tax_inclusive}, showsPrices, lineCustomValues = []) => {
  const hasPositiveAmount = field => showsPrices && lines.some(line => Number(line[field]) > 0);
  const columns = [
    {label: '#', className: 'code', getValue: (_, index) => index + 1},
    {
      label: 'Description',
      className: 'description',
      getValue: (line, index) => renderDescription(line, lineCustomValues[index]),
    },
    {label: 'HSN/SAC', className: 'code', getValue: line => line.hsn},
    {
      label: 'Quantity',
      getValue: line =>
        line.item_id || line.uom !== CHARGE_UNIT
          ? formatQuantity(line.qty, line.uom)
          : formatNumber(line.qty),
    },
    showsPrices && {
      label: is_tax_inclusive ? 'Rate with GST' : 'Rate',
      getValue: line => formatRate(line.rate),
    },
    hasPositiveAmount('discount_pct') && {
      label: 'Discount',
      getValue: line => Number(line.discount_pct) > 0 && formatPercent(line.discount_pct),
    },
    hasPositiveAmount('tax') && {label: 'GST', getValue: line => formatPercent(line.gst_rate)},
    showsPrices && {label: 'Taxable value', getValue: line => formatMoney(line.taxable)},
  ];
  return renderTable(columns, lines);
};

export const renderHsnSummary = ({lines, is_inter_state}) => {
  const groups = groupRecords(lines, line => `${line.hsn}:${Number(line.gst_rate)}`);
  const rows = [...groups.values()].map(group => ({
    hsn: group[0].hsn,
    gstRate: Number(group[0].gst_rate),
    ...sumLineAmounts(group),
  }));
  const taxFields = is_inter_state ? ['igst'] : ['cgst', 'sgst'];
  const totals = sumLineAmounts(lines);
  const buildAmountColumn = (label, field) => ({
    label,
    getValue: row => formatMoney(row[field]),
    total: formatMoney(totals[field]),
  });
  const columns = [
    {label: 'HSN/SAC', className: 'code', getValue: row => row.hsn, total: 'Total'},
    buildAmountColumn('Taxable value', 'taxable'),
    ...taxFields.flatMap(field => [
      {
        label: `${field.toUpperCase()} rate`,
        getValue: row => formatPercent(row.gstRate / taxFields.length),
      },
      buildAmountColumn(field.toUpperCase(), field),
    ]),
  ];
  return html`<section>${renderTable(columns, rows)}</section>`;
};
