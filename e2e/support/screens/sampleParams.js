const {addDays, getBusinessDate} = require('../../../src/utils/dates');

const assignParams = (names, params) => Object.fromEntries(names.map(name => [name, params]));

const assignVariants = (screen, variants, getParams) =>
  Object.fromEntries(variants.map(variant => [`${screen}.${variant}`, getParams(variant)]));

/**
 * Returns the route parameters that open each screen on a record of the demo company. A screen that
 * is absent opens without parameters. A key of the form "Screen.variant" adds a further view.
 */
const fetchSampleParams = async (api, records) => {
  const findRecord = (entity, fields = {}) => {
    const record = records[entity].find(candidate =>
      Object.entries(fields).every(([key, value]) => candidate[key] === value),
    );
    if (!record) {
      throw new Error(`the demo company has no ${entity} row with ${JSON.stringify(fields)}`);
    }
    return record;
  };
  const findId = (entity, fields) => findRecord(entity, fields).id;
  const findDocumentId = (kind, status) => findId('documents', {kind, status});
  const fetchFirst = async path => (await api.listRecords(path))[0];

  const today = getBusinessDate();
  const itemId = findId('items', {name: 'Bearing 6204 ZZ'});
  const partyId = findId('parties', {name: 'Sagar Tractors'});
  const jobWorkerId = findId('parties', {name: 'Girnar CNC Works'});
  const employeeId = findId('employees', {name: 'Demo Supervisor'});
  const {id: locationId, branch_id: branchId} = findRecord('locations', {name: 'Main store'});
  const invoiceId = findId('documents', {kind: 'INVOICE', status: 'approved', party_id: partyId});
  const runningOrder = findRecord('work_orders', {status: 'in_progress'});
  const plannedOrder = findRecord('work_orders', {status: 'released'});
  const sentCard = findRecord('job_cards', {direction: 'outward', status: 'partly_received'});
  const draftRunId = findId('payroll_runs', {status: 'draft'});
  const priceList = findRecord('price_lists');
  const batch = records.stock_layers.find(layer => layer.batch_number);
  const documentKinds = [...new Set(records.documents.map(document => document.kind))];
  const reportNames = (await api.listRecords('/reports')).map(report => report.name);
  const reportFilters = {
    'item-ledger': {item_id: itemId},
    'job-work-statement': {party_id: jobWorkerId},
    'party-ledger': {party_id: partyId},
  };

  return {
    ...assignParams(
      ['BinForm', 'ItemDetail', 'ItemForm.edit', 'ItemMoves', 'ItemReorder', 'StockEntry'],
      {itemId},
    ),
    ...assignParams(['CountReview', 'CountScan', 'LocationStock'], {locationId}),
    BatchTrace: {itemId: batch.item_id, batchNumber: batch.batch_number},
    CountDetail: {countId: findId('location_counts')},
    OrderScan: {orderId: findDocumentId('PO', 'approved')},
    'OrderScan.pick': {orderId: findDocumentId('SO', 'approved')},

    ...assignParams(['PartyDetail', 'PartyForm.edit', 'PartyHistory', 'PaymentReminderForm'], {
      partyId,
    }),
    ...assignParams(['DocumentDetail', 'DocumentReferences', 'EInvoice', 'EwayBill'], {
      documentId: invoiceId,
    }),
    ...assignVariants('DocumentDetail', documentKinds, kind => ({
      documentId: findId('documents', {kind}),
    })),
    DocumentEditor: {kind: 'INVOICE'},
    'DocumentEditor.edit': {kind: 'INVOICE', documentId: findDocumentId('INVOICE', 'draft')},
    TransferReceipt: {documentId: findDocumentId('TRANSFER', 'approved')},
    ...assignParams(['BulkRateChange', 'PriceListDetail', 'PriceListForm.edit'], {
      priceListId: priceList.id,
    }),
    ItemRatesForm: {priceListId: priceList.id, itemId: priceList.lines[0].item_id},
    'WorkflowForm.edit': {workflowId: findId('workflows')},

    ...assignParams(['BomDetail', 'BomForm.edit'], {bomId: runningOrder.bom_id}),
    ...assignParams(
      [
        'WorkOrderClosure',
        'WorkOrderCost',
        'WorkOrderDetail',
        'WorkOrderMaterial',
        'WorkOrderOutput',
      ],
      {workOrderId: runningOrder.id},
    ),
    'WorkOrderForm.edit': {workOrderId: findId('work_orders', {status: 'planned'})},
    Operation: {workOrderId: runningOrder.id, operationId: runningOrder.operations[0].id},
    ...assignParams(['ScheduledJob', 'ScheduledJobMove'], {
      workOrderId: plannedOrder.id,
      operationId: plannedOrder.operations[0].id,
    }),
    QcInspectionDetail: {inspectionId: findId('qc_inspections')},
    QcInspectionForm: {refType: 'work_order', refId: findId('work_orders', {status: 'qc'})},
    QcReceiptLines: {documentId: findDocumentId('GOODS_RECEIPT', 'approved')},
    QcTemplateForm: {itemId: findRecord('qc_templates').item_id},
    ...assignParams(['BreakdownForm', 'MachineDetail', 'MachineForm.edit', 'MachineHistory'], {
      machineId: findId('machines', {name: 'CNC Lathe 2'}),
    }),
    ...assignParams(['MaintenanceDoneForm', 'MaintenanceTaskDetail', 'MaintenanceTaskForm.edit'], {
      taskId: findId('maintenance_tasks'),
    }),
    RepairForm: {breakdownId: findId('breakdowns', {ended_at: null})},
    ...assignParams(['JobBill', 'JobCardDetail', 'JobCardForm.edit', 'JobMaterial', 'JobReturn'], {
      jobCardId: sentCard.id,
    }),
    ...assignParams(['ChallanEwayBill', 'ChallanReferences'], {
      jobCardId: sentCard.id,
      challanId: sentCard.challans[0].id,
    }),
    'JobCardDetail.inward': {jobCardId: findId('job_cards', {direction: 'inward'})},
    ProcessRateForm: {
      partyId: jobWorkerId,
      rateId: findId('process_rates', {party_id: jobWorkerId}),
    },
    'ReturnLimitForm.edit': {limitId: findId('return_limits')},

    ...assignParams(['AccountForm.edit', 'LedgerAccountDetail'], {
      accountId: findId('accounts', {code: 'bank'}),
    }),
    ...assignParams(['BankReconciliation', 'BankStatementImport'], {accountCode: 'bank'}),
    BankTxnDetail: {txnId: findId('bank_txns')},
    JournalDetail: {journalId: findId('journals', {kind: 'general'})},
    Expense: {expenseId: findId('expenses')},
    PaymentDetail: {paymentId: findId('payments')},
    'PaymentForm.invoice': {targetId: invoiceId},
    AllocationForm: {sourceId: findId('open_items', {ref_type: 'payment'})},
    TdsDepositDetail: {depositId: findId('tds_deposits')},
    TdsDepositForm: {due: await fetchFirst('/tds-dues')},
    'TdsRateForm.edit': {rateId: findId('tds_rates')},

    ...assignParams(
      [
        'AttendanceCalendar',
        'EmployeeAdvanceForm',
        'EmployeeDetail',
        'EmployeeExit',
        'EmployeeForm.edit',
        'EmployeeLeave',
        'EmployeePayslips',
        'EmployeePerformance',
        'GoalForm',
        'LeaveAdjustment',
        'LeaveRequestForm',
        'PayRevisionForm',
        'PerformanceReviewForm',
      ],
      {employeeId},
    ),
    ...assignParams(['AttendanceForm', 'CorrectionForm'], {employeeId, date: addDays(today, -1)}),
    RosterForm: {employeeIds: [employeeId], startDate: today, endDate: addDays(today, 6)},
    'ShiftForm.edit': {shiftId: findId('shifts')},
    'LeaveTypeForm.edit': {leaveTypeId: findId('leave_types')},
    'HolidayForm.edit': {holidayId: findId('holidays')},
    ...assignParams(['PayrollRun', 'RunPayslips'], {runId: draftRunId}),
    PayrollExceptions: {runId: draftRunId, kind: 'estimated_tds'},
    ...assignParams(['Payslip', 'PayslipAdjustment'], {
      payslipId: findId('payslips', {status: 'draft'}),
    }),
    SalaryPayment: {paymentId: findId('salary_payments')},
    SalaryPaymentForm: {runId: findId('payroll_runs', {status: 'finalised'})},
    EmployeeAdvance: {advanceId: findId('employee_advances')},
    PayrollRateForm: {kind: 'pt', rateId: findId('payroll_rates', {kind: 'pt'})},
    PerformanceReview: {reviewId: findId('performance_reviews')},

    ...assignParams(['ActivityForm', 'FollowUpForm', 'LeadDetail', 'LeadForm.edit'], {
      leadId: findId('leads', {name: 'Sagar Tractors'}),
    }),
    TargetForm: {userId: findRecord('targets').user_id, period: today.slice(0, 7), monthCount: 1},

    Report: {name: 'profit-loss'},
    ...assignVariants(
      'Report',
      reportNames.filter(name => name !== 'profit-loss'),
      name => ({name, filters: reportFilters[name]}),
    ),
    ...assignParams(['CustomReport', 'CustomReportForm.edit'], {
      reportDefId: findId('report_defs'),
    }),

    ...assignParams(['UserDetail', 'UserForm.edit'], {
      userId: findId('users', {name: 'Demo Store Keeper'}),
    }),
    ...assignParams(['RoleDetail', 'RoleForm.edit'], {
      roleId: findId('roles', {key: 'store_keeper'}),
    }),
    'BranchForm.edit': {branchId},
    LocationForm: {branchId, locationId},
    NumberSeriesForm: {series: await fetchFirst('/number-series')},
    AuditEntry: {entry: await fetchFirst('/audit-logs/descriptions?entity=items')},
    'CustomFieldForm.edit': {customFieldId: findId('custom_fields')},
    ...assignParams(['FileDetail', 'FileRename'], {fileId: findId('document_files')}),
    Import: {kind: 'items'},
    NotificationRuleForm: {ruleId: findId('notification_rules', {kind: 'payment'})},
    MessageDetail: {messageId: findId('outbox_messages', {status: 'failed'})},
  };
};

module.exports = {fetchSampleParams};
