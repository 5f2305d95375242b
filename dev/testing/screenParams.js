import {getBusinessDate} from '../../src/utils/dates';
import {generateId} from '../../src/utils/ids';

const ENTITIES_BY_ID_PARAM = {
  accountId: 'accounts',
  advanceId: 'employee_advances',
  bomId: 'boms',
  branchId: 'branches',
  breakdownId: 'breakdowns',
  countId: 'location_counts',
  customFieldId: 'custom_fields',
  depositId: 'tds_deposits',
  documentId: 'documents',
  employeeId: 'employees',
  expenseId: 'expenses',
  fileId: 'document_files',
  inspectionId: 'qc_inspections',
  itemId: 'items',
  jobCardId: 'job_cards',
  journalId: 'journals',
  leadId: 'leads',
  locationId: 'locations',
  machineId: 'machines',
  messageId: 'outbox_messages',
  partyId: 'parties',
  paymentId: 'payments',
  payslipId: 'payslips',
  priceListId: 'price_lists',
  reportDefId: 'report_defs',
  reviewId: 'performance_reviews',
  roleId: 'roles',
  ruleId: 'notification_rules',
  runId: 'payroll_runs',
  taskId: 'maintenance_tasks',
  txnId: 'bank_txns',
  userId: 'users',
  workOrderId: 'work_orders',
};

/** Forms that act on a record, and so never open blank. */
const ACTION_FORMS = [
  'BinForm',
  'BreakdownForm',
  'ItemRatesForm',
  'MaintenanceDoneForm',
  'QcTemplateForm',
  'RepairForm',
];

/**
 * Builds route parameters that open `screenName` on the first cached record of its entity. If
 * `entities` has none, a form opens blank and any other screen opens on a missing record.
 */
export const buildScreenParams = (screenName, entities) => {
  const findRecord = (entity, isMatch = () => true) =>
    [...(entities[entity]?.values() ?? [])].find(isMatch) ?? {
      id:
        screenName.endsWith('Form') && !ACTION_FORMS.includes(screenName)
          ? undefined
          : generateId(),
    };
  const findDocumentId = kind => findRecord('documents', document => document.kind === kind).id;
  const date = getBusinessDate();
  const month = date.slice(0, 7);
  const workOrder = findRecord('work_orders', order => order.operations.length > 0);

  const commonParams = {
    ...Object.fromEntries(
      Object.entries(ENTITIES_BY_ID_PARAM).map(([name, entity]) => [name, findRecord(entity).id]),
    ),
    accountCode: findRecord('bank_txns').account ?? 'missing',
    date,
    operationId: workOrder.operations?.[0].id,
    workOrderId: workOrder.id,
  };
  const paramsByScreen = {
    AuditEntry: {
      entry: {action: 'update', at: `${date}T04:30:00Z`, entity: 'items', changes: []},
    },
    BatchTrace: {batchNumber: 'B1'},
    DocumentEditor: {kind: 'INVOICE', documentId: undefined},
    Import: {kind: 'items'},
    NumberSeriesForm: {
      series: {
        label: 'Invoice',
        prefix: 'INV',
        start_year: 2026,
        starting_number: 1,
        next_number: 1,
      },
    },
    OrderScan: {orderId: findDocumentId('SO')},
    PayrollExceptions: {kind: 'pending_leave'},
    PayrollRateForm: {kind: 'pf'},
    QcInspectionForm: {refType: 'work_order', refId: workOrder.id},
    QcReceiptLines: {documentId: findDocumentId('GOODS_RECEIPT')},
    Report: {name: 'stock-valuation'},
    RosterForm: {employeeIds: [commonParams.employeeId], startDate: date, endDate: date},
    SalaryPayment: {paymentId: findRecord('salary_payments').id},
    TargetForm: {period: month, monthCount: 1},
    TdsDepositForm: {
      due: {
        amount: '100',
        branch_id: commonParams.branchId,
        due_date: date,
        month,
        section: '194C',
      },
    },
    TransferReceipt: {documentId: findDocumentId('TRANSFER')},
  };
  return {...commonParams, ...paramsByScreen[screenName]};
};
