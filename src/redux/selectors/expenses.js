import {createVoucherSelectors} from './vouchers';

const expenses = createVoucherSelectors('expenses');

export const selectExpense = expenses.selectById;
export const selectExpenses = expenses.selectNewestFirst;
