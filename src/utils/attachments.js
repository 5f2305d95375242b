const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;
const MAX_FILE_BYTES = 20 * MEGABYTE;

export const FILE_KINDS = {
  // The formats that React Native's Image shows on both platforms.
  photo: {
    label: 'Photo',
    icon: 'image-outline',
    tone: 'info',
    pattern: /^image\/(jpeg|png|gif|webp)$/,
  },
  pdf: {label: 'PDF', icon: 'file-pdf-box', tone: 'danger', pattern: /^application\/pdf$/},
  spreadsheet: {
    label: 'Spreadsheet',
    icon: 'file-table-outline',
    tone: 'success',
    pattern: /csv|comma-separated|excel|spreadsheet/,
  },
  other: {label: 'File', icon: 'file-outline', tone: 'neutral', pattern: /./},
};

export const getFileKind = file =>
  Object.keys(FILE_KINDS).find(kind => FILE_KINDS[kind].pattern.test(file.mime));

/** Names a file's copy on the phone. On iOS, Image cannot load a path that has no extension. */
export const getFileKey = file => `${file.id}.${file.mime.split(/\W/).at(-1)}`;

/** 2048 becomes "2 KB", and 1572864 becomes "1.5 MB". Sizes round up. */
export const formatFileSize = byteCount =>
  byteCount < 1000 * KILOBYTE
    ? `${Math.ceil(byteCount / KILOBYTE)} KB`
    : `${Math.ceil((byteCount * 10) / MEGABYTE) / 10} MB`;

/** Returns a user-facing message, or undefined. */
export const validateFileSize = size => {
  if (size === 0) {
    return 'This file is empty.';
  }
  return size > MAX_FILE_BYTES
    ? `This file is ${formatFileSize(size)}. The limit is ${formatFileSize(MAX_FILE_BYTES)}.`
    : undefined;
};

/** "work_order" becomes "Work order", and "qc_inspection" becomes "QC inspection". */
export const formatRefType = refType =>
  refType.replaceAll('_', ' ').replace(/^(qc|bom|\w)/, start => start.toUpperCase());

/** "Drawing.v2.pdf" becomes `{stem: "Drawing.v2", extension: ".pdf"}`. */
export const splitFileName = name => {
  const stem = name.replace(/\.\w{1,9}$/, '');
  return {stem, extension: name.slice(stem.length)};
};
