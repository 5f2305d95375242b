import {importBankStatement} from './bankStatements';
import {createPayrollRun} from './payroll';
import {importPunches} from './punchImport';

const ignoreProgress = () => {};

/** Starts `thunk` in one company, and opens another before its first await has ended. */
const listRequestCompanyIds = async thunk => {
  const state = {session: {companyId: 'first'}};
  const sendRequest = jest.fn(async () => ({}));
  const dispatch = action => action(dispatch, () => state, {apiClient: {sendRequest}});
  const completion = dispatch(thunk);
  state.session = {companyId: 'second'};
  await completion;
  return sendRequest.mock.calls.map(([, companyId]) => companyId);
};

test('every batch of a bank statement goes to the company that started the import', async () => {
  const records = ['2027-01-01', '2027-01-02'].flatMap(date => Array(600).fill({date}));
  const thunk = importBankStatement({fileName: 'a.csv', records, onProgress: ignoreProgress});

  expect(await listRequestCompanyIds(thunk)).toEqual(['first', 'first']);
});

test('every batch of punches goes to the company that started the import', async () => {
  const records = [{deviceUserId: '1', timestamps: Array(2501).fill('2027-01-01T04:00:00Z')}];
  const thunk = importPunches(records, null, ignoreProgress);

  expect(await listRequestCompanyIds(thunk)).toEqual(['first', 'first']);
});

test('a request that waits for a sync goes to the company that started it', async () => {
  expect(await listRequestCompanyIds(createPayrollRun('2026-12'))).toEqual(['first']);
});
