import {selectAccess} from './session';

/** A user id belongs to one company, so the key also separates companies and servers. */
export const selectScanDraftKey = (state, draftId) => `${selectAccess(state).user_id}|${draftId}`;

/** Selects the lines scanned so far for a location or an order, or undefined. */
export const selectScanDraft = (state, draftId) =>
  state.scanDrafts[selectScanDraftKey(state, draftId)];
