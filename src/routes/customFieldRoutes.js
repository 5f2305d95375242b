import CustomValuesCard from '../components/records/CustomValuesCard';

const MANAGE_FIELDS = ['custom_field.manage'];

export default {
  screens: [
    {
      name: 'CustomFieldList',
      getComponent: () => require('../screens/main/customFields/CustomFieldListScreen').default,
      permissions: MANAGE_FIELDS,
    },
    {
      name: 'CustomFieldForm',
      getComponent: () => require('../screens/main/customFields/CustomFieldFormScreen').default,
      permissions: MANAGE_FIELDS,
    },
  ],
  menus: {
    adminRows: [
      {
        label: 'Custom fields',
        description: 'Your own details on items, parties and orders',
        icon: 'form-textbox',
        screen: 'CustomFieldList',
        permissions: MANAGE_FIELDS,
        order: 40,
      },
    ],
    recordSections: [{key: 'customValues', component: CustomValuesCard, order: 5}],
  },
};
