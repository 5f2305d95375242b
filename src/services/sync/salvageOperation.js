import attempt from 'lodash/attempt';

// These read JSON that is truncated or garbled, so they match properties in place of parsing it.

const STRING_PATTERN = /"(?:[^"\\]|\\.)*"/;
// The delimiter proves that a value is whole: 5 could be the start of 50.
const SCALAR_PROPERTY_PATTERN = new RegExp(
  `"([\\w-]+)":(${STRING_PATTERN.source}|[\\w.-]+)(?=[,}])`,
  'g',
);
const SUMMARY_PATTERN = new RegExp(`"summary":\\{(?:${STRING_PATTERN.source}|[^"}])*\\}?`);
// The request is stored first, and the properties after it repeat its values.
const REQUEST_END_PATTERN = /"(?:summary|fallback|upload|editor|optimistic_changes)":[{[]/;
const ROUTE_PATTERN = /"method":"(?:POST|PUT|PATCH|DELETE)"|"path":"\/[^"]*"/g;

const listScalarProperties = text =>
  [...text.matchAll(SCALAR_PROPERTY_PATTERN)]
    .map(([, name, json]) => [name, attempt(JSON.parse, json)])
    .filter(([, value]) => typeof value !== 'object');

/** Returns whichever of `{title, detail, icon}` are readable in a corrupt entry's `text`. */
export const salvageSummary = text =>
  Object.fromEntries(listScalarProperties(text.match(SUMMARY_PATTERN)?.[0] ?? ''));

/** Returns `[name, value]` for each readable, non-null scalar of the body in `text`, at any depth. */
export const salvageBodyProperties = text =>
  listScalarProperties(text.split(REQUEST_END_PATTERN)[0].replace(ROUTE_PATTERN, ''));
