import {useRoute} from '@react-navigation/native';
import {useDispatch, useSelector, useStore} from 'react-redux';
import {useSaveOperation} from '../../../../hooks/useSaveOperation';
import {useStoreState} from '../../../../hooks/useStoreState';
import {scanDraftChanged} from '../../../../redux/scanDraftsSlice';
import {selectPendingOp} from '../../../../redux/selectors/queue';
import {selectScanDraft, selectScanDraftKey} from '../../../../redux/selectors/scanDrafts';

const NO_LINES = [];

/**
 * The scan lines of the location or order `recordId`, which are stored after every change. A queued
 * operation keeps its lines, so Edit in the sync queue reopens them as a draft of their own.
 */
export const useScanDraft = recordId => {
  const dispatch = useDispatch();
  const store = useStore();
  const {editedOperationId, ...params} = useRoute().params;
  const state = useStoreState(editedOperationId);
  const saveOperation = useSaveOperation(editedOperationId);
  const editedOperation = useSelector(rootState => selectPendingOp(rootState, editedOperationId));
  const draftId = editedOperationId ?? recordId;

  // The camera can report several codes between two renders, so this reads the store.
  const getLines = () =>
    selectScanDraft(store.getState(), draftId) ?? editedOperation?.editor.values.lines ?? NO_LINES;
  const updateLines = update =>
    dispatch(
      scanDraftChanged({key: selectScanDraftKey(state, draftId), lines: update(getLines())}),
    );
  const clearLines = () => updateLines(() => NO_LINES);

  /** Resolves to whether `operation` was queued. `editorScreen` is the screen that Edit opens. */
  const submitLines = async (operation, editorScreen, successMessage) => {
    const editor = {screen: editorScreen, params, values: {lines: getLines()}};
    const isSaved = await saveOperation({...operation, editor}, successMessage);
    if (isSaved) {
      clearLines();
    }
    return isSaved;
  };

  return {state, editedOperation, lines: getLines(), updateLines, clearLines, submitLines};
};
