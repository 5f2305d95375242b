import HistoryLink from '../components/records/HistoryLink';

const UPDATE_COMPANY = ['company.update'];
const MANAGE_BRANCHES = ['branch.manage'];
const MANAGE_USERS = ['user.manage'];
const MANAGE_ROLES = ['role.manage'];
const VIEW_AUDIT = ['audit.view'];

export default {
  screens: [
    {name: 'Admin', getComponent: () => require('../screens/main/admin/AdminScreen').default},
    {
      name: 'UserList',
      getComponent: () => require('../screens/main/admin/users/UserListScreen').default,
      permissions: MANAGE_USERS,
    },
    {
      name: 'UserDetail',
      getComponent: () => require('../screens/main/admin/users/UserDetailScreen').default,
      permissions: MANAGE_USERS,
    },
    {
      name: 'UserForm',
      getComponent: () => require('../screens/main/admin/users/UserFormScreen').default,
      permissions: MANAGE_USERS,
    },
    {
      name: 'CompanyQr',
      getComponent: () => require('../screens/main/admin/company/CompanyQrScreen').default,
      permissions: MANAGE_USERS,
    },
    {
      name: 'RoleList',
      getComponent: () => require('../screens/main/admin/roles/RoleListScreen').default,
      permissions: MANAGE_ROLES,
    },
    {
      name: 'RoleDetail',
      getComponent: () => require('../screens/main/admin/roles/RoleDetailScreen').default,
      permissions: MANAGE_ROLES,
    },
    {
      name: 'RoleForm',
      getComponent: () => require('../screens/main/admin/roles/RoleFormScreen').default,
      permissions: MANAGE_ROLES,
    },
    {
      name: 'CompanyProfile',
      getComponent: () => require('../screens/main/admin/company/CompanyProfileScreen').default,
      permissions: UPDATE_COMPANY,
    },
    {
      name: 'TaxSettings',
      getComponent: () => require('../screens/main/admin/company/TaxSettingsScreen').default,
      permissions: UPDATE_COMPANY,
    },
    {
      name: 'NumberSeriesList',
      getComponent: () => require('../screens/main/admin/company/NumberSeriesListScreen').default,
      permissions: UPDATE_COMPANY,
    },
    {
      name: 'NumberSeriesForm',
      getComponent: () => require('../screens/main/admin/company/NumberSeriesFormScreen').default,
      permissions: UPDATE_COMPANY,
    },
    {
      name: 'BranchList',
      getComponent: () => require('../screens/main/admin/branches/BranchListScreen').default,
      permissions: MANAGE_BRANCHES,
    },
    {
      name: 'BranchForm',
      getComponent: () => require('../screens/main/admin/branches/BranchFormScreen').default,
      permissions: MANAGE_BRANCHES,
    },
    {
      name: 'LocationForm',
      getComponent: () => require('../screens/main/admin/branches/LocationFormScreen').default,
      permissions: MANAGE_BRANCHES,
    },
    {
      name: 'AuditLog',
      getComponent: () => require('../screens/main/admin/audit/AuditLogScreen').default,
      permissions: VIEW_AUDIT,
    },
    {
      name: 'AuditEntry',
      getComponent: () => require('../screens/main/admin/audit/AuditEntryScreen').default,
      permissions: VIEW_AUDIT,
    },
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
