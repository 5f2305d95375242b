import {buildRequest} from '../../services/api/requests';
import {deleteRecord, insertRecord, updateRecord} from '../../services/sync/optimisticChanges';
import {getFileKey} from '../../utils/attachments';
import {generateId} from '../../utils/ids';

const FILE_ICON = 'paperclip';

/**
 * `file` is `{name, mimeType, size}`. `reference` is `{ref_type, ref_entity, ref_id}`, and is
 * absent for a library file. The content must be kept under `upload.key` before this is queued.
 */
export const uploadFile = ({file, reference, userId, at}) => {
  const body = {id: generateId(), name: file.name, mime: file.mimeType, at, ...reference};
  return {
    request: buildRequest('POST', '/document-files', {body}),
    upload: {key: getFileKey(body), size: file.size},
    summary: {title: `Upload: ${file.name}`, detail: 'Attachment', icon: FILE_ICON},
    optimistic_changes: [
      insertRecord('document_files', {
        ref_id: null,
        ...body,
        size_bytes: file.size,
        user_id: userId,
      }),
    ],
  };
};

export const renameFile = (file, name) => ({
  request: buildRequest('PATCH', '/document-files/{file_id}', {
    params: {file_id: file.id},
    body: {name},
  }),
  summary: {title: 'File renamed', detail: name, icon: FILE_ICON},
  optimistic_changes: [updateRecord('document_files', file.id, {name})],
});

export const deleteFile = file => ({
  request: buildRequest('DELETE', '/document-files/{file_id}', {params: {file_id: file.id}}),
  summary: {title: 'File deleted', detail: file.name, icon: FILE_ICON},
  optimistic_changes: [deleteRecord('document_files', file.id)],
});
