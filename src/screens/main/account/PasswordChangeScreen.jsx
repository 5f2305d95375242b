import {useDispatch, useSelector} from 'react-redux';
import Notice from '../../../components/Notice';
import FormScreen from '../../../components/forms/FormScreen';
import NewPasswordField from '../../../components/forms/NewPasswordField';
import PasswordField from '../../../components/forms/PasswordField';
import {useRequestForm} from '../../../hooks/useRequestForm';
import {selectSession} from '../../../redux/selectors/session';
import {changePassword} from '../../../redux/thunks/account';
import {showSuccessToast} from '../../../services/toasts';
import {formatIdentifier} from '../../../utils/users';

const PasswordChangeScreen = ({navigation}) => {
  const dispatch = useDispatch();
  const {profile} = useSelector(selectSession);
  const {form, handleSubmit} = useRequestForm({
    defaultValues: {current_password: '', password: ''},
    onSubmit: async body => {
      await dispatch(changePassword(body));
      showSuccessToast('Password saved');
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      title={profile.has_password ? 'Change password' : 'Set a password'}
      subtitle={formatIdentifier(profile)}
      editor={{form, handleSave: handleSubmit}}
      saveLabel="Save password">
      {profile.has_password && (
        <PasswordField
          name="current_password"
          label="Current password"
          autoComplete="current-password"
        />
      )}
      <NewPasswordField />
      <Notice
        icon="cellphone-lock"
        message="You stay signed in here, and are signed out on every other phone."
      />
    </FormScreen>
  );
};

export default PasswordChangeScreen;
