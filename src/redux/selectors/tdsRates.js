import {createSelector} from '@reduxjs/toolkit';
import {groupRecords, sortRecords} from '../../utils/collections';
import {joinDetails} from '../../utils/text';
import {createRecordSelectors} from './records';

const tdsRates = createRecordSelectors('tds_rates');

export const selectTdsRate = tdsRates.selectById;

export const selectTdsRates = createSelector([tdsRates.selectAll], rates =>
  sortRecords(rates, rate =>
    [rate.section, rate.is_for_individuals, rate.effective_from].join(' '),
  ),
);

export const selectTdsSectionOptions = createSelector([selectTdsRates], rates =>
  [...groupRecords(rates, rate => rate.section)].map(([section, [{description}]]) => ({
    value: section,
    label: joinDetails(section, description),
  })),
);
