import {createSelector} from '@reduxjs/toolkit';
import {createFilterSelector} from './filteredRecords';
import {createRecordSelectors} from './records';

const bins = createRecordSelectors('bins');

const selectLabelledBins = createSelector([bins.selectAll], allBins =>
  allBins.filter(bin => bin.label),
);

export const selectItemBins = createFilterSelector(selectLabelledBins, 'item_id');

export const selectBinLabel = (state, itemId, locationId) =>
  selectItemBins(state, itemId).find(bin => bin.location_id === locationId)?.label ?? '';
