import {selectJobCardByScannedCode} from '../redux/selectors/jobCards';
import AtJobWorkersCard from '../screens/main/jobWork/AtJobWorkersCard';
import BilledJobCardsSection from '../screens/main/jobWork/BilledJobCardsSection';
import ChallanEwayBillScreen from '../screens/main/jobWork/ChallanEwayBillScreen';
import ChallanReferencesScreen from '../screens/main/jobWork/ChallanReferencesScreen';
import Itc04Screen from '../screens/main/jobWork/Itc04Screen';
import JobBillScreen from '../screens/main/jobWork/JobBillScreen';
import JobCardDetailScreen from '../screens/main/jobWork/JobCardDetailScreen';
import JobCardFormScreen from '../screens/main/jobWork/JobCardFormScreen';
import JobCardListSection from '../screens/main/jobWork/JobCardListSection';
import JobMaterialScreen from '../screens/main/jobWork/JobMaterialScreen';
import JobReturnScreen from '../screens/main/jobWork/JobReturnScreen';
import JobWorkerListScreen from '../screens/main/jobWork/JobWorkerListScreen';
import OrderJobCardsSection from '../screens/main/jobWork/OrderJobCardsSection';
import PartyJobWorkSection from '../screens/main/jobWork/PartyJobWorkSection';
import ProcessRateFormScreen from '../screens/main/jobWork/ProcessRateFormScreen';
import ReturnLimitFormScreen from '../screens/main/jobWork/ReturnLimitFormScreen';
import ReturnLimitListScreen from '../screens/main/jobWork/ReturnLimitListScreen';
import {
  selectDispatchAttentionRows,
  selectJobWorkAttentionRows,
} from '../screens/main/jobWork/attentionRows';

const VIEW = ['job_card.view'];
const CREATE = ['job_card.create'];
const MOVE = ['job_card.move'];
const FILE_RETURN = ['itc04.export'];
const MAKE_EWAY_BILL = [...MOVE, ...FILE_RETURN];
const MANAGE_LIMITS = ['return_limit.manage'];

export default {
  screens: [
    {name: 'ChallanEwayBill', component: ChallanEwayBillScreen, permissions: MAKE_EWAY_BILL},
    {name: 'ChallanReferences', component: ChallanReferencesScreen, permissions: MAKE_EWAY_BILL},
    {name: 'Itc04', component: Itc04Screen, permissions: FILE_RETURN},
    {
      name: 'JobBill',
      component: JobBillScreen,
      permissions: ['purchase_bill.create', 'invoice.create'],
    },
    {name: 'JobCardDetail', component: JobCardDetailScreen, permissions: VIEW},
    {name: 'JobCardForm', component: JobCardFormScreen, permissions: CREATE},
    {name: 'JobMaterial', component: JobMaterialScreen, permissions: MOVE},
    {name: 'JobReturn', component: JobReturnScreen, permissions: MOVE},
    {name: 'JobWorkerList', component: JobWorkerListScreen, permissions: VIEW},
    {
      name: 'ProcessRateForm',
      component: ProcessRateFormScreen,
      permissions: ['process_rate.manage'],
    },
    {name: 'ReturnLimitForm', component: ReturnLimitFormScreen, permissions: MANAGE_LIMITS},
    {name: 'ReturnLimitList', component: ReturnLimitListScreen, permissions: MANAGE_LIMITS},
  ],
  menus: {
    productionSections: [
      {
        key: 'jobCards',
        label: 'Job cards',
        component: JobCardListSection,
        searchPlaceholder: 'Party, process, item or challan',
        permissions: VIEW,
        order: 50,
      },
    ],
    quickActions: [
      {
        label: 'Job card',
        icon: 'truck-outline',
        screen: 'JobCardForm',
        permissions: CREATE,
        order: 40,
      },
    ],
    homeCards: [{key: 'atJobWorkers', component: AtJobWorkersCard, permissions: VIEW, order: 40}],
    attentionRows: [
      {
        selectRows: selectJobWorkAttentionRows,
        permissions: [...CREATE, ...MOVE, ...FILE_RETURN],
        order: 35,
      },
      {selectRows: selectDispatchAttentionRows, permissions: MOVE, order: 36},
    ],
    workOrderSections: [{key: 'jobCards', component: OrderJobCardsSection, permissions: VIEW}],
    documentSections: [{key: 'jobCards', component: BilledJobCardsSection, permissions: VIEW}],
    partySections: [{key: 'jobWork', component: PartyJobWorkSection, permissions: VIEW, order: 3}],
    partyActions: [
      {
        label: 'New job card',
        icon: 'truck-outline',
        screen: 'JobCardForm',
        getParams: party => ({
          initialValues: {
            party_id: party.id,
            direction: party.type === 'customer' ? 'inward' : 'outward',
          },
        }),
        isAvailable: party => !party.archived,
        permissions: CREATE,
      },
    ],
    reportRows: [
      {
        label: 'ITC-04',
        description: 'The job work return, with its file for the portal',
        icon: 'file-send-outline',
        screen: 'Itc04',
        section: 'Job work',
        permissions: FILE_RETURN,
      },
    ],
    adminRows: [
      {
        label: 'Job work time limits',
        description: 'How long goods may stay with a job worker',
        icon: 'timer-sand',
        screen: 'ReturnLimitList',
        permissions: MANAGE_LIMITS,
        order: 55,
      },
    ],
    recordLinks: [
      {
        refType: 'job_card',
        entity: 'job_cards',
        screen: 'JobCardDetail',
        idParam: 'jobCardId',
        selectByScannedCode: selectJobCardByScannedCode,
        permissions: VIEW,
      },
    ],
  },
};
