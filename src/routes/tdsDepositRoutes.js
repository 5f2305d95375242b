const VIEW = ['tds.view', 'tds.deposit'];

export default {
  screens: [
    {
      name: 'TdsDepositList',
      getComponent: () => require('../screens/main/accounts/tds/TdsDepositListScreen').default,
      permissions: VIEW,
    },
    {
      name: 'TdsDepositDetail',
      getComponent: () => require('../screens/main/accounts/tds/TdsDepositDetailScreen').default,
      permissions: VIEW,
    },
    {
      name: 'TdsDepositForm',
      getComponent: () => require('../screens/main/accounts/tds/TdsDepositFormScreen').default,
      permissions: ['tds.deposit'],
    },
  ],
  menus: {
    accountRows: [
      {
        label: 'TDS',
        description: 'Register, challans and export',
        icon: 'sack-percent',
        screen: 'TdsDepositList',
        permissions: VIEW,
        order: 60,
      },
    ],
    recordLinks: [
      {
        refType: 'tds_deposit',
        entity: 'tds_deposits',
        screen: 'TdsDepositDetail',
        idParam: 'depositId',
        permissions: VIEW,
      },
    ],
  },
};
