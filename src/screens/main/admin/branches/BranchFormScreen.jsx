import {useSelector} from 'react-redux';
import AddressFields from '../../../../components/forms/AddressFields';
import FormScreen from '../../../../components/forms/FormScreen';
import GstinField from '../../../../components/forms/GstinField';
import TextField from '../../../../components/forms/TextField';
import HistoryLink from '../../../../components/records/HistoryLink';
import {requireRecord} from '../../../../components/requireRecord';
import {useGstinConfirmation} from '../../../../hooks/useGstinConfirmation';
import {useRecordForm} from '../../../../hooks/useRecordForm';
import {createBranch, updateBranch} from '../../../../redux/operations/company';
import {selectBranch, selectCompany} from '../../../../redux/selectors/company';
import {normalizeGstin} from '../../../../utils/gstin';

const toFormValues = ({name = '', gstin, state_code, address = '', city = '', pincode = ''}) => ({
  name,
  gstin: gstin ?? '',
  state_code,
  address,
  city,
  pincode,
});

const BranchFormScreen = ({navigation, route}) => {
  const company = useSelector(selectCompany);
  const branch = useSelector(state => selectBranch(state, route.params?.branchId));
  const confirmGstin = useGstinConfirmation();
  const editor = useRecordForm({
    record: branch,
    toFormValues: record => toFormValues(record ?? {state_code: company.state_code}),
    toBody: values => ({
      ...values,
      name: values.name.trim(),
      gstin: normalizeGstin(values.gstin) || null,
    }),
    buildCreate: body => createBranch(company, body),
    buildUpdate: (record, body) => updateBranch(company, record, body),
    confirmSave: values => confirmGstin(values.gstin, branch?.gstin),
    successMessage: 'Branch saved',
    onCreated: branchId => navigation.replace('LocationForm', {branchId}),
  });

  return (
    <FormScreen
      title={branch ? 'Edit branch' : 'New branch'}
      editor={editor}
      saveLabel="Save branch">
      <TextField name="name" label="Branch name" autoCapitalize="words" isRequired />
      <GstinField hint="If empty, a branch in the company's state takes the company's GSTIN. Without one it charges no GST." />
      <AddressFields />
      {branch && <HistoryLink record={branch} />}
    </FormScreen>
  );
};

export default requireRecord(BranchFormScreen, {
  title: 'Edit branch',
  idParam: 'branchId',
  selectRecord: selectBranch,
});
