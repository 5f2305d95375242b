import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useSelector} from 'react-redux';
import {selectSession} from '../redux/selectors/session';

const Stack = createNativeStackNavigator();

/** Everything before a company is open: the server address, sign-in, and the choice of company. */
const AuthNavigator = () => {
  const {serverUrl, profile} = useSelector(selectSession);
  return (
    <Stack.Navigator screenOptions={{headerShown: false}}>
      {profile && (
        <>
          <Stack.Screen
            name="CompanyPicker"
            getComponent={() => require('../screens/auth/CompanyPickerScreen').default}
          />
          <Stack.Screen
            name="CompanySetup"
            getComponent={() => require('../screens/auth/CompanySetupScreen').default}
          />
          <Stack.Screen
            name="Invitation"
            getComponent={() => require('../screens/auth/InvitationScreen').default}
          />
        </>
      )}
      {!profile && serverUrl !== '' && (
        <>
          <Stack.Screen
            name="SignIn"
            getComponent={() => require('../screens/auth/SignInScreen').default}
          />
          <Stack.Screen
            name="CodeSignIn"
            getComponent={() => require('../screens/auth/CodeSignInScreen').default}
          />
          <Stack.Screen
            name="PasswordReset"
            getComponent={() => require('../screens/auth/PasswordResetScreen').default}
          />
          <Stack.Screen
            name="Registration"
            getComponent={() => require('../screens/auth/RegistrationScreen').default}
          />
          <Stack.Screen
            name="Join"
            getComponent={() => require('../screens/auth/JoinScreen').default}
          />
        </>
      )}
      {!profile && (
        <Stack.Screen
          name="ServerAddress"
          getComponent={() => require('../screens/auth/ServerAddressScreen').default}
          navigationKey={`server:${serverUrl}`}
        />
      )}
    </Stack.Navigator>
  );
};

export default AuthNavigator;
