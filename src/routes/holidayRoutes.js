import HolidayFormScreen from '../screens/main/holidays/HolidayFormScreen';
import HolidayListScreen from '../screens/main/holidays/HolidayListScreen';

const MANAGE_HOLIDAYS = ['holiday.manage'];

const HOLIDAYS_ROW = {
  label: 'Holidays',
  description: 'Days when the company is closed',
  icon: 'calendar-star-outline',
  screen: 'HolidayList',
};

export default {
  screens: [
    {name: 'HolidayList', component: HolidayListScreen},
    {name: 'HolidayForm', component: HolidayFormScreen, permissions: MANAGE_HOLIDAYS},
  ],
  menus: {
    adminRows: [{...HOLIDAYS_ROW, permissions: MANAGE_HOLIDAYS, order: 55}],
    hrRows: [{...HOLIDAYS_ROW, order: 80}],
  },
};
