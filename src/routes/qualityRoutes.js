import RecordInspectionsSection from '../screens/main/quality/RecordInspectionsSection';
import {listInspectableLines} from '../utils/quality';
import {isStockItem} from '../utils/stock';

const VIEW_INSPECTIONS = ['qc.view', 'qc.create'];
const INSPECT = ['qc.create'];
const MANAGE_TEMPLATES = ['qc_template.manage'];

export default {
  screens: [
    {
      name: 'QcInspectionDetail',
      getComponent: () => require('../screens/main/quality/QcInspectionDetailScreen').default,
      permissions: VIEW_INSPECTIONS,
    },
    {
      name: 'QcInspectionForm',
      getComponent: () => require('../screens/main/quality/QcInspectionFormScreen').default,
      permissions: INSPECT,
    },
    {
      name: 'QcReceiptLines',
      getComponent: () => require('../screens/main/quality/QcReceiptLinesScreen').default,
      permissions: INSPECT,
    },
    {
      name: 'QcTemplateList',
      getComponent: () => require('../screens/main/quality/QcTemplateListScreen').default,
      permissions: MANAGE_TEMPLATES,
    },
    {
      name: 'QcTemplateForm',
      getComponent: () => require('../screens/main/quality/QcTemplateFormScreen').default,
      permissions: MANAGE_TEMPLATES,
    },
  ],
  menus: {
    productionSections: [
      {
        key: 'qc',
        label: 'QC',
        getComponent: () => require('../screens/main/quality/QcSection').default,
        searchPlaceholder: 'Item or number',
        permissions: VIEW_INSPECTIONS,
        order: 60,
      },
    ],
    recordSections: [
      {
        key: 'inspections',
        component: RecordInspectionsSection,
        permissions: VIEW_INSPECTIONS,
        order: 40,
      },
    ],
    itemActions: [
      {
        label: 'QC checklist',
        icon: 'format-list-checks',
        screen: 'QcTemplateForm',
        getParams: item => ({itemId: item.id}),
        isAvailable: isStockItem,
        permissions: MANAGE_TEMPLATES,
      },
    ],
    documentActions: [
      {
        label: 'Inspect goods',
        icon: 'check-decagram-outline',
        screen: 'QcReceiptLines',
        getParams: document => ({documentId: document.id}),
        isAvailable: document => listInspectableLines(document).length > 0,
        permissions: INSPECT,
      },
    ],
    recordLinks: [
      {
        refType: 'qc_inspection',
        entity: 'qc_inspections',
        screen: 'QcInspectionDetail',
        idParam: 'inspectionId',
        permissions: VIEW_INSPECTIONS,
      },
    ],
  },
};
