const {selectOutstandingTotals} = require('../../src/redux/selectors/openAmounts');
const {selectDailySales, selectMonthlySales} = require('../../src/redux/selectors/salesFigures');
const {selectTotalStockValue} = require('../../src/redux/selectors/stock');
const {addDays, getBusinessDate, getMonthStart} = require('../../src/utils/dates');
const {sumDecimals, toDecimal} = require('../../src/utils/decimal');
const {formatCompactMoney, formatRupees} = require('../../src/utils/numberFormat');
const {expect, test} = require('../support/fixtures');

const STOCK_ACCOUNTS = [
  'inventory',
  'work_in_progress',
  'stock_in_transit',
  'stock_at_subcontractors',
];
const SALES_ACCOUNTS = ['sales', 'job_work_income'];

/** Builds the Redux state of a first sync. Home rounds to lakhs, so paise come from its selectors. */
const fetchSyncedState = async api => {
  const {records, access} = await api.pullRecords();
  const tables = Object.entries(records).map(([entity, rows]) => [
    entity,
    new Map(rows.map(row => [row.id, row])),
  ]);
  return {entities: Object.fromEntries(tables), pendingOps: [], sync: {access}};
};

const fetchLedgerEntries = async (api, cursor = '') => {
  const page = await api.get(`/ledger-entries?${new URLSearchParams({limit: 1000, cursor})}`);
  return page.next_cursor
    ? [...page.items, ...(await fetchLedgerEntries(api, page.next_cursor))]
    : page.items;
};

const sumNetDebits = (entries, accounts) =>
  sumDecimals(
    entries
      .filter(entry => accounts.includes(entry.account))
      .map(entry => toDecimal(entry.debit).minus(entry.credit)),
  );

const expectEqualAmounts = (label, expected, ...amounts) =>
  amounts.forEach(amount =>
    expect.soft(toDecimal(amount).toFixed(2), label).toBe(expected.toFixed(2)),
  );

for (const branchName of ['All branches', 'Rajkot plant', 'Pune depot']) {
  test(`Home, the reports and the ledger agree on the demo company: ${branchName}`, async ({
    app,
    signInToDemo,
  }) => {
    const api = await signInToDemo();
    await app.pressButton('Branch: All branches');
    await app.pressRow(branchName);
    const branchId = (await api.listRecords('/branches')).find(({name}) => name === branchName)?.id;
    const state = {...(await fetchSyncedState(api)), session: {branchId}};
    const entries = (await fetchLedgerEntries(api)).filter(
      entry => !branchId || entry.branch_id === branchId,
    );
    const today = getBusinessDate();
    const fetchReport = (name, period) =>
      api.get(
        `/reports/${name}?${new URLSearchParams({...period, ...(branchId && {branch_id: branchId})})}`,
      );
    const fetchHeadlines = (names, period) =>
      Promise.all(names.map(async name => (await fetchReport(name, period)).headline.value));

    const {receivable, payable} = selectOutstandingTotals(state, today);
    for (const [label, amount, ledgerAmount, reportNames] of [
      [
        'Receivables due',
        receivable.total,
        sumNetDebits(entries, ['receivable']),
        ['receivables-ageing', 'outstanding-invoices'],
      ],
      [
        'Payables due',
        payable.total,
        sumNetDebits(entries, ['payable']).neg(),
        ['payables-ageing', 'outstanding-bills'],
      ],
      [
        'Stock value',
        selectTotalStockValue(state),
        sumNetDebits(entries, STOCK_ACCOUNTS),
        ['stock-valuation', 'stock-register', 'inventory-aging'],
      ],
    ]) {
      await expect(app.getRow(label)).toContainText(formatCompactMoney(amount));
      expectEqualAmounts(label, amount, ledgerAmount, ...(await fetchHeadlines(reportNames)));
    }

    const todaySales = selectDailySales(state, today).at(-1);
    const todayEntries = entries.filter(
      ({date, ref_type}) => date === today && ref_type === 'document',
    );
    await expect(app.getRow("Today's sales")).toContainText(formatRupees(todaySales));
    expectEqualAmounts("Today's sales", todaySales, sumNetDebits(todayEntries, ['receivable']));

    const monthlySales = selectMonthlySales(state, today);
    expect(monthlySales.some(({amount}) => amount.gt(0))).toBe(true);
    for (const {month, amount} of monthlySales) {
      const period = {from: month, to: addDays(getMonthStart(month, 1), -1)};
      const monthEntries = entries.filter(({date}) => date >= period.from && date <= period.to);
      expectEqualAmounts(
        `Sales of ${month}`,
        amount,
        sumNetDebits(monthEntries, SALES_ACCOUNTS).neg(),
        (await fetchReport('item-margin', period)).totals.amount,
        ...(await fetchHeadlines(['sales-by-month', 'sales-by-item', 'sales-by-party'], period)),
      );
    }
  });
}
