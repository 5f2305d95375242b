// A month of a Rajkot parts maker: it turns 200 shafts, and has them hardened and ground outside.
const {
  addLine,
  chooseParty,
  editLine,
  startDocument,
  submitEditor,
} = require('../support/documents');
const {expect, test} = require('../support/fixtures');
const {takeSharedJson} = require('../support/sharedFiles');
const {LAST_MONTH_START, TODAY, getLastMonthDate} = require('./steps/calendar');
const {addUser, setUpCompany, signUp} = require('./steps/company');
const {openMenu} = require('./steps/navigation');
const {finalisePayroll, openEmployees, paySalaries} = require('./steps/payroll');
const {openJobCard, openProduction, saveChallan} = require('./steps/plant');
const {addItem, addParty} = require('./steps/records');

test('a parts maker that subcontracts works a month', async ({app: owner, openDevice}) => {
  const keeper = await openDevice();
  const sales = await openDevice();
  const supervisor = await openDevice();
  const accountant = await openDevice();
  const employee = await openDevice();

  await test.step('the owner sets up the company and invites the staff', async () => {
    await signUp(owner, 'Asha Mehta');
    await setUpCompany(owner, {
      'Company name': 'Mehta Shafts',
      GSTIN: '24AAACT2727Q1Z2',
      Address: 'Plot 14, Aji GIDC',
      City: 'Rajkot',
      'PIN code': '360003',
    });
    await addUser(owner, keeper, {name: 'Kiran Solanki', roles: ['Store keeper']});
    await addUser(owner, sales, {name: 'Nisha Shah', roles: ['Purchase/Sales staff']});
    await addUser(owner, supervisor, {name: 'Dinesh Parmar', roles: ['Production supervisor']});
    await addUser(owner, accountant, {name: 'Hetal Dave', roles: ['Accountant']});
    await addUser(owner, employee, {name: 'Ravi Patel', roles: ['Employee']});
  });

  await test.step('the office adds the items and parties', async () => {
    await addItem(owner, 'Kilograms', {
      Name: 'EN8 bar',
      SKU: 'EN8',
      'HSN code': '7214',
      'Purchase price': '80',
    });
    await addItem(owner, 'Pieces', {
      Name: 'Pump shaft',
      SKU: 'PS-1',
      'HSN code': '8483',
      'Selling price': '900',
    });
    await addItem(keeper, 'Kilograms', {Name: 'Steel chips', SKU: 'CHIPS', 'HSN code': '7204'});
    await addParty(sales, 'Customer', {
      Name: 'Deccan Pumps',
      GSTIN: '27AABCD4567D1ZS',
      Address: 'MIDC Bhosari',
    });
    await addParty(sales, 'Supplier', {
      Name: 'Om Steel',
      GSTIN: '24AABFO1234A1Z5',
      Address: 'Dhebar Road',
    });
    await addParty(
      accountant,
      'Job worker',
      {
        Name: 'Pune Heat Treaters',
        GSTIN: '27AABCP2345B1ZW',
        Address: 'Gala 7, MIDC',
        City: 'Pune',
        'PIN code': '411026',
      },
      '194C · Contractors and job work',
    );
    await addParty(accountant, 'Job worker', {
      Name: 'Aji Grinders',
      GSTIN: '24AABFA3456C1Z3',
      Address: 'Shed 2, Aji GIDC',
    });
  });

  await test.step("the accountant adds the turner, and pays last month's salary", async () => {
    await openEmployees(accountant);
    await accountant.pressButton('New employee');
    await accountant.fillFields({Name: 'Ravi Patel', Basic: '13000'});
    await accountant.pickDate('Joining date', getLastMonthDate(1));
    await accountant.toggleSwitch('PF');
    await accountant.toggleSwitch('ESI');
    await accountant.selectOption('Signs in as', 'Ravi Patel');
    await accountant.pressRow('Statutory details');
    await accountant.fillFields({UAN: '100000000001', 'ESI number': '3700000001'});
    await accountant.pressButton('Save employee');
    await expect(accountant.getText('₹13,000 a month')).toBeVisible();
    await finalisePayroll(accountant, LAST_MONTH_START);
    await paySalaries(accountant);
    // 13,000 less PF 1,560, ESI 98 and PT 200.
    await expect(accountant.getText('Paid ₹11,142 of ₹11,142')).toBeVisible();
  });

  await test.step('the supervisor adds the lathe and its service', async () => {
    await openProduction(supervisor, 'Machines');
    await supervisor.pressButton('New machine');
    await supervisor.fillField('Name', 'CNC lathe');
    await supervisor.pressButton('Save machine');
    await supervisor.pressButton('Add task');
    await supervisor.fillField('Task', 'Change the coolant');
    await supervisor.pressButton('Save task');
    await expect(supervisor.getRow('Change the coolant')).toContainText('Due today');
  });

  await test.step('the supervisor writes the BOM', async () => {
    await openProduction(supervisor, 'BOMs');
    await supervisor.pressButton('New BOM');
    await supervisor.pressField('Finished item');
    await supervisor.pressRow('Pump shaft');
    await supervisor.pressButton('Add component');
    await supervisor.pressRow('EN8 bar');
    await supervisor.fillFields({Quantity: '2', Scrap: '10'});
    await supervisor.pressButton('Add operation');
    await supervisor.selectOption('Machine', 'CNC lathe');
    await supervisor.selectOption('Costed by', 'The piece');
    await supervisor.fillFields({Process: 'Turning', 'Run time per unit': '6', Rate: '40'});
    for (const [process, partyName, rate] of [
      ['Hardening', 'Pune Heat Treaters', '25'],
      ['Grinding', 'Aji Grinders', '15'],
    ]) {
      await supervisor.pressButton('Add operation');
      await supervisor.getField('Done by').getByRole('radio', {name: 'Subcontracted'}).click();
      await supervisor.pressField('Job worker');
      await supervisor.pressRow(partyName);
      await supervisor.fillFields({Process: process, Takes: '4', 'Rate per unit': rate});
    }
    await supervisor.pressButton('Add by-product');
    await supervisor.pressRow('Steel chips');
    await supervisor.fillFields({Quantity: '0.2', 'Value per unit': '20'});
    await supervisor.pressButton('Save BOM');
    await expect(supervisor.getButton('New work order')).toBeVisible();
    // 2.2 kg × 80 + 40 + 25 + 15 − 0.2 kg × 20.
    await expect(supervisor.getText(/₹252/)).toBeVisible();
  });

  await test.step('a sales order is planned and scheduled', async () => {
    await openMenu(sales, 'Orders');
    await startDocument(sales, 'Sales order');
    await chooseParty(sales, 'Deccan Pumps');
    await addLine(sales, 'Pump shaft', {Quantity: '200'});
    await submitEditor(sales);
    await expect(sales.getText(/^SO\//)).toBeVisible();
    await openProduction(supervisor, 'Plan');
    await expect(supervisor.getRow('EN8 bar')).toContainText('440 kg');
    await supervisor.pressButton('Create orders');
    await supervisor.pressButton('Create');
    await expect(supervisor.getText('Nothing to make or buy')).toBeVisible();
    await supervisor.pressChip('Schedule');
    await supervisor.pressButton('Auto-schedule');
    await supervisor.pressButton('Schedule now');
    await expect(supervisor.getButton(/^Pump shaft · Turning/)).toBeVisible();
  });

  await test.step('the steel is ordered, received, inspected and billed', async () => {
    await openMenu(sales, 'Orders', 'REQ/');
    await sales.pressButton('Make purchase order');
    await chooseParty(sales, 'Om Steel');
    await submitEditor(sales);
    await openMenu(keeper, 'Orders', 'PO/');
    await keeper.pressButton('Make goods receipt');
    await submitEditor(keeper);
    await openMenu(supervisor, 'Orders', 'GRN/');
    await supervisor.pressMenuAction('Inspect goods');
    await supervisor.pressRow('To inspect');
    await supervisor.pressButton('Save inspection');
    await expect(supervisor.getText('Inspected')).toBeVisible();
    await openMenu(accountant, 'Orders', 'GRN/');
    await accountant.pressButton('Make purchase bill');
    await accountant.fillField('Bill number', 'OS-77');
    await submitEditor(accountant);
    // 440 kg × 80 = 35,200, plus 18%.
    await expect(accountant.getText('₹41,536.00')).toBeVisible();
  });

  await test.step('releasing the order creates its job cards, and the store issues the steel', async () => {
    await openProduction(supervisor, 'Work orders');
    await supervisor.pressRow('Pump shaft');
    await supervisor.pressButton('Release to the shop floor');
    await expect(supervisor.getRow(/Aji Grinders.*JC\//)).toBeVisible();
    await openProduction(keeper, 'Work orders');
    await keeper.pressRow('Pump shaft');
    await keeper.pressButton('Issue');
    await keeper.pressButton('Fill all');
    await keeper.pressButton('Issue material');
    await expect(keeper.getRow('EN8 bar')).toContainText('440 of 440 kg');
  });

  await test.step('the lathe is serviced, breaks down, is repaired and turns the shafts', async () => {
    await employee.pressButton('Punch in');
    await openMenu(supervisor, 'Home', 'Change the coolant');
    await supervisor.pressButton('Mark done');
    await supervisor.pressButton('Save');
    await expect(supervisor.getLabelledValue('Last done')).toContainText('Today');
    await openProduction(supervisor, 'Shop floor');
    await supervisor.pressButton('Start');
    await supervisor.pressButton('Count');
    await supervisor.fillField('Good', '120');
    await supervisor.pressButton('Save count');
    await supervisor.pressButton('Pause');
    await supervisor.pressButton('Breakdown');
    await supervisor.fillField('What went wrong', 'Belt snapped');
    await supervisor.pressButton('Save');
    await supervisor.pressRow('Belt snapped');
    await supervisor.pressButton('Mark repaired');
    await supervisor.pressButton('Save');
    await expect(supervisor.getButton('Report breakdown')).toBeVisible();
    await supervisor.pressButton('Back');
    await supervisor.pressButton('Resume');
    await supervisor.pressButton('Finish');
    await expect(supervisor.getField('Good')).toHaveValue('80');
    await supervisor.pressButton('Finish operation');
    await expect(supervisor.getText('Free')).toBeVisible();
  });

  await test.step('the store keeper sends them to Pune with a challan and an e-way bill', async () => {
    await openMenu(keeper, 'Home', 'Send material to Pune Heat Treaters');
    await keeper.pressButton('Send material');
    await expect(keeper.getField('Quantity')).toHaveValue('440');
    await saveChallan(keeper, {'Challan value': '44000', 'Vehicle number': 'GJ03AB1234'});
    await keeper.pressRow('JW/');
    await keeper.pressRow('E-way bill');
    await keeper.pressButton('Share JSON');
    expect((await takeSharedJson(keeper)).billLists).toMatchObject([
      {subSupplyType: 4, toPincode: 411026, totInvValue: 44000, vehicleNo: 'GJ03AB1234'},
    ]);
    await keeper.pressButton('Edit transport and number');
    await keeper.fillField('E-way bill number', '1234 5678 9012');
    await keeper.pressButton('Save');
    await expect(keeper.getLabelledValue('Number')).toContainText('123456789012');
    await keeper.pressButton('Back');
    await keeper.pressRow('JW/');
    await keeper.pressButton('Share PDF');
    expect((await keeper.takeSharedFile()).html).toMatch(/123456789012.*₹44,000\.00/s);
    await keeper.pressButton('Close');
  });

  await test.step('the shafts go on to the grinder, and come back with 4 rejects', async () => {
    await keeper.pressMenuAction('Send onward');
    await saveChallan(keeper, {Accepted: '200', 'Challan value': '49000'});
    await keeper.pressRow('On to Aji Grinders');
    await keeper.pressRow('Went on to');
    await keeper.pressButton('Record return');
    await saveChallan(keeper, {Accepted: '196', Rejected: '4', 'Their challan': 'AG-31'});
    await expect(keeper.getText('Job card completed')).toBeVisible();
  });

  await test.step('QC passes the lot, and is corrected for one more reject', async () => {
    await openProduction(supervisor, 'Work orders');
    await supervisor.pressRow('Pump shaft');
    await supervisor.pressButton('Record output');
    await supervisor.pressButton('Send to QC');
    await supervisor.pressButton('QC');
    await supervisor.pressButton('Save inspection');
    await supervisor.pressRow(/Pump shaft.*4 rejected/);
    await supervisor.pressMenuAction('Correct inspection');
    await supervisor.fillField('Reason', 'One cracked shaft was missed');
    await supervisor.pressButton('Reverse and enter again');
    await supervisor.fillField('Rejected', '5');
    await supervisor.pressButton('Save inspection');
    await expect(supervisor.getLabelledValue('Accepted')).toContainText('195 pcs');
    await openMenu(owner, 'Inventory');
    // The 195 good shafts carry the cost of all 200, at 252 each.
    await expect(owner.getRow('Pump shaft')).toContainText(/195 pcs.*₹50,400/);
  });

  await test.step('the good shafts are delivered and invoiced', async () => {
    await openMenu(keeper, 'Orders', 'SO/');
    await keeper.pressButton('Make delivery challan');
    await editLine(keeper, 'Pump shaft', {Quantity: '195'});
    await submitEditor(keeper);
    await openMenu(sales, 'Orders', 'DC/');
    await sales.pressButton('Make invoice');
    await submitEditor(sales);
    // 195 × 900 = 1,75,500, plus 18%.
    await expect(sales.getText('₹2,07,090.00')).toBeVisible();
  });

  await test.step("the accountant enters the job workers' bills, and settles every party", async () => {
    for (const partyName of ['Pune Heat Treaters', 'Aji Grinders']) {
      await openJobCard(accountant, partyName, /^To bill/);
      await accountant.pressButton('Enter bill');
      await accountant.fillField('Their bill number', '101');
      await accountant.pressButton('Submit bill');
      await expect(accountant.getText(/^PB\//)).toBeVisible();
    }
    for (const [partyName, action, amount] of [
      ['Deccan Pumps', 'Receive payment', '2,07,090.00'],
      ['Om Steel', 'Make payment', '41,536.00'],
      // 200 × 25, plus 18%, less TDS of 2%.
      ['Pune Heat Treaters', 'Make payment', '5,800.00'],
      ['Aji Grinders', 'Make payment', '3,540.00'],
    ]) {
      await openMenu(accountant, 'More', 'Parties', partyName);
      await accountant.pressButton(action);
      await expect(accountant.getText(`₹${amount} outstanding`)).toBeVisible();
      await accountant.fillField('Amount', amount);
      await accountant.submitForm('Save payment');
    }
  });

  await test.step("a raise dated last month is paid as arrears in this month's payroll", async () => {
    await openEmployees(accountant);
    await accountant.pressRow('Ravi Patel');
    await accountant.pressButton('Revise pay');
    await accountant.pickDate('From', getLastMonthDate(1));
    await accountant.fillField('Basic', '14000');
    await accountant.pressButton('Save pay');
    await expect(accountant.getText('Arrears due')).toBeVisible();
    await finalisePayroll(accountant, TODAY);
    await paySalaries(accountant);
    // 14,000 + 1,000, less PF 1,800, ESI 113 and PT 200.
    await expect(accountant.getText('Paid ₹12,887 of ₹12,887')).toBeVisible();
    await employee.pressButton('Payslips');
    await employee.pressRow(TODAY.format('MMMM YYYY'));
    await expect(
      employee.getLabelledValue(`Arrears for ${LAST_MONTH_START.format('MMMM YYYY')}`),
    ).toContainText('₹1,000.00');
    await employee.pressButton('Open PDF');
  });

  await test.step('the accountant deposits the PF of both months', async () => {
    // 25% of the PF wages of 28,000: 12% from each side, and 1% of charges.
    await expect(accountant.getRow('Deposit PF')).toContainText('₹7,000');
    await accountant.pressRow('Deposit PF');
    await accountant.pressButton('Save journal');
    await expect(accountant.getText(/^JV\//)).toBeVisible();
    await accountant.pressButton('Back');
    await expect(accountant.getRow('Deposit ESI')).toBeVisible();
    await expect(accountant.getRow('Deposit PF')).toBeHidden();
  });

  await test.step('GST is set off, and ITC-04 reports the return from the second job worker', async () => {
    await openMenu(accountant, 'More', 'Accounts', 'Returns, registers and GSTR-2B');
    // Output tax of 31,590, less credit of 6,336 + 900 + 540.
    await expect(accountant.getLabelledValue('To pay in cash')).toContainText('₹23,814.00');
    await accountant.pressButton('Record set-off and payment');
    await accountant.pressButton('Save journal');
    await expect(accountant.getText(/^JV\//)).toBeVisible();
    await openMenu(accountant, 'More', 'Reports', 'The job work return');
    await accountant.pressButton('Share JSON');
    const {m2jw, table5A, table5B} = await takeSharedJson(accountant);
    expect(m2jw).toMatchObject([{ctin: '27AABCP2345B1ZW', itms: [{qty: 440, txval: 44000}]}]);
    expect(table5A).toEqual([]);
    expect(table5B).toMatchObject([
      {ctin: '24AABFA3456C1Z3', items: [{o_chnum: m2jw[0].chnum, jw2_chnum: 'AG-31', qty: 200}]},
    ]);
  });

  await test.step("the owner reads the month's profit", async () => {
    await openMenu(owner, 'More', 'Accounts', 'Profit and loss');
    await owner.pressChip('Month');
    // Sales 1,75,500 + chips in stock 800 − steel 35,200 − job work 8,000 − salary 15,000
    // − employer's PF 1,950 and ESI 488.
    await expect(owner.getLabelledValue(/^Net profit/)).toContainText('₹1,15,662');
  });
});
