import {weakMapMemoize} from '@reduxjs/toolkit';
import {groupRecords, sortRecords} from './collections';
import {toDecimal} from './decimal';

export const PRICE_LIST_SIDE_LABELS = {sales: 'Selling', purchase: 'Buying'};

/** Returns a Map from item id to its quantity breaks, smallest `min_qty` first. */
export const groupBreaksByItemId = weakMapMemoize(lines =>
  groupRecords(
    sortRecords(lines, line => Number(line.min_qty)),
    line => line.item_id,
  ),
);

/** Returns `{rate, priceListName}` from `priceList` and then from `item`, or null. */
export const findRate = ({side, priceList, item, baseQty}) => {
  if (priceList?.side === side && !priceList.archived) {
    const breaks = groupBreaksByItemId(priceList.lines).get(item.id) ?? [];
    const reachedBreak = breaks.filter(line => toDecimal(baseQty).gte(line.min_qty)).at(-1);
    if (reachedBreak) {
      return {rate: reachedBreak.rate, priceListName: priceList.name};
    }
  }
  const rate = side === 'sales' ? item.sale_rate : (item.purchase_rate ?? item.latest_cost);
  return rate ? {rate, priceListName: null} : null;
};

export const calculateChangedRate = (rate, {change_pct, is_rounded_to_rupee}) =>
  toDecimal(change_pct)
    .plus(100)
    .times(rate)
    .div(100)
    .round(is_rounded_to_rupee ? 0 : 2)
    .toFixed();

export const getPriceListSide = partyType => (partyType === 'customer' ? 'sales' : 'purchase');
