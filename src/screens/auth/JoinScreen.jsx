import {useDispatch} from 'react-redux';
import Button from '../../components/Button';
import Form from '../../components/forms/Form';
import IdentifierField from '../../components/forms/IdentifierField';
import NewPasswordField from '../../components/forms/NewPasswordField';
import {useRequestForm} from '../../hooks/useRequestForm';
import {signIn} from '../../redux/thunks/session';
import {buildRequest} from '../../services/api/requests';
import AccessCodeField from './AccessCodeField';
import AuthLayout from './AuthLayout';

const INVITATION_TEXTS = {
  title: 'Join your company',
  message:
    'Enter your invitation code and choose a password. If you already use Dhuri, enter the password that you have.',
  passwordLabel: 'Password',
  submitLabel: 'Join',
};

const PASSWORD_RESET_TEXTS = {
  title: 'Reset your password',
  message: 'Your admin finds this code under Admin, Users.',
  passwordLabel: 'New password',
  submitLabel: 'Set password',
};

/** Signs in with the code that an admin handed over. */
const JoinScreen = ({navigation, route}) => {
  const {identifier, isPasswordReset} = route.params;
  const texts = isPasswordReset ? PASSWORD_RESET_TEXTS : INVITATION_TEXTS;
  const dispatch = useDispatch();
  const {form, handleSubmit} = useRequestForm({
    defaultValues: {identifier, code: '', password: ''},
    onSubmit: body => dispatch(signIn(buildRequest('POST', '/auth/join', {body}))),
  });

  return (
    <AuthLayout title={texts.title} message={texts.message} onBack={navigation.goBack}>
      <Form form={form}>
        <IdentifierField />
        <AccessCodeField />
        <NewPasswordField label={texts.passwordLabel} />
      </Form>
      <Button label={texts.submitLabel} onPress={handleSubmit} />
    </AuthLayout>
  );
};

export default JoinScreen;
