import {useSelector} from 'react-redux';
import CustomFields from '../../../components/forms/CustomFields';
import FormScreen from '../../../components/forms/FormScreen';
import {requireRecord} from '../../../components/requireRecord';
import {useGstinConfirmation} from '../../../hooks/useGstinConfirmation';
import {useRecordForm} from '../../../hooks/useRecordForm';
import {createParty, updateParty} from '../../../redux/operations/parties';
import {selectDefaultBranch} from '../../../redux/selectors/company';
import {selectParty} from '../../../redux/selectors/parties';
import PartyFields from './PartyFields';
import {buildNewParty, toPartyBody, toPartyFormValues} from './partyFormValues';

const PartyFormScreen = ({navigation, route}) => {
  const partyId = route.params?.partyId;
  const party = useSelector(state => selectParty(state, partyId));
  const branch = useSelector(selectDefaultBranch);
  const confirmGstin = useGstinConfirmation();
  const editor = useRecordForm({
    record: party,
    customFieldEntity: 'parties',
    toFormValues: record => toPartyFormValues(record ?? buildNewParty(branch.state_code)),
    toBody: toPartyBody,
    buildCreate: createParty,
    buildUpdate: updateParty,
    confirmSave: values => confirmGstin(values.gstin, party?.gstin),
    successMessage: 'Party saved',
    onCreated: id => navigation.replace('PartyDetail', {partyId: id}),
  });

  return (
    <FormScreen title={party ? 'Edit party' : 'New party'} editor={editor} saveLabel="Save party">
      <PartyFields />
      <CustomFields entity="parties" />
    </FormScreen>
  );
};

export default requireRecord(PartyFormScreen, {
  title: 'Edit party',
  idParam: 'partyId',
  selectRecord: selectParty,
});
