import {createSelector} from '@reduxjs/toolkit';
import {sortByName} from '../../utils/collections';
import {createRecordSelectors} from './records';
import {selectAccess} from './session';

const reportDefs = createRecordSelectors('report_defs');

export const selectReportDef = reportDefs.selectById;

export const selectReportDefs = createSelector([reportDefs.selectAll], sortByName);

export const selectCanEditReportDef = (state, reportDef) => {
  const access = selectAccess(state);
  return access.is_owner || reportDef.owner_user_id === access.user_id;
};
