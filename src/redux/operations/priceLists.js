import {buildRequest} from '../../services/api/requests';
import {insertRecord, updateRecord} from '../../services/sync/optimisticChanges';
import {formatNumber} from '../../utils/numberFormat';
import {calculateChangedRate} from '../../utils/priceLists';

/** @typedef {import('../../services/api/schema').components['schemas']} Schemas */

const buildSummary = (title, priceList) => ({title, detail: priceList.name, icon: 'tag-outline'});

/** @param {Schemas['PriceListCreate']} body */
export const createPriceList = body => ({
  request: buildRequest('POST', '/price-lists', {body}),
  summary: buildSummary('New price list', body),
  optimistic_changes: [insertRecord('price_lists', {archived: false, lines: [], ...body})],
});

/** @param {Schemas['PriceListUpdate']} body */
export const updatePriceList = (priceList, body) => ({
  request: buildRequest('PATCH', '/price-lists/{price_list_id}', {
    params: {price_list_id: priceList.id},
    body,
  }),
  summary: buildSummary('Price list changed', priceList),
  optimistic_changes: [updateRecord('price_lists', priceList.id, body)],
});

/** Replaces one item's `{min_qty, rate}` breaks. With none, the item leaves the list. */
export const setItemRates = (priceList, itemId, breaks) => {
  const lines = breaks.map(entry => ({...entry, item_id: itemId}));
  const otherLines = priceList.lines.filter(line => line.item_id !== itemId);
  return {
    request: buildRequest('POST', '/price-lists/{price_list_id}/set-rates', {
      params: {price_list_id: priceList.id},
      body: {lines, removed_item_ids: [itemId]},
    }),
    summary: buildSummary('Rates changed', priceList),
    optimistic_changes: [
      updateRecord('price_lists', priceList.id, {lines: [...otherLines, ...lines]}),
    ],
  };
};

/** @param {Schemas['BulkRateChange']} body */
export const changeAllRates = (priceList, body) => {
  const lines = priceList.lines.map(line => ({
    ...line,
    rate: calculateChangedRate(line.rate, body),
  }));
  return {
    request: buildRequest('POST', '/price-lists/{price_list_id}/change-rates', {
      params: {price_list_id: priceList.id},
      body,
    }),
    summary: buildSummary(`All rates changed by ${formatNumber(body.change_pct)}%`, priceList),
    optimistic_changes: [updateRecord('price_lists', priceList.id, {lines})],
  };
};
