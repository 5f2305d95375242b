import {useQueuedRecordId} from '../../../../hooks/useQueuedRecordId';

/** No operation changes a payslip itself, so its sync state is that of its salary payment. */
export const useQueuedPaymentId = payslip =>
  useQueuedRecordId({
    salary_payments: payment =>
      payment.run_id === payslip.run_id && payment.employee_ids.includes(payslip.employee_id),
  });
