import {parseContent, readFixture} from '../../../dev/testing/importFiles';
import expected from './fixtures/biometric/expected.json';
import {DEVICE_LOG_MAPPINGS, PUNCH_FIELDS} from './punchFields';
import {parsePunchTable} from './punchFile';

const PUNCH_IMPORTER = {
  fields: PUNCH_FIELDS,
  parseTable: parsePunchTable,
  savedMappings: DEVICE_LOG_MAPPINGS,
};
const NIGHT_PUNCHES = ['7 2026-12-31T21:55', '7 2027-01-01T06:05'];
const IN_OUT_HEADER = 'device_user_id,date,in_time,out_time';

/** Adds `punches`: each is "id timestamp", to the minute. */
const readPunchFile = async content => {
  const result = await parseContent(PUNCH_IMPORTER, content);
  const punches = result.records.flatMap(({deviceUserId, timestamps}) =>
    timestamps.map(timestamp => `${deviceUserId} ${timestamp.slice(0, 16)}`),
  );
  return {...result, punches: punches.sort()};
};

beforeAll(() => jest.useFakeTimers({now: Date.parse('2027-01-08T06:00:00Z')}));

afterAll(() => jest.useRealTimers());

test.each(['zkteco_attlog.dat', 'zkteco_report.csv', 'essl_daily_report.csv'])(
  '%s gives the twelve punches',
  async name => {
    const content = readFixture(`biometric/${name}`);

    expect(await readPunchFile(content)).toMatchObject({
      punches: expected.punches
        .map(punch => `${punch.device_user_id} ${punch.timestamp.slice(0, 16)}`)
        .sort(),
      problems: [],
      warnings: [],
    });
  },
);

test.each([
  ['in and out columns', `${IN_OUT_HEADER}\n7,2026-12-31,21:55,06:05`],
  ['one cell of times', 'device_user_id,date,punch_times\n7,31/12/2026,9:55 PM 6:05 AM'],
  ['unquoted times', 'device_user_id,date,punch_times\n7,31/12/2026,21:55,06:05'],
  ['numbered columns', 'User ID,Date,Punch 1,Punch 2,Total\n7.0,31-Dec-26,21.55,6.05,08:10'],
  ['a date above each block', '31-Dec-2026\nID,Time\n7,21:55\n01-Jan-2027,Date:\n7,06:05'],
  ['no header', '7,2026-12-31,21:55,06:05'],
  ['a row a punch', 'ID,Date,Time\n7,2026-12-31,21:55\n7,2027-01-01,06:05'],
  ['dates in the time column', 'ID,Time\n7,31.12.2026 21:55\n7,01.01.2027 06:05'],
  ['dates in the in and out columns', 'ID,In,Out\n7,2026-12-31 21:55,2027-01-01 06:05'],
])('a night shift is read from a file with %s', async (_, content) => {
  expect(await readPunchFile(content)).toMatchObject({punches: NIGHT_PUNCHES, problems: []});
});

test.each(['00:00,00:00', '--:--,--:--', 'Absent,'])('times of "%s" are no punch', async times => {
  const result = await readPunchFile(`${IN_OUT_HEADER}\n7,2026-12-01,${times}`);

  expect(result).toMatchObject({punches: [], problems: [], skippedLines: [{line: 2}]});
});

test('an out time that the report marks as not punched is dropped', async () => {
  const content = `${IN_OUT_HEADER},status\n7,2026-12-01,09:10,18:00,Present (No OutPunch)`;

  expect((await readPunchFile(content)).punches).toEqual(['7 2026-12-01T09:10']);
});

test('a block with an unreadable date does not inherit the date before it', async () => {
  const content = 'Date:,01-Dec-2026\nID,Time\n7,09:00\nDate:,####\n7,09:05';

  expect((await readPunchFile(content)).problems).toEqual([
    {line: 5, message: 'The date is missing.'},
  ]);
});

test('a lone 00:00 is a warning', async () => {
  const {warnings} = await readPunchFile(`${IN_OUT_HEADER}\n7,2026-12-01,09:10,00:00`);

  expect(warnings).toEqual([{line: 2, message: '00:00 is read as a punch at midnight.'}]);
});

test.each([
  ['7,2026-12-01,25:10,18:00', '"25:10" is not a time.'],
  ['7,2026-12-01,0910,1800', '"0910" is not a time.'],
  ['7,31/11/2026,09:10,18:00', '"31/11/2026" is not a date.'],
  [',2026-12-01,09:10,18:00', 'The device ID is missing.'],
  ['7,2027-08-01,09:10,18:00', "A punch cannot be dated 1 Aug 2027. Check the device's clock."],
])('the row "%s" is reported with its line', async (row, message) => {
  expect((await readPunchFile(`${IN_OUT_HEADER}\n${row}`)).problems).toEqual([{line: 2, message}]);
});
