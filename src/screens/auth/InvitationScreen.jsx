import {useDispatch} from 'react-redux';
import Button from '../../components/Button';
import Form from '../../components/forms/Form';
import {useRequestForm} from '../../hooks/useRequestForm';
import {acceptInvitation} from '../../redux/thunks/account';
import AccessCodeField from './AccessCodeField';
import AuthLayout from './AuthLayout';

/** Adds a company to the identity that is signed in. */
const InvitationScreen = ({navigation}) => {
  const dispatch = useDispatch();
  const {form, handleSubmit} = useRequestForm({
    defaultValues: {code: ''},
    onSubmit: body => dispatch(acceptInvitation(body)),
  });

  return (
    <AuthLayout
      title="Join a company"
      message="Enter the invitation code that its admin gave you."
      onBack={navigation.goBack}>
      <Form form={form}>
        <AccessCodeField autoFocus enterKeyHint="go" onSubmitEditing={handleSubmit} />
      </Form>
      <Button label="Join" onPress={handleSubmit} />
    </AuthLayout>
  );
};

export default InvitationScreen;
