// CGST rule 46 limits a number to 16 characters.
export const MAX_NUMBER_LENGTH = 16;

/** Identifies a series that may not have a row yet. */
export const getSeriesKey = ({kind, gstin, start_year}) => `${kind}:${gstin ?? ''}:${start_year}`;

/** Previews a number as the server formats it: the year loses its hyphen when space is short. */
export const formatSeriesNumber = (prefix, startYear, sequence) => {
  const years = [startYear, startYear + 1].map(year => String(year).slice(2));
  const buildNumber = separator =>
    `${prefix}/${years.join(separator)}/${String(sequence).padStart(4, '0')}`;
  return buildNumber(buildNumber('-').length <= MAX_NUMBER_LENGTH ? '-' : '');
};
