import {useFormContext, useFormState} from 'react-hook-form';
import {findGstinError, getGstinStateCode} from '../../utils/gstin';
import TextField from './TextField';

/** Edits `gstin`, and fills in the form's `state_code` from its first two digits. */
const GstinField = props => {
  const form = useFormContext();
  const {isSubmitted} = useFormState();

  const handleChangeText = text => {
    const options = {shouldDirty: true, shouldValidate: isSubmitted};
    const stateCode = getGstinStateCode(text);
    if (stateCode) {
      form.setValue('state_code', stateCode, options);
    }
    form.setValue('gstin', text, options);
  };

  return (
    <TextField
      name="gstin"
      label="GSTIN"
      hint="Leave empty if not registered for GST."
      autoCapitalize="characters"
      autoCorrect={false}
      validate={(text, values) => findGstinError(text, values.state_code)}
      onChangeText={handleChangeText}
      {...props}
    />
  );
};

export default GstinField;
