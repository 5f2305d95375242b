import {readEntries} from '../storage/batches';
import {QUEUE_KEY_PREFIX} from '../storage/keys';

// The keys of files that are kept, and whose operation is not in storage yet.
const reservedKeys = new Set();

/** Keeps `file` under `key`, then runs `enqueueUpload`. If either fails, it removes the file. */
export const keepFileForUpload = async (files, {key, file}, enqueueUpload) => {
  reservedKeys.add(key);
  try {
    await files.keepFile(key, file);
    await enqueueUpload();
  } catch (error) {
    await files.removeKeptFile(key);
    throw error;
  } finally {
    reservedKeys.delete(key);
  }
};

/**
 * Removes each kept file that no queue entry of any server, user or company names. It searches the
 * entries' text, so that a corrupt entry keeps its file until it is discarded.
 */
export const removeOrphanedFiles = async ({files, storage}) => {
  // The queues are read last, because a key leaves `reservedKeys` only after its entry is stored.
  const keys = (await files.listKeptKeys()).filter(key => !reservedKeys.has(key));
  const entries = keys.length > 0 ? await readEntries(storage, QUEUE_KEY_PREFIX) : [];
  const orphanedKeys = keys.filter(key => !entries.some(([, text]) => text?.includes(key)));
  await Promise.all(orphanedKeys.map(key => files.removeKeptFile(key)));
};
