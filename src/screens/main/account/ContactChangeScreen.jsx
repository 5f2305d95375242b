import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import FormScreen from '../../../components/forms/FormScreen';
import IdentifierField from '../../../components/forms/IdentifierField';
import PasswordField from '../../../components/forms/PasswordField';
import {useRequestForm} from '../../../hooks/useRequestForm';
import {selectSession} from '../../../redux/selectors/session';
import {changeContact, requestContactCode} from '../../../redux/thunks/account';
import {showSuccessToast} from '../../../services/toasts';
import {formatIdentifier} from '../../../utils/users';
import OneTimeCodeField from '../../auth/OneTimeCodeField';

const ContactChangeScreen = ({navigation}) => {
  const dispatch = useDispatch();
  const {profile} = useSelector(selectSession);
  const [codeRecipient, setCodeRecipient] = useState(null);

  const requestCode = identifier =>
    requestContactCode({identifier, current_password: form.getValues('current_password')});

  const {form, handleSubmit} = useRequestForm({
    defaultValues: {identifier: '', current_password: '', code: ''},
    onSubmit: async values => {
      const {identifier} = values;
      if (identifier !== codeRecipient && (await dispatch(requestCode(identifier))).is_sent) {
        setCodeRecipient(identifier);
        return;
      }
      await dispatch(changeContact({...values, code: values.code || null}));
      showSuccessToast('Sign-in details saved');
      navigation.goBack();
    },
  });
  const isCodeSent = form.watch('identifier') === codeRecipient;

  return (
    <FormScreen
      title="Change phone or e-mail"
      subtitle={formatIdentifier(profile)}
      editor={{form, handleSave: handleSubmit}}
      saveLabel={isCodeSent ? 'Save' : 'Continue'}>
      <IdentifierField
        label="New phone or e-mail"
        autoComplete="off"
        hint="A number replaces your phone, and an address your e-mail. You can sign in with either."
      />
      {profile.has_password && (
        <PasswordField
          name="current_password"
          label="Current password"
          autoComplete="current-password"
        />
      )}
      {isCodeSent && <OneTimeCodeField identifier={codeRecipient} requestCode={requestCode} />}
    </FormScreen>
  );
};

export default ContactChangeScreen;
