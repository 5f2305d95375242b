import {isOpen, isOverdue} from '../../../../utils/documents';

// A filter is `{kind, status, partyId, branchId, dateFrom, dateTo}`. An empty field matches all.

export const STATUS_FILTER_LABELS = {
  open: 'Open',
  overdue: 'Overdue',
  draft: 'Draft',
  submitted: 'In approval',
  done: 'Completed',
  cancelled: 'Cancelled',
};

const STATUS_PREDICATES = {open: isOpen, overdue: isOverdue};

export const filterDocuments = (
  documents,
  {kind, status, partyId, branchId, dateFrom, dateTo},
  today,
) =>
  documents.filter(
    document =>
      (!kind || document.kind === kind) &&
      (!status || (STATUS_PREDICATES[status]?.(document, today) ?? document.status === status)) &&
      (!partyId || document.party_id === partyId) &&
      (!branchId || document.branch_id === branchId || document.to_branch_id === branchId) &&
      (!dateFrom || document.date >= dateFrom) &&
      (!dateTo || document.date <= dateTo),
  );

/** The cache lacks only closed documents. */
export const canMatchOlderDocuments = ({status}) =>
  !status || status === 'done' || status === 'cancelled';

export const toDocumentQuery = (filter, search) => {
  const query = {
    kind: filter.kind,
    status: filter.status,
    party_id: filter.partyId,
    branch_id: filter.branchId,
    date_from: filter.dateFrom,
    date_to: filter.dateTo,
    search: search.trim(),
  };
  return Object.fromEntries(Object.entries(query).filter(([, value]) => value));
};
