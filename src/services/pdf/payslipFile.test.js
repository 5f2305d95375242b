import {loadPayslipPdf} from './payslipFile';

const SUBJECT = {
  company: {name: 'Test Engineering', state_code: '24'},
  payslip: {id: 'a', revision: 7, month: '2026-12', doj: '2026-12-17', earnings: [], net: '14080'},
};

const createFiles = storedUri => ({
  findDownloadedFile: async () => storedUri,
  savePdf: jest.fn(async key => `file:///${key}`),
});

test('pdf_uri names a file that is rendered from the figures', async () => {
  const files = createFiles(null);

  const {pdf_uri} = await loadPayslipPdf(files, SUBJECT);

  expect(pdf_uri).toBe('file:///payslip-a-7');
  expect(files.savePdf.mock.lastCall[1].html).toContain('₹14,080.00');
});

test('a stored file is not rendered again', async () => {
  const files = createFiles('file:///stored');

  expect((await loadPayslipPdf(files, SUBJECT)).pdf_uri).toBe('file:///stored');
  expect(files.savePdf).not.toHaveBeenCalled();
});
