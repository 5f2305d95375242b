import {createSelector} from '@reduxjs/toolkit';
import {sortRecords} from '../../utils/collections';
import {describeCustomValues} from '../../utils/customFields';
import {createRecordSelectors} from './records';

const customFields = createRecordSelectors('custom_fields');

export const selectCustomField = customFields.selectById;

/** Oldest first, because ids are UUID v7. */
export const selectCustomFields = createSelector([customFields.selectAll], fields =>
  sortRecords(fields, field => field.id),
);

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
