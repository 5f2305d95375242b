import {selectJobCardByScannedCode} from '../redux/selectors/jobCards';
import AtJobWorkersCard from '../screens/main/jobWork/AtJobWorkersCard';
import BilledJobCardsSection from '../screens/main/jobWork/BilledJobCardsSection';
import OrderJobCardsSection from '../screens/main/jobWork/OrderJobCardsSection';
import PartyJobWorkSection from '../screens/main/jobWork/PartyJobWorkSection';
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
    {
      name: 'ChallanEwayBill',
      getComponent: () => require('../screens/main/jobWork/ChallanEwayBillScreen').default,
      permissions: MAKE_EWAY_BILL,
    },
    {
      name: 'ChallanReferences',
      getComponent: () => require('../screens/main/jobWork/ChallanReferencesScreen').default,
      permissions: MAKE_EWAY_BILL,
    },
    {
      name: 'Itc04',
      getComponent: () => require('../screens/main/jobWork/Itc04Screen').default,
      permissions: FILE_RETURN,
    },
    {
      name: 'JobBill',
      getComponent: () => require('../screens/main/jobWork/JobBillScreen').default,
      permissions: ['purchase_bill.create', 'invoice.create'],
    },
    {
      name: 'JobCardDetail',
      getComponent: () => require('../screens/main/jobWork/JobCardDetailScreen').default,
      permissions: VIEW,
    },
    {
      name: 'JobCardForm',
      getComponent: () => require('../screens/main/jobWork/JobCardFormScreen').default,
      permissions: CREATE,
    },
    {
      name: 'JobMaterial',
      getComponent: () => require('../screens/main/jobWork/JobMaterialScreen').default,
      permissions: MOVE,
    },
    {
      name: 'JobReturn',
      getComponent: () => require('../screens/main/jobWork/JobReturnScreen').default,
      permissions: MOVE,
    },
    {
      name: 'JobWorkerList',
      getComponent: () => require('../screens/main/jobWork/JobWorkerListScreen').default,
      permissions: VIEW,
    },
    {
      name: 'ProcessRateForm',
      getComponent: () => require('../screens/main/jobWork/ProcessRateFormScreen').default,
      permissions: ['process_rate.manage'],
    },
    {
      name: 'ReturnLimitForm',
      getComponent: () => require('../screens/main/jobWork/ReturnLimitFormScreen').default,
      permissions: MANAGE_LIMITS,
    },
    {
      name: 'ReturnLimitList',
      getComponent: () => require('../screens/main/jobWork/ReturnLimitListScreen').default,
      permissions: MANAGE_LIMITS,
    },
  ],
  menus: {
    productionSections: [
      {
        key: 'jobCards',
        label: 'Job cards',
        getComponent: () => require('../screens/main/jobWork/JobCardListSection').default,
        searchPlaceholder: 'Party, process or challan',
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
