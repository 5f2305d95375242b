import {buildRequest} from '../../services/api/requests';
import {sortRecords, splitIntoBatches} from '../../utils/collections';
import {bindServerRequests} from './server';

const BATCH_SIZE = 2500;

/**
 * Sends the punches of parsed `records` in batches, and resolves to the sum of the server's counts.
 * The server skips punches that it has, so an import that fails part way can be repeated.
 */
export const importPunches = (records, branchId, onProgress) => async dispatch => {
  // In this order a day's punches share a batch, so its attendance is written once.
  const punches = sortRecords(records, record => record.deviceUserId).flatMap(record =>
    record.timestamps.map(at => ({device_user_id: record.deviceUserId, at})),
  );
  const sendRequest = dispatch(bindServerRequests());
  const totals = {};
  const batches = splitIntoBatches(punches, BATCH_SIZE);
  for (const [index, batch] of batches.entries()) {
    onProgress(index / batches.length);
    const body = {branch_id: branchId, punches: batch};
    const counts = await sendRequest(buildRequest('POST', '/punches/import', {body}));
    for (const [name, count] of Object.entries(counts)) {
      totals[name] = (totals[name] ?? 0) + count;
    }
  }
  return totals;
};
