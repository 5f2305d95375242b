import {
  adapters,
  getPendingOps,
  listAppliedQuantities,
  queueMove,
  server,
  syncUntilFaultsEnd,
} from '../../dev/testing/signedInStore';

const replayOfflineMoves = async (...quantities) => {
  adapters.network.setConnected(false);
  for (const qty of quantities) {
    await queueMove(qty);
  }
  adapters.network.setConnected(true);
  await syncUntilFaultsEnd();
};

const listPushPaths = () =>
  server.requests.map(request => request.path).filter(path => path.startsWith('/ops'));

test('offline work is sent in one request', async () => {
  await replayOfflineMoves('5', '-3', '1');

  expect(listPushPaths()).toEqual(['/ops/batch']);
});

test.each(['droppedRequest', 'droppedResponse', 'serverError', 'invalidInput', 'captivePortal'])(
  'a batch is applied exactly once and in order after the fault %s',
  async fault => {
    server.opFaults.push(fault);

    await replayOfflineMoves('5', '-3', '1');

    expect(listAppliedQuantities()).toEqual(['5', '-3', '1']);
  },
);

test('a rejected member of a batch fails with its own message', async () => {
  await replayOfflineMoves('5', '-9', '1');

  expect(getPendingOps()).toMatchObject([
    {state: 'failed', body: {qty: '-9'}, error: {message: 'Not enough stock.'}},
  ]);
});

test('the members after a rejected one are applied', async () => {
  await replayOfflineMoves('5', '-9', '1', '2');

  expect(listAppliedQuantities()).toEqual(['5', '1', '2']);
});

test('operations are sent singly while the server refuses every batch', async () => {
  server.faultByPath['/ops/batch'] = 'invalidInput';

  await replayOfflineMoves('5', '-3', '1');

  expect(listAppliedQuantities()).toEqual(['5', '-3', '1']);
});
