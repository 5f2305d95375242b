import {useDispatch, useSelector} from 'react-redux';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import Stack from '../../components/Stack';
import Form from '../../components/forms/Form';
import IdentifierField from '../../components/forms/IdentifierField';
import PasswordField from '../../components/forms/PasswordField';
import {useRequestForm} from '../../hooks/useRequestForm';
import {selectSession} from '../../redux/selectors/session';
import {requestOneTimeCode, signIn} from '../../redux/thunks/session';
import {buildRequest} from '../../services/api/requests';
import {formatServerAddress} from '../../utils/serverAddress';
import AuthLayout from './AuthLayout';
import AuthLink from './AuthLink';

const SignInScreen = ({navigation}) => {
  const dispatch = useDispatch();
  const {isSessionExpired, serverUrl} = useSelector(selectSession);
  const {form, handleSubmit} = useRequestForm({
    defaultValues: {identifier: '', password: ''},
    onSubmit: body => dispatch(signIn(buildRequest('POST', '/auth/login', {body}))),
  });

  const openScreen = name =>
    navigation.navigate(name, {identifier: form.getValues('identifier').trim()});

  const handleRequestCode = async () => {
    form.clearErrors();
    if (await form.trigger('identifier', {shouldFocus: true})) {
      await dispatch(requestOneTimeCode(form.getValues('identifier'))).then(
        () => openScreen('CodeSignIn'),
        error =>
          form.setError('identifier', {message: error.fieldErrors.identifier ?? error.message}),
      );
    }
  };

  const footer = (
    <Stack isFlexible gap="none">
      <AuthLink label="Forgot your password?" onPress={() => openScreen('PasswordReset')} />
      <AuthLink prompt="Invited?" label="Join your company" onPress={() => openScreen('Join')} />
      <AuthLink
        prompt="New here?"
        label="Set up your company"
        onPress={() => openScreen('Registration')}
      />
      <Stack isFlexible />
      <AuthLink
        icon="qrcode-scan"
        prompt={`${formatServerAddress(serverUrl)} ·`}
        label="Change server"
        onPress={() => navigation.navigate('ServerAddress')}
      />
    </Stack>
  );

  return (
    <AuthLayout title="Sign in" footer={footer}>
      {isSessionExpired && (
        <Notice
          tone="warning"
          message="Your session has ended. Sign in again to send the work saved on this phone."
        />
      )}
      <Form form={form}>
        <IdentifierField />
        <PasswordField
          name="password"
          label="Password"
          autoComplete="current-password"
          enterKeyHint="go"
          onSubmitEditing={handleSubmit}
        />
      </Form>
      <Button label="Sign in" onPress={handleSubmit} />
      <Button variant="secondary" label="Get a one-time code" onPress={handleRequestCode} />
    </AuthLayout>
  );
};

export default SignInScreen;
