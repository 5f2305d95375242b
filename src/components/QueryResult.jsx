import {StyleSheet, View} from 'react-native';
import {ErrorKind} from '../services/api/ApiError';
import {spacing} from '../theme';
import {formatTimestamp} from '../utils/dates';
import EmptyState from './EmptyState';
import Notice from './Notice';
import ScrollBody from './ScrollBody';
import Skeleton from './Skeleton';

/**
 * Renders the states of `useServerQuery` as a screen's body, or with `isInline` as one part of a
 * ScrollBody. `children(data)` is the content.
 */
const QueryResult = ({query: {data, error, fetchedAt, refetch}, isInline, children}) => {
  const Body = isInline ? View : ScrollBody;
  const isUnreachable = error?.kind === ErrorKind.UNREACHABLE;

  if (data && error?.kind !== ErrorKind.REJECTED) {
    return (
      <>
        {error && (
          <View style={!isInline && styles.notice}>
            <Notice
              tone="warning"
              icon="cloud-off-outline"
              message={`Not up to date. Last fetched: ${formatTimestamp(fetchedAt)}.`}
              onRetry={refetch}
            />
          </View>
        )}
        {children(data)}
      </>
    );
  }
  return (
    <Body>
      {error ? (
        <EmptyState
          icon={isUnreachable ? 'cloud-off-outline' : 'alert-circle-outline'}
          title={isUnreachable ? 'This needs a connection' : 'This could not be loaded'}
          message={error.message}
          actionLabel="Try again"
          onAction={refetch}
        />
      ) : (
        <Skeleton />
      )}
    </Body>
  );
};

const styles = StyleSheet.create({
  notice: {padding: spacing.lg, paddingBottom: 0},
});

export default QueryResult;
