import PartyDetailScreen from '../screens/main/parties/PartyDetailScreen';
import PartyFormScreen from '../screens/main/parties/PartyFormScreen';
import PartyListScreen from '../screens/main/parties/PartyListScreen';

const VIEW = ['party.view'];

export default {
  screens: [
    {name: 'PartyList', component: PartyListScreen, permissions: VIEW},
    {name: 'PartyDetail', component: PartyDetailScreen, permissions: VIEW},
    {name: 'PartyForm', component: PartyFormScreen, permissions: ['party.create', 'party.update']},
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
