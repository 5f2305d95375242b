import {useWatch} from 'react-hook-form';
import {useSelector} from 'react-redux';
import SelectField from '../../../../components/forms/SelectField';
import {selectAllShifts} from '../../../../redux/selectors/employees';
import {describeShiftHours} from '../../../../utils/hr';
import {joinDetails} from '../../../../utils/text';

/** Edits `shift_id`. An archived shift is listed only while it is the value. */
const ShiftField = props => {
  const shiftId = useWatch({name: 'shift_id'});
  const options = useSelector(selectAllShifts)
    .filter(shift => !shift.archived || shift.id === shiftId)
    .map(shift => ({value: shift.id, label: joinDetails(shift.name, describeShiftHours(shift))}));
  return <SelectField name="shift_id" options={options} isRequired {...props} />;
};

export default ShiftField;
