import {errorCodes, isErrorWithCode, keepLocalCopy, pick} from '@react-native-documents/picker';
import {toByteArray} from 'base64-js';
import BlobUtil from 'react-native-blob-util';
import {generatePDF} from 'react-native-html-to-pdf';
import Share from 'react-native-share';
import {colors} from '../../theme';

const A4_POINTS = {width: 595, height: 842};
const PAGE_MARGIN_POINTS = 34;

const toPath = uri => decodeURIComponent(uri.replace(/^file:\/\//, ''));

// Document numbers contain "/". Android's share provider serves only the cache directory.
const buildSharePath = fileName =>
  `${BlobUtil.fs.dirs.CacheDir}/${fileName.replace(/[^\w.-]+/g, '-')}`;

const sharePath = async (path, mimeType) => {
  await Share.open({url: `file://${path}`, type: mimeType, failOnCancel: false});
  return `file://${path}`;
};

export const files = {
  /** Resolves to `{uri, name, mimeType, size}`, or to null if the user cancels. */
  async pickFile() {
    try {
      const [{uri, name, type, size}] = await pick();
      const fileName = name ?? 'file';
      const [copy] = await keepLocalCopy({
        files: [{uri, fileName}],
        destination: 'cachesDirectory',
      });
      if (copy.status !== 'success') {
        throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
      }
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

  /** Opens the share sheet, and resolves to the file's URI. */
  async shareFile({fileName, mimeType, base64}) {
    const path = buildSharePath(fileName);
    await BlobUtil.fs.writeFile(path, base64, 'base64');
    return sharePath(path, mimeType);
  },

  /** Renders `html` on A4 and shares it. `fileName` has no extension. */
  async sharePdf({fileName, html, isLandscape = false}) {
    const {filePath} = await generatePDF({
      html,
      fileName: 'document',
      width: isLandscape ? A4_POINTS.height : A4_POINTS.width,
      height: isLandscape ? A4_POINTS.width : A4_POINTS.height,
      padding: PAGE_MARGIN_POINTS,
      bgColor: colors.card,
      shouldPrintBackgrounds: true,
    });
    const path = buildSharePath(`${fileName}.pdf`);
    if (await BlobUtil.fs.exists(path)) {
      await BlobUtil.fs.unlink(path);
    }
    await BlobUtil.fs.mv(filePath, path);
    return sharePath(path, 'application/pdf');
  },
};
