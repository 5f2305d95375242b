import {useDispatch, useSelector} from 'react-redux';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import Form from '../../components/forms/Form';
import PasswordField from '../../components/forms/PasswordField';
import TextField from '../../components/forms/TextField';
import {useRequestForm} from '../../hooks/useRequestForm';
import {selectSession} from '../../redux/selectors/session';
import {signIn} from '../../redux/thunks/session';
import {buildRequest} from '../../services/api/requests';
import {validatePhoneOrEmail} from '../../utils/validation';
import AuthLayout from './AuthLayout';

const SignInScreen = () => {
  const dispatch = useDispatch();
  const {isSessionExpired} = useSelector(selectSession);
  const {form, handleSubmit} = useRequestForm({
    defaultValues: {identifier: '', password: ''},
    onSubmit: body => dispatch(signIn(buildRequest('POST', '/auth/login', {body}))),
  });

  return (
    <AuthLayout title="Sign in">
      {isSessionExpired && (
        <Notice
          tone="warning"
          message="Your session has ended. Sign in again to send the work saved on this phone."
        />
      )}
      <Form form={form}>
        <TextField
          name="identifier"
          label="Phone or e-mail"
          inputMode="email"
          autoCapitalize="none"
          autoComplete="username"
          isRequired
          validate={validatePhoneOrEmail}
        />
        <PasswordField
          name="password"
          label="Password"
          autoComplete="current-password"
          enterKeyHint="go"
          onSubmitEditing={handleSubmit}
        />
      </Form>
      <Button label="Sign in" onPress={handleSubmit} />
    </AuthLayout>
  );
};

export default SignInScreen;
