import BulkRateChangeScreen from '../screens/main/pricing/BulkRateChangeScreen';
import ItemRatesFormScreen from '../screens/main/pricing/ItemRatesFormScreen';
import PartyPriceListField from '../screens/main/pricing/PartyPriceListField';
import PriceListDetailScreen from '../screens/main/pricing/PriceListDetailScreen';
import PriceListFormScreen from '../screens/main/pricing/PriceListFormScreen';
import PriceListsScreen from '../screens/main/pricing/PriceListsScreen';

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
    {name: 'PriceLists', component: PriceListsScreen, permissions: VIEW},
    {name: 'PriceListDetail', component: PriceListDetailScreen, permissions: VIEW},
    {name: 'PriceListForm', component: PriceListFormScreen, permissions: MANAGE},
    {name: 'ItemRatesForm', component: ItemRatesFormScreen, permissions: MANAGE},
    {name: 'BulkRateChange', component: BulkRateChangeScreen, permissions: MANAGE},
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
