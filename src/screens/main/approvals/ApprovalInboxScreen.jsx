import {useState} from 'react';
import {useSelector, useStore} from 'react-redux';
import ChipGroup from '../../../components/ChipGroup';
import ListDetailLayout from '../../../components/ListDetailLayout';
import ReasonSheet from '../../../components/ReasonSheet';
import RecordList from '../../../components/RecordList';
import Screen from '../../../components/Screen';
import SyncBadge from '../../../components/SyncBadge';
import {useConfirmedSave} from '../../../hooks/useConfirmedSave';
import {useDetailPane} from '../../../hooks/useDetailPane';
import {useSaveOperation} from '../../../hooks/useSaveOperation';
import {approveDocument, rejectDocument} from '../../../redux/operations/documents';
import {selectApprovalQueues} from '../../../redux/selectors/approvals';
import {selectEmployeesById} from '../../../redux/selectors/employees';
import {groupRecords} from '../../../utils/collections';
import {getKindNoun, getKindPluralLabel} from '../../../utils/documentKinds';
import {hasAmounts} from '../../../utils/documents';
import {formatCount, formatMoney} from '../../../utils/numberFormat';
import {joinDetails} from '../../../utils/text';
import DocumentDetailScreen from '../documents/detail/DocumentDetailScreen';
import LeaveRequestCard from '../hr/leave/LeaveRequestCard';
import SubmittedDocumentCard from './SubmittedDocumentCard';
import {selectInboxLeave} from './inboxSelectors';

const OTHERS_GROUP = 'others';

const buildGroup = (value, label, records) => ({
  value,
  label: `${label} · ${records.length}`,
  records,
});

const listGroups = ({own, others}, leaveRequests) => [
  buildGroup('own', 'For you', [...own, ...leaveRequests]),
  ...[...groupRecords(own, document => document.kind)].map(([kind, documents]) =>
    buildGroup(kind, getKindPluralLabel(kind), documents),
  ),
  ...(leaveRequests.length > 0 ? [buildGroup('leave', 'Leave', leaveRequests)] : []),
  ...(others.length > 0 ? [buildGroup(OTHERS_GROUP, 'With others', others)] : []),
];

const ApprovalInboxScreen = ({navigation, route}) => {
  const store = useStore();
  const queues = useSelector(selectApprovalQueues);
  const leaveRequests = useSelector(selectInboxLeave);
  const employeesById = useSelector(selectEmployeesById);
  const confirmAndSave = useConfirmedSave();
  const saveOperation = useSaveOperation();
  const {paneParams, openDetail} = useDetailPane('DocumentDetail');
  const [rejectedDocument, setRejectedDocument] = useState(null);
  const groups = listGroups(queues, leaveRequests);
  const group = groups.find(({value}) => value === route.params?.group) ?? groups[0];

  // The next card takes the approved card's position, so a double tap would approve it unseen.
  const handleApprove = document =>
    confirmAndSave({
      title: `Approve this ${getKindNoun(document.kind)}?`,
      message: joinDetails(
        document.number,
        document.party_name,
        hasAmounts(document) && formatMoney(document.total),
      ),
      confirmLabel: 'Yes, approve',
      buildOperation: () => approveDocument(store.getState(), document),
      successMessage: 'Approved',
    });

  const handleReject = reason =>
    saveOperation(rejectDocument(store.getState(), rejectedDocument, reason), 'Rejected');

  const renderDocument = document => (
    <SubmittedDocumentCard
      document={document}
      isSelected={document.id === paneParams?.documentId}
      onOpen={() => openDetail({documentId: document.id})}
      onApprove={group.value === OTHERS_GROUP ? undefined : handleApprove}
      onReject={setRejectedDocument}
    />
  );

  const renderCard = record =>
    leaveRequests.includes(record) ? (
      <LeaveRequestCard request={record} employee={employeesById.get(record.employee_id)} />
    ) : (
      renderDocument(record)
    );

  return (
    <Screen
      title="Approvals"
      subtitle={`${formatCount(groups[0].records.length, 'request')} waiting for you`}
      actions={<SyncBadge />}
      isWide>
      {groups.length > 1 && (
        <ChipGroup
          label="Group"
          options={groups}
          value={group.value}
          onChange={value => navigation.setParams({group: value})}
          isScrollable
        />
      )}
      <ListDetailLayout
        detailScreen={DocumentDetailScreen}
        paneParams={paneParams}
        isEmpty={group.records.length === 0}>
        <RecordList
          records={group.records}
          renderRow={renderCard}
          empty={{
            icon: 'check-decagram-outline',
            title: 'Nothing to approve',
            message: 'Documents and leave that need your approval will appear here.',
          }}
          hasSeparateCards
        />
      </ListDetailLayout>
      {rejectedDocument && (
        <ReasonSheet
          title={`Reject ${rejectedDocument.number}?`}
          message="It goes back to draft, with your reason."
          confirmLabel="Reject"
          isDestructive
          onConfirm={handleReject}
          onClose={() => setRejectedDocument(null)}
        />
      )}
    </Screen>
  );
};

export default ApprovalInboxScreen;
