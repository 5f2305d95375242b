const {expect} = require('@playwright/test');
const {openMenu} = require('./navigation');

const openEmployees = app => openMenu(app, 'More', 'HR', 'People, joining and exit');

/** Calculates and finalises the payroll of `month`, a dayjs date, and stays on its screen. */
const finalisePayroll = async (app, month) => {
  await openMenu(app, 'More', 'HR', 'Salaries, payslips, PF and ESI');
  await app.pressButton('New payroll');
  await app.selectOption('Month', month.format('MMMM YYYY'));
  await app.pressButton('Calculate salaries');
  await app.pressButton('Finalise');
  await app.pressButton('Finalise and lock');
  await expect(app.getText(/^Locked/)).toBeVisible();
};

const paySalaries = async app => {
  await app.pressButton('Record payment');
  await app.pressButton('Save payment');
};

module.exports = {finalisePayroll, openEmployees, paySalaries};
