import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import Button from '../../../../components/Button';
import DetailLine from '../../../../components/DetailLine';
import MenuSections from '../../../../components/MenuSections';
import MissingRecordScreen from '../../../../components/MissingRecordScreen';
import Notice from '../../../../components/Notice';
import OverflowMenu from '../../../../components/OverflowMenu';
import RecordSyncNotice from '../../../../components/RecordSyncNotice';
import Screen from '../../../../components/Screen';
import ScrollBody from '../../../../components/ScrollBody';
import Stack from '../../../../components/Stack';
import StatusStepper from '../../../../components/StatusStepper';
import {selectBranch, selectRole} from '../../../../redux/selectors/company';
import {DOCUMENT_KINDS} from '../../../../utils/documentKinds';
import {findPendingTargetLabel} from '../../../../utils/documentLabels';
import {formatMoney} from '../../../../utils/numberFormat';
import {joinDetails} from '../../../../utils/text';
import TotalsCard from '../TotalsCard';
import ChainSection from './ChainSection';
import CounterpartRows from './CounterpartRows';
import FactsCard from './FactsCard';
import HistorySection from './HistorySection';
import LineList from './LineList';
import SummaryCard from './SummaryCard';
import {useDocument} from './useDocument';
import {useDocumentActions} from './useDocumentActions';

const STEP_INDEXES = {draft: 0, submitted: 1, approved: 2, partially_done: 2, done: 3};

const DocumentStepper = ({document}) => {
  const lastStep = document.is_closed_short
    ? 'Closed'
    : DOCUMENT_KINDS[document.kind].progressLabels.at(-1);
  return document.status in STEP_INDEXES ? (
    <StatusStepper
      steps={['Draft', 'Submitted', 'Approved', lastStep]}
      currentIndex={STEP_INDEXES[findPendingTargetLabel(document) ? 'approved' : document.status]}
    />
  ) : null;
};

const StatusNotice = ({document}) => {
  const approverRole = useSelector(state => selectRole(state, document.approver_role_id));
  const lastEvent = document.events.at(-1);

  if (approverRole) {
    return (
      <Notice
        tone="warning"
        icon="check-decagram-outline"
        message={`This has no effect until it is approved by ${approverRole.name}.`}
      />
    );
  }
  return lastEvent?.action === 'rejected' ? (
    <Notice tone="danger" icon="close-octagon-outline" message={`Rejected: ${lastEvent.reason}`} />
  ) : null;
};

const DocumentDetail = ({document}) => {
  const branch = useSelector(state => selectBranch(state, document.branch_id));
  const {footerActions, overflowActions, sheetElement} = useDocumentActions(document);

  const footer = (
    <Stack isRow>
      {footerActions.map(action => (
        <Button
          key={action.label}
          variant={action === footerActions.at(-1) ? 'primary' : 'secondary'}
          label={action.label}
          onPress={action.onPress}
          style={styles.footerButton}
        />
      ))}
    </Stack>
  );

  return (
    <Screen
      title={DOCUMENT_KINDS[document.kind].label}
      subtitle={joinDetails(document.number, document.is_opening && 'Opening balance', branch.name)}
      actions={<OverflowMenu actions={overflowActions} />}
      header={<DocumentStepper document={document} />}
      footer={footer}>
      <ScrollBody>
        <RecordSyncNotice recordId={document.id} />
        <StatusNotice document={document} />
        <SummaryCard document={document} />
        <CounterpartRows document={document} />
        <LineList document={document} />
        <TotalsCard document={document}>
          <DetailLine isTotal label="Total" value={formatMoney(document.total)} />
          {Number(document.tds) > 0 && (
            <DetailLine label="Less TDS" value={formatMoney(document.tds)} />
          )}
        </TotalsCard>
        <ChainSection document={document} />
        <MenuSections menu="documentSections" document={document} />
        <FactsCard document={document} />
        <HistorySection events={document.events} />
        <MenuSections
          menu="recordSections"
          entity="documents"
          refType="document"
          record={document}
        />
      </ScrollBody>
      {sheetElement}
    </Screen>
  );
};

const DocumentDetailScreen = ({route}) => {
  const {documentId} = route.params;
  const {document, status} = useDocument(documentId);

  return document ? (
    <DocumentDetail document={document} />
  ) : (
    <MissingRecordScreen title="Document" recordId={documentId} status={status} />
  );
};

const styles = StyleSheet.create({
  footerButton: {flexGrow: 1, flexShrink: 1},
});

export default DocumentDetailScreen;
