import AdminScreen from '../screens/main/admin/AdminScreen';
import AuditEntryScreen from '../screens/main/admin/audit/AuditEntryScreen';
import AuditLogScreen from '../screens/main/admin/audit/AuditLogScreen';
import HistoryLink from '../screens/main/admin/audit/HistoryLink';
import BranchFormScreen from '../screens/main/admin/branches/BranchFormScreen';
import BranchListScreen from '../screens/main/admin/branches/BranchListScreen';
import LocationFormScreen from '../screens/main/admin/branches/LocationFormScreen';
import CompanyProfileScreen from '../screens/main/admin/company/CompanyProfileScreen';
import CompanyQrScreen from '../screens/main/admin/company/CompanyQrScreen';
import NumberSeriesFormScreen from '../screens/main/admin/company/NumberSeriesFormScreen';
import NumberSeriesListScreen from '../screens/main/admin/company/NumberSeriesListScreen';
import TaxSettingsScreen from '../screens/main/admin/company/TaxSettingsScreen';
import RoleDetailScreen from '../screens/main/admin/roles/RoleDetailScreen';
import RoleFormScreen from '../screens/main/admin/roles/RoleFormScreen';
import RoleListScreen from '../screens/main/admin/roles/RoleListScreen';
import UserDetailScreen from '../screens/main/admin/users/UserDetailScreen';
import UserFormScreen from '../screens/main/admin/users/UserFormScreen';
import UserListScreen from '../screens/main/admin/users/UserListScreen';

const UPDATE_COMPANY = ['company.update'];
const MANAGE_BRANCHES = ['branch.manage'];
const MANAGE_USERS = ['user.manage'];
const MANAGE_ROLES = ['role.manage'];
const VIEW_AUDIT = ['audit.view'];

export default {
  screens: [
    {name: 'Admin', component: AdminScreen},
    {name: 'UserList', component: UserListScreen, permissions: MANAGE_USERS},
    {name: 'UserDetail', component: UserDetailScreen, permissions: MANAGE_USERS},
    {name: 'UserForm', component: UserFormScreen, permissions: MANAGE_USERS},
    {name: 'CompanyQr', component: CompanyQrScreen, permissions: MANAGE_USERS},
    {name: 'RoleList', component: RoleListScreen, permissions: MANAGE_ROLES},
    {name: 'RoleDetail', component: RoleDetailScreen, permissions: MANAGE_ROLES},
    {name: 'RoleForm', component: RoleFormScreen, permissions: MANAGE_ROLES},
    {name: 'CompanyProfile', component: CompanyProfileScreen, permissions: UPDATE_COMPANY},
    {name: 'TaxSettings', component: TaxSettingsScreen, permissions: UPDATE_COMPANY},
    {name: 'NumberSeriesList', component: NumberSeriesListScreen, permissions: UPDATE_COMPANY},
    {name: 'NumberSeriesForm', component: NumberSeriesFormScreen, permissions: UPDATE_COMPANY},
    {name: 'BranchList', component: BranchListScreen, permissions: MANAGE_BRANCHES},
    {name: 'BranchForm', component: BranchFormScreen, permissions: MANAGE_BRANCHES},
    {name: 'LocationForm', component: LocationFormScreen, permissions: MANAGE_BRANCHES},
    {name: 'AuditLog', component: AuditLogScreen, permissions: VIEW_AUDIT},
    {name: 'AuditEntry', component: AuditEntryScreen, permissions: VIEW_AUDIT},
  ],
  menus: {
    moreTiles: [
      {
        label: 'Admin',
        icon: 'shield-account-outline',
        screen: 'Admin',
        submenu: 'adminRows',
        order: 60,
      },
    ],
    adminRows: [
      {
        label: 'Users',
        description: 'Invite people and manage access',
        icon: 'account-multiple-outline',
        screen: 'UserList',
        permissions: MANAGE_USERS,
        order: 10,
      },
      {
        label: 'Roles',
        description: 'Who may see and do what',
        icon: 'shield-key-outline',
        screen: 'RoleList',
        permissions: MANAGE_ROLES,
        order: 12,
      },
      {
        label: 'Connect a phone',
        description: 'The company QR code',
        icon: 'qrcode',
        screen: 'CompanyQr',
        permissions: MANAGE_USERS,
        order: 14,
      },
      {
        label: 'Company profile',
        description: 'Logo, address, bank and UPI',
        icon: 'office-building-outline',
        screen: 'CompanyProfile',
        permissions: UPDATE_COMPANY,
        order: 20,
      },
      {
        label: 'Branches and locations',
        description: 'Plants, depots and their stores',
        icon: 'map-marker-multiple-outline',
        screen: 'BranchList',
        permissions: MANAGE_BRANCHES,
        order: 22,
      },
      {
        label: 'Tax settings',
        description: 'GSTIN, financial year, stock valuation',
        icon: 'percent-outline',
        screen: 'TaxSettings',
        permissions: UPDATE_COMPANY,
        order: 24,
      },
      {
        label: 'Number series',
        description: 'Prefixes and starting numbers',
        icon: 'pound',
        screen: 'NumberSeriesList',
        permissions: UPDATE_COMPANY,
        order: 26,
      },
      {
        label: 'Audit log',
        description: 'Who changed what, and when',
        icon: 'history',
        screen: 'AuditLog',
        permissions: VIEW_AUDIT,
        order: 90,
      },
    ],
    recordSections: [{key: 'history', component: HistoryLink, order: 90}],
    recordLinks: [
      {
        refType: 'user',
        entity: 'users',
        screen: 'UserDetail',
        idParam: 'userId',
        permissions: MANAGE_USERS,
      },
      {
        refType: 'role',
        entity: 'roles',
        screen: 'RoleDetail',
        idParam: 'roleId',
        permissions: MANAGE_ROLES,
      },
    ],
  },
};
