import {selectDueFollowUpLeads} from '../redux/selectors/leads';
import {selectFollowUpAttentionRows} from '../screens/main/crm/attentionRows';
import PartyRelationshipSection from '../screens/main/crm/history/PartyRelationshipSection';
import {PARTY_HISTORY_SOURCES} from '../screens/main/crm/history/historySources';
import DocumentLeadSection from '../screens/main/crm/leads/DocumentLeadSection';
import {toPartyLeadValues} from '../screens/main/crm/leads/leadFormValues';
import {LEAD_VIEW_PERMISSIONS} from '../utils/leads';

const VIEW = LEAD_VIEW_PERMISSIONS;
const UPDATE = ['lead.update'];
const VIEW_TARGETS = ['target.view', 'target.manage'];

export default {
  screens: [
    {name: 'Crm', getComponent: () => require('../screens/main/crm/CrmOverviewScreen').default},
    {
      name: 'LeadBoard',
      getComponent: () => require('../screens/main/crm/board/LeadBoardScreen').default,
      permissions: VIEW,
    },
    {
      name: 'LeadDetail',
      getComponent: () => require('../screens/main/crm/leads/LeadDetailScreen').default,
      permissions: VIEW,
    },
    {
      name: 'LeadForm',
      getComponent: () => require('../screens/main/crm/leads/LeadFormScreen').default,
      permissions: ['lead.create', ...UPDATE],
    },
    {
      name: 'ActivityForm',
      getComponent: () => require('../screens/main/crm/leads/ActivityFormScreen').default,
      permissions: UPDATE,
    },
    {
      name: 'FollowUpList',
      getComponent: () => require('../screens/main/crm/followUps/FollowUpListScreen').default,
      permissions: VIEW,
    },
    {
      name: 'FollowUpForm',
      getComponent: () => require('../screens/main/crm/followUps/FollowUpFormScreen').default,
      permissions: UPDATE,
    },
    {
      name: 'PartyHistory',
      getComponent: () => require('../screens/main/crm/history/PartyHistoryScreen').default,
      permissions: ['party.view'],
    },
    {
      name: 'TargetList',
      getComponent: () => require('../screens/main/crm/targets/TargetListScreen').default,
      permissions: VIEW_TARGETS,
    },
    {
      name: 'TargetForm',
      getComponent: () => require('../screens/main/crm/targets/TargetFormScreen').default,
      permissions: ['target.manage'],
    },
  ],
  menus: {
    moreTiles: [
      {label: 'CRM', icon: 'handshake-outline', screen: 'Crm', submenu: 'crmRows', order: 30},
    ],
    crmRows: [
      {
        label: 'Pipeline',
        description: 'Leads by stage',
        icon: 'view-column-outline',
        screen: 'LeadBoard',
        permissions: VIEW,
        order: 10,
      },
      {
        label: 'Follow-ups',
        description: 'Overdue, today and upcoming',
        icon: 'phone-clock',
        screen: 'FollowUpList',
        selectCount: state => selectDueFollowUpLeads(state).length,
        permissions: VIEW,
        order: 20,
      },
      {
        label: 'Targets',
        description: 'By salesperson and month',
        icon: 'bullseye-arrow',
        screen: 'TargetList',
        permissions: VIEW_TARGETS,
        order: 30,
      },
      {
        label: 'Target and achievement',
        description: 'Sales against the target',
        icon: 'chart-bar',
        screen: 'Report',
        params: {name: 'target-achievement'},
        permissions: ['target.view'],
        order: 40,
      },
      {
        label: 'Team performance',
        description: 'Win rate, pipeline and activity',
        icon: 'podium',
        screen: 'Report',
        params: {name: 'team-performance'},
        permissions: ['lead.view'],
        order: 50,
      },
    ],
    attentionRows: [{selectRows: selectFollowUpAttentionRows, permissions: VIEW, order: 20}],
    partySections: [
      {
        key: 'relationship',
        component: PartyRelationshipSection,
        submenu: 'partyHistorySources',
        order: 7,
      },
    ],
    partyActions: [
      {
        label: 'New lead',
        icon: 'handshake-outline',
        screen: 'LeadForm',
        getParams: party => ({initialValues: toPartyLeadValues(party)}),
        isAvailable: party => !party.archived,
        permissions: ['lead.create'],
      },
    ],
    partyHistorySources: PARTY_HISTORY_SOURCES,
    documentSections: [{key: 'lead', component: DocumentLeadSection, permissions: VIEW, order: 40}],
    recordLinks: [
      {
        refType: 'lead',
        entity: 'leads',
        screen: 'LeadDetail',
        idParam: 'leadId',
        permissions: VIEW,
      },
    ],
  },
};
