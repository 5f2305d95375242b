import {buildRequest} from '../../services/api/requests';
import {buildPortalFile} from '../../services/exports/portalFile';
import {sendBetweenSyncs} from './syncedRequests';

// Only the server calculates pay, so these are not queued. Each rejects with an ApiError.

const PAYROLL_TIMEOUT_MS = 60_000;

const sendPayrollRequest = request => sendBetweenSyncs({...request, timeoutMs: PAYROLL_TIMEOUT_MS});

export const createPayrollRun = month =>
  sendPayrollRequest(buildRequest('POST', '/payroll-runs', {body: {month}}));

export const recalculatePayrollRun = run =>
  sendPayrollRequest(
    buildRequest('POST', '/payroll-runs/{run_id}/recalculate', {params: {run_id: run.id}}),
  );

/** The server refuses unless `run` is still its current revision. */
export const finalisePayrollRun = (run, date) =>
  sendPayrollRequest(
    buildRequest('POST', '/payroll-runs/{run_id}/finalise', {
      params: {run_id: run.id},
      body: {revision: run.revision, date},
    }),
  );

export const deletePayrollRun = run =>
  sendPayrollRequest(buildRequest('DELETE', '/payroll-runs/{run_id}', {params: {run_id: run.id}}));

export const adjustPayslip = (payslip, body) =>
  sendPayrollRequest(
    buildRequest('POST', '/payslips/{payslip_id}/adjust', {params: {payslip_id: payslip.id}, body}),
  );

/** Resolves to the argument of `shareFile`. */
export const fetchEcrFile = run => async dispatch => {
  const file = await dispatch(
    sendPayrollRequest(
      buildRequest('GET', '/payroll-runs/{run_id}/pf-ecr', {params: {run_id: run.id}}),
    ),
  );
  return {...buildPortalFile(file), mimeType: 'text/plain'};
};
