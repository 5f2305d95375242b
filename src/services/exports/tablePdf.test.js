import {buildTablePdf} from './tablePdf';

const buildPdf = (rows, onProgress) =>
  buildTablePdf({
    company: {name: 'Test Engineering', state_code: '24'},
    title: 'Stock',
    details: ['Item: <i>Nut</i>'],
    table: {
      columns: [
        {key: 'item', label: 'Item', type: 'text'},
        {key: 'value', label: 'Value', type: 'balance'},
      ],
      rows,
      totals: {value: '-123456.5'},
    },
    onProgress,
  });

test('markup in cells and filters stays text', async () => {
  const {html} = await buildPdf([{item: '<b>Bolt</b>'}]);

  expect(html).toContain('&lt;b&gt;Bolt&lt;/b&gt;');
  expect(html).toContain('Item: &lt;i&gt;Nut&lt;/i&gt;');
});

test('totals use the format of their column', async () => {
  expect((await buildPdf([])).html).toContain('₹1,23,456.50 Cr');
});

test('progress is reported for each batch of rows', async () => {
  const onProgress = jest.fn();

  await buildPdf(Array(999).fill({item: 'Bolt'}), onProgress);

  expect(onProgress.mock.calls).toEqual([[0.5], [1]]);
});

test('each page has the title and its number', async () => {
  expect((await buildPdf([])).html).toContain("content: 'Stock · Page ' counter(page)");
});
