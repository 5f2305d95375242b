import {useWatch} from 'react-hook-form';
import {useSelector} from 'react-redux';
import Notice from '../../../components/Notice';
import DecimalField from '../../../components/forms/DecimalField';
import FormScreen from '../../../components/forms/FormScreen';
import RemoveRecordButton from '../../../components/forms/RemoveRecordButton';
import SelectField from '../../../components/forms/SelectField';
import HistoryLink from '../../../components/records/HistoryLink';
import {requireRecord} from '../../../components/requireRecord';
import {useRecordForm} from '../../../hooks/useRecordForm';
import {createWorkflow, deleteWorkflow, updateWorkflow} from '../../../redux/operations/workflows';
import {selectRoles, selectUsers} from '../../../redux/selectors/company';
import {selectWorkflow} from '../../../redux/selectors/workflows';
import {toRecordOptions} from '../../../utils/collections';
import {toFieldText, toRequestDecimal} from '../../../utils/decimal';
import {
  ALL_KINDS,
  DOCUMENT_KINDS,
  getKindPluralLabel,
  listViewPermissions,
} from '../../../utils/documentKinds';

const NEW_WORKFLOW = {doc_kind: 'PO', approve_above: null, approver_role_id: ''};
const VIEW_PERMISSIONS = ALL_KINDS.flatMap(listViewPermissions);

const canViewDocuments = role =>
  role.key === 'owner' || role.permissions.some(key => VIEW_PERMISSIONS.includes(key));

const WorkflowFormScreen = ({route}) => {
  const workflowId = route.params?.workflowId;
  const workflow = useSelector(state => selectWorkflow(state, workflowId));
  const roles = useSelector(selectRoles);
  const users = useSelector(selectUsers);
  const editor = useRecordForm({
    record: workflow,
    toFormValues: ({doc_kind, approve_above, approver_role_id} = NEW_WORKFLOW) => ({
      doc_kind,
      approve_above: toFieldText(approve_above),
      approver_role_id,
    }),
    toBody: values => ({...values, approve_above: toRequestDecimal(values.approve_above)}),
    buildCreate: createWorkflow,
    buildUpdate: updateWorkflow,
    successMessage: 'Approval level saved',
  });
  const roleId = useWatch({control: editor.form.control, name: 'approver_role_id'});
  const approvers = users.filter(user => user.active && user.role_ids.includes(roleId));

  const removeButton = workflow && (
    <RemoveRecordButton
      label="Remove level"
      title="Remove this level?"
      message="Documents that are already waiting still need its approval."
      editor={editor}
      buildOperation={() => deleteWorkflow(workflow)}
    />
  );

  return (
    <FormScreen
      title={workflow ? 'Approval level' : 'New approval level'}
      subtitle={workflow && getKindPluralLabel(workflow.doc_kind)}
      actions={removeButton}
      editor={editor}
      saveLabel="Save level">
      {!workflow && (
        <SelectField
          name="doc_kind"
          label="Document"
          options={ALL_KINDS.map(kind => ({value: kind, label: DOCUMENT_KINDS[kind].label}))}
        />
      )}
      <DecimalField
        name="approve_above"
        label="When the total is above"
        hint="Including GST"
        format="money"
        isRequired
      />
      <SelectField
        name="approver_role_id"
        label="Approved by"
        options={toRecordOptions(roles.filter(canViewDocuments))}
        hint={
          approvers.length > 0
            ? `With this role: ${approvers.map(user => user.name).join(', ')}`
            : undefined
        }
        isRequired
      />
      {roleId && approvers.length === 0 ? (
        <Notice
          tone="warning"
          icon="account-alert-outline"
          message="Nobody has this role yet. Documents will wait until someone does."
        />
      ) : null}
      {workflow && <HistoryLink record={workflow} />}
    </FormScreen>
  );
};

export default requireRecord(WorkflowFormScreen, {
  title: 'Approval level',
  idParam: 'workflowId',
  selectRecord: selectWorkflow,
});
