import {createSelector} from '@reduxjs/toolkit';
import {selectCompany, selectUsers} from '../../../redux/selectors/company';
import {selectUnsortedDocuments} from '../../../redux/selectors/documents';
import {IMPORT_KINDS} from './importKinds';

const buildImportStep = (kind, label, isEssential) => ({
  label,
  icon: IMPORT_KINDS[kind].icon,
  screen: 'Import',
  params: {kind},
  permissions: ['import.run', IMPORT_KINDS[kind].permission],
  selectIsDone: state => IMPORT_KINDS[kind].selectCount(state) > 0,
  isEssential,
});

/** A step needs all of its `permissions`. The checklist closes once every essential step is done. */
export const SETUP_STEPS = [
  {
    label: 'Add your address and logo',
    icon: 'office-building-outline',
    screen: 'CompanyProfile',
    permissions: ['company.update'],
    selectIsDone: state => Boolean(selectCompany(state)?.address),
  },
  buildImportStep('items', 'Bring in your items', true),
  buildImportStep('parties', 'Bring in your parties', true),
  buildImportStep('stock', 'Bring in opening stock', false),
  buildImportStep('invoices', 'Bring in unpaid invoices', false),
  buildImportStep('bills', 'Bring in unpaid bills', false),
  {
    label: 'Invite your team',
    icon: 'account-plus-outline',
    screen: 'UserList',
    permissions: ['user.manage'],
    selectIsDone: state => selectUsers(state).length > 1,
  },
  {
    label: 'Make your first sale',
    icon: 'file-document-edit-outline',
    screen: 'DocumentEditor',
    params: {kind: 'INVOICE'},
    permissions: ['invoice.create'],
    selectIsDone: createSelector([selectUnsortedDocuments], documents =>
      documents.some(document => document.kind === 'INVOICE' && document.has_series_number),
    ),
    isEssential: true,
  },
];

export const selectIsChecklistVisible = state =>
  !state.sync.isCachePartial &&
  !state.checklist.dismissedCompanyIds.includes(state.session.companyId) &&
  SETUP_STEPS.some(step => step.isEssential && !step.selectIsDone(state));
