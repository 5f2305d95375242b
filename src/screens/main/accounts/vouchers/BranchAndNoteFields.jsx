import {useSelector} from 'react-redux';
import SelectField from '../../../../components/forms/SelectField';
import TextField from '../../../../components/forms/TextField';
import {selectUserBranches} from '../../../../redux/selectors/company';
import {toRecordOptions} from '../../../../utils/collections';
import {MAX_LENGTHS} from '../../../../utils/validation';

const BranchAndNoteFields = () => {
  const branches = useSelector(selectUserBranches);

  return (
    <>
      {branches.length > 1 && (
        <SelectField
          name="branch_id"
          label="Branch"
          options={toRecordOptions(branches)}
          isRequired
        />
      )}
      <TextField name="narration" label="Note" maxLength={MAX_LENGTHS.note} multiline />
    </>
  );
};

export default BranchAndNoteFields;
