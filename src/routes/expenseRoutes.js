const VIEW = ['ledger.view', 'expense.create'];
const CREATE = ['expense.create'];

export default {
  screens: [
    {
      name: 'ExpenseList',
      getComponent: () => require('../screens/main/accounts/expenses/ExpenseListScreen').default,
      permissions: VIEW,
    },
    {
      name: 'Expense',
      getComponent: () => require('../screens/main/accounts/expenses/ExpenseDetailScreen').default,
      permissions: VIEW,
    },
    {
      name: 'ExpenseForm',
      getComponent: () => require('../screens/main/accounts/expenses/ExpenseFormScreen').default,
      permissions: CREATE,
    },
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
