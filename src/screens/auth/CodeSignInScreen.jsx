import {useDispatch} from 'react-redux';
import Button from '../../components/Button';
import Form from '../../components/forms/Form';
import {useRequestForm} from '../../hooks/useRequestForm';
import {signIn} from '../../redux/thunks/session';
import {buildRequest} from '../../services/api/requests';
import AuthLayout from './AuthLayout';
import OneTimeCodeField from './OneTimeCodeField';

const CodeSignInScreen = ({navigation, route}) => {
  const {identifier} = route.params;
  const dispatch = useDispatch();
  const {form, handleSubmit} = useRequestForm({
    defaultValues: {code: ''},
    onSubmit: ({code}) =>
      dispatch(signIn(buildRequest('POST', '/auth/otp/verify', {body: {identifier, code}}))),
  });

  return (
    <AuthLayout
      title="Enter your code"
      message={`If ${identifier} has an account, a code is on its way.`}
      onBack={navigation.goBack}>
      <Form form={form}>
        <OneTimeCodeField
          identifier={identifier}
          enterKeyHint="go"
          onSubmitEditing={handleSubmit}
        />
      </Form>
      <Button label="Sign in" onPress={handleSubmit} />
    </AuthLayout>
  );
};

export default CodeSignInScreen;
