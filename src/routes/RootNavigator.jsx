import {useSelector} from 'react-redux';
import {selectIsCacheReady, selectSession, selectSyncStatus} from '../redux/selectors/session';
import CompanyLoadingScreen from '../screens/auth/CompanyLoadingScreen';
import {SyncStatus} from '../services/sync/syncStatus';
import AuthNavigator from './AuthNavigator';
import MainNavigator from './MainNavigator';

const RootNavigator = () => {
  const {companyId} = useSelector(selectSession);
  const isCacheReady = useSelector(selectIsCacheReady);
  const isAccessDenied = useSelector(state => selectSyncStatus(state) === SyncStatus.ACCESS_DENIED);

  if (!companyId) {
    return <AuthNavigator />;
  }
  return isCacheReady && !isAccessDenied ? <MainNavigator /> : <CompanyLoadingScreen />;
};

export default RootNavigator;
