import {useSelector} from 'react-redux';
import {selectIsCacheReady, selectSession} from '../redux/selectors/session';
import CompanyLoadingScreen from '../screens/auth/CompanyLoadingScreen';
import AuthNavigator from './AuthNavigator';
import MainNavigator from './MainNavigator';

const RootNavigator = () => {
  const {companyId} = useSelector(selectSession);
  const isCacheReady = useSelector(selectIsCacheReady);

  if (!companyId) {
    return <AuthNavigator />;
  }
  return isCacheReady ? <MainNavigator /> : <CompanyLoadingScreen />;
};

export default RootNavigator;
