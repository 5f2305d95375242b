import {createSelector} from '@reduxjs/toolkit';
import {groupRecords} from '../../utils/collections';

const NO_RECORDS = [];

/** Returns `select(state, value)`: the records of `selectRecords`, in order, with that `field` value. */
export const createFilterSelector = (selectRecords, field) => {
  const selectGroups = createSelector([selectRecords], records =>
    groupRecords(records, record => record[field]),
  );
  return (state, value) => selectGroups(state).get(value) ?? NO_RECORDS;
};
