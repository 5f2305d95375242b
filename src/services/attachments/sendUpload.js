import {ApiError, ErrorKind} from '../api/ApiError';
import {REQUEST_TIMEOUT_MS} from '../api/sendRequest';

// The timeout allows for an uplink of 20 kB/s.
const MIN_UPLOAD_BYTES_PER_MS = 20;

/**
 * Sends a PendingOp that has `upload: {key, size}` as a multipart request, which `POST /ops` cannot
 * carry. `key` names a file kept by the files adapter. Rejects with an ApiError.
 */
export const sendUpload = async ({sendRequest, files}, operation) => {
  const {client_op_id, attempt, method, path, body, upload} = operation;
  const uri = await files.findKeptFile(upload.key);
  if (!uri) {
    throw new ApiError(
      ErrorKind.REJECTED,
      'This file is no longer on the phone. Discard this and attach it again.',
    );
  }
  const form = new FormData();
  Object.entries(body).forEach(([name, value]) => form.append(name, value));
  form.append('file', await files.buildFormPart({uri, name: upload.key, mimeType: body.mime}));
  return sendRequest({
    method,
    path,
    body: form,
    headers: {'Idempotency-Key': client_op_id, 'X-Attempt': attempt},
    timeoutMs: REQUEST_TIMEOUT_MS + Math.ceil(upload.size / MIN_UPLOAD_BYTES_PER_MS),
  });
};
