import {useSelector} from 'react-redux';
import ListRow from '../../../components/ListRow';
import MissingRecordScreen from '../../../components/MissingRecordScreen';
import RecordList from '../../../components/RecordList';
import Screen from '../../../components/Screen';
import {selectDocument} from '../../../redux/selectors/documents';
import {selectRecordInspections} from '../../../redux/selectors/quality';
import {formatQuantity} from '../../../utils/numberFormat';
import {getUninspectedLineQty, listInspectableLines} from '../../../utils/quality';
import {joinDetails} from '../../../utils/text';

const EMPTY_STATE = {
  icon: 'check-decagram-outline',
  title: 'Nothing to inspect',
  message: 'Only the stock of an approved goods receipt can be inspected.',
};

const QcReceiptLinesScreen = ({navigation, route}) => {
  const {documentId} = route.params;
  const receipt = useSelector(state => selectDocument(state, documentId));
  const inspections = useSelector(state => selectRecordInspections(state, documentId));

  if (!receipt) {
    return <MissingRecordScreen title="Inspect goods" recordId={documentId} />;
  }
  const renderRow = line => {
    const isWaiting = getUninspectedLineQty(line, inspections).gt(0);
    const params = {refType: 'document', refId: documentId, refLineId: line.id};
    return (
      <ListRow
        title={line.name}
        subtitle={joinDetails(`${formatQuantity(line.qty, line.uom)} received`, line.batch_number)}
        icon="package-variant-closed"
        badge={
          isWaiting ? {label: 'To inspect', tone: 'info'} : {label: 'Inspected', tone: 'success'}
        }
        onPress={isWaiting ? () => navigation.push('QcInspectionForm', params) : undefined}
      />
    );
  };

  return (
    <Screen title="Inspect goods" subtitle={joinDetails(receipt.number, receipt.party_name)}>
      <RecordList
        records={listInspectableLines(receipt)}
        renderRow={renderRow}
        empty={EMPTY_STATE}
      />
    </Screen>
  );
};

export default QcReceiptLinesScreen;
