import {Fragment} from 'react';
import EmptyState from './EmptyState';
import RecordList from './RecordList';
import RowGroup from './RowGroup';
import Sheet from './Sheet';

const MAX_FITTED_ROW_COUNT = 12;

/** A sheet that is as tall as a few `records`, and virtualises a longer list at full height. */
const ListSheet = ({title, records, renderRow, header, empty, onClose}) =>
  records.length > MAX_FITTED_ROW_COUNT ? (
    <Sheet title={title} onClose={onClose} isFullHeight>
      <RecordList records={records} renderRow={renderRow} header={header} />
    </Sheet>
  ) : (
    <Sheet title={title} onClose={onClose}>
      {header}
      {records.length === 0 && empty && <EmptyState {...empty} />}
      <RowGroup>
        {records.map(record => (
          <Fragment key={record.id}>{renderRow(record)}</Fragment>
        ))}
      </RowGroup>
    </Sheet>
  );

export default ListSheet;
