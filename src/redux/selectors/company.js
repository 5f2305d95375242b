import {createSelector} from '@reduxjs/toolkit';
import {sortByName, sortRecords} from '../../utils/collections';
import {isStore} from '../../utils/stock';
import {createRecordSelectors} from './records';
import {selectAccess} from './session';

const companies = createRecordSelectors('companies');
const logos = createRecordSelectors('company_logos');
const numberSeries = createRecordSelectors('number_series');
const branches = createRecordSelectors('branches');
const locations = createRecordSelectors('locations');
const roles = createRecordSelectors('roles');
const users = createRecordSelectors('users');

// The server's defaults use the same order. A pending record has no `position` yet.
const sortByCreation = records =>
  sortRecords(
    sortRecords(records, record => record.id),
    record => record.position ?? Infinity,
  );

/** Selects the open company, with its `logo` as a data URI if it has one. */
export const selectCompany = createSelector(
  [
    state => companies.selectById(state, state.session.companyId),
    state => logos.selectById(state, state.session.companyId),
  ],
  (company, logo) => (logo ? {...company, logo: logo.data_uri} : company),
);

/** Selects the server address to give to other phones. */
export const selectPublicServerUrl = state =>
  selectCompany(state).api_base_url || state.session.serverUrl;

export const selectNumberSeriesById = numberSeries.selectMap;

export const selectBranch = branches.selectById;

export const selectAllBranches = createSelector([branches.selectAll], sortByCreation);

/** Selects the branches that the user may work in. */
export const selectUserBranches = createSelector(
  [selectAllBranches, selectAccess],
  (allBranches, {branch_ids}) =>
    allBranches.filter(branch => branch_ids === null || branch_ids.includes(branch.id)),
);

export const selectHasEveryBranch = state =>
  selectUserBranches(state).length === selectAllBranches(state).length;

/** Selects the branch chosen on Home, or undefined for all of the user's branches. */
export const selectBranchFilter = state =>
  selectUserBranches(state).find(branch => branch.id === state.session.branchId);

/** Selects the branch that a new record belongs to by default. */
export const selectDefaultBranch = state =>
  selectBranchFilter(state) ?? selectUserBranches(state)[0];

export const selectLocation = locations.selectById;

export const selectLocationsById = locations.selectMap;

export const selectAllLocations = createSelector([locations.selectAll], sortByCreation);

/** Selects the warehouses, factories and shops of the user's branches. */
export const selectUserStores = createSelector(
  [selectAllLocations, selectUserBranches],
  (allLocations, userBranches) =>
    allLocations.filter(
      location =>
        isStore(location) && userBranches.some(branch => branch.id === location.branch_id),
    ),
);

export const selectDefaultStore = state => {
  const stores = selectUserStores(state);
  return stores.find(store => store.branch_id === selectDefaultBranch(state).id) ?? stores[0];
};

export const selectRole = roles.selectById;

export const selectRoles = createSelector([roles.selectAll], sortByName);

export const selectUser = users.selectById;

export const selectUsers = createSelector([users.selectAll], sortByName);
