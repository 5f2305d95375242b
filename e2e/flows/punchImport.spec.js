const expected = require('../../src/services/imports/fixtures/biometric/expected.json');
const {expect, test} = require('../support/fixtures');
const {getSamplePath} = require('../support/pickedFiles');

const createShiftEmployee = async (owner, {device_user_id, shift_start, shift_end}, overrides) => {
  const shift = await owner.post('/shifts', {
    name: shift_start,
    start_time: shift_start,
    end_time: shift_end,
  });
  return owner.post('/employees', {
    code: device_user_id,
    name: `Worker ${device_user_id}`,
    doj: '2025-04-01',
    shift_id: shift.id,
    device_user_id,
    ...overrides,
  });
};

const importPunchFile = async (app, fileName) => {
  await app.openScreen('PunchImport');
  await app.pickFile('Choose file', getSamplePath(`biometric/${fileName}`));
  await app.pressButton('Import punches');
  await expect(app.getText('Import finished')).toBeVisible();
};

const toTimestamp = localTime =>
  localTime && new Date(`${localTime}+05:30`).toISOString().replace('.000', '');

for (const fileName of ['zkteco_attlog.dat', 'zkteco_report.csv', 'essl_daily_report.csv']) {
  test(`${fileName} gives the six attendance rows`, async ({app, owner}) => {
    const employees = await Promise.all(
      expected.users.map(user => createShiftEmployee(owner, user)),
    );
    await app.signIn(owner.email);

    await importPunchFile(app, fileName);

    const rows = await Promise.all(
      employees.map(({id}) => owner.listRecords(`/attendance?employee_id=${id}`)),
    );
    expect(rows.flat()).toMatchObject(
      expected.attendance.map(({date, in_time, out_time, worked_minutes}) => ({
        date,
        in_time: toTimestamp(in_time),
        out_time: toTimestamp(out_time),
        worked_minutes,
      })),
    );
  });
}

test('matching a device ID applies its punches', async ({app, owner}) => {
  await createShiftEmployee(owner, expected.users[0], {device_user_id: null});
  await app.signIn(owner.email);
  await importPunchFile(app, 'zkteco_attlog.dat');

  await app.pressButton('Match');
  await app.pressRow('Worker 0007');

  await owner
    .pollRecords('/attendance')
    .toMatchObject([{worked_minutes: 545}, {worked_minutes: 539}]);
  await expect(app.getText('Device ID 7')).toBeHidden();
});
