const INDEX_STEP_RECORD_COUNT = 1000;

const hasSameRecords = (entries, records) =>
  entries.length === records.length &&
  entries.every(({record}, index) => record === records[index]);

/** Moves the entries that contain `phrase` to the front. */
const rankByPhrase = (entries, phrase) => [
  ...entries.filter(({text}) => text.includes(phrase)),
  ...entries.filter(({text}) => !text.includes(phrase)),
];

/**
 * Returns `search(records, query)`, which keeps the records whose `getFields(record)` contain
 * every word of `query`, in any order and case. Those with the words in sequence come first. The
 * texts of a `records` array are built once, and a query that extends the previous one reads only
 * the previous matches. Unchanged matches are returned as the same array.
 */
export const createSearch = getFields => {
  const indexByRecords = new WeakMap();

  const getIndex = records => {
    if (!indexByRecords.has(records)) {
      const entries = [];
      indexByRecords.set(records, {
        entries,
        lastQuery: '',
        lastMatches: entries,
        lastResult: records,
      });
    }
    return indexByRecords.get(records);
  };

  /** Indexes up to `recordCount` more of `records`, and returns whether any remain. */
  const extendIndex = (records, recordCount = INDEX_STEP_RECORD_COUNT) => {
    const {entries} = getIndex(records);
    for (const record of records.slice(entries.length, entries.length + recordCount)) {
      entries.push({record, text: getFields(record).join(' ').toLowerCase()});
    }
    return entries.length < records.length;
  };

  const searchRecords = (records, query) => {
    const words = query.toLowerCase().split(/\s+/).filter(Boolean);
    if (words.length === 0) {
      return records;
    }
    extendIndex(records, Infinity);
    const index = getIndex(records);
    let matches = query.startsWith(index.lastQuery) ? index.lastMatches : index.entries;
    for (const word of words) {
      matches = matches.filter(({text}) => text.includes(word));
    }
    Object.assign(index, {lastQuery: query, lastMatches: matches});
    const rankedMatches = words.length > 1 ? rankByPhrase(matches, words.join(' ')) : matches;
    if (!hasSameRecords(rankedMatches, index.lastResult)) {
      index.lastResult = rankedMatches.map(({record}) => record);
    }
    return index.lastResult;
  };

  return Object.assign(searchRecords, {extendIndex});
};

export const searchItems = createSearch(item => [item.name, item.sku, item.barcode]);

export const searchParties = createSearch(party => [
  party.name,
  party.gstin,
  party.phone,
  party.city,
]);

export const searchByName = createSearch(record => [record.name]);
