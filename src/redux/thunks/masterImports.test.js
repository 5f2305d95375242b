import {sendImport} from './masterImports';

const listSentBatchSizes = async (records, onBatch = () => {}) => {
  const state = {session: {companyId: 'first'}};
  const batchSizes = [];
  const sendRequest = async ({body}) => {
    batchSizes.push(body.rows.length);
    return body;
  };
  const dispatch = thunk => thunk(dispatch, () => state, {apiClient: {sendRequest}});
  const importer = {batchSize: 3, buildImportRequest: options => options};
  await dispatch(sendImport({importer, records, signal: {}, onProgress: () => onBatch(state)}));
  return batchSizes;
};

test('a batch holds at most batchSize rows', async () => {
  expect(await listSentBatchSizes(Array(7).fill({}))).toEqual([3, 3, 1]);
});

test('long rows make smaller batches', async () => {
  expect(await listSentBatchSizes(Array(3).fill({name: 'જ'.repeat(250_000)}))).toEqual([2, 1]);
});

test('no batch is sent after a change of company', async () => {
  const changeCompany = state => (state.session = {companyId: 'second'});

  expect(await listSentBatchSizes(Array(7).fill({}), changeCompany)).toEqual([3]);
});
