import {isUnreachableError} from '../services/api/ApiError';
import EmptyState from './EmptyState';

const UNREACHABLE_STATE = {icon: 'cloud-off-outline', title: 'This needs a connection'};
const FAILED_STATE = {icon: 'alert-circle-outline', title: 'This could not be loaded'};

/** Replaces content whose request failed with `error`. */
const ErrorState = ({error, message = error.message, onRetry}) => (
  <EmptyState
    {...(isUnreachableError(error) ? UNREACHABLE_STATE : FAILED_STATE)}
    message={message}
    actionLabel="Try again"
    onAction={onRetry}
  />
);

export default ErrorState;
