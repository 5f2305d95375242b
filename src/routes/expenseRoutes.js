import ExpenseDetailScreen from '../screens/main/accounts/expenses/ExpenseDetailScreen';
import ExpenseFormScreen from '../screens/main/accounts/expenses/ExpenseFormScreen';
import ExpenseListScreen from '../screens/main/accounts/expenses/ExpenseListScreen';

const VIEW = ['ledger.view', 'expense.create'];
const CREATE = ['expense.create'];

export default {
  screens: [
    {name: 'ExpenseList', component: ExpenseListScreen, permissions: VIEW},
    {name: 'Expense', component: ExpenseDetailScreen, permissions: VIEW},
    {name: 'ExpenseForm', component: ExpenseFormScreen, permissions: CREATE},
  ],
  menus: {
    accountActions: [
      {
        label: 'Expense',
        icon: 'wallet-outline',
        screen: 'ExpenseForm',
        permissions: CREATE,
        order: 30,
      },
    ],
    accountRows: [
      {
        label: 'Expenses',
        description: 'Rent, power, freight and fees',
        icon: 'wallet-outline',
        screen: 'ExpenseList',
        permissions: VIEW,
        order: 15,
      },
    ],
    recordLinks: [
      {
        refType: 'expense',
        entity: 'expenses',
        screen: 'Expense',
        idParam: 'expenseId',
        permissions: VIEW,
      },
    ],
  },
};
