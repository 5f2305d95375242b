import {useFormContext} from 'react-hook-form';
import {useSelector} from 'react-redux';
import Columns from '../../../../components/Columns';
import Section from '../../../../components/Section';
import CollapsibleSection from '../../../../components/forms/CollapsibleSection';
import ContactFields from '../../../../components/forms/ContactFields';
import ContactListFields from '../../../../components/forms/ContactListFields';
import DateField from '../../../../components/forms/DateField';
import DecimalField from '../../../../components/forms/DecimalField';
import SelectField from '../../../../components/forms/SelectField';
import TextField from '../../../../components/forms/TextField';
import PartyField from '../../../../components/pickers/PartyField';
import {usePermission} from '../../../../hooks/usePermission';
import {selectUserBranches} from '../../../../redux/selectors/company';
import {selectSalespeople} from '../../../../redux/selectors/leads';
import {toOptions, toRecordOptions} from '../../../../utils/collections';
import {LEAD_SOURCE_LABELS} from '../../../../utils/leads';
import {MAX_LENGTHS} from '../../../../utils/validation';
import FollowUpFields from '../followUps/FollowUpFields';
import DuplicateNotices from './DuplicateNotices';
import {toPartyLeadValues} from './leadFormValues';

const SOURCE_OPTIONS = toOptions(LEAD_SOURCE_LABELS);

const LeadFields = ({isNew}) => {
  const {getValues, setValue} = useFormContext();
  const branches = useSelector(selectUserBranches);
  const salespeople = useSelector(selectSalespeople);
  const canViewParties = usePermission('party.view');

  const validateOwner = (ownerId, {branch_id}) => {
    const owner = salespeople.find(({id}) => id === ownerId);
    const hasBranch = owner && (owner.branch_ids?.includes(branch_id) ?? true);
    return hasBranch ? undefined : "Choose someone who can see this branch's leads.";
  };

  /** Fills only the blank fields, so nothing typed is replaced. */
  const handleSelectParty = party =>
    Object.entries(party ? toPartyLeadValues(party) : {})
      .filter(([name]) => !getValues(name))
      .forEach(([name, value]) => setValue(name, value, {shouldDirty: true, shouldValidate: true}));

  return (
    <>
      <TextField name="name" label="Company or person" autoCapitalize="words" isRequired />
      <ContactFields />
      <DuplicateNotices onSelectParty={handleSelectParty} />
      <TextField
        name="requirement"
        label="Requirement"
        placeholder="500 brake drums a month"
        maxLength={MAX_LENGTHS.note}
      />
      <Columns>
        <DecimalField name="value" label="Value before GST" format="money" />
        <DateField name="expected_close" label="Expected close" />
      </Columns>
      <SelectField name="source" label="Source" options={SOURCE_OPTIONS} />
      <TextField name="city" label="City" autoCapitalize="words" />
      <TextField name="contact_name" label="Contact person" autoCapitalize="words" />
      <SelectField
        name="owner_user_id"
        label="Owner"
        options={toRecordOptions(salespeople)}
        validate={validateOwner}
        isRequired
      />
      {isNew && (
        <Section title="First follow-up">
          <FollowUpFields />
        </Section>
      )}
      <CollapsibleSection summary="Existing customer, branch, other contacts">
        {canViewParties && (
          <PartyField
            name="party_id"
            type="customer"
            label="Existing customer"
            onChange={handleSelectParty}
          />
        )}
        <SelectField name="branch_id" label="Branch" options={toRecordOptions(branches)} />
        <ContactListFields />
      </CollapsibleSection>
    </>
  );
};

export default LeadFields;
