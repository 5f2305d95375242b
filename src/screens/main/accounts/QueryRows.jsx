import ListRow from '../../../components/ListRow';
import Notice from '../../../components/Notice';
import RowGroup from '../../../components/RowGroup';
import Skeleton from '../../../components/Skeleton';
import {ErrorKind} from '../../../services/api/ApiError';
import {formatTimestamp} from '../../../utils/dates';

/** Renders the `items` of a `useServerQuery` inside a screen. `emptyRow` is a ListRow's props. */
const QueryRows = ({query: {data, error, fetchedAt, refetch}, emptyRow, renderRow}) => {
  const items = error?.kind === ErrorKind.REJECTED ? undefined : data?.items;

  return (
    <>
      {error && (
        <Notice
          tone="warning"
          icon="cloud-off-outline"
          message={
            items ? `Not up to date. Last fetched: ${formatTimestamp(fetchedAt)}.` : error.message
          }
          onRetry={refetch}
        />
      )}
      {!items && !error && <Skeleton />}
      <RowGroup>{items?.length === 0 ? <ListRow {...emptyRow} /> : items?.map(renderRow)}</RowGroup>
    </>
  );
};

export default QueryRows;
