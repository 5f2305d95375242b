import PartyPriceListField from '../screens/main/pricing/PartyPriceListField';

const MANAGE = ['price_list.manage'];
const VIEW = ['price_list.view', ...MANAGE];

const PRICE_LISTS_ROW = {
  label: 'Price lists',
  description: 'Rates by party and quantity',
  icon: 'tag-outline',
  screen: 'PriceLists',
  permissions: VIEW,
};

export default {
  screens: [
    {
      name: 'PriceLists',
      getComponent: () => require('../screens/main/pricing/PriceListsScreen').default,
      permissions: VIEW,
    },
    {
      name: 'PriceListDetail',
      getComponent: () => require('../screens/main/pricing/PriceListDetailScreen').default,
      permissions: VIEW,
    },
    {
      name: 'PriceListForm',
      getComponent: () => require('../screens/main/pricing/PriceListFormScreen').default,
      permissions: MANAGE,
    },
    {
      name: 'ItemRatesForm',
      getComponent: () => require('../screens/main/pricing/ItemRatesFormScreen').default,
      permissions: MANAGE,
    },
    {
      name: 'BulkRateChange',
      getComponent: () => require('../screens/main/pricing/BulkRateChangeScreen').default,
      permissions: MANAGE,
    },
  ],
  menus: {
    moreRows: [{...PRICE_LISTS_ROW, order: 15}],
    orderRows: [{...PRICE_LISTS_ROW, order: 40}],
    partyFormSections: [
      {key: 'priceList', component: PartyPriceListField, permissions: VIEW, order: 10},
    ],
    recordLinks: [
      {
        refType: 'price_list',
        entity: 'price_lists',
        screen: 'PriceListDetail',
        idParam: 'priceListId',
        permissions: VIEW,
      },
    ],
  },
};
