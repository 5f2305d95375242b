import {groupRecords, sortRecords} from '../../../utils/collections';

const describeRefusal = (fields, {line, field: path, message}) => {
  const field = path
    .split('.')
    .reverse()
    .map(name => fields.find(({key}) => key === name))
    .find(Boolean);
  return {line, message: field ? `${field.label}: ${message}` : message};
};

/** Merges the server's `outcomes`, which are in the order of `records`, with the file's problems. */
export const summarizeImport = ({fields, records, problems, outcomes = []}) => {
  const outcomesByStatus = groupRecords(outcomes, outcome => outcome.status);
  const listOutcomes = status => outcomesByStatus.get(status) ?? [];
  const refusals = listOutcomes('refused').map(outcome => describeRefusal(fields, outcome));
  const checkedRecords = records.map((record, index) => ({
    ...record,
    status: outcomes[index]?.status,
  }));
  return {
    records: checkedRecords,
    changedRecords: checkedRecords.filter(({status}) => status === 'added' || status === 'updated'),
    problems: sortRecords([...problems, ...refusals], problem => problem.line),
    addedCount: listOutcomes('added').length,
    updatedCount: listOutcomes('updated').length,
    existingCount: listOutcomes('existing').length,
  };
};
