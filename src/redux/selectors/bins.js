import {createSelector} from '@reduxjs/toolkit';
import {groupRecords} from '../../utils/collections';
import {createRecordSelectors} from './records';

const bins = createRecordSelectors('bins');

const NO_BINS = [];

const selectBinsByItemId = createSelector([bins.selectAll], allBins =>
  groupRecords(
    allBins.filter(bin => bin.label),
    bin => bin.item_id,
  ),
);

export const selectItemBins = (state, itemId) => selectBinsByItemId(state).get(itemId) ?? NO_BINS;

export const selectBinLabel = (state, itemId, locationId) =>
  selectItemBins(state, itemId).find(bin => bin.location_id === locationId)?.label ?? '';
