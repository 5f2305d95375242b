import {buildRequest} from '../../services/api/requests';
import {deleteRecord, insertRecord, updateRecord} from '../../services/sync/optimisticChanges';
import {getSeriesKey} from '../../utils/numberSeries';

/** @typedef {import('../../services/api/schema').components['schemas']} Schemas */

const COMPANY_ICON = 'office-building-outline';
const BRANCH_ICON = 'map-marker-outline';
const LOCATION_ICON = 'warehouse';

/**
 * The `branches` under the company's GSTIN and state follow a change of either, as on the server.
 *
 * @param {Schemas['CompanyUpdate']} body
 */
export const updateCompany = (company, body, branches = []) => {
  const {gstin, state_code} = {...company, ...body};
  const branchChanges = branches
    .filter(branch => branch.gstin === company.gstin && branch.state_code === company.state_code)
    .map(branch => updateRecord('branches', branch.id, {gstin, state_code}));
  const hasNewRegistration = gstin !== company.gstin || state_code !== company.state_code;
  return {
    request: buildRequest('PATCH', '/company', {body}),
    summary: {title: 'Company settings changed', detail: company.name, icon: COMPANY_ICON},
    optimistic_changes: [
      updateRecord('companies', company.id, body),
      ...(hasNewRegistration ? branchChanges : []),
    ],
  };
};

export const deleteLogo = company => ({
  request: buildRequest('DELETE', '/company/logo'),
  summary: {title: 'Logo removed', detail: company.name, icon: COMPANY_ICON},
  optimistic_changes: [deleteRecord('company_logos', company.id)],
});

export const updateNumberSeries = (series, {prefix, starting_number}) => {
  const {kind, gstin, start_year} = series;
  const issuedCount = series.next_number - series.starting_number;
  return {
    request: buildRequest('PUT', '/number-series', {
      body: {kind, gstin, start_year, prefix, starting_number},
    }),
    summary: {title: 'Number series changed', detail: series.label, icon: 'pound'},
    optimistic_changes: [
      insertRecord('number_series', {
        id: getSeriesKey(series),
        prefix,
        starting_number,
        next_number: starting_number + issuedCount,
      }),
    ],
  };
};

const resolveBranchGstin = (company, {gstin, state_code}) =>
  gstin ?? (state_code === company.state_code ? company.gstin : null);

/** @param {Schemas['BranchCreate']} body */
export const createBranch = (company, body) => ({
  request: buildRequest('POST', '/branches', {body}),
  summary: {title: 'New branch', detail: body.name, icon: BRANCH_ICON},
  optimistic_changes: [
    insertRecord('branches', {...body, gstin: resolveBranchGstin(company, body)}),
  ],
});

/** @param {Schemas['BranchUpdate']} body */
export const updateBranch = (company, branch, body) => ({
  request: buildRequest('PATCH', '/branches/{branch_id}', {params: {branch_id: branch.id}, body}),
  summary: {title: 'Branch changed', detail: branch.name, icon: BRANCH_ICON},
  optimistic_changes: [
    updateRecord('branches', branch.id, {
      ...body,
      gstin: resolveBranchGstin(company, {...branch, ...body}),
    }),
  ],
});

/** @param {Schemas['LocationCreate']} body */
export const createLocation = body => ({
  request: buildRequest('POST', '/locations', {body}),
  summary: {title: 'New location', detail: body.name, icon: LOCATION_ICON},
  optimistic_changes: [insertRecord('locations', body)],
});

/** @param {Schemas['LocationUpdate']} body */
export const updateLocation = (location, body) => ({
  request: buildRequest('PATCH', '/locations/{location_id}', {
    params: {location_id: location.id},
    body,
  }),
  summary: {title: 'Location changed', detail: location.name, icon: LOCATION_ICON},
  optimistic_changes: [updateRecord('locations', location.id, body)],
});
