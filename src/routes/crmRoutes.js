import {selectDueFollowUpLeads} from '../redux/selectors/leads';
import CrmOverviewScreen from '../screens/main/crm/CrmOverviewScreen';
import {selectFollowUpAttentionRows} from '../screens/main/crm/attentionRows';
import LeadBoardScreen from '../screens/main/crm/board/LeadBoardScreen';
import FollowUpFormScreen from '../screens/main/crm/followUps/FollowUpFormScreen';
import FollowUpListScreen from '../screens/main/crm/followUps/FollowUpListScreen';
import PartyHistoryScreen from '../screens/main/crm/history/PartyHistoryScreen';
import PartyRelationshipSection from '../screens/main/crm/history/PartyRelationshipSection';
import {PARTY_HISTORY_SOURCES} from '../screens/main/crm/history/historySources';
import ActivityFormScreen from '../screens/main/crm/leads/ActivityFormScreen';
import DocumentLeadSection from '../screens/main/crm/leads/DocumentLeadSection';
import LeadDetailScreen from '../screens/main/crm/leads/LeadDetailScreen';
import LeadFormScreen from '../screens/main/crm/leads/LeadFormScreen';
import {toPartyLeadValues} from '../screens/main/crm/leads/leadFormValues';
import TargetFormScreen from '../screens/main/crm/targets/TargetFormScreen';
import TargetListScreen from '../screens/main/crm/targets/TargetListScreen';
import {LEAD_VIEW_PERMISSIONS} from '../utils/leads';

const VIEW = LEAD_VIEW_PERMISSIONS;
const UPDATE = ['lead.update'];
const VIEW_TARGETS = ['target.view', 'target.manage'];

export default {
  screens: [
    {name: 'Crm', component: CrmOverviewScreen},
    {name: 'LeadBoard', component: LeadBoardScreen, permissions: VIEW},
    {name: 'LeadDetail', component: LeadDetailScreen, permissions: VIEW},
    {name: 'LeadForm', component: LeadFormScreen, permissions: ['lead.create', ...UPDATE]},
    {name: 'ActivityForm', component: ActivityFormScreen, permissions: UPDATE},
    {name: 'FollowUpList', component: FollowUpListScreen, permissions: VIEW},
    {name: 'FollowUpForm', component: FollowUpFormScreen, permissions: UPDATE},
    {name: 'PartyHistory', component: PartyHistoryScreen, permissions: ['party.view']},
    {name: 'TargetList', component: TargetListScreen, permissions: VIEW_TARGETS},
    {name: 'TargetForm', component: TargetFormScreen, permissions: ['target.manage']},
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
        order: 3,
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
