import {createRecordSelectors} from './records';

const workflows = createRecordSelectors('workflows');

export const selectWorkflow = workflows.selectById;

export const selectWorkflows = workflows.selectAll;
