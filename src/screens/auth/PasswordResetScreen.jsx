import {useState} from 'react';
import {useDispatch} from 'react-redux';
import Button from '../../components/Button';
import Form from '../../components/forms/Form';
import IdentifierField from '../../components/forms/IdentifierField';
import NewPasswordField from '../../components/forms/NewPasswordField';
import {useRequestForm} from '../../hooks/useRequestForm';
import {requestOneTimeCode, signIn} from '../../redux/thunks/session';
import {buildRequest} from '../../services/api/requests';
import AuthLayout from './AuthLayout';
import AuthLink from './AuthLink';
import OneTimeCodeField from './OneTimeCodeField';

const PasswordResetScreen = ({navigation, route}) => {
  const dispatch = useDispatch();
  const [codeRecipient, setCodeRecipient] = useState(null);
  const {form, handleSubmit} = useRequestForm({
    defaultValues: {identifier: route.params.identifier, code: '', password: ''},
    onSubmit: async body => {
      if (body.identifier === codeRecipient) {
        await dispatch(signIn(buildRequest('POST', '/auth/password/reset', {body})));
      } else {
        await dispatch(requestOneTimeCode(body.identifier));
        setCodeRecipient(body.identifier);
      }
    },
  });
  const identifier = form.watch('identifier');
  const isCodeSent = identifier === codeRecipient;

  return (
    <AuthLayout
      title="Reset your password"
      message={
        isCodeSent
          ? `If ${identifier} has an account, a code is on its way.`
          : 'We will send you a code to set a new one.'
      }
      onBack={navigation.goBack}
      footer={
        <AuthLink
          label="I have a code from my admin"
          onPress={() => navigation.navigate('Join', {identifier, isPasswordReset: true})}
        />
      }>
      <Form form={form}>
        <IdentifierField />
        {isCodeSent && <OneTimeCodeField identifier={identifier} />}
        {isCodeSent && <NewPasswordField />}
      </Form>
      <Button label={isCodeSent ? 'Set password' : 'Send code'} onPress={handleSubmit} />
    </AuthLayout>
  );
};

export default PasswordResetScreen;
