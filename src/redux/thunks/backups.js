import {buildRequest} from '../../services/api/requests';
import {readManifest} from '../../services/backups/manifest';
import {getBusinessDate} from '../../utils/dates';

// With one key, each download replaces the previous one.
const DOWNLOAD_KEY = 'backup.zip';

/** Copies a stored backup to this phone, and resolves to `{file, manifest}`. */
export const downloadBackup =
  name =>
  async (_, getState, {adapters: {files}, apiClient}) => {
    const {companyId} = getState().session;
    const params = {name};
    // This request also refreshes an expired access token, which the download cannot do.
    const backup = await apiClient.sendRequest(
      buildRequest('GET', '/backups/{name}', {params}),
      companyId,
    );
    const size = backup.size_bytes;
    const uri = await files.downloadFile(DOWNLOAD_KEY, {
      url: apiClient.serverUrl + buildRequest('GET', '/backups/{name}/content', {params}).path,
      headers: apiClient.getHeaders(companyId),
      size,
    });
    const fileName = `Dhuri backup ${backup.manifest.company_name} ${getBusinessDate(backup.created_at)}.zip`;
    const file = {uri, name: fileName, mimeType: 'application/zip', size};
    return {file, manifest: await readManifest(files, file, backup)};
  };
