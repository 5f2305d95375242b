import {hasSameValues} from './collections';

const INDEX_STEP_RECORD_COUNT = 1000;

/** Returns the `records` and their `texts` for which `text.includes(part)` equals `isIncluded`. */
const filterByText = ({records, texts}, part, isIncluded = true) => {
  const matches = {records: [], texts: []};
  for (let index = 0; index < texts.length; index += 1) {
    if (texts[index].includes(part) === isIncluded) {
      matches.records.push(records[index]);
      matches.texts.push(texts[index]);
    }
  }
  return matches;
};

/** Returns the records of `matches`, with those that contain `phrase` first. */
const rankByPhrase = (matches, phrase) =>
  filterByText(matches, phrase).records.concat(filterByText(matches, phrase, false).records);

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
      indexByRecords.set(records, {records, texts: [], lastResult: records});
    }
    return indexByRecords.get(records);
  };

  /** Indexes up to `recordCount` more of `records`, and returns whether any remain. */
  const extendIndex = (records, recordCount = INDEX_STEP_RECORD_COUNT) => {
    const {texts} = getIndex(records);
    for (const record of records.slice(texts.length, texts.length + recordCount)) {
      texts.push(getFields(record).join(' ').toLowerCase());
    }
    return texts.length < records.length;
  };

  const searchRecords = (records, query) => {
    const words = query.toLowerCase().split(/\s+/).filter(Boolean);
    if (words.length === 0) {
      return records;
    }
    extendIndex(records, Infinity);
    const index = getIndex(records);
    let matches = index.lastQuery && query.startsWith(index.lastQuery) ? index.lastMatches : index;
    for (const word of words) {
      matches = filterByText(matches, word);
    }
    Object.assign(index, {lastQuery: query, lastMatches: matches});
    const result = words.length > 1 ? rankByPhrase(matches, words.join(' ')) : matches.records;
    if (!hasSameValues(result, index.lastResult)) {
      index.lastResult = result;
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
