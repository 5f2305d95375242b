import ProductionTabScreen from '../screens/main/production/ProductionTabScreen';

export default {
  screens: [],
  menus: {
    tabs: [
      {
        name: 'Production',
        icon: 'factory',
        component: ProductionTabScreen,
        permissions: ['work_order.view', 'bom.view', 'machine.view', 'qc.view', 'job_card.view'],
        order: 40,
      },
    ],
  },
};
