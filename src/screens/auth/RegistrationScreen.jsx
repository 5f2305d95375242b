import {useCallback, useEffect, useState} from 'react';
import {useDispatch} from 'react-redux';
import Button from '../../components/Button';
import Form from '../../components/forms/Form';
import IdentifierField from '../../components/forms/IdentifierField';
import NewPasswordField from '../../components/forms/NewPasswordField';
import TextField from '../../components/forms/TextField';
import {useRequestForm} from '../../hooks/useRequestForm';
import {requestOneTimeCode, sendPublicRequest, signIn} from '../../redux/thunks/session';
import {buildRequest} from '../../services/api/requests';
import {parseIdentifier} from '../../utils/users';
import AuthLayout from './AuthLayout';
import OneTimeCodeField from './OneTimeCodeField';

const RegistrationScreen = ({navigation, route}) => {
  const dispatch = useDispatch();
  const [registration, setRegistration] = useState(null);
  const [codeRecipient, setCodeRecipient] = useState(null);

  const fetchRegistration = useCallback(async () => {
    const options = await dispatch(sendPublicRequest(buildRequest('GET', '/auth/options')));
    setRegistration(options.registration);
    return options.registration;
  }, [dispatch]);

  useEffect(() => {
    // Submitting asks again, and reports the error then.
    fetchRegistration().catch(() => {});
  }, [fetchRegistration]);

  const {form, handleSubmit} = useRequestForm({
    defaultValues: {name: '', identifier: route.params.identifier, password: '', code: ''},
    onSubmit: async ({name, identifier, password, code}) => {
      if ((await fetchRegistration()) === 'code' && identifier !== codeRecipient) {
        await dispatch(requestOneTimeCode(identifier));
        setCodeRecipient(identifier);
      } else {
        const body = {name, ...parseIdentifier(identifier), password, code: code || null};
        await dispatch(signIn(buildRequest('POST', '/auth/register', {body})));
      }
    },
  });
  const isCodeSent = form.watch('identifier') === codeRecipient;

  if (registration === 'invitation') {
    return (
      <AuthLayout
        title="This server is already set up"
        message="Ask your company's admin for an invitation code."
        onBack={navigation.goBack}>
        <Button
          label="Enter an invitation code"
          onPress={() => navigation.replace('Join', route.params)}
        />
      </AuthLayout>
    );
  }
  return (
    <AuthLayout
      title="Create your account"
      message={
        isCodeSent
          ? `Enter the code that we sent to ${codeRecipient}.`
          : 'You will own the company that you set up next.'
      }
      onBack={navigation.goBack}>
      <Form form={form}>
        <TextField
          name="name"
          label="Your name"
          autoCapitalize="words"
          autoComplete="name"
          isRequired
        />
        <IdentifierField />
        <NewPasswordField />
        {isCodeSent && <OneTimeCodeField identifier={codeRecipient} />}
      </Form>
      <Button label={isCodeSent ? 'Create account' : 'Continue'} onPress={handleSubmit} />
    </AuthLayout>
  );
};

export default RegistrationScreen;
