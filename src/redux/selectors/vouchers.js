import {createSelector} from '@reduxjs/toolkit';
import {sortDescending} from '../../utils/collections';
import {createRecordSelectors} from './records';

/** Returns the selectors of journals, payments, expenses or TDS deposits. */
export const createVoucherSelectors = entity => {
  const {selectById, selectAll} = createRecordSelectors(entity);
  return {
    selectById,
    selectNewestFirst: createSelector([selectAll], vouchers =>
      sortDescending(vouchers, voucher => voucher.date + voucher.id),
    ),
  };
};
