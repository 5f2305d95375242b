import {createSelector} from '@reduxjs/toolkit';
import {groupRecords, sortByName, sortDescending} from '../../utils/collections';
import {findRate} from '../../utils/priceLists';
import {createRecordSelectors} from './records';

const lastRates = createRecordSelectors('last_rates');
const priceLists = createRecordSelectors('price_lists');

export const selectPriceList = priceLists.selectById;

export const selectPriceLists = createSelector([priceLists.selectAll], sortByName);

/**
 * Selects `lookUpRate({side, party, item, baseQty})`. It returns `{rate, priceListName}` or null.
 * The rate excludes GST and is for one of the item's own unit.
 */
export const selectRateLookup = createSelector(
  [priceLists.selectMap],
  priceListsById =>
    ({party, ...query}) =>
      findRate({...query, priceList: priceListsById.get(party?.price_list_id)}),
);

/** Selects `lookUpLastRate({side, partyId, itemId})`: the newest row of the user's branches. */
export const selectLastRateLookup = createSelector([lastRates.selectAll], rows => {
  const rowsByPartyId = groupRecords(
    sortDescending(rows, row => row.date),
    row => row.party_id,
  );
  return ({side, partyId, itemId}) =>
    rowsByPartyId.get(partyId)?.find(row => row.item_id === itemId && row.side === side);
});
