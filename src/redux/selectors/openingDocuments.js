import {createSelector} from '@reduxjs/toolkit';
import {selectUnsortedDocuments} from './documents';

/** Selects the invoices, bills and notes that were brought in from earlier books. */
export const selectOpeningDocuments = createSelector([selectUnsortedDocuments], documents =>
  documents.filter(document => document.is_opening && document.status !== 'cancelled'),
);
