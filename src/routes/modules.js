import {groupRecords, sortRecords} from '../utils/collections';
import accountRoutes from './accountRoutes';
import adminRoutes from './adminRoutes';
import approvalRoutes from './approvalRoutes';
import attachmentRoutes from './attachmentRoutes';
import attendanceRoutes from './attendanceRoutes';
import automationRoutes from './automationRoutes';
import backupRoutes from './backupRoutes';
import bankingRoutes from './bankingRoutes';
import crmRoutes from './crmRoutes';
import customFieldRoutes from './customFieldRoutes';
import documentRoutes from './documentRoutes';
import expenseRoutes from './expenseRoutes';
import gstRoutes from './gstRoutes';
import holidayRoutes from './holidayRoutes';
import homeRoutes from './homeRoutes';
import hrRoutes from './hrRoutes';
import importRoutes from './importRoutes';
import inventoryRoutes from './inventoryRoutes';
import jobWorkRoutes from './jobWorkRoutes';
import leaveRoutes from './leaveRoutes';
import maintenanceRoutes from './maintenanceRoutes';
import moreRoutes from './moreRoutes';
import myAccountRoutes from './myAccountRoutes';
import partyRoutes from './partyRoutes';
import paymentRoutes from './paymentRoutes';
import payrollRoutes from './payrollRoutes';
import performanceRoutes from './performanceRoutes';
import planningRoutes from './planningRoutes';
import pricingRoutes from './pricingRoutes';
import productionRoutes from './productionRoutes';
import qualityRoutes from './qualityRoutes';
import reminderRoutes from './reminderRoutes';
import reportRoutes from './reportRoutes';
import tdsDepositRoutes from './tdsDepositRoutes';
import tdsRoutes from './tdsRoutes';
import warehouseRoutes from './warehouseRoutes';

// Each module's route file lists its screens, and the entries that it adds to the menus of shared
// screens. docs/architecture.md describes the menus. An entry shows when the user holds any of its
// `permissions`, in ascending `order`. A screen's `getComponent` requires its module, so that a
// start evaluates only what Home shows.
const MODULES = [
  accountRoutes,
  adminRoutes,
  approvalRoutes,
  attachmentRoutes,
  attendanceRoutes,
  automationRoutes,
  backupRoutes,
  bankingRoutes,
  crmRoutes,
  customFieldRoutes,
  documentRoutes,
  expenseRoutes,
  gstRoutes,
  holidayRoutes,
  homeRoutes,
  hrRoutes,
  importRoutes,
  inventoryRoutes,
  jobWorkRoutes,
  leaveRoutes,
  maintenanceRoutes,
  moreRoutes,
  myAccountRoutes,
  partyRoutes,
  paymentRoutes,
  payrollRoutes,
  performanceRoutes,
  planningRoutes,
  pricingRoutes,
  productionRoutes,
  qualityRoutes,
  reminderRoutes,
  reportRoutes,
  tdsDepositRoutes,
  tdsRoutes,
  warehouseRoutes,
];

export const SCREENS = MODULES.flatMap(module => module.screens);

const menuEntries = MODULES.flatMap(module =>
  Object.entries(module.menus).flatMap(([menu, entries]) =>
    entries.map(entry => ({...entry, menu})),
  ),
);

export const MENUS = Object.fromEntries(
  groupRecords(
    sortRecords(menuEntries, entry => entry.order ?? Infinity),
    entry => entry.menu,
  ),
);
