import {createSelector} from '@reduxjs/toolkit';
import {createRecordSelectors} from './records';

export const selectTdsSectionOptions = createSelector(
  [createRecordSelectors('tds_rates').selectAll],
  rates =>
    [...new Set(rates.map(rate => rate.section))]
      .sort()
      .map(section => ({value: section, label: section})),
);
