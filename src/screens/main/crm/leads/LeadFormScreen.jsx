import {useSelector, useStore} from 'react-redux';
import CustomFields from '../../../../components/forms/CustomFields';
import FormScreen from '../../../../components/forms/FormScreen';
import {requireRecord} from '../../../../components/requireRecord';
import {useConfirm} from '../../../../hooks/useConfirm';
import {useRecordForm} from '../../../../hooks/useRecordForm';
import {createLead, updateLead} from '../../../../redux/operations/leads';
import {selectDefaultBranch} from '../../../../redux/selectors/company';
import {selectLead, selectLeads} from '../../../../redux/selectors/leads';
import {selectAccess} from '../../../../redux/selectors/session';
import {findOpenDuplicates} from '../../../../utils/leadDuplicates';
import LeadFields from './LeadFields';
import {toLeadBody, toLeadFormValues} from './leadFormValues';

const LeadFormScreen = ({navigation, route}) => {
  const leadId = route.params?.leadId;
  const store = useStore();
  const lead = useSelector(state => selectLead(state, leadId));
  const branch = useSelector(selectDefaultBranch);
  const {user_id: userId} = useSelector(selectAccess);
  const confirm = useConfirm();

  /** Resolves to `buildOperation(body)`, or to nothing if the user declines a duplicate. */
  const confirmDuplicate = async (body, buildOperation) => {
    const [duplicate] = findOpenDuplicates(selectLeads(store.getState()), {id: leadId, ...body});
    if (!duplicate) {
      return buildOperation(body);
    }
    const isConfirmed = await confirm({
      title: 'Is this a separate lead?',
      message: `The open lead ${duplicate.name} has the same name, phone or e-mail.`,
      confirmLabel: 'Keep both',
    });
    return isConfirmed ? buildOperation({...body, allow_duplicate: true}) : undefined;
  };

  const editor = useRecordForm({
    record: lead,
    customFieldEntity: 'leads',
    toFormValues: record =>
      toLeadFormValues(record ?? {branch_id: branch.id, owner_user_id: userId}),
    toBody: toLeadBody,
    buildCreate: fields => confirmDuplicate(fields, body => createLead(store.getState(), body)),
    buildUpdate: (record, fields) => confirmDuplicate(fields, body => updateLead(record, body)),
    successMessage: 'Lead saved',
    onCreated: id => navigation.replace('LeadDetail', {leadId: id}),
  });

  return (
    <FormScreen title={lead ? 'Edit lead' : 'New lead'} editor={editor} saveLabel="Save lead">
      <LeadFields isNew={!lead} />
      <CustomFields entity="leads" />
    </FormScreen>
  );
};

export default requireRecord(LeadFormScreen, {
  title: 'Edit lead',
  idParam: 'leadId',
  selectRecord: selectLead,
});
