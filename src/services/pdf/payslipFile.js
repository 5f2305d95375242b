import {buildPayslipPdf} from './payslip';

/**
 * Resolves to the payslip with its `pdf_uri`, the URI of its PDF on this device. The file is
 * rendered on first use, and again after the system has cleared the cache directory.
 */
export const loadPayslipPdf = async (files, {payslip, company, branch}) => {
  const key = `payslip-${payslip.id}-${payslip.revision}`;
  const pdf_uri =
    (await files.findDownloadedFile(key)) ??
    (await files.savePdf(key, buildPayslipPdf({payslip, company, branch})));
  return {...payslip, pdf_uri};
};
