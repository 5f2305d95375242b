import {createMemoryStorage} from '../../../dev/testing/createMemoryStorage';
import {uploadFile} from '../../redux/operations/attachments';
import {createItem} from '../../redux/operations/items';
import {generateId} from '../../utils/ids';
import {ApiError, ErrorKind, buildUnreachableError} from '../api/ApiError';
import {createOperationQueue} from '../sync/createOperationQueue';
import {pushOperations} from '../sync/pushOperations';

const ITEM = {id: generateId(), name: 'Bearing'};
const PHOTO = {name: 'Label.jpg', mimeType: 'image/jpeg', size: 2048};

let context;
let deletedOperations;

const queueUpload = reference => context.queue.addOperation(uploadFile({file: PHOTO, reference}));

const listSentPaths = () => context.sendRequest.mock.calls.map(([request]) => request.path);

beforeEach(() => {
  deletedOperations = [];
  context = {
    queue: createOperationQueue(createMemoryStorage(), 'queue|', operations =>
      deletedOperations.push(...operations),
    ),
    files: {findKeptFile: async key => `file:///${key}`, buildFormPart: async file => file.uri},
    sendRequest: jest.fn(),
    acknowledgedIds: new Set(),
    serverErrorCountById: new Map(),
    listener: {onQueueChanged() {}},
  };
});

test('an upload goes after operations that were queued later', async () => {
  await queueUpload();
  await context.queue.addOperation(createItem(ITEM));

  await pushOperations(context);

  expect(listSentPaths()).toEqual(['/ops', '/document-files']);
});

test('an upload waits while its record is refused', async () => {
  context.sendRequest.mockRejectedValue(new ApiError(ErrorKind.REJECTED, 'Duplicate SKU.'));
  await context.queue.addOperation(createItem(ITEM));
  await queueUpload({ref_id: ITEM.id});

  await pushOperations(context);

  expect(listSentPaths()).toEqual(['/ops']);
});

test('an upload repeats with the same idempotency key after a lost response', async () => {
  context.sendRequest.mockRejectedValueOnce(buildUnreachableError());
  const {client_op_id} = await queueUpload();

  await expect(pushOperations(context)).rejects.toThrow('cannot be reached');
  await pushOperations(context);

  const keys = context.sendRequest.mock.calls.map(([{headers}]) => headers['Idempotency-Key']);
  expect(keys).toEqual([client_op_id, client_op_id]);
});

test('an upload whose file is gone fails with a message', async () => {
  context.files.findKeptFile = async () => null;
  await queueUpload();

  await pushOperations(context);

  expect(context.queue.getOperations()[0].error.message).toMatch('no longer on the phone');
});

test('discarding a record releases the upload that waits for it', async () => {
  const {client_op_id} = await context.queue.addOperation(createItem(ITEM));
  const upload = await queueUpload({ref_id: ITEM.id});

  await context.queue.discardOperation(client_op_id);

  expect(deletedOperations).toContain(upload);
});
