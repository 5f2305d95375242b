import {createSelector} from '@reduxjs/toolkit';
import {normalizeBarcode} from '../../utils/barcodes';
import {sortByName} from '../../utils/collections';
import {createRecordSelectors} from './records';

const items = createRecordSelectors('items');

export const selectItem = items.selectById;

export const selectItemsById = items.selectMap;

export const selectUnsortedItems = items.selectAll;

export const selectActiveItems = createSelector([items.selectAll], allItems =>
  sortByName(allItems.filter(item => !item.archived)),
);

export const selectArchivedItems = createSelector([items.selectAll], allItems =>
  sortByName(allItems.filter(item => item.archived)),
);

const selectItemsByBarcode = createSelector(
  [items.selectAll],
  allItems =>
    new Map(
      allItems.filter(item => item.barcode).map(item => [normalizeBarcode(item.barcode), item]),
    ),
);

const selectItemsBySku = createSelector(
  [items.selectAll],
  allItems => new Map(allItems.map(item => [item.sku.toLowerCase(), item])),
);

export const selectItemByBarcode = (state, barcode) =>
  selectItemsByBarcode(state).get(normalizeBarcode(barcode));

export const selectItemBySku = (state, sku) =>
  selectItemsBySku(state).get(sku.trim().toLowerCase());

/** An item without a barcode is labelled with its SKU, so a scan matches either. */
export const selectItemByScannedCode = (state, code) =>
  selectItemByBarcode(state, code) ?? selectItemBySku(state, code);
