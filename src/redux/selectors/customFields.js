import {createSelector} from '@reduxjs/toolkit';
import {sortRecords} from '../../utils/collections';
import {describeCustomValues} from '../../utils/customFields';
import {createRecordSelectors} from './records';

const customFields = createRecordSelectors('custom_fields');

/** An unsynced field has no `key`, and one that release 0.1.0 cached or queued has no `label`. */
const completeField = field => ({key: field.id, label: field.name, ...field});

/** Oldest first, because ids are UUID v7. */
export const selectCustomFields = createSelector([customFields.selectAll], fields =>
  sortRecords(fields.map(completeField), field => field.id),
);

export const selectCustomField = (state, id) =>
  selectCustomFields(state).find(field => field.id === id);

/** Takes `(state, entity, documentKind)`, and includes retired fields. */
export const selectEntityFields = createSelector(
  [selectCustomFields, (state, entity) => entity, (state, entity, documentKind) => documentKind],
  (fields, entity, documentKind) =>
    fields.filter(
      field =>
        field.entity === entity &&
        (field.document_kinds.length === 0 || field.document_kinds.includes(documentKind)),
    ),
);

export const selectActiveFields = createSelector([selectEntityFields], fields =>
  fields.filter(field => !field.is_retired),
);

/** Returns the `{label, value}` pairs of `record` that go on a PDF. */
export const listPrintedValues = (state, entity, record) =>
  describeCustomValues(
    selectActiveFields(state, entity, record?.kind).filter(field => field.is_printed),
    record?.custom,
  );
