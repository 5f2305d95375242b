import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useSelector} from 'react-redux';
import {selectSession} from '../redux/selectors/session';
import CodeSignInScreen from '../screens/auth/CodeSignInScreen';
import CompanyPickerScreen from '../screens/auth/CompanyPickerScreen';
import CompanySetupScreen from '../screens/auth/CompanySetupScreen';
import InvitationScreen from '../screens/auth/InvitationScreen';
import JoinScreen from '../screens/auth/JoinScreen';
import PasswordResetScreen from '../screens/auth/PasswordResetScreen';
import RegistrationScreen from '../screens/auth/RegistrationScreen';
import ServerAddressScreen from '../screens/auth/ServerAddressScreen';
import SignInScreen from '../screens/auth/SignInScreen';

const Stack = createNativeStackNavigator();

/** Everything before a company is open: the server address, sign-in, and the choice of company. */
const AuthNavigator = () => {
  const {serverUrl, profile} = useSelector(selectSession);
  return (
    <Stack.Navigator screenOptions={{headerShown: false}}>
      {profile && (
        <>
          <Stack.Screen name="CompanyPicker" component={CompanyPickerScreen} />
          <Stack.Screen name="CompanySetup" component={CompanySetupScreen} />
          <Stack.Screen name="Invitation" component={InvitationScreen} />
        </>
      )}
      {!profile && serverUrl !== '' && (
        <>
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="CodeSignIn" component={CodeSignInScreen} />
          <Stack.Screen name="PasswordReset" component={PasswordResetScreen} />
          <Stack.Screen name="Registration" component={RegistrationScreen} />
          <Stack.Screen name="Join" component={JoinScreen} />
        </>
      )}
      {!profile && (
        <Stack.Screen
          name="ServerAddress"
          component={ServerAddressScreen}
          navigationKey={`server:${serverUrl}`}
        />
      )}
    </Stack.Navigator>
  );
};

export default AuthNavigator;
