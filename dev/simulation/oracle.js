const {isDeepStrictEqual} = require('node:util');

const CLOSED_RECORD_LIMIT = 2000;
// Offline, a clock that jumps forward by hours cannot be told from a phone that slept.
const MAX_ENTRY_TIME_ERROR_MS = 24 * 3_600_000;

function* checkAppliedEntry(entry, {revision, request_hash}, requestHash, appliedById) {
  const {operation, outcome, lastPendingRevision, clearedRevision} = entry;
  if (outcome === 'discarded' || outcome === 'failed') {
    yield `was applied at revision ${revision}, but its user saw it as ${outcome}`;
  }
  if (request_hash !== requestHash) {
    yield 'was applied with a body other than the one that was saved last';
  }
  if (lastPendingRevision >= revision) {
    yield `counted twice: pending over revision ${lastPendingRevision}, applied at ${revision}`;
  }
  if (!outcome && clearedRevision < revision) {
    yield `left the queue at revision ${clearedRevision}, before its rows of ${revision} arrived`;
  }
  if (operation.depends_on.some(id => appliedById.get(id)?.revision > revision)) {
    yield 'was applied before an operation that it depends on';
  }
}

function* checkEntry(entry, requestHash, {appliedById, rowIds}) {
  const {operation, outcome, savedAtMs} = entry;
  const applied = appliedById.get(operation.client_op_id);
  const createdId = operation.body?.id;
  if (applied) {
    yield* checkAppliedEntry(entry, applied, requestHash, appliedById);
  } else if (!outcome) {
    yield 'was lost: it is neither applied, failed nor discarded';
  }
  if (createdId && rowIds.has(createdId) !== Boolean(applied)) {
    yield `is ${applied ? 'applied without' : 'unapplied, but has'} its row ${createdId}`;
  }
  if (Math.abs(Date.parse(operation.created_at) - savedAtMs) > MAX_ENTRY_TIME_ERROR_MS) {
    yield `has created_at ${operation.created_at}`;
  }
}

/** Compares the journal with the database, and counts the outcomes. */
const checkOperations = async ({backend, journal}, committedWriteCount) => {
  const entries = [...journal.entries.values()];
  const requests = entries.map(({operation: {method, path, body}}) => ({method, path, body}));
  const requestHashes = await backend.callMethod('hash_requests', {requests});
  const appliedOperations = await backend.callMethod('list_applied_operations');
  const appliedById = new Map(appliedOperations.map(row => [row.client_op_id, row]));
  const rowIds = new Set(await backend.callMethod('list_row_ids'));

  entries.forEach((entry, index) => {
    const {client_op_id, method, path} = entry.operation;
    journal.countEvent(
      'Outcomes',
      appliedById.has(client_op_id) ? 'applied' : (entry.outcome ?? 'lost'),
    );
    for (const message of checkEntry(entry, requestHashes[index], {appliedById, rowIds})) {
      journal.reportViolation(`${entry.deviceName}: ${client_op_id} ${method} ${path} ${message}`);
    }
  });
  // Every commit takes one revision, so this holds without trusting the operations table.
  const appliedCount = journal.countsByGroup.Outcomes.applied;
  if (committedWriteCount !== appliedCount) {
    journal.reportViolation(`${appliedCount} operations caused ${committedWriteCount} commits`);
  }
};

/** Returns, for each history group that a full pull truncates, its oldest revision. */
const findHistoryCutoffs = records => {
  const revisionsByGroup = {};
  for (const {history_group, revision} of records.filter(record => record.history_group)) {
    (revisionsByGroup[history_group] ??= []).push(revision);
  }
  return new Map(
    Object.entries(revisionsByGroup)
      .filter(([, revisions]) => revisions.length >= CLOSED_RECORD_LIMIT)
      .map(([group, revisions]) => [group, Math.min(...revisions)]),
  );
};

/** Compares the `entities` of two stores. A cache may keep or drop records beyond the history limit. */
const checkCache = (journal, label, actualEntities, expectedEntities) => {
  for (const entity of Object.keys({...actualEntities, ...expectedEntities})) {
    const actual = actualEntities[entity] ?? new Map();
    const expected = expectedEntities[entity] ?? new Map();
    const cutoffs = findHistoryCutoffs([...expected.values()]);
    const isOptional = record => !record || record.revision <= cutoffs.get(record.history_group);
    for (const id of new Set([...actual.keys(), ...expected.keys()])) {
      const versions = [actual.get(id), expected.get(id)];
      journal.countEvent('Checks', 'cachedRecordsCompared');
      if (!isDeepStrictEqual(...versions) && !versions.every(isOptional)) {
        const [actualText, expectedText] = versions.map(record => JSON.stringify(record));
        journal.reportViolation(`${label}: ${entity} has ${actualText}, expected ${expectedText}`);
      }
    }
  }
};

module.exports = {checkCache, checkOperations};
