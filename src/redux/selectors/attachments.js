import {createSelector} from '@reduxjs/toolkit';
import {formatRefType} from '../../utils/attachments';
import {sortDescending} from '../../utils/collections';
import {createFilterSelector} from './filteredRecords';
import {selectBlockedOpIds, selectPendingOps} from './queue';
import {createRecordSelectors} from './records';

const files = createRecordSelectors('document_files');

export const selectFile = files.selectById;

/** Selects the newest first. */
const selectFiles = createSelector([files.selectAll], allFiles =>
  sortDescending(allFiles, file => Date.parse(file.at)),
);

export const selectRecordFiles = createFilterSelector(selectFiles, 'ref_id');

const describeRecord = (entities, file) => {
  if (!file.ref_id) {
    return 'Company file';
  }
  const record = entities[file.ref_entity]?.get(file.ref_id);
  return record?.number || record?.name || record?.title || formatRefType(file.ref_type);
};

/** Selects the number or name of the record that `file` is attached to. */
export const selectFileRecordName = (state, file) => describeRecord(state.entities, file);

/** Selects every file with its `record_name`. */
export const selectLibraryFiles = createSelector(
  [selectFiles, state => state.entities],
  (allFiles, entities) =>
    allFiles.map(file => ({...file, record_name: describeRecord(entities, file)})),
);

export const selectUploadOperation = (state, fileId) =>
  selectPendingOps(state).find(({upload, body}) => upload && body.id === fileId);

/** Selects the uploads that failed, or that wait for an operation that failed. */
export const selectBlockedUploads = createSelector(
  [selectPendingOps, selectBlockedOpIds],
  (operations, blockedIds) =>
    operations.filter(({upload, client_op_id}) => upload && blockedIds.has(client_op_id)),
);
