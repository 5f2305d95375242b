import {createRecordSelectors} from './records';

const targets = createRecordSelectors('targets');

export const selectTarget = targets.selectById;

export const selectTargets = targets.selectAll;
