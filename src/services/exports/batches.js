import {waitForTask} from '../../utils/waitForTask';

const BATCH_SIZE = 500;

/** Maps `rows` without blocking rendering, and reports the completed fraction after each batch. */
export const mapInBatches = async (rows, mapRow, onProgress) => {
  const results = [];
  while (results.length < rows.length) {
    results.push(...rows.slice(results.length, results.length + BATCH_SIZE).map(mapRow));
    onProgress?.(results.length / rows.length);
    await waitForTask();
  }
  return results;
};
