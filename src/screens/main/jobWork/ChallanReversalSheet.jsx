import {useDispatch} from 'react-redux';
import ReasonSheet from '../../../components/ReasonSheet';
import {reverseJobChallan} from '../../../redux/thunks/jobChallans';
import {showErrorToast, showSuccessToast} from '../../../services/toasts';

const ChallanReversalSheet = ({card, challan, onClose}) => {
  const dispatch = useDispatch();

  const handleConfirm = async reason => {
    try {
      await dispatch(reverseJobChallan(card, challan, reason));
    } catch (error) {
      showErrorToast(error.message);
      return false;
    }
    showSuccessToast(`${challan.number} reversed`);
    return true;
  };

  return (
    <ReasonSheet
      title={`Reverse ${challan.number}?`}
      message="Its stock and charges are undone, and its number stays as cancelled. You can then enter it again correctly."
      confirmLabel="Reverse challan"
      isDestructive
      onConfirm={handleConfirm}
      onClose={onClose}
    />
  );
};

export default ChallanReversalSheet;
