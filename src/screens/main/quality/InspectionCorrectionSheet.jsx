import {useNavigation} from '@react-navigation/native';
import {useDispatch} from 'react-redux';
import ReasonSheet from '../../../components/ReasonSheet';
import {reverseInspection} from '../../../redux/thunks/inspections';
import {showErrorToast} from '../../../services/toasts';

/** Reverses `inspection`, then opens a new one that starts with its checks. */
const InspectionCorrectionSheet = ({inspection, onClose}) => {
  const dispatch = useDispatch();
  const navigation = useNavigation();

  const handleConfirm = async reason => {
    try {
      await dispatch(reverseInspection(inspection, reason));
    } catch (error) {
      showErrorToast(error.message);
      return false;
    }
    navigation.push('QcInspectionForm', {
      refType: inspection.ref_type,
      refId: inspection.ref_id,
      refLineId: inspection.ref_line_id,
      itemId: inspection.item_id,
      reversedInspectionId: inspection.id,
    });
    return true;
  };

  return (
    <ReasonSheet
      title="Correct this inspection?"
      message="Its stock and costs are undone, and it stays on record as reversed. You then enter the right result."
      confirmLabel="Reverse and enter again"
      isDestructive
      onConfirm={handleConfirm}
      onClose={onClose}
    />
  );
};

export default InspectionCorrectionSheet;
