import ListRow from '../../../components/ListRow';
import QueryResult from '../../../components/QueryResult';
import RowGroup from '../../../components/RowGroup';

/** Renders the `items` of a `useServerQuery` inside a screen. `emptyRow` is a ListRow's props. */
const QueryRows = ({query, emptyRow, renderRow}) => (
  <QueryResult isInline query={query}>
    {({items}) => (
      <RowGroup>{items.length === 0 ? <ListRow {...emptyRow} /> : items.map(renderRow)}</RowGroup>
    )}
  </QueryResult>
);

export default QueryRows;
