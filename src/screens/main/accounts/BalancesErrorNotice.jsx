import Notice from '../../../components/Notice';
import QueryErrorNotice from '../../../components/QueryErrorNotice';
import {formatTimestamp} from '../../../utils/dates';

/** Takes the `query` of `useAccountBalances`. It names the balances, as nothing else is stale. */
const BalancesErrorNotice = ({query: {error, fetchedAt, refetch}}) => {
  if (!error) {
    return null;
  }
  return fetchedAt ? (
    <Notice
      tone="warning"
      icon="history"
      message={`Balances last fetched: ${formatTimestamp(fetchedAt)}.`}
      onRetry={refetch}
    />
  ) : (
    <QueryErrorNotice error={error} subject="Balances" onRetry={refetch} />
  );
};

export default BalancesErrorNotice;
