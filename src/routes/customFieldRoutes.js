import CustomValuesCard from '../components/records/CustomValuesCard';
import CustomFieldFormScreen from '../screens/main/customFields/CustomFieldFormScreen';
import CustomFieldListScreen from '../screens/main/customFields/CustomFieldListScreen';

const MANAGE_FIELDS = ['custom_field.manage'];

export default {
  screens: [
    {name: 'CustomFieldList', component: CustomFieldListScreen, permissions: MANAGE_FIELDS},
    {name: 'CustomFieldForm', component: CustomFieldFormScreen, permissions: MANAGE_FIELDS},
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
