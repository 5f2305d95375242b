import {useState} from 'react';
import {useSelector} from 'react-redux';
import Card from '../../../components/Card';
import DetailLine from '../../../components/DetailLine';
import FigureRow from '../../../components/FigureRow';
import ListRow from '../../../components/ListRow';
import MenuSections from '../../../components/MenuSections';
import MissingRecordScreen from '../../../components/MissingRecordScreen';
import Notice from '../../../components/Notice';
import OverflowMenu from '../../../components/OverflowMenu';
import RecordSyncNotice from '../../../components/RecordSyncNotice';
import RowGroup from '../../../components/RowGroup';
import Screen from '../../../components/Screen';
import ScrollBody from '../../../components/ScrollBody';
import StatusBadge from '../../../components/StatusBadge';
import Text from '../../../components/Text';
import SegmentedBar from '../../../components/charts/SegmentedBar';
import {useRecordOpener} from '../../../hooks/useMenu';
import {useOlderRecord} from '../../../hooks/useOlderRecords';
import {usePermission} from '../../../hooks/usePermission';
import {selectUser} from '../../../redux/selectors/company';
import {selectItem} from '../../../redux/selectors/items';
import {selectInspection} from '../../../redux/selectors/quality';
import {selectIsWaitingToSync} from '../../../redux/selectors/queue';
import {buildRequest} from '../../../services/api/requests';
import {chartColors} from '../../../theme/index';
import {formatTimestamp} from '../../../utils/dates';
import {calculateFraction} from '../../../utils/decimal';
import {formatQuantity} from '../../../utils/numberFormat';
import {
  describeInspectionResult,
  formatLimits,
  formatMeasurement,
  getLotQty,
} from '../../../utils/quality';
import InspectionCorrectionSheet from './InspectionCorrectionSheet';

const REFERENCE_ROWS = {
  work_order: {title: 'Work order', icon: 'factory'},
  document: {title: 'Goods receipt', icon: 'truck-check-outline'},
  job_card: {title: 'Job card', icon: 'card-text-outline'},
};

const ParameterRow = ({parameter}) => (
  <ListRow
    title={parameter.name}
    subtitle={formatLimits(parameter)}
    value={parameter.measured_value && formatMeasurement(parameter.measured_value, parameter.unit)}
    badge={parameter.pass ? {label: 'Pass', tone: 'success'} : {label: 'Fail', tone: 'danger'}}
  />
);

const LotFigures = ({inspection, uom}) => {
  const parts = [
    {label: 'Accepted', qty: inspection.accepted_qty, color: chartColors.green},
    {label: 'Rejected', qty: inspection.rejected_qty, color: chartColors.red},
  ].map(part => ({
    ...part,
    value: formatQuantity(part.qty, uom),
    fraction: calculateFraction(part.qty, getLotQty(inspection)),
  }));
  return (
    <>
      <FigureRow figures={parts} isOnDark />
      <SegmentedBar segments={parts} isOnDark />
    </>
  );
};

const QcInspectionDetailScreen = ({route}) => {
  const {inspectionId} = route.params;
  const inspection = useSelector(state => selectInspection(state, inspectionId));
  const item = useSelector(state => selectItem(state, inspection?.item_id));
  const inspector = useSelector(state => selectUser(state, inspection?.user_id));
  const isWaiting = useSelector(state => selectIsWaitingToSync(state, inspectionId));
  const canInspect = usePermission('qc.create');
  const [isCorrecting, setIsCorrecting] = useState(false);
  const getOpener = useRecordOpener();
  const status = useOlderRecord(
    'qc_inspections',
    buildRequest('GET', '/qc-inspections/{inspection_id}', {params: {inspection_id: inspectionId}}),
    Boolean(inspection),
  );

  if (!inspection) {
    return <MissingRecordScreen title="QC inspection" recordId={inspectionId} status={status} />;
  }
  const hasQuantities = item && getLotQty(inspection).gt(0);
  // An inspection that has not synced is edited in the sync queue.
  const canCorrect = canInspect && !isWaiting && !inspection.is_reversed;
  const actions = [
    canCorrect && {label: 'Correct inspection', icon: 'undo', onPress: () => setIsCorrecting(true)},
  ];
  return (
    <Screen
      title="QC inspection"
      subtitle={item?.name}
      actions={<OverflowMenu actions={actions} />}
      header={hasQuantities && <LotFigures inspection={inspection} uom={item.uom} />}>
      <ScrollBody>
        <RecordSyncNotice recordId={inspectionId} />
        {inspection.is_reversed && (
          <Notice icon="close-circle-outline" message={`Reversed: ${inspection.reversal_reason}`} />
        )}
        <Card title="Result" accessory={<StatusBadge {...describeInspectionResult(inspection)} />}>
          <DetailLine label="Inspected" value={formatTimestamp(inspection.at)} />
          <DetailLine label="By" value={inspector?.name} />
          {inspection.notes ? <Text>{inspection.notes}</Text> : null}
        </Card>
        <RowGroup>
          {inspection.params.map((parameter, index) => (
            <ParameterRow key={index} parameter={parameter} />
          ))}
        </RowGroup>
        <RowGroup>
          <ListRow
            {...REFERENCE_ROWS[inspection.ref_type]}
            subtitle={inspection.ref_number}
            onPress={getOpener(inspection.ref_type, inspection.ref_id)}
          />
        </RowGroup>
        <MenuSections
          menu="recordSections"
          entity="qc_inspections"
          refType="qc_inspection"
          record={inspection}
        />
      </ScrollBody>
      {isCorrecting && (
        <InspectionCorrectionSheet inspection={inspection} onClose={() => setIsCorrecting(false)} />
      )}
    </Screen>
  );
};

export default QcInspectionDetailScreen;
