import {useNavigation} from '@react-navigation/native';
import {useSelector, useStore} from 'react-redux';
import {useConfirmedSave} from '../../../hooks/useConfirmedSave';
import {useRecordActions} from '../../../hooks/useMenu';
import {useSaveOperation} from '../../../hooks/useSaveOperation';
import {useShare} from '../../../hooks/useShare';
import {releaseWorkOrder, undoOutput} from '../../../redux/operations/workOrders';
import {selectBranch, selectCompany, selectLocation} from '../../../redux/selectors/company';
import {listPrintedValues} from '../../../redux/selectors/customFields';
import {selectPermissionCheck} from '../../../redux/selectors/session';
import {selectWorkplaceName} from '../../../redux/selectors/shopFloor';
import {renderWorkOrderSheet} from '../../../services/pdf/workOrderSheet';
import {showErrorToast} from '../../../services/toasts';
import {formatQuantity} from '../../../utils/numberFormat';
import {
  findOpenJobCardError,
  getHeldQty,
  getInspectedQty,
  getUninspectedQty,
  isOrderActive,
  isOrderInProduction,
  isOrderOpen,
} from '../../../utils/workOrders';
import {useOrderJobCards} from '../jobWork/useOrderJobCards';

const useShareSheet = order => {
  const store = useStore();
  const {sharePdf} = useShare();
  return () => {
    const state = store.getState();
    const html = renderWorkOrderSheet({
      company: selectCompany(state),
      branch: selectBranch(state, order.branch_id),
      store: selectLocation(state, order.location_id),
      order,
      customValues: listPrintedValues(state, 'work_orders', order),
      getWorkplace: operation => selectWorkplaceName(state, operation),
    });
    return sharePdf({html, fileName: `Work order ${order.number ?? order.item_name}`});
  };
};

/** Returns what the user may do with `order` now. The last of `footerActions` is the next step. */
export const useWorkOrderActions = order => {
  const navigation = useNavigation();
  const confirmAndSave = useConfirmedSave();
  const saveOperation = useSaveOperation();
  const hasPermission = useSelector(selectPermissionCheck);
  const shareSheet = useShareSheet(order);
  const moduleActions = useRecordActions('workOrderActions', order);
  const {unusedCards, createCards} = useOrderJobCards(order);
  const uninspectedQty = getUninspectedQty(order);
  const canUpdate = isOrderOpen(order) && hasPermission('work_order.update');
  const canIssue = isOrderActive(order) && hasPermission('work_order.issue');
  const canRecordOutput = isOrderActive(order) && hasPermission('work_order.record_output');
  const canClose = isOrderOpen(order) && hasPermission('work_order.close');

  const createOpener = (screen, params) => () =>
    navigation.push(screen, {workOrderId: order.id, ...params});

  const createClosureOpener = params => {
    const error = findOpenJobCardError(order, unusedCards);
    return error ? () => showErrorToast(error) : createOpener('WorkOrderClosure', params);
  };

  const handleRelease = async () => {
    if (await saveOperation(releaseWorkOrder(order), 'Work order released')) {
      await createCards();
    }
  };

  const handleUndoOutput = () =>
    confirmAndSave({
      title: 'Remove this output?',
      message: `The ${formatQuantity(uninspectedQty, order.uom)} waiting for QC will no longer count as made.`,
      confirmLabel: 'Remove',
      isDestructive: true,
      buildOperation: () => undoOutput(order),
      successMessage: 'Output removed',
    });

  const footerActions = [
    ...moduleActions.footerActions,
    canUpdate &&
      order.status === 'planned' && {
        label: 'Release to the shop floor',
        onPress: handleRelease,
      },
    canIssue && {label: 'Issue', onPress: createOpener('WorkOrderMaterial')},
    hasPermission('qc.create') &&
      uninspectedQty.gt(0) && {
        label: 'QC',
        onPress: () =>
          navigation.push('QcInspectionForm', {refType: 'work_order', refId: order.id}),
      },
    canRecordOutput &&
      isOrderInProduction(order) && {
        label: 'Record output',
        onPress: createOpener('WorkOrderOutput'),
      },
  ];
  const overflowActions = [
    {label: 'Share work order sheet', icon: 'printer-outline', onPress: shareSheet},
    canUpdate && {
      label: 'Edit work order',
      icon: 'pencil-outline',
      onPress: createOpener('WorkOrderForm'),
    },
    canIssue &&
      order.materials.some(material => getHeldQty(material).gt(0)) && {
        label: 'Return material',
        icon: 'keyboard-return',
        onPress: createOpener('WorkOrderMaterial', {isReturn: true}),
      },
    canRecordOutput &&
      uninspectedQty.gt(0) && {
        label: 'Remove output waiting for QC',
        icon: 'undo',
        onPress: handleUndoOutput,
      },
    ...moduleActions.overflowActions,
    canClose &&
      isOrderInProduction(order) &&
      Number(order.recorded_qty) > 0 && {
        label: 'Complete short',
        icon: 'flag-checkered',
        onPress: createClosureOpener(),
      },
    canClose &&
      getInspectedQty(order).eq(0) && {
        label: 'Cancel work order',
        icon: 'close-circle-outline',
        isDestructive: true,
        onPress: createClosureOpener({isCancellation: true}),
      },
  ];
  return {footerActions: footerActions.filter(Boolean), overflowActions};
};
