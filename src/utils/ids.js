import {v5 as uuidV5, v7 as uuidV7} from 'uuid';

export const generateId = () => uuidV7();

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
