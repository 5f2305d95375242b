import {colors} from '../../theme';
import {formatDate, formatDuration} from '../../utils/dates';
import {formatQuantity} from '../../utils/numberFormat';
import {joinDetails} from '../../utils/text';
import {formatOrderNumber, getOrderStatusBadge} from '../../utils/workOrders';
import {renderBarcode, renderQrCode} from './codes';
import {html} from './html';
import {renderLetterhead, renderPage} from './page';
import {renderTable} from './table';

const STYLES = `
  header svg { margin-top: 6px; }
  td { height: 30px; vertical-align: middle; }
  .blank { width: 13%; border-left: 1px solid ${colors.border}; }
  .text:first-child { width: 31%; }
  .text + .text { min-width: 76px; }
`;

/** `rows` fill the columns of `headings`. The columns of `blankHeadings` are filled in by hand. */
const renderFormTable = (headings, blankHeadings, rows) => {
  const columns = [
    ...headings.map((label, index) => ({
      label,
      className: 'text',
      getValue: cells => cells[index],
    })),
    ...blankHeadings.map(label => ({label, className: 'blank', getValue: () => ''})),
  ];
  return rows.length > 0 && renderTable(columns, rows);
};

/** The sheet travels with the job, so it shows no cost. `getWorkplace(operation)` is a name. */
export const renderWorkOrderSheet = ({
  company,
  branch,
  store,
  order,
  getWorkplace,
  customValues,
}) => {
  const number = formatOrderNumber(order);
  const details = html`<p><b>${joinDetails(number, getOrderStatusBadge(order).label)}</b></p>
    ${order.number ? renderBarcode(order.number, 64, 14) : renderQrCode(order.id, 24)}`;
  const materialRows = order.materials.map(({item_name, required_qty, issued_qty, uom}) => [
    item_name,
    formatQuantity(required_qty, uom),
    formatQuantity(issued_qty, uom),
  ]);
  const operationRows = order.operations.map((operation, index) => [
    `${index + 1}. ${operation.process}`,
    getWorkplace(operation),
    Number(operation.planned_minutes) > 0 && formatDuration(operation.planned_minutes),
  ]);
  const byProductRows = order.by_products.map(({item_name, expected_qty, uom}) => [
    item_name,
    formatQuantity(expected_qty, uom),
  ]);

  const body = html`${renderLetterhead({company, branch, title: 'Work order', details})}
    <section class="columns">
      <div>
        <h3>Make</h3>
        <h2>${formatQuantity(order.qty, order.uom)}</h2>
        <p><strong>${order.item_name}</strong></p>
        <p>${order.batch_number && `Batch ${order.batch_number}`}</p>
        ${customValues.map(({label, value}) => html`<p>${label}: ${value}</p>`)}
      </div>
      <div>
        <h3>Planned</h3>
        <p>${formatDate(order.planned_start)} to ${formatDate(order.planned_end)}</p>
        <p>${order.due_date && `Due ${formatDate(order.due_date)}`}</p>
        <p>${order.sales_order_number && `For ${order.sales_order_number}`}</p>
      </div>
      <div>
        <h3>Material from</h3>
        <p>${store.name}</p>
      </div>
    </section>
    ${renderFormTable(['Material', 'Needed', 'Issued'], ['Issue now', 'Batch', 'By'], materialRows)}
    ${renderFormTable(['Operation', 'Where', 'Time'], ['Good', 'Rejected', 'By'], operationRows)}
    ${renderFormTable(['By-product', 'Expected'], ['Received'], byProductRows)}
    <section>${order.notes}</section>
    <section class="columns signatures">
      <p>Supervisor</p>
      <p>Store</p>
      <p>QC</p>
    </section>`;
  return renderPage({title: `Work order ${number}`, body, styles: STYLES, footerLabel: number});
};
