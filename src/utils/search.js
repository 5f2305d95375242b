/**
 * Returns `search(records, query)`, which keeps the records whose `getFields(record)` contain
 * every word of `query`, in any order and case. Each record's text is built once.
 */
export const createSearch = getFields => {
  const textByRecord = new WeakMap();

  const getSearchText = record => {
    let text = textByRecord.get(record);
    if (text === undefined) {
      text = getFields(record).join(' ').toLowerCase();
      textByRecord.set(record, text);
    }
    return text;
  };

  return (records, query) => {
    let matches = records;
    for (const word of query.toLowerCase().split(/\s+/).filter(Boolean)) {
      matches = matches.filter(record => getSearchText(record).includes(word));
    }
    return matches;
  };
};

export const searchItems = createSearch(item => [item.name, item.sku, item.barcode]);

export const searchParties = createSearch(party => [
  party.name,
  party.gstin,
  party.phone,
  party.city,
]);

export const searchByName = createSearch(record => [record.name]);
