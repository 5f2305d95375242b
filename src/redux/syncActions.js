import {createAction} from '@reduxjs/toolkit';

// Several slices handle each of these, so records, the queue and the cursor change in one update.

export const cacheReplaced = createAction('sync/cacheReplaced');
export const changesPulled = createAction('sync/changesPulled');
export const companyClosed = createAction('sync/companyClosed');
export const deferredRecordsLoaded = createAction('sync/deferredRecordsLoaded');
