import {createSelector} from '@reduxjs/toolkit';
import {selectFailedOps} from '../../../redux/selectors/queue';
import {formatCount} from '../../../utils/numberFormat';
import {selectSyncProblems} from './syncProblems';

const buildProblemRow = ({title, action, icon, tone}) => ({
  id: title,
  title,
  subtitle: action,
  icon,
  tone,
  screen: 'SyncQueue',
});

const buildFailedOpsRow = failedOps => ({
  id: 'failedOps',
  title: `${formatCount(failedOps.length, 'change')} did not sync`,
  subtitle: failedOps[0].summary.title,
  icon: 'alert-circle-outline',
  tone: 'danger',
  screen: 'SyncQueue',
});

export const selectSyncAttentionRows = createSelector(
  [selectSyncProblems, selectFailedOps],
  (problems, failedOps) => [
    ...problems.filter(problem => problem.action).map(buildProblemRow),
    ...(failedOps.length > 0 ? [buildFailedOpsRow(failedOps)] : []),
  ],
);
