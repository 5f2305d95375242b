import {keepLocalCopy, pick} from '@react-native-documents/picker';
import {Platform} from 'react-native';
import BlobUtil from 'react-native-blob-util';
import {generatePDF} from 'react-native-html-to-pdf';
import Share from 'react-native-share';
import {files} from './files';

// Maps a path to the content of its file, or to null for a directory.
const mockDisk = new Map();

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  isErrorWithCode: error => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
}));
jest.mock('react-native-html-to-pdf', () => ({generatePDF: jest.fn()}));
jest.mock('react-native-share', () => ({open: jest.fn()}));

// Each call is as strict as on the stricter of Android and iOS.
jest.mock('react-native-blob-util', () => {
  const fs = {
    dirs: {CacheDir: '/cache', DocumentDir: '/documents'},
    exists: async path => mockDisk.has(path),
    stat: async path => ({size: mockDisk.get(path).length}),
    ls: async directory =>
      [...mockDisk.keys()]
        .filter(path => path.startsWith(directory))
        .map(path => path.slice(directory.length + 1)),
    lstat: async directory =>
      (await fs.ls(directory)).map(filename => {
        const path = `${directory}/${filename}`;
        return {filename, path, type: mockDisk.get(path) === null ? 'directory' : 'file'};
      }),
    readFile: async path => btoa(mockDisk.get(path)),
    writeFile: async (path, base64) => mockDisk.set(path, atob(base64)),
    async unlink(path) {
      if (!mockDisk.delete(path)) {
        throw new Error(`${path} does not exist`);
      }
    },
    async cp(path, destination) {
      if (mockDisk.has(destination)) {
        throw new Error(`${destination} already exists`);
      }
      mockDisk.set(destination, mockDisk.get(path));
    },
    mv: (path, destination) => fs.cp(path, destination).then(() => fs.unlink(path)),
  };
  return {
    fs,
    config: jest.fn(),
    android: {actionViewIntent: jest.fn()},
    ios: {excludeFromBackupKey: jest.fn(), presentPreview: jest.fn()},
  };
});

const DRAWING = {uri: 'file:///picked/a%20b.pdf', name: 'PO/12.pdf', mimeType: 'application/pdf'};
const DOWNLOAD = {
  url: 'https://erp.example/content',
  headers: {Authorization: 'Bearer a'},
  size: 7,
};

const stubDownload = (status, body) => {
  const fetch = jest.fn(async () => {
    mockDisk.set('/response', body);
    return {info: () => ({status}), path: () => '/response'};
  });
  BlobUtil.config.mockReturnValue({fetch});
  return fetch;
};

beforeEach(() => {
  mockDisk.clear();
  mockDisk.set('/picked/a b.pdf', 'drawing');
  pick.mockResolvedValue([
    {uri: 'content://1', name: 'PO/12.pdf', type: 'application/pdf', size: null},
  ]);
});

afterEach(() => jest.restoreAllMocks());

test('a picked file is copied under a safe name, and measured', async () => {
  keepLocalCopy.mockResolvedValue([{status: 'success', localUri: DRAWING.uri}]);

  expect(await files.pickFile()).toEqual({...DRAWING, size: 7});
  expect(keepLocalCopy.mock.lastCall[0].files[0].fileName).toBe('PO-12.pdf');
});

test('a cancelled pick resolves to null', async () => {
  pick.mockRejectedValue({code: 'OPERATION_CANCELED'});

  expect(await files.pickFile()).toBeNull();
});

test('a pick whose copy fails rejects', async () => {
  keepLocalCopy.mockResolvedValue([{status: 'error', copyError: 'ENOSPC'}]);

  await expect(files.pickFile()).rejects.toThrow('ENOSPC');
});

test('readBytes returns the content of a percent-encoded URI', async () => {
  expect(String.fromCharCode(...(await files.readBytes(DRAWING)))).toBe('drawing');
});

test('a kept file is outside the cache directory', async () => {
  await files.keepFile('1.pdf', DRAWING);

  expect(await files.findKeptFile('1.pdf')).toBe('file:///documents/upload-1.pdf');
  expect(mockDisk.get('/documents/upload-1.pdf')).toBe('drawing');
});

test('keeping a file leaves no temporary copy', async () => {
  await files.keepFile('1.pdf', DRAWING);

  expect([...mockDisk.keys()]).toEqual(['/documents/upload-1.pdf']);
});

test('listKeptKeys leaves out other files of the directory', async () => {
  mockDisk.set('/documents/profileInstalled', '');
  await files.keepFile('1.pdf', DRAWING);

  expect(await files.listKeptKeys()).toEqual(['1.pdf']);
});

test('a kept file is excluded from iCloud backups', async () => {
  await files.keepFile('2.pdf', DRAWING);

  expect(BlobUtil.ios.excludeFromBackupKey).toHaveBeenCalledWith('/documents/upload-2.pdf');
});

test('removing a kept file is idempotent', async () => {
  await files.keepFile('1.pdf', DRAWING);

  await files.removeKeptFile('1.pdf');
  await files.removeKeptFile('1.pdf');

  expect(await files.findKeptFile('1.pdf')).toBeNull();
});

test('a download sends its headers and is found again', async () => {
  const fetch = stubDownload(200, 'drawing');

  await files.downloadFile('1.pdf', DOWNLOAD);

  expect(fetch).toHaveBeenCalledWith('GET', DOWNLOAD.url, DOWNLOAD.headers);
  expect(await files.findDownloadedFile('1.pdf')).toBe('file:///cache/download-1.pdf');
});

test.each([
  ['an error response', 404, 'missing'],
  ['a truncated body', 200, 'draw'],
])('%s is not kept as the download', async (_, status, body) => {
  stubDownload(status, body);

  await expect(files.downloadFile('1.pdf', DOWNLOAD)).rejects.toThrow(`returned ${status}`);
  expect([...mockDisk.keys()]).toEqual(['/picked/a b.pdf']);
});

test('a local file can be shared twice, from the cache directory', async () => {
  await files.shareLocalFile(DRAWING);
  await files.shareLocalFile(DRAWING);

  expect(Share.open).toHaveBeenLastCalledWith({
    url: 'file:///cache/PO-12.pdf',
    type: 'application/pdf',
    failOnCancel: false,
  });
});

test.each(['..', '../a.csv'])(
  'a shared file named %s stays in the cache directory',
  async fileName => {
    expect(await files.shareFile({fileName, base64: 'YQ=='})).toMatch(/^file:\/\/\/cache\/-[^/]*$/);
  },
);

test('a shared PDF gets its own name', async () => {
  generatePDF.mockResolvedValue({filePath: '/picked/a b.pdf'});

  expect(await files.sharePdf({fileName: 'INV/26-27/0001', html: ''})).toBe(
    'file:///cache/INV-26-27-0001.pdf',
  );
});

test.each([
  ['ios', BlobUtil.ios.presentPreview, ['/cache/PO-12.pdf']],
  ['android', BlobUtil.android.actionViewIntent, ['/cache/PO-12.pdf', 'application/pdf']],
])('%s opens a file in the system viewer', async (platform, openViewer, expectedArguments) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await files.openLocalFile(DRAWING);

  expect(openViewer).toHaveBeenLastCalledWith(...expectedArguments);
});

test('a saved PDF is found by its key', async () => {
  generatePDF.mockResolvedValue({filePath: '/picked/a b.pdf'});

  const uri = await files.savePdf('payslip-1', {html: ''});

  expect(uri).toBe('file:///cache/download-payslip-1');
  expect(await files.findDownloadedFile('payslip-1')).toBe(uri);
});

test('a PDF without margins gets no padding', async () => {
  generatePDF.mockResolvedValue({filePath: '/picked/a b.pdf'});

  await files.sharePdf({fileName: 'Labels', html: '', hasMargins: false});

  expect(generatePDF.mock.lastCall[0].padding).toBe(0);
});

test('clearing the cache deletes downloads and shared copies, but no kept file', async () => {
  stubDownload(200, 'drawing');
  await files.downloadFile('backup.zip', DOWNLOAD);
  await files.shareLocalFile(DRAWING);
  await files.keepFile('1.pdf', DRAWING);

  await files.clearCachedFiles();

  expect([...mockDisk.keys()]).toEqual(['/documents/upload-1.pdf']);
});

test("clearing the cache deletes the picker's directories, but no other", async () => {
  mockDisk.set('/cache/3F2504E0-4F89-41D3-9A0C-0305E82C3301', null);
  mockDisk.set('/cache/http-cache', null);

  await files.clearCachedFiles();

  expect(await BlobUtil.fs.ls('/cache')).toEqual(['http-cache']);
});
