const TITLE_PATTERN = /^m\/s\b/;
const SEPARATOR_PATTERN = /[\s.,&'’()/-]+/;
const IGNORED_WORDS = new Set([
  'the',
  'and',
  'co',
  'company',
  'pvt',
  'private',
  'ltd',
  'limited',
  'llp',
]);

const keysByRecord = new WeakMap();

/** "M/s. Sagar Tractors Pvt. Ltd." becomes "sagartractors". */
const normalizeName = name =>
  name
    .trim()
    .toLowerCase()
    .replace(TITLE_PATTERN, '')
    .split(SEPARATOR_PATTERN)
    .filter(word => !IGNORED_WORDS.has(word))
    .join('');

const listMatchKeys = record => {
  if (!keysByRecord.has(record)) {
    const {name = '', contacts = []} = record;
    const contactKeys = [record, ...contacts].flatMap(({phone, email}) => [phone, email]);
    keysByRecord.set(record, [normalizeName(name), ...contactKeys].filter(Boolean));
  }
  return keysByRecord.get(record);
};

/** Returns the other leads or parties in `records` that share a name, phone or e-mail with `lead`. */
export const findDuplicates = (records, lead) => {
  const keys = new Set(listMatchKeys(lead));
  return keys.size === 0
    ? []
    : records.filter(
        record => record.id !== lead.id && listMatchKeys(record).some(key => keys.has(key)),
      );
};

export const findOpenDuplicates = (leads, lead) =>
  findDuplicates(leads, lead).filter(other => !other.closed_at);
