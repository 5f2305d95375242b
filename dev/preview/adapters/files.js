import {toByteArray} from 'base64-js';

/** Everything that the app has shared, oldest first. */
export const sharedFiles = [];

const readBlob = async file => (await fetch(file.uri)).blob();

const openBlob = (blob, downloadName) => {
  const link = Object.assign(document.createElement('a'), {
    href: URL.createObjectURL(blob),
    target: '_blank',
  });
  if (downloadName) {
    link.download = downloadName;
  }
  if (!navigator.webdriver) {
    link.click();
  }
  return link.href;
};

// Cache Storage stands in for the phone's directories, because it survives a reload.
const openDirectory = name => window.caches.open(`dhuri-${name}`);

const writeBlob = async (directory, key, blob) =>
  (await openDirectory(directory)).put(key, new Response(blob));

const findBlobUri = async (directory, key) => {
  const response = await (await openDirectory(directory)).match(key);
  return response ? URL.createObjectURL(await response.blob()) : null;
};

export const files = {
  pickFile: () =>
    new Promise(resolve => {
      const input = Object.assign(document.createElement('input'), {type: 'file'});
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const [file] = input.files;
        const mimeType = file.type || 'application/octet-stream';
        resolve({uri: URL.createObjectURL(file), name: file.name, mimeType, size: file.size});
      };
      input.click();
    }),

  readBytes: async file => new Uint8Array(await (await readBlob(file)).arrayBuffer()),

  buildFormPart: async file => new File([await readBlob(file)], file.name, {type: file.mimeType}),

  keepFile: async (key, file) => writeBlob('uploads', key, await readBlob(file)),

  findKeptFile: key => findBlobUri('uploads', key),

  async listKeptKeys() {
    const requests = await (await openDirectory('uploads')).keys();
    return requests.map(({url}) => url.split('/').at(-1));
  },

  removeKeptFile: async key => (await openDirectory('uploads')).delete(key),

  findDownloadedFile: key => findBlobUri('downloads', key),

  async downloadFile(key, {url, headers}) {
    const response = await fetch(url, {headers});
    if (!response.ok) {
      throw new Error(`GET ${url} returned ${response.status}`);
    }
    await writeBlob('downloads', key, await response.blob());
    return findBlobUri('downloads', key);
  },

  clearCachedFiles: () => window.caches.delete('dhuri-downloads'),

  /** Opens a PDF in a tab, and saves any other file, which could run scripts in one. */
  openLocalFile: async file =>
    openBlob(await readBlob(file), file.mimeType === 'application/pdf' ? undefined : file.name),

  async shareLocalFile(file) {
    const blob = await readBlob(file);
    sharedFiles.push({...file, size: blob.size});
    return openBlob(blob, file.name);
  },

  async shareFile(file) {
    sharedFiles.push(file);
    return openBlob(new Blob([toByteArray(file.base64)], {type: file.mimeType}), file.fileName);
  },

  async savePdf(key, pdf) {
    await writeBlob('downloads', key, new Blob([pdf.html], {type: 'text/html'}));
    return findBlobUri('downloads', key);
  },

  /** Opens the page in a tab, from where the browser can print it. */
  async sharePdf(pdf) {
    sharedFiles.push(pdf);
    return openBlob(new Blob([pdf.html], {type: 'text/html'}));
  },
};
