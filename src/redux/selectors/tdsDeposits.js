import {createVoucherSelectors} from './vouchers';

const deposits = createVoucherSelectors('tds_deposits');

export const selectTdsDeposit = deposits.selectById;
export const selectTdsDeposits = deposits.selectNewestFirst;
