import {ErrorBoundary} from 'react-error-boundary';
import {useSelector} from 'react-redux';
import {selectIsCacheReady, selectSession} from '../redux/selectors/session';
import CompanyLoadingScreen from '../screens/auth/CompanyLoadingScreen';
import {CorruptCacheError} from '../services/storage/CorruptCacheError';
import AuthNavigator from './AuthNavigator';
import MainNavigator from './MainNavigator';

/** Covers the time from a render that finds a corrupt shard until the store withdraws the cache. */
const CorruptCacheFallback = ({error}) => {
  if (!(error instanceof CorruptCacheError)) {
    throw error;
  }
  return <CompanyLoadingScreen />;
};

const RootNavigator = () => {
  const {companyId} = useSelector(selectSession);
  const isCacheReady = useSelector(selectIsCacheReady);

  if (!companyId) {
    return <AuthNavigator />;
  }
  return isCacheReady ? (
    <ErrorBoundary FallbackComponent={CorruptCacheFallback}>
      <MainNavigator />
    </ErrorBoundary>
  ) : (
    <CompanyLoadingScreen />
  );
};

export default RootNavigator;
