import {createFakeAdapters} from '../../../dev/testing/createFakeAdapters';
import {createItem} from '../../redux/operations/items';
import {generateId} from '../../utils/ids';
import {ApiError, ErrorKind} from '../api/ApiError';
import {createSyncEngine} from './createSyncEngine';

const SILENT_LISTENER = new Proxy({}, {get: () => () => {}});

const buildEmptyPage = () => ({
  changes: {},
  deletions: {},
  applied_op_ids: [],
  cursor: 'c',
  server_time: new Date().toISOString(),
});

test('a rejection that outlives its engine does not restore a discarded operation', async () => {
  const adapters = createFakeAdapters();
  const sendRequest = async ({path}) => {
    if (path === '/sync') {
      return buildEmptyPage();
    }
    engine.stopEngine();
    adapters.storage.values.clear();
    throw new ApiError(ErrorKind.REJECTED, 'Another item already has this SKU.');
  };
  const apiClient = {sendRequest, getHeaders: () => ({})};
  const engine = createSyncEngine({adapters, apiClient, listener: SILENT_LISTENER});
  await engine.startEngine();

  await engine.enqueueOperation(createItem({id: generateId(), sku: 'BO-6204', name: 'Bearing'}));
  await engine.requestSync();

  expect([...adapters.storage.values.keys()]).toEqual([]);
});
