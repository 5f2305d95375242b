import {useState} from 'react';
import {useSelector, useStore} from 'react-redux';
import EmptyState from '../../../components/EmptyState';
import MissingRecordScreen from '../../../components/MissingRecordScreen';
import Screen from '../../../components/Screen';
import FormScreen from '../../../components/forms/FormScreen';
import TextField from '../../../components/forms/TextField';
import {useAttachFile} from '../../../hooks/useAttachFile';
import {useConfirm} from '../../../hooks/useConfirm';
import {useOperationForm} from '../../../hooks/useOperationForm';
import {usePermission} from '../../../hooks/usePermission';
import {createInspection} from '../../../redux/operations/quality';
import {selectItem} from '../../../redux/selectors/items';
import {
  selectInspection,
  selectInspectionLot,
  selectItemTemplate,
} from '../../../redux/selectors/quality';
import {selectBaseState} from '../../../redux/selectors/queue';
import {showErrorToast} from '../../../services/toasts';
import {getCurrentTimestamp} from '../../../utils/clock';
import {getLotQty} from '../../../utils/quality';
import {joinDetails} from '../../../utils/text';
import {MAX_LENGTHS} from '../../../utils/validation';
import {findSubcontractedLotError} from '../../../utils/workOrders';
import ChecklistFields from './ChecklistFields';
import InspectionFilesField from './InspectionFilesField';
import LotQuantityFields from './LotQuantityFields';
import {toInspectionBody, toInspectionFormValues} from './inspectionFormValues';

const DEVIATION_QUESTION = {
  title: 'Accept with a failed check?',
  message: 'A check failed, but nothing is rejected. The lot will be marked as a deviation.',
  confirmLabel: 'Accept',
};

/** The route's parameters are the `reference` of `selectInspectionLot`, and `reversedInspectionId`. */
const QcInspectionFormScreen = ({navigation, route}) => {
  const {refType, refId, reversedInspectionId, editedOperationId} = route.params;
  const store = useStore();
  const confirm = useConfirm();
  const attachFile = useAttachFile();
  const canAttach = usePermission('attachment.create');

  const getState = () => selectBaseState(store.getState(), editedOperationId);
  const [lot] = useState(() => selectInspectionLot(getState(), route.params));
  const item = useSelector(state => selectItem(state, lot?.itemId));

  const buildOperation = async values => {
    const body = toInspectionBody(values);
    if (!lot.qty && body.params.length === 0) {
      return showErrorToast('Add at least one check.');
    }
    const isDeviation = lot.qty && body.rejected_qty === '0' && body.params.some(({pass}) => !pass);
    if (isDeviation && !(await confirm(DEVIATION_QUESTION))) {
      return undefined;
    }
    const state = getState();
    const currentLot = selectInspectionLot(state, route.params);
    if (!currentLot || currentLot.qty?.lt(getLotQty(body))) {
      return showErrorToast('That quantity is no longer waiting. Someone may have inspected it.');
    }
    const jobCardError =
      refType === 'work_order' && findSubcontractedLotError(currentLot.record, getLotQty(body));
    if (jobCardError) {
      return showErrorToast(jobCardError);
    }
    return createInspection(state, currentLot, {
      ...body,
      ref_type: refType,
      ref_id: refId,
      ref_line_id: lot.line?.id,
      item_id: lot.itemId,
      at: getCurrentTimestamp(),
    });
  };

  const handleSaved = ({id, files}) => {
    const reference = {ref_type: 'qc_inspection', ref_entity: 'qc_inspections', ref_id: id};
    files.forEach(file => attachFile(file, reference));
    if (reversedInspectionId) {
      navigation.popTo('QcInspectionDetail', {inspectionId: id});
    } else {
      navigation.goBack();
    }
  };

  const editor = useOperationForm({
    getDefaultValues: () =>
      toInspectionFormValues(
        lot,
        selectItemTemplate(getState(), lot?.itemId),
        selectInspection(getState(), reversedInspectionId),
      ),
    buildOperation,
    successMessage: 'Inspection saved',
    onSaved: handleSaved,
  });

  if (!lot) {
    return <MissingRecordScreen title="QC inspection" recordId={refId} />;
  }
  if (lot.qty?.lte(0)) {
    return (
      <Screen title="QC inspection">
        <EmptyState
          icon="check-decagram-outline"
          title="Nothing is waiting for QC"
          message="Everything recorded so far has been inspected."
        />
      </Screen>
    );
  }
  return (
    <FormScreen
      title="QC inspection"
      subtitle={joinDetails(item?.name, lot.record?.number)}
      editor={editor}
      saveLabel="Save inspection">
      {lot.qty && <LotQuantityFields waitingQty={lot.qty} uom={item?.uom} />}
      <ChecklistFields />
      <TextField name="notes" label="Notes" maxLength={MAX_LENGTHS.note} multiline />
      {canAttach && !editedOperationId && <InspectionFilesField />}
    </FormScreen>
  );
};

export default QcInspectionFormScreen;
