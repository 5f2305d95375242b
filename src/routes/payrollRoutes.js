import {selectPayrollRuns} from '../redux/selectors/payroll';
import EmployeePayslipsSection from '../screens/main/payroll/EmployeePayslipsSection';
import {isDraft} from '../utils/payroll';

const VIEW = ['employee.view_pay'];
const PAY = ['payroll.pay'];
const MANAGE_RATES = ['payroll_rate.manage'];

const PAYSLIPS_SECTION = {key: 'payslips', component: EmployeePayslipsSection, order: 10};

export default {
  screens: [
    {
      name: 'PayrollList',
      getComponent: () => require('../screens/main/payroll/runs/PayrollListScreen').default,
      permissions: VIEW,
    },
    {
      name: 'PayrollRun',
      getComponent: () => require('../screens/main/payroll/runs/PayrollRunScreen').default,
      permissions: VIEW,
    },
    {
      name: 'PayrollExceptions',
      getComponent: () => require('../screens/main/payroll/runs/ExceptionListScreen').default,
      permissions: VIEW,
    },
    {
      name: 'RunPayslips',
      getComponent: () => require('../screens/main/payroll/payslips/RunPayslipsScreen').default,
      permissions: VIEW,
    },
    {
      name: 'EmployeePayslips',
      getComponent: () =>
        require('../screens/main/payroll/payslips/EmployeePayslipsScreen').default,
    },
    {
      name: 'Payslip',
      getComponent: () => require('../screens/main/payroll/payslips/PayslipScreen').default,
    },
    {
      name: 'PayslipAdjustment',
      getComponent: () =>
        require('../screens/main/payroll/payslips/PayslipAdjustmentScreen').default,
      permissions: ['payroll.prepare'],
    },
    {
      name: 'SalaryPaymentForm',
      getComponent: () =>
        require('../screens/main/payroll/payments/SalaryPaymentFormScreen').default,
      permissions: PAY,
    },
    {
      name: 'SalaryPayment',
      getComponent: () => require('../screens/main/payroll/payments/SalaryPaymentScreen').default,
      permissions: VIEW,
    },
    {
      name: 'EmployeeAdvanceList',
      getComponent: () => require('../screens/main/payroll/advances/AdvanceListScreen').default,
      permissions: VIEW,
    },
    {
      name: 'EmployeeAdvanceForm',
      getComponent: () => require('../screens/main/payroll/advances/AdvanceFormScreen').default,
      permissions: PAY,
    },
    {
      name: 'EmployeeAdvance',
      getComponent: () => require('../screens/main/payroll/advances/AdvanceScreen').default,
    },
    {
      name: 'PayrollRates',
      getComponent: () => require('../screens/main/payroll/rates/PayrollRateListScreen').default,
      permissions: MANAGE_RATES,
    },
    {
      name: 'PayrollRateForm',
      getComponent: () => require('../screens/main/payroll/rates/PayrollRateFormScreen').default,
      permissions: MANAGE_RATES,
    },
  ],
  menus: {
    hrRows: [
      {
        label: 'Payroll',
        description: 'Salaries, payslips, PF and ESI',
        icon: 'cash-multiple',
        screen: 'PayrollList',
        selectCount: state => selectPayrollRuns(state).filter(isDraft).length,
        permissions: VIEW,
        order: 40,
      },
      {
        label: 'Advances',
        description: 'Given ahead, recovered from salary',
        icon: 'hand-coin-outline',
        screen: 'EmployeeAdvanceList',
        permissions: VIEW,
        order: 42,
      },
      {
        label: 'Payroll rates',
        description: 'PF, ESI, PT, income tax and overtime',
        icon: 'percent-outline',
        screen: 'PayrollRates',
        permissions: MANAGE_RATES,
        order: 85,
      },
    ],
    selfServiceTiles: [
      {label: 'Payslips', icon: 'file-document-outline', screen: 'EmployeePayslips', order: 30},
    ],
    selfServiceSections: [PAYSLIPS_SECTION],
    employeeSections: [PAYSLIPS_SECTION],
    recordLinks: [
      {
        refType: 'payroll_run',
        entity: 'payroll_runs',
        screen: 'PayrollRun',
        idParam: 'runId',
        permissions: VIEW,
      },
      {refType: 'payslip', entity: 'payslips', screen: 'Payslip', idParam: 'payslipId'},
      {
        refType: 'salary_payment',
        entity: 'salary_payments',
        screen: 'SalaryPayment',
        idParam: 'paymentId',
        permissions: VIEW,
      },
      {
        refType: 'employee_advance',
        entity: 'employee_advances',
        screen: 'EmployeeAdvance',
        idParam: 'advanceId',
        permissions: VIEW,
      },
    ],
  },
};
