import {useNavigation, useRoute} from '@react-navigation/native';
import {useSelector} from 'react-redux';
import {useMenu} from '../../../../hooks/useMenu';
import {useOperationForm} from '../../../../hooks/useOperationForm';
import {selectDefaultBranch} from '../../../../redux/selectors/company';
import {getBusinessDate} from '../../../../utils/dates';
import {generateId} from '../../../../utils/ids';

/**
 * The form of a new journal, payment, expense or TDS deposit. The route may pass `initialValues`.
 * Saving opens the new record, or goes back to a caller that passed `newRecordId`.
 *
 * @param {object} options
 * @param {string} [options.refType] Without it, saving always goes back.
 * @param {() => object} options.getDefaultValues The form's own fields.
 * @param {(values: object, voucherBody: object) => object} options.buildOperation `voucherBody`
 *   holds the request fields that every voucher has.
 */
export const useVoucherForm = ({refType, getDefaultValues, buildOperation, successMessage}) => {
  const navigation = useNavigation();
  const {initialValues, newRecordId} = useRoute().params ?? {};
  const branch = useSelector(selectDefaultBranch);
  const link = useMenu('recordLinks').find(entry => entry.refType === refType);

  const openRecord = ({id}) => navigation.replace(link.screen, {[link.idParam]: id});

  return useOperationForm({
    getDefaultValues: () => ({
      id: newRecordId ?? generateId(),
      date: getBusinessDate(),
      branch_id: branch.id,
      reference: '',
      narration: '',
      ...getDefaultValues(),
      ...initialValues,
    }),
    buildOperation: values =>
      buildOperation(values, {
        id: values.id,
        date: values.date,
        branch_id: values.branch_id,
        reference: values.reference.trim(),
        narration: values.narration.trim(),
      }),
    successMessage,
    onSaved: link && !newRecordId ? openRecord : undefined,
  });
};
