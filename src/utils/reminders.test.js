import {toDecimal} from './decimal';
import {
  describeSchedule,
  listConsentedChannels,
  listUnpaidDebts,
  renderTemplate,
  toDayOffsets,
  validateDayList,
  validateTemplate,
} from './reminders';

test('template syntax in a value stays text', () => {
  const variables = {party: '{amount} $& Sons', amount: '₹5.00'};

  expect(renderTemplate('{party} owes {amount}', variables)).toBe('{amount} $& Sons owes ₹5.00');
});

test.each(['{amont}', '{constructor}', '{}'])('the placeholder %s is refused', placeholder => {
  expect(validateTemplate(`Pay {amount} ${placeholder}`, {amount: ''})).toBe(
    `${placeholder} cannot be filled in. Check its spelling.`,
  );
});

test('typed day lists become sorted offsets without repeats', () => {
  const fields = {days_before: '1 7', is_sent_on_due_date: true, days_after: '15,3, 3,'};

  expect(toDayOffsets(fields)).toEqual([-7, -1, 0, 3, 15]);
});

test.each(['0', '1.5', '366', 'three', '-3'])('the day list %s is refused', text => {
  expect(validateDayList(text)).toBe('Enter days from 1 to 365, such as 3, 7.');
});

test('a schedule is described in words', () => {
  expect(describeSchedule({kind: 'payment', day_offsets: [-1, 0, 7, 15], repeat_days: 30})).toBe(
    '1 day before · On the due date · 7, 15 days after · Then every 30 days',
  );
});

test('a channel needs both consent and an address', () => {
  const party = {email_opt_in: true, email: null, sms_opt_in: true, phone: '+919825000001'};

  expect(listConsentedChannels(party)).toEqual(['sms']);
});

test('an advance covers the earliest debts', () => {
  const buildAmount = (ref_id, due_date, sign, amount, account = 'receivable') => ({
    ref_id,
    due_date,
    sign,
    account,
    outstanding: toDecimal(amount),
  });

  const debts = listUnpaidDebts([
    buildAmount('later', '2026-07-01', 1, 500),
    buildAmount('earlier', '2026-06-01', 1, 300),
    buildAmount('advance', '2026-08-01', -1, 400),
    buildAmount('bill', '2026-05-01', -1, 900, 'payable'),
  ]);

  expect(debts.map(debt => [debt.ref_id, debt.outstanding.toFixed()])).toEqual([['later', '400']]);
});
