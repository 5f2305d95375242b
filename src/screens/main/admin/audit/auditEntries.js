export const AUDIT_ACTIONS = {
  create: {verb: 'added', icon: 'plus', tone: 'success'},
  update: {verb: 'changed', icon: 'pencil-outline', tone: 'info'},
  delete: {verb: 'deleted', icon: 'delete-outline', tone: 'danger'},
};

export const describeAuditAction = entry =>
  `${entry.entity_label} ${AUDIT_ACTIONS[entry.action].verb}`;

export const getAuthorName = entry => entry.user_name ?? 'Dhuri (automatic)';
