import {errorCodes, isErrorWithCode, keepLocalCopy, pick} from '@react-native-documents/picker';
import {toByteArray} from 'base64-js';
import {Platform} from 'react-native';
import BlobUtil from 'react-native-blob-util';
import {generatePDF} from 'react-native-html-to-pdf';
import Share from 'react-native-share';
import {validate as isUuid} from 'uuid';
import {colors} from '../../theme';

const A4_POINTS = {width: 595, height: 842};
const PAGE_MARGIN_POINTS = 34;
const KEPT_NAME_PREFIX = 'upload-';

const toPath = uri => decodeURIComponent(uri.replace(/^file:\/\//, ''));

// Document numbers contain "/", and so can the name of a picked file.
const toPathSegment = fileName => fileName.replace(/^\.+|[^\w.-]+/g, '-');

// Android's share provider serves only the cache directory.
const buildSharePath = fileName => `${BlobUtil.fs.dirs.CacheDir}/${toPathSegment(fileName)}`;

// iOS moves the app's directories on an update, so callers store a key and never a path.
const buildKeptPath = key =>
  `${BlobUtil.fs.dirs.DocumentDir}/${KEPT_NAME_PREFIX}${toPathSegment(key)}`;

const buildDownloadPath = key => `${BlobUtil.fs.dirs.CacheDir}/download-${toPathSegment(key)}`;

const findFile = async path => ((await BlobUtil.fs.exists(path)) ? `file://${path}` : null);

// On Android, unlink rejects a missing path.
const removeFile = async path => {
  if (await BlobUtil.fs.exists(path)) {
    await BlobUtil.fs.unlink(path);
  }
};

// On iOS, cp and mv reject an existing destination.
const copyFile = async (uri, path) => {
  await removeFile(path);
  await BlobUtil.fs.cp(toPath(uri), path);
  return path;
};

const moveFile = async (sourcePath, path) => {
  await removeFile(path);
  await BlobUtil.fs.mv(sourcePath, path);
  return path;
};

const sharePath = async (path, mimeType) => {
  await Share.open({url: `file://${path}`, type: mimeType, failOnCancel: false});
  return `file://${path}`;
};

/** Renders `html` on A4 to `path`, and resolves to `path`. */
const renderPdf = async ({html, isLandscape = false, hasMargins = true}, path) => {
  const {filePath} = await generatePDF({
    html,
    fileName: 'document',
    width: isLandscape ? A4_POINTS.height : A4_POINTS.width,
    height: isLandscape ? A4_POINTS.width : A4_POINTS.height,
    padding: hasMargins ? PAGE_MARGIN_POINTS : 0,
    bgColor: colors.card,
    shouldPrintBackgrounds: true,
  });
  return moveFile(filePath, path);
};

export const files = {
  /** Resolves to `{uri, name, mimeType, size}`, or to null if the user cancels. */
  async pickFile() {
    try {
      const [{uri, name, type}] = await pick();
      const fileName = name ?? 'file';
      const [copy] = await keepLocalCopy({
        files: [{uri, fileName: toPathSegment(fileName)}],
        destination: 'cachesDirectory',
      });
      if (copy.status !== 'success') {
        throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
      }
      // The picker's own size is null for some Android providers.
      const {size} = await BlobUtil.fs.stat(toPath(copy.localUri));
      return {
        uri: copy.localUri,
        name: fileName,
        mimeType: type ?? 'application/octet-stream',
        size,
      };
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
        return null;
      }
      throw error;
    }
  },

  readBytes: async file => toByteArray(await BlobUtil.fs.readFile(toPath(file.uri), 'base64')),

  /** Resolves to the value that `FormData.append` takes for `file`. */
  buildFormPart: async file => ({uri: file.uri, name: file.name, type: file.mimeType}),

  /** Moves the temporary copy of a picked or captured `file` to storage that the system never clears. */
  async keepFile(key, file) {
    const path = await moveFile(toPath(file.uri), buildKeptPath(key));
    // AsyncStorage excludes the queue from iCloud backups, so a restored copy would be orphaned.
    if (Platform.OS === 'ios') {
      await BlobUtil.ios.excludeFromBackupKey(path);
    }
  },

  /** Resolves to the URI of the file kept under `key`, or to null. */
  findKeptFile: key => findFile(buildKeptPath(key)),

  listKeptKeys: async () =>
    (await BlobUtil.fs.ls(BlobUtil.fs.dirs.DocumentDir))
      .filter(name => name.startsWith(KEPT_NAME_PREFIX))
      .map(name => name.slice(KEPT_NAME_PREFIX.length)),

  removeKeptFile: key => removeFile(buildKeptPath(key)),

  /** Resolves to the URI of the file downloaded under `key`, or to null. */
  findDownloadedFile: key => findFile(buildDownloadPath(key)),

  /** Streams `size` bytes from `url` into the cache directory, and resolves to the file's URI. */
  async downloadFile(key, {url, headers, size}) {
    // BlobUtil also writes the body of an error response, so only a checked file gets the key.
    const response = await BlobUtil.config({fileCache: true}).fetch('GET', url, headers);
    const {status} = response.info();
    const {size: receivedSize} = await BlobUtil.fs.stat(response.path());
    if (status !== 200 || receivedSize !== size) {
      await removeFile(response.path());
      throw new Error(`GET ${url} returned ${status} with ${receivedSize} of ${size} bytes`);
    }
    return `file://${await moveFile(response.path(), buildDownloadPath(key))}`;
  },

  /**
   * Deletes every downloaded, shared and picked file. The picker names the directory of each copy
   * with a UUID. Other subdirectories belong to libraries, and stay.
   */
  async clearCachedFiles() {
    const entries = await BlobUtil.fs.lstat(BlobUtil.fs.dirs.CacheDir);
    await Promise.all(
      entries
        .filter(({type, filename}) => type === 'file' || isUuid(filename))
        .map(({path}) => removeFile(path)),
    );
  },

  /** Shows `{uri, name, mimeType}` in the system's viewer. Rejects if no app can open it. */
  async openLocalFile({uri, name, mimeType}) {
    const path = await copyFile(uri, buildSharePath(name));
    await (Platform.OS === 'ios'
      ? BlobUtil.ios.presentPreview(path)
      : BlobUtil.android.actionViewIntent(path, mimeType));
  },

  shareLocalFile: async ({uri, name, mimeType}) =>
    sharePath(await copyFile(uri, buildSharePath(name)), mimeType),

  /** Opens the share sheet, and resolves to the file's URI. */
  async shareFile({fileName, mimeType, base64}) {
    const path = buildSharePath(fileName);
    await BlobUtil.fs.writeFile(path, base64, 'base64');
    return sharePath(path, mimeType);
  },

  /** Renders `pdf` to the file that `findDownloadedFile(key)` finds, and resolves to its URI. */
  savePdf: async (key, pdf) => `file://${await renderPdf(pdf, buildDownloadPath(key))}`,

  /** Renders and shares `pdf`, whose `fileName` has no extension. */
  sharePdf: async pdf =>
    sharePath(await renderPdf(pdf, buildSharePath(`${pdf.fileName}.pdf`)), 'application/pdf'),
};
