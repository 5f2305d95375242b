import {selectPayrollRuns} from '../redux/selectors/payroll';
import EmployeePayslipsSection from '../screens/main/payroll/EmployeePayslipsSection';
import AdvanceFormScreen from '../screens/main/payroll/advances/AdvanceFormScreen';
import AdvanceListScreen from '../screens/main/payroll/advances/AdvanceListScreen';
import AdvanceScreen from '../screens/main/payroll/advances/AdvanceScreen';
import SalaryPaymentFormScreen from '../screens/main/payroll/payments/SalaryPaymentFormScreen';
import SalaryPaymentScreen from '../screens/main/payroll/payments/SalaryPaymentScreen';
import EmployeePayslipsScreen from '../screens/main/payroll/payslips/EmployeePayslipsScreen';
import PayslipAdjustmentScreen from '../screens/main/payroll/payslips/PayslipAdjustmentScreen';
import PayslipScreen from '../screens/main/payroll/payslips/PayslipScreen';
import RunPayslipsScreen from '../screens/main/payroll/payslips/RunPayslipsScreen';
import PayrollRateFormScreen from '../screens/main/payroll/rates/PayrollRateFormScreen';
import PayrollRateListScreen from '../screens/main/payroll/rates/PayrollRateListScreen';
import ExceptionListScreen from '../screens/main/payroll/runs/ExceptionListScreen';
import PayrollListScreen from '../screens/main/payroll/runs/PayrollListScreen';
import PayrollRunScreen from '../screens/main/payroll/runs/PayrollRunScreen';
import {isDraft} from '../utils/payroll';

const VIEW = ['employee.view_pay'];
const PAY = ['payroll.pay'];
const MANAGE_RATES = ['payroll_rate.manage'];

const PAYSLIPS_SECTION = {key: 'payslips', component: EmployeePayslipsSection, order: 10};

export default {
  screens: [
    {name: 'PayrollList', component: PayrollListScreen, permissions: VIEW},
    {name: 'PayrollRun', component: PayrollRunScreen, permissions: VIEW},
    {name: 'PayrollExceptions', component: ExceptionListScreen, permissions: VIEW},
    {name: 'RunPayslips', component: RunPayslipsScreen, permissions: VIEW},
    {name: 'EmployeePayslips', component: EmployeePayslipsScreen},
    {name: 'Payslip', component: PayslipScreen},
    {
      name: 'PayslipAdjustment',
      component: PayslipAdjustmentScreen,
      permissions: ['payroll.prepare'],
    },
    {name: 'SalaryPaymentForm', component: SalaryPaymentFormScreen, permissions: PAY},
    {name: 'SalaryPayment', component: SalaryPaymentScreen, permissions: VIEW},
    {name: 'EmployeeAdvanceList', component: AdvanceListScreen, permissions: VIEW},
    {name: 'EmployeeAdvanceForm', component: AdvanceFormScreen, permissions: PAY},
    {name: 'EmployeeAdvance', component: AdvanceScreen},
    {name: 'PayrollRates', component: PayrollRateListScreen, permissions: MANAGE_RATES},
    {name: 'PayrollRateForm', component: PayrollRateFormScreen, permissions: MANAGE_RATES},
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
