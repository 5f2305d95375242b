import {sendServerRequest} from './server';

const IMPORT_TIMEOUT_MS = 60_000;
// A character takes up to three bytes, so this keeps a request under the 2 MB body limit.
const MAX_BATCH_CHARACTER_COUNT = 600_000;

const splitByRequestLimits = (records, batchSize) => {
  const batches = [];
  let characterCount = Infinity;
  for (const record of records) {
    const {length} = JSON.stringify(record);
    if (
      characterCount + length > MAX_BATCH_CHARACTER_COUNT ||
      batches.at(-1).length === batchSize
    ) {
      batches.push([]);
      characterCount = 0;
    }
    batches.at(-1).push(record);
    characterCount += length;
  }
  return batches;
};

/**
 * Sends `records` in batches with the body fields in `options`, and resolves to each record's
 * `{line, status, message, field}`. The server skips what it has, so a failed call can be repeated.
 */
export const sendImport =
  ({importer, records, options, signal, onProgress}) =>
  async (dispatch, getState) => {
    const {companyId} = getState().session;
    const outcomes = [];
    for (const rows of splitByRequestLimits(records, importer.batchSize)) {
      if (signal.aborted || getState().session.companyId !== companyId) {
        break;
      }
      const request = importer.buildImportRequest({
        body: {...options, rows},
        timeoutMs: IMPORT_TIMEOUT_MS,
      });
      outcomes.push(...(await dispatch(sendServerRequest(request))).rows);
      onProgress(outcomes.length / records.length);
    }
    return outcomes;
  };
