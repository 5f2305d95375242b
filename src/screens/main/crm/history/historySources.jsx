import {createSelector} from '@reduxjs/toolkit';
import DocumentRow from '../../../../components/records/DocumentRow';
import {useRecordOpener} from '../../../../hooks/useMenu';
import {selectPartyDocuments} from '../../../../redux/selectors/documents';
import {selectPartyActivities, selectPartyLeads} from '../../../../redux/selectors/leads';
import {selectPayments} from '../../../../redux/selectors/payments';
import {buildRequest} from '../../../../services/api/requests';
import {buildTimestamp, getBusinessDate} from '../../../../utils/dates';
import {ALL_KINDS, listViewPermissions} from '../../../../utils/documentKinds';
import {LEAD_VIEW_PERMISSIONS} from '../../../../utils/leads';
import {formatRupees} from '../../../../utils/numberFormat';
import {PAYMENT_DIRECTIONS, formatPaymentMode} from '../../../../utils/payments';
import VoucherRow from '../../accounts/vouchers/VoucherRow';
import ActivityRow from '../leads/ActivityRow';
import LeadRow from '../leads/LeadRow';

const selectPartyPayments = createSelector(
  [selectPayments, (_, partyId) => partyId],
  (payments, partyId) => payments.filter(payment => payment.party_id === partyId),
);

/** A record with only a business date follows that day's timed entries. */
const getDayEndTimestamp = ({date}) => buildTimestamp(date, '23:59');

/** A document that was submitted on its own date takes the time of that submission. */
const getDocumentTimestamp = document =>
  document.events.find(({at}) => getBusinessDate(at) === document.date)?.at ??
  getDayEndTimestamp(document);

const ActivityEntry = ({record}) => (
  <ActivityRow activity={record} onPress={useRecordOpener()('lead', record.lead_id)} />
);

const DocumentEntry = ({record}) => (
  <DocumentRow document={record} showsKind onPress={useRecordOpener()('document', record.id)} />
);

const PaymentEntry = ({record}) => {
  const getRecordOpener = useRecordOpener();
  const {label, icon, tone} = PAYMENT_DIRECTIONS[record.direction];
  return (
    <VoucherRow
      voucher={record}
      title={label}
      icon={icon}
      iconTone={tone}
      value={formatRupees(record.amount)}
      valueDetail={formatPaymentMode(record.mode)}
      onPress={getRecordOpener('payment', record.id)}
    />
  );
};

/** Entries of the `partyHistorySources` menu. */
export const PARTY_HISTORY_SOURCES = [
  {
    key: 'leads',
    label: 'Leads',
    entity: 'leads',
    selectRecords: selectPartyLeads,
    getTimestamp: lead => lead.created_at,
    component: LeadRow,
    buildListRequest: party_id => buildRequest('GET', '/leads', {query: {party_id}}),
    permissions: LEAD_VIEW_PERMISSIONS,
    order: 10,
  },
  {
    key: 'activities',
    label: 'Activities',
    entity: 'activities',
    selectRecords: selectPartyActivities,
    getTimestamp: activity => activity.at,
    component: ActivityEntry,
    buildListRequest: party_id => buildRequest('GET', '/activities', {query: {party_id}}),
    permissions: LEAD_VIEW_PERMISSIONS,
    order: 20,
  },
  {
    key: 'documents',
    label: 'Documents',
    entity: 'documents',
    selectRecords: selectPartyDocuments,
    getTimestamp: getDocumentTimestamp,
    component: DocumentEntry,
    buildListRequest: party_id => buildRequest('GET', '/documents', {query: {party_id}}),
    permissions: ALL_KINDS.flatMap(kind => listViewPermissions(kind)),
    order: 30,
  },
  {
    key: 'payments',
    label: 'Payments',
    entity: 'payments',
    selectRecords: selectPartyPayments,
    getTimestamp: getDayEndTimestamp,
    component: PaymentEntry,
    buildListRequest: party_id => buildRequest('GET', '/payments', {query: {party_id}}),
    permissions: ['payment.view', 'payment.create', 'payment.reverse', 'ledger.view'],
    order: 40,
  },
];
