import {ErrorBoundary} from 'react-error-boundary';
import {useSelector} from 'react-redux';
import EmptyState from '../components/EmptyState';
import Screen from '../components/Screen';
import {useBackAction} from '../hooks/useBackAction';
import {usePermission} from '../hooks/usePermission';
import {selectIsCacheParsed} from '../redux/selectors/session';
import {CorruptCacheError} from '../services/storage/CorruptCacheError';

const CrashedScreen = ({error, resetErrorBoundary}) => {
  // RootNavigator shows the rebuild.
  if (error instanceof CorruptCacheError) {
    throw error;
  }
  return (
    <Screen title="Something went wrong">
      <EmptyState
        icon="alert-circle-outline"
        title="This screen could not be shown"
        message="Everything that you saved is safe."
        actionLabel="Try again"
        onAction={resetErrorBoundary}
      />
    </Screen>
  );
};

const NotPermittedScreen = () => (
  <Screen title="Not available">
    <EmptyState
      icon="lock-outline"
      title="Your role does not include this"
      message="Ask your company's admin if you need it."
      actionLabel="Go back"
      onAction={useBackAction()}
    />
  </Screen>
);

/** Replaces a screen that the user may not open, or that throws while it renders. */
const ScreenGuard = ({permissions = [], children}) => {
  // A stored Home figure of another shape throws only until the parsed cache replaces it.
  const isCacheParsed = useSelector(selectIsCacheParsed);
  return usePermission(...permissions) ? (
    <ErrorBoundary FallbackComponent={CrashedScreen} resetKeys={[isCacheParsed]}>
      {children}
    </ErrorBoundary>
  ) : (
    <NotPermittedScreen />
  );
};

export default ScreenGuard;
