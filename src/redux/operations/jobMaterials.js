import {buildRequest} from '../../services/api/requests';
import {ZERO, clampToZero, sumDecimals, toDecimal} from '../../utils/decimal';
import {getDirectionTerms, isOutward} from '../../utils/jobCards';
import {selectBranch} from '../selectors/company';
import {selectItem} from '../selectors/items';
import {selectReturnDeadline} from '../selectors/jobCards';
import {selectParty} from '../selectors/parties';
import {selectStockBalance} from '../selectors/stock';
import {selectWorkOrder} from '../selectors/workOrders';
import {buildCardChange, buildCardOptions, buildCardSummary} from './jobCards';
import {buildCardPool, buildOrderPool, createStockRecorder} from './jobStock';
import {issueMaterial} from './workOrders';

/** @typedef {import('../../services/api/schema').components['schemas']} Schemas */

const toItemBatch = line => ({itemId: line.item_id, batchNumber: line.batch_number});

export const buildItemFields = (state, itemId) => {
  const {name, hsn, uom, gst_rate} = selectItem(state, itemId);
  return {item_id: itemId, item_name: name, hsn, uom, gst_rate};
};

export const buildChallan = (state, card, kind, body, linkedCard) => {
  const party = selectParty(state, card.party_id);
  return {
    id: body.id,
    kind,
    is_issued: isOutward(card) === (kind === 'material'),
    number: null,
    date: body.date,
    at: body.at,
    branch_gstin: selectBranch(state, card.branch_id).gstin,
    party_gstin: party.gstin,
    party_state_code: party.state_code,
    party_challan_number: body.party_challan_number ?? '',
    party_challan_date: body.party_challan_date ?? null,
    vehicle_number: body.vehicle_number ?? '',
    notes: body.notes ?? '',
    linked_card_id: linkedCard?.id ?? null,
    linked_party_id: linkedCard?.party_id ?? null,
  };
};

/** Returns the change that adds `challan` and its `lines` to `card`. */
export const addMaterialLines = (card, challan, lines) =>
  buildCardChange(card, {
    status: card.status === 'open' ? 'material_sent' : card.status,
    date: challan.date < card.date ? challan.date : card.date,
    challans: [...card.challans, challan],
    out_lines: [
      ...card.out_lines,
      ...lines.map(line => ({...line, challan_id: challan.id, settled_qty: '0'})),
    ],
  });

/** The server issues to the card's work order whatever its work in progress lacks. */
const buildIssueChanges = (state, card, body) => {
  const order = selectWorkOrder(state, card.work_order_id);
  if (!order) {
    return [];
  }
  const {location} = buildOrderPool(card);
  const lines = body.lines.map(({item_id, qty, batch_number}) => {
    const heldQty = selectStockBalance(state, item_id, location.id, order.id)?.qty;
    return {item_id, batch_number, qty: clampToZero(toDecimal(qty).minus(heldQty ?? 0))};
  });
  return issueMaterial(state, order, {...body, lines}).optimistic_changes;
};

/** @param {Schemas['JobMaterialEntry']} body */
export const recordJobMaterial = (state, card, body) => {
  const title = `${getDirectionTerms(card).materialLabel} for job work`;
  const stock = createStockRecorder(state, card, body, title);
  const challan = buildChallan(state, card, 'material', body);
  const originPool = card.work_order_id ? buildOrderPool(card) : stock.storePool;
  const originalDate = challan.party_challan_date ?? challan.date;

  const lines = body.lines.map(line => {
    const material = toItemBatch(line);
    const value = isOutward(card) ? stock.removeStock(originPool, material, line.qty) : ZERO;
    stock.addStock(buildCardPool(card), material, line.qty, value);
    return {
      ...line,
      ...buildItemFields(state, line.item_id),
      taxable_value: line.taxable_value ?? value.toFixed(),
      declared_value: line.taxable_value,
      original_challan_number: challan.party_challan_number,
      original_challan_date: originalDate,
      return_by: selectReturnDeadline(state, card.goods_type, originalDate),
    };
  });
  const options = buildCardOptions(card, body);
  return {
    request: buildRequest('POST', '/job-cards/{job_card_id}/record-material', options),
    summary: buildCardSummary(title, card),
    optimistic_changes: [
      addMaterialLines(card, challan, lines),
      ...buildIssueChanges(state, card, body),
      ...stock.changes,
    ],
  };
};

/** @param {Schemas['JobConsumptionEntry']} body */
export const consumeJobMaterial = (state, card, body) => {
  const title = 'Used on job work';
  const stock = createStockRecorder(state, card, body, title);
  const consumptions = body.lines.map(line => ({
    ...line,
    ...buildItemFields(state, line.item_id),
    value: stock.removeStock(stock.storePool, toItemBatch(line), line.qty).toFixed(),
    date: body.date,
    at: body.at,
  }));
  const cost = sumDecimals([card.material_cost, ...consumptions.map(line => line.value)]);
  const options = buildCardOptions(card, body);
  return {
    request: buildRequest('POST', '/job-cards/{job_card_id}/consume-material', options),
    summary: buildCardSummary(title, card),
    optimistic_changes: [
      buildCardChange(card, {
        consumptions: [...card.consumptions, ...consumptions],
        material_cost: cost.toFixed(),
      }),
      ...stock.changes,
    ],
  };
};
