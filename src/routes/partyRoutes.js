const VIEW = ['party.view'];

export default {
  screens: [
    {
      name: 'PartyList',
      getComponent: () => require('../screens/main/parties/PartyListScreen').default,
      permissions: VIEW,
    },
    {
      name: 'PartyDetail',
      getComponent: () => require('../screens/main/parties/PartyDetailScreen').default,
      permissions: VIEW,
    },
    {
      name: 'PartyForm',
      getComponent: () => require('../screens/main/parties/PartyFormScreen').default,
      permissions: ['party.create', 'party.update'],
    },
  ],
  menus: {
    moreRows: [
      {
        label: 'Parties',
        description: 'Customers, suppliers, job workers',
        icon: 'domain',
        screen: 'PartyList',
        permissions: VIEW,
        order: 10,
      },
    ],
    recordLinks: [
      {
        refType: 'party',
        entity: 'parties',
        screen: 'PartyDetail',
        idParam: 'partyId',
        permissions: VIEW,
      },
    ],
  },
};
