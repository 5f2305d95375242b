import QcInspectionDetailScreen from '../screens/main/quality/QcInspectionDetailScreen';
import QcInspectionFormScreen from '../screens/main/quality/QcInspectionFormScreen';
import QcReceiptLinesScreen from '../screens/main/quality/QcReceiptLinesScreen';
import QcSection from '../screens/main/quality/QcSection';
import QcTemplateFormScreen from '../screens/main/quality/QcTemplateFormScreen';
import QcTemplateListScreen from '../screens/main/quality/QcTemplateListScreen';
import RecordInspectionsSection from '../screens/main/quality/RecordInspectionsSection';
import {listInspectableLines} from '../utils/quality';

const VIEW_INSPECTIONS = ['qc.view', 'qc.create'];
const INSPECT = ['qc.create'];
const MANAGE_TEMPLATES = ['qc_template.manage'];

export default {
  screens: [
    {
      name: 'QcInspectionDetail',
      component: QcInspectionDetailScreen,
      permissions: VIEW_INSPECTIONS,
    },
    {name: 'QcInspectionForm', component: QcInspectionFormScreen, permissions: INSPECT},
    {name: 'QcReceiptLines', component: QcReceiptLinesScreen, permissions: INSPECT},
    {name: 'QcTemplateList', component: QcTemplateListScreen, permissions: MANAGE_TEMPLATES},
    {name: 'QcTemplateForm', component: QcTemplateFormScreen, permissions: MANAGE_TEMPLATES},
  ],
  menus: {
    productionSections: [
      {
        key: 'qc',
        label: 'QC',
        component: QcSection,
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
        isAvailable: item => !item.is_service,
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
