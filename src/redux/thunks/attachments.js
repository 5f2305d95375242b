import {buildRequest} from '../../services/api/requests';
import {keepFileForUpload} from '../../services/attachments/keptFiles';

/** Keeps `file` on the phone, then queues `draft`, the operation that uploads it. */
export const enqueueUpload =
  (draft, file) =>
  (_, __, {adapters, syncEngine}) =>
    keepFileForUpload(adapters.files, {key: draft.upload.key, file}, () =>
      syncEngine.enqueueOperation(draft),
    );

/** Resolves to the URI of a file's copy on this phone, downloading one if there is none. */
export const loadFileUri =
  (fileId, key) =>
  async (_, getState, {adapters: {files}, apiClient}) => {
    const {companyId} = getState().session;
    const localUri = (await files.findKeptFile(key)) ?? (await files.findDownloadedFile(key));
    if (localUri) {
      return localUri;
    }
    // This request also refreshes an expired access token, which the download cannot do.
    const file = await apiClient.sendRequest(
      buildRequest('GET', '/document-files/{file_id}', {params: {file_id: fileId}}),
      companyId,
    );
    return files.downloadFile(key, {
      url: apiClient.serverUrl + file.file_uri,
      headers: apiClient.getHeaders(companyId),
      size: file.size_bytes,
    });
  };
