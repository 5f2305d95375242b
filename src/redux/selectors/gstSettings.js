import {createSelector} from '@reduxjs/toolkit';
import {sortDescending} from '../../utils/collections';
import {createRecordSelectors} from './records';

const gstSettings = createRecordSelectors('gst_settings');

/** Newest first. */
export const selectGstSettings = createSelector([gstSettings.selectAll], settings =>
  sortDescending(settings, setting => setting.effective_from),
);
