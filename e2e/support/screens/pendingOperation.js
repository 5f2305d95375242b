const {randomUUID} = require('node:crypto');
const {buildKeyPrefixes} = require('../../../src/services/storage/keys');
const {updateRecord} = require('../../../src/services/sync/optimisticChanges');
const {API_URL} = require('../config');

/** Restarts the app with one queued operation that affects every record, and changes no field. */
const queueOperationOnAllRecords = async (page, api) => {
  const {records} = await api.pullRecords();
  const {auth_subject: authSubject} = await api.get('/auth/profile');
  const prefixes = buildKeyPrefixes({serverUrl: API_URL, authSubject, companyId: api.companyId});
  const operation = {
    client_op_id: randomUUID(),
    method: 'PATCH',
    path: '/company',
    body: {},
    created_at: new Date().toISOString(),
    sequence: 1,
    state: 'queued',
    optimistic_changes: Object.entries(records).flatMap(([entity, rows]) =>
      rows.map(({id}) => updateRecord(entity, id, {})),
    ),
    record_ids: [],
    depends_on: [],
    summary: {title: 'Stock out', detail: '5 pcs Oil seal 40 × 62', icon: 'arrow-up'},
  };
  await page.evaluate(
    entry => window.dhuriPreview.storage.setItem(...entry),
    [prefixes.queue + operation.client_op_id, JSON.stringify(operation)],
  );
  await page.reload();
};

module.exports = {queueOperationOnAllRecords};
