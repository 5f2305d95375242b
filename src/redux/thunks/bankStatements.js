import {buildRequest} from '../../services/api/requests';
import {groupRecords} from '../../utils/collections';
import {MAX_LENGTHS} from '../../utils/validation';
import {requestSync} from './queue';
import {bindServerRequests} from './server';

const TARGET_BATCH_SIZE = 1000;
const IMPORT_TIMEOUT_MS = 60_000;

// The server counts identical rows within a request, so one date must stay in one batch.
const splitBetweenDates = records => {
  const batches = [];
  for (const dateRecords of groupRecords(records, record => record.date).values()) {
    const batch = batches.at(-1);
    if (batch && batch.length + dateRecords.length <= TARGET_BATCH_SIZE) {
      batch.push(...dateRecords);
    } else {
      batches.push(dateRecords);
    }
  }
  return batches;
};

/**
 * Resolves to the number of rows that the server did not have. After a failure the whole statement
 * can be sent again, because the server skips the rows that it has.
 */
export const importBankStatement =
  ({accountCode, fileName, mapping, records, onProgress}) =>
  async dispatch => {
    const sendRequest = dispatch(bindServerRequests());
    const batches = splitBetweenDates(records);
    let addedCount = 0;
    for (const [index, rows] of batches.entries()) {
      onProgress(index / batches.length);
      const body = {
        account: accountCode,
        file_name: fileName.slice(-MAX_LENGTHS.name),
        column_mapping: mapping,
        rows,
      };
      const request = buildRequest('POST', '/bank-imports', {body, timeoutMs: IMPORT_TIMEOUT_MS});
      addedCount += (await sendRequest(request)).added_count;
    }
    await dispatch(requestSync());
    return addedCount;
  };
