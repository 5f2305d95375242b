import {createSelector} from '@reduxjs/toolkit';
import {sortRecords} from '../../utils/collections';
import {createRecordSelectors} from './records';

const holidays = createRecordSelectors('holidays');

export const selectHoliday = holidays.selectById;

export const selectHolidays = createSelector([holidays.selectAll], allHolidays =>
  sortRecords(allHolidays, holiday => holiday.date),
);
