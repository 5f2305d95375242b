import SelectField from '../../../../components/forms/SelectField';

/** Edits `type`, the code of one of `leaveTypes`. */
const LeaveTypeField = ({leaveTypes, validate}) => (
  <SelectField
    name="type"
    label="Kind of leave"
    options={leaveTypes.map(({code, name}) => ({value: code, label: name}))}
    validate={validate}
    isRequired
  />
);

export default LeaveTypeField;
