import {ErrorKind, describeLoadFailure, isUnreachableError} from '../services/api/ApiError';
import {formatTimestamp} from '../utils/dates';
import Notice from './Notice';

/**
 * Reports the `error` of a `useServerQuery` inside a screen. Pass `fetchedAt` while an earlier result
 * is still shown. `subject` names what is missing, where no heading does.
 */
const QueryErrorNotice = ({error, fetchedAt, subject, onRetry}) => {
  // The message of a rejection tells the user what to change.
  const hasSubject = subject && error.kind !== ErrorKind.REJECTED;
  const message = hasSubject ? `${describeLoadFailure(subject, error)}.` : error.message;
  return (
    <Notice
      tone="warning"
      icon={isUnreachableError(error) ? 'cloud-off-outline' : 'alert-circle-outline'}
      message={fetchedAt ? `Not up to date. Last fetched: ${formatTimestamp(fetchedAt)}.` : message}
      onRetry={onRetry}
    />
  );
};

export default QueryErrorNotice;
