import {v5 as uuidV5, v7 as uuidV7} from 'uuid';
import {getCurrentTimeMs} from './clock';

let generatedIdCount = 0;

/** Ids sort in the order of creation, also when the device clock is wrong. */
export const generateId = () => {
  generatedIdCount += 1;
  return uuidV7({msecs: getCurrentTimeMs(), seq: generatedIdCount});
};

/** Returns the time at which `generateId` returned `id`. */
export const getIdTimestamp = id =>
  new Date(parseInt(id.replace('-', '').slice(0, 12), 16)).toISOString();

// The server derives the same ids, so a pending change can address a row before it exists.

export const deriveStockBalanceId = (itemId, locationId, holderId) =>
  uuidV5(`${locationId}:${holderId ?? ''}`, itemId);

export const deriveBinId = (itemId, locationId) => uuidV5(`bin:${locationId}`, itemId);

export const derivePartyBalanceId = (partyId, branchId) => uuidV5(branchId, partyId);

export const deriveVirtualLocationId = (branchId, locationType, partyId) =>
  uuidV5(`${locationType}:${partyId ?? ''}`, branchId);

export const deriveSalesDayTotalId = (branchId, date) => uuidV5(date, branchId);

export const deriveAttendanceId = (employeeId, date) => uuidV5(date, employeeId);

export const deriveRosterEntryId = (assignmentId, employeeId) => uuidV5(employeeId, assignmentId);

export const deriveTargetId = (userId, period) => uuidV5(period, userId);

export const deriveOutboxMessageId = (reminderId, branchId, channel) =>
  uuidV5(`${branchId}:${channel}`, reminderId);

export const deriveNotificationPreferenceId = (companyId, userId) =>
  uuidV5(`notification_preference:${userId}`, companyId);
