import {
  formatPlannedDates,
  getUnissuedQty,
  isOrderLate,
  suggestOutputQty,
  suggestRejectedQty,
  findSubcontractedLotError,
} from './workOrders';

test.each([
  ['released', '2099-01-10', null, false],
  ['released', '2020-01-10', null, true],
  ['planned', '2099-01-10', '2099-01-09', true],
  ['released', '2020-01-10', '2099-01-09', false],
  ['completed', '2020-01-10', null, false],
])('isOrderLate for %s, ending %s, due %s is %s', (status, planned_end, due_date, expected) => {
  expect(isOrderLate({status, planned_end, due_date})).toBe(expected);
});

test.each([
  ['in_progress', '11', '17'],
  ['in_progress', '25', '31'],
  ['qc', '11', '6'],
  ['cancelled', '11', '0'],
])(
  'getUnissuedQty in status %s, when half the order used %s, is %s',
  (status, pending_qty, expected) => {
    const order = {status, recorded_qty: '5', bom_output_qty: '1'};
    const material = {
      bom_qty: '2.2',
      required_qty: '22',
      issued_qty: '5',
      consumed_qty: '0',
      pending_qty,
    };

    expect(getUnissuedQty(order, material).toFixed()).toBe(expected);
  },
);

test('the suggested lot includes the pieces rejected at every operation', () => {
  const operations = [
    {good_qty: '80', rejected_qty: '2'},
    {good_qty: '50', rejected_qty: '1'},
  ];

  expect(suggestOutputQty({qty: '100', recorded_qty: '20', operations}).toFixed()).toBe('33');
});

test.each([
  ['30', '3'],
  ['12', '2'],
])('with %s recorded and 10 inspected, the suggested rejects are %s', (recorded_qty, expected) => {
  const operations = [{rejected_qty: '1'}, {rejected_qty: '3'}];
  const order = {recorded_qty, produced_qty: '9', rejected_qty: '1', operations};

  expect(suggestRejectedQty(order).toFixed()).toBe(expected);
});

test('the suggested lot is the rest of the order when nothing is counted', () => {
  expect(suggestOutputQty({qty: '100', recorded_qty: '20', operations: []}).toFixed()).toBe('80');
});

test.each([
  ['2027-01-06', '2027-01-06', '6 Jan'],
  ['2027-01-06', '2027-01-11', '6–11 Jan'],
  ['2027-01-30', '2027-02-02', '30 Jan–2 Feb'],
])('formatPlannedDates from %s to %s is %s', (planned_start, planned_end, expected) => {
  expect(formatPlannedDates({planned_start, planned_end})).toBe(expected);
});

test.each([
  ['5', '5', undefined],
  ['5', '6', 'Not all of these are back from Plating. Record the return on its job card first.'],
  ['10', '10', 'Complete or cancel the job card for Plating first.'],
])('with %s of 10 back on an open job card, a lot of %s gives: %s', (goodQty, lotQty, expected) => {
  const operation = {
    process: 'Plating',
    open_job_card_count: 1,
    good_qty: goodQty,
    rejected_qty: '0',
  };
  const order = {
    status: 'qc',
    recorded_qty: '10',
    produced_qty: '0',
    rejected_qty: '0',
    operations: [operation],
  };

  expect(findSubcontractedLotError(order, lotQty)).toBe(expected);
});
