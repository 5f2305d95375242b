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

  async shareFile(file) {
    sharedFiles.push(file);
    return openBlob(new Blob([toByteArray(file.base64)], {type: file.mimeType}), file.fileName);
  },

  /** Opens the page in a tab, from where the browser can print it. */
  async sharePdf(pdf) {
    sharedFiles.push(pdf);
    return openBlob(new Blob([pdf.html], {type: 'text/html'}));
  },
};
