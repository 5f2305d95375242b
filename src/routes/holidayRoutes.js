const MANAGE_HOLIDAYS = ['holiday.manage'];

const HOLIDAYS_ROW = {
  label: 'Holidays',
  description: 'Days when the company is closed',
  icon: 'calendar-star-outline',
  screen: 'HolidayList',
};

export default {
  screens: [
    {
      name: 'HolidayList',
      getComponent: () => require('../screens/main/holidays/HolidayListScreen').default,
    },
    {
      name: 'HolidayForm',
      getComponent: () => require('../screens/main/holidays/HolidayFormScreen').default,
      permissions: MANAGE_HOLIDAYS,
    },
  ],
  menus: {
    adminRows: [{...HOLIDAYS_ROW, permissions: MANAGE_HOLIDAYS, order: 55}],
    hrRows: [{...HOLIDAYS_ROW, order: 80}],
  },
};
