import {StyleSheet, View} from 'react-native';
import {ErrorKind} from '../services/api/ApiError';
import {spacing} from '../theme';
import ErrorState from './ErrorState';
import QueryErrorNotice from './QueryErrorNotice';
import ScrollBody from './ScrollBody';
import Skeleton from './Skeleton';

const INLINE_SKELETON_ROW_COUNT = 2;

/**
 * Renders the states of `useServerQuery` as a screen's body, or with `isInline` as one part of a
 * ScrollBody, which `subject` names in an error. `children(data)` is the content.
 */
const QueryResult = ({query: {data, error, fetchedAt, refetch}, isInline, subject, children}) => {
  if (data && error?.kind !== ErrorKind.REJECTED) {
    return (
      <>
        {error && (
          <View style={!isInline && styles.notice}>
            <QueryErrorNotice error={error} fetchedAt={fetchedAt} onRetry={refetch} />
          </View>
        )}
        {children(data)}
      </>
    );
  }
  if (isInline) {
    return error ? (
      <QueryErrorNotice error={error} subject={subject} onRetry={refetch} />
    ) : (
      <Skeleton rowCount={INLINE_SKELETON_ROW_COUNT} />
    );
  }
  return (
    <ScrollBody>{error ? <ErrorState error={error} onRetry={refetch} /> : <Skeleton />}</ScrollBody>
  );
};

const styles = StyleSheet.create({
  notice: {padding: spacing.lg, paddingBottom: 0},
});

export default QueryResult;
