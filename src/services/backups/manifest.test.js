import JSZip from 'jszip';
import {readManifest, summarizeContents} from './manifest';

const MANIFEST = {row_counts: {items: 3, parties: 0, roles: 6, users: 1}};

const buildArchive = () =>
  new JSZip().file('manifest.json', JSON.stringify(MANIFEST)).generateAsync({type: 'uint8array'});

test('the manifest is read from the downloaded file', async () => {
  expect(await readManifest({readBytes: buildArchive}, {}, {size_bytes: 200})).toEqual(MANIFEST);
});

test('a truncated download is rejected', async () => {
  const readBytes = async () => (await buildArchive()).slice(0, -30);

  await expect(readManifest({readBytes}, {}, {size_bytes: 200})).rejects.toThrow('Corrupted zip');
});

test('a large backup is not loaded into memory', async () => {
  const readBytes = jest.fn();

  expect(await readManifest({readBytes}, {}, {size_bytes: 1e9, manifest: MANIFEST})).toBe(MANIFEST);
  expect(readBytes).not.toHaveBeenCalled();
});

test('the summary omits empty tables and adds up the unnamed ones', () => {
  expect(summarizeContents(MANIFEST)).toEqual([
    {label: 'Items', count: 3},
    {label: 'Everything else', count: 7},
  ]);
});
