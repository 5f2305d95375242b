import JSZip from 'jszip';

// JSZip needs the whole archive in memory, and the phone reads it through a base64 string.
const MAX_INSPECTED_BYTES = 25 * 1024 * 1024;

const TABLE_LABELS = {
  items: 'Items',
  parties: 'Customers and suppliers',
  documents: 'Orders, invoices and bills',
  payments: 'Payments',
  stock_moves: 'Stock moves',
  work_orders: 'Work orders',
  job_cards: 'Job cards',
  employees: 'Employees',
  audit_logs: 'Audit entries',
};

/** Resolves to the manifest in the downloaded `file`, or to the server's copy if it is too large. */
export const readManifest = async (files, file, backup) => {
  if (backup.size_bytes > MAX_INSPECTED_BYTES) {
    return backup.manifest;
  }
  const archive = await JSZip.loadAsync(await files.readBytes(file));
  return JSON.parse(await archive.file('manifest.json').async('string'));
};

const sumCounts = counts => counts.reduce((total, count) => total + count, 0);

export const countRecords = manifest => sumCounts(Object.values(manifest.row_counts));

/** Returns `{label, count}` for each main table with rows, and one entry for all the others. */
export const summarizeContents = manifest => {
  const entries = Object.entries(TABLE_LABELS).map(([tableName, label]) => ({
    label,
    count: manifest.row_counts[tableName] ?? 0,
  }));
  const otherCount = countRecords(manifest) - sumCounts(entries.map(({count}) => count));
  return [...entries, {label: 'Everything else', count: otherCount}].filter(({count}) => count > 0);
};
