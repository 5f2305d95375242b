// Last month at a Surat dye house, which dyes its customers' cloth with its own dye.
const {addLine, chooseParty, startDocument, submitEditor} = require('../support/documents');
const {expect, test} = require('../support/fixtures');
const {buildCsvFile} = require('../support/pickedFiles');
const {takeSharedJson} = require('../support/sharedFiles');
const {LAST_MONTH_START, getLastMonthDate} = require('./steps/calendar');
const {addUser, setUpCompany, signUp} = require('./steps/company');
const {openMenu} = require('./steps/navigation');
const {finalisePayroll, openEmployees, paySalaries} = require('./steps/payroll');
const {openJobCard, saveChallan} = require('./steps/plant');
const {addItem, addParty} = require('./steps/records');

const NIGHT_COUNT = 20;

const buildPunchFile = () => {
  const rows = Array.from(
    {length: NIGHT_COUNT},
    (_, index) => `7,${getLastMonthDate(index + 1)},21:55,06:00`,
  );
  return buildCsvFile(['device_user_id,date,in_time,out_time', ...rows]);
};

test('a job worker works a month', async ({app: owner, openDevice}) => {
  const keeper = await openDevice();
  const sales = await openDevice();
  const supervisor = await openDevice();
  const accountant = await openDevice();
  const employee = await openDevice();

  await test.step('the owner sets up the company and invites the staff', async () => {
    await signUp(owner, 'Imran Shaikh');
    await setUpCompany(owner, {
      'Company name': 'Tapi Dyeing',
      GSTIN: '24AABFT5678E1Z4',
      Address: 'Plot 3, Pandesara GIDC',
      City: 'Surat',
      'PIN code': '394221',
    });
    await addUser(owner, keeper, {name: 'Bharat Rana', roles: ['Store keeper']});
    await addUser(owner, sales, {name: 'Pooja Desai', roles: ['Purchase/Sales staff']});
    await addUser(owner, supervisor, {name: 'Manoj Yadav', roles: ['Production supervisor']});
    await addUser(owner, accountant, {name: 'Falguni Modi', roles: ['Accountant']});
    await addUser(owner, employee, {name: 'Suresh Pal', roles: ['Employee']});
  });

  await test.step('the office adds the items and parties', async () => {
    await addItem(keeper, 'Metres', {Name: 'Grey cloth', SKU: 'GREY', 'HSN code': '5407'});
    await addItem(keeper, 'Kilograms', {Name: 'Blue dye', SKU: 'DYE', 'HSN code': '3204'});
    await addParty(sales, 'Customer', {
      Name: 'Surat Sarees',
      GSTIN: '24AABFS6789F1ZX',
      Address: 'Ring Road',
    });
    await addParty(sales, 'Customer', {
      Name: 'Mumbai Fabrics',
      GSTIN: '27AABCM7890G1Z5',
      Address: 'Kalbadevi Road',
      City: 'Mumbai',
      'PIN code': '400002',
    });
    await addParty(sales, 'Supplier', {
      Name: 'Rang Chemicals',
      GSTIN: '24AABCR8901H1ZI',
      Address: 'Sachin GIDC',
    });
  });

  await test.step('dye is bought on the 2nd', async () => {
    await openMenu(sales, 'Orders');
    await startDocument(sales, 'Purchase bill');
    await chooseParty(sales, 'Rang Chemicals');
    await sales.pickDate('Date', getLastMonthDate(2));
    await sales.fillField('Bill number', 'RC-412');
    await addLine(sales, 'Blue dye', {Quantity: '100', Rate: '300'});
    await submitEditor(sales);
    await expect(sales.getText('₹35,400.00')).toBeVisible();
  });

  await test.step('the supervisor opens a job card for each customer', async () => {
    for (const [partyName, rate] of [
      ['Surat Sarees', '12'],
      ['Mumbai Fabrics', '15'],
    ]) {
      await openMenu(supervisor, 'Home');
      await supervisor.pressButton('Job card');
      await supervisor.pressChip('We do the work');
      await supervisor.pressField('Customer');
      await supervisor.pressRow(partyName);
      await supervisor.selectOption('GST on the work', '5%');
      await supervisor.fillFields({Process: 'Dyeing', 'Rate per unit': rate});
      await supervisor.pressButton('Save job card');
      await expect(supervisor.getText(/^JC\//)).toBeVisible();
    }
  });

  await test.step("the store keeper receives the customers' cloth with no network", async () => {
    await openJobCard(keeper, 'Mumbai Fabrics', /^Open/);
    await keeper.setOffline(true);
    for (const [partyName, qty, value] of [
      ['Surat Sarees', '5000', '200000'],
      ['Mumbai Fabrics', '2000', '80000'],
    ]) {
      await openJobCard(keeper, partyName, /^Open/);
      await keeper.pressButton('Receive material');
      await keeper.pressButton('Add item');
      await keeper.pressRow('Grey cloth');
      await saveChallan(
        keeper,
        {Quantity: qty, 'Challan value': value, 'Their challan': 'CH-18'},
        getLastMonthDate(4),
      );
    }
    await keeper.setOffline(false);
    await expect(keeper.getRow('JR/')).toContainText('2,000 m');
  });

  await test.step('the supervisor books the dye that each job used', async () => {
    for (const [partyName, qty] of [
      ['Surat Sarees', '60'],
      ['Mumbai Fabrics', '20'],
    ]) {
      await openJobCard(supervisor, partyName, /^Open/);
      await supervisor.pressMenuAction('Use our material');
      await supervisor.pressButton('Add item');
      await supervisor.pressRow('Blue dye');
      await supervisor.fillField('Quantity', qty);
      await supervisor.pickDate('Date', getLastMonthDate(10));
      await supervisor.submitForm('Take from stock');
    }
  });

  await test.step('a mistyped delivery is reversed, and entered again with its loss', async () => {
    await openJobCard(keeper, 'Surat Sarees', /^Open/);
    await keeper.pressButton('Deliver');
    await saveChallan(keeper, {Accepted: '490'}, getLastMonthDate(15));
    await openJobCard(supervisor, 'Surat Sarees', /^Open/);
    await supervisor.pressRow('JW/');
    await supervisor.pressButton('Reverse');
    await supervisor.fillField('Reason', 'A zero is missing');
    await supervisor.pressButton('Reverse challan');
    await expect(supervisor.getText('Reversed: A zero is missing')).toBeVisible();
    await supervisor.pressButton('Close');
    await expect(keeper.getLabelledValue('With us')).toContainText('5,000 m');
    await keeper.pressButton('Deliver');
    await saveChallan(keeper, {Accepted: '4900', 'Lost in process': '100'}, getLastMonthDate(15));
    await expect(keeper.getText('Job card completed')).toBeVisible();
    // 4,900 m × 12, less 60 kg × 300.
    await expect(supervisor.getLabelledValue('Margin')).toContainText('₹40,800.00');
  });

  await test.step('part of the Mumbai cloth leaves with a challan and an e-way bill', async () => {
    await openJobCard(keeper, 'Mumbai Fabrics', /^Open/);
    await keeper.pressButton('Deliver');
    await saveChallan(
      keeper,
      {Accepted: '1500', 'Vehicle number': 'GJ05XY4321'},
      getLastMonthDate(22),
    );
    await keeper.pressRow('JW/');
    await keeper.pressButton('Share PDF');
    expect((await keeper.takeSharedFile()).html).toMatch(/Against CH-18.*₹60,000\.00/s);
    await keeper.pressRow('E-way bill');
    await keeper.pressButton('Share JSON');
    expect((await takeSharedJson(keeper)).billLists).toMatchObject([
      {toPincode: 400002, totInvValue: 60000},
    ]);
  });

  await test.step('the delivered work is invoiced', async () => {
    // 4,900 m × 12 and 1,500 m × 15, each plus 5%.
    for (const [partyName, total] of [
      ['Surat Sarees', '₹61,740.00'],
      ['Mumbai Fabrics', '₹23,625.00'],
    ]) {
      await openJobCard(sales, partyName, /^To bill/);
      await sales.pressButton('Raise invoice');
      await sales.pickDate('Date', getLastMonthDate(25));
      await sales.pressButton('Submit invoice');
      await expect(sales.getText(/^INV\//)).toBeVisible();
      await expect(sales.getLabelledValue('Total')).toContainText(total);
    }
  });

  await test.step('a customer pays after deducting TDS, and the rent is paid', async () => {
    await openMenu(accountant, 'More', 'Parties', 'Surat Sarees');
    await accountant.pressButton('Receive payment');
    await accountant.pressRow('Deductions and note');
    await accountant.fillFields({Amount: '60564', 'TDS withheld': '1176'});
    await accountant.pickDate('Date', getLastMonthDate(28));
    await accountant.pressButton('Save payment');
    await expect(accountant.getText(/^RC\//)).toBeVisible();
    await accountant.pressButton('Back');
    await expect(accountant.getLabelledValue('Balance')).toContainText('₹0.00');
    await openMenu(accountant, 'More', 'Accounts');
    await accountant.pressButton('Expense');
    await accountant.pressField('Spent on');
    await accountant.fillSearch('Rent');
    await accountant.pressText('Rent');
    await accountant.fillField('Amount', '15000');
    // pickDate('Date') would match the later field whose label ends in "date".
    await accountant.pressButton(/^Date: /);
    await accountant.fillField('Picker', getLastMonthDate(28));
    await accountant.pressButton('Done');
    await accountant.submitForm('Save expense');
  });

  await test.step('a night worker joins on a daily rate, and takes an advance', async () => {
    await openMenu(supervisor, 'More', 'HR', 'Hours, grace time and overtime');
    await supervisor.pressButton('New shift');
    await supervisor.fillField('Name', 'Night');
    await supervisor.pickDate('Starts', '22:00');
    await supervisor.pickDate('Ends', '06:00');
    await supervisor.pressButton('Save shift');
    await expect(supervisor.getRow('Night')).toBeVisible();
    await openEmployees(accountant);
    await accountant.pressButton('New employee');
    await accountant.pressChip('Daily rate');
    await accountant.pressChip('Fixed rate');
    await accountant.fillFields({Name: 'Suresh Pal', Basic: '600', 'Overtime rate': '100'});
    await accountant.pickDate(
      'Joining date',
      LAST_MONTH_START.subtract(1, 'year').format('YYYY-MM-DD'),
    );
    await accountant.selectOption('Signs in as', 'Suresh Pal');
    await accountant.pressRow('Shift, weekly off');
    await accountant.selectOption('Usual shift', 'Night · 10 pm to 6 am');
    // With no weekly off, the figures do not depend on the month's weekdays.
    await accountant.getCheckbox(/^Sun/).click();
    await accountant.fillField('Device ID', '7');
    await accountant.pressButton('Save employee');
    await expect(accountant.getText('₹600 a day')).toBeVisible();
    await openMenu(accountant, 'More', 'HR', 'Given ahead');
    await accountant.pressButton('Give advance');
    await accountant.pressRow('Suresh Pal');
    await accountant.fillFields({Amount: '3000', 'Recover each month': '1000'});
    await accountant.pickDate('Given on', getLastMonthDate(12));
    await accountant.pressButton('Save advance');
    await expect(accountant.getRow('Suresh Pal')).toContainText('₹3,000 left');
  });

  await test.step('the supervisor imports the punches, and approves a leave and a correction', async () => {
    await openMenu(supervisor, 'More', 'HR', 'Biometric import');
    await supervisor.pickFile('Choose file', buildPunchFile());
    await supervisor.pressButton('Import punches');
    await expect(supervisor.getText('Import finished')).toBeVisible();
    await employee.pressButton('Take leave');
    await employee.pickDate('From', getLastMonthDate(24));
    await employee.pickDate('To', getLastMonthDate(24));
    await employee.pressButton('Send for approval');
    await employee.pressButton('Calendar');
    await employee.pressButton('Previous month');
    await employee.pressButton(/^26 /);
    await employee.pressButton('Ask for a correction');
    await employee.pickDate('In', '22:00');
    await employee.pickDate('Out', '09:00');
    await employee.fillField('Reason', 'The device was off');
    await employee.pressButton('Send for approval');
    for (const request of ['Approve leave for Suresh Pal', 'Correct attendance for Suresh Pal']) {
      await openMenu(supervisor, 'Home', request);
      await supervisor.pressButton('Approve');
      await supervisor.pressButton('Yes, approve');
    }
    await expect(employee.getLabelledValue('Overtime')).toContainText('3 h');
    await employee.pressButton('Back');
  });

  await test.step('the payroll is paid, and the worker shares the payslip', async () => {
    await finalisePayroll(accountant, LAST_MONTH_START);
    await paySalaries(accountant);
    // 21 nights and 1 day of leave × 600 + 3 h × 100 = 13,500, less PT 200 and the instalment.
    await expect(accountant.getText('Paid ₹12,300 of ₹12,300')).toBeVisible();
    await expect(employee.getRow('Advance')).toContainText('₹2,000 left');
    await employee.pressButton('Payslips');
    await employee.pressRow(LAST_MONTH_START.format('MMMM YYYY'));
    await employee.pressButton('Share PDF');
    expect((await employee.takeSharedFile()).html).toMatch(/₹13,500\.00.*₹12,300\.00/s);
  });

  await test.step('the supervisor reviews the worker', async () => {
    await openMenu(supervisor, 'More', 'HR', 'Goals, reviews and output', 'Suresh Pal');
    await supervisor.pressButton('New review');
    for (const label of ['Quality of work', 'Output', 'Punctuality', 'Teamwork', 'Safety']) {
      await supervisor.getField(label).getByRole('radio', {name: '4'}).click();
    }
    await supervisor.pressButton('Save draft');
    await supervisor.pressButton('Share with employee');
    await supervisor.pressButton('Share');
    await openMenu(employee, 'Home');
    await expect(employee.getRow('Last rated 4')).toBeVisible();
  });

  await test.step('credit covers the GST, and a job worker has nothing in ITC-04', async () => {
    await openMenu(accountant, 'More', 'Accounts', 'Returns, registers and GSTR-2B');
    await accountant.pressButton('Previous month');
    // Output tax of 2,940 + 1,125, against credit of 5,400.
    await expect(accountant.getText('₹4,065.00')).toBeVisible();
    await expect(accountant.getLabelledValue('To pay in cash')).toContainText('₹0.00');
    await accountant.pressChip('GSTR-1');
    await accountant.pressButton('Portal JSON');
    const {b2b, doc_issue} = await takeSharedJson(accountant);
    expect(b2b.map(({inv}) => inv[0].val).sort()).toEqual([23625, 61740]);
    expect(doc_issue.doc_det.find(({doc_num}) => doc_num === 9).docs).toMatchObject([
      {totnum: 3, cancel: 1},
    ]);
    await openMenu(accountant, 'More', 'Reports', 'The job work return');
    await expect(accountant.getRow('Table 4')).toContainText('0 rows');
  });

  await test.step("the owner reads the month's profit, and the cloth still held", async () => {
    await openMenu(owner, 'More', 'Accounts', 'Profit and loss');
    await owner.pressChip('Last month');
    // Job work 81,300 − dye 24,000 − wages 13,500 − rent 15,000.
    await expect(owner.getLabelledValue(/^Net profit/)).toContainText('₹28,800');
    await openMenu(owner, 'More', 'Reports', 'Margin per job');
    await owner.pressChip('Last month');
    await expect(owner.getLabelledValue(/^Margin on job work/)).toContainText('₹57,300');
    await openJobCard(owner, 'Mumbai Fabrics', /^Open/);
    await expect(owner.getLabelledValue('With us')).toContainText('500 m');
  });
});
