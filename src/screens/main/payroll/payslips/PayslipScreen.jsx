import {useSelector} from 'react-redux';
import Button from '../../../../components/Button';
import Card from '../../../../components/Card';
import Columns from '../../../../components/Columns';
import DetailLine from '../../../../components/DetailLine';
import FigureRow from '../../../../components/FigureRow';
import Notice from '../../../../components/Notice';
import RecordSyncNotice from '../../../../components/RecordSyncNotice';
import Screen from '../../../../components/Screen';
import ScrollBody from '../../../../components/ScrollBody';
import Section from '../../../../components/Section';
import {useAdapters} from '../../../../hooks/useAdapters';
import {usePermission} from '../../../../hooks/usePermission';
import {useShare} from '../../../../hooks/useShare';
import {selectBranch, selectCompany} from '../../../../redux/selectors/company';
import {selectPayrollRun} from '../../../../redux/selectors/payroll';
import {buildPayslipPdf} from '../../../../services/pdf/payslip';
import {loadPayslipPdf} from '../../../../services/pdf/payslipFile';
import {showErrorToast} from '../../../../services/toasts';
import {formatMoney} from '../../../../utils/numberFormat';
import {
  formatPayMonth,
  isDraft,
  listDeductions,
  listEmployerShares,
  listWorkFigures,
  sumDeductions,
} from '../../../../utils/payroll';
import {joinDetails} from '../../../../utils/text';
import AmountLines from '../AmountLines';
import {withPayslip} from '../withRecord';
import {useQueuedPaymentId} from './useQueuedPaymentId';

const PayslipScreen = ({navigation, payslip}) => {
  const company = useSelector(selectCompany);
  const branch = useSelector(state => selectBranch(state, payslip.branch_id));
  const run = useSelector(state => selectPayrollRun(state, payslip.run_id));
  const queuedPaymentId = useQueuedPaymentId(payslip);
  const canAdjust = usePermission('payroll.prepare') && isDraft(payslip) && Boolean(run);
  const {files} = useAdapters();
  const {sharePdf} = useShare();
  const employerShares = listEmployerShares(payslip);
  const figures = [
    {label: 'Net pay', value: formatMoney(payslip.net)},
    {label: 'Month', value: formatPayMonth(payslip.month)},
  ];

  const handleOpenPdf = async () => {
    try {
      const {pdf_uri, month} = await loadPayslipPdf(files, {payslip, company, branch});
      await files.openLocalFile({
        uri: pdf_uri,
        name: `Payslip ${month}.pdf`,
        mimeType: 'application/pdf',
      });
    } catch {
      showErrorToast('The PDF could not be opened. Share it instead.');
    }
  };

  const footer = canAdjust ? (
    <Button
      label="Adjust"
      icon="pencil-outline"
      onPress={() => navigation.push('PayslipAdjustment', {payslipId: payslip.id})}
    />
  ) : (
    <Columns gap="sm">
      <Button variant="secondary" label="Open PDF" onPress={handleOpenPdf} />
      <Button
        label="Share PDF"
        icon="share-variant-outline"
        onPress={() => sharePdf(buildPayslipPdf({payslip, company, branch}))}
      />
    </Columns>
  );

  return (
    <Screen
      title={payslip.employee_name}
      subtitle={joinDetails('Payslip', payslip.employee_code, payslip.designation)}
      header={<FigureRow figures={figures} isOnDark />}
      footer={footer}>
      <ScrollBody>
        {queuedPaymentId && (
          <Section title="Salary payment">
            <RecordSyncNotice recordId={queuedPaymentId} />
          </Section>
        )}
        {isDraft(payslip) && (
          <Notice
            tone="warning"
            icon="file-edit-outline"
            message="This is a draft. The employee gets it when the payroll is finalised."
          />
        )}
        <Card>
          <FigureRow figures={listWorkFigures(payslip)} />
        </Card>
        <Card title="Earnings">
          <AmountLines lines={payslip.earnings} />
          <DetailLine label="Gross pay" value={formatMoney(payslip.gross)} isTotal />
        </Card>
        <Card title="Deductions">
          <AmountLines lines={listDeductions(payslip)} />
          <DetailLine
            label="Total deductions"
            value={formatMoney(sumDeductions(payslip))}
            isTotal
          />
        </Card>
        {employerShares.length > 0 && (
          <Card title="Paid by the employer besides">
            <AmountLines lines={employerShares} />
          </Card>
        )}
      </ScrollBody>
    </Screen>
  );
};

export default withPayslip(PayslipScreen);
