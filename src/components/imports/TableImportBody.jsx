import {useMemo, useState} from 'react';
import {toOptions} from '../../utils/collections';
import {formatCount} from '../../utils/numberFormat';
import Card from '../Card';
import ChipGroup from '../ChipGroup';
import EmptyState from '../EmptyState';
import ListRow from '../ListRow';
import Notice from '../Notice';
import RecordList from '../RecordList';
import RowGroup from '../RowGroup';
import ScrollBody from '../ScrollBody';
import ColumnMappingSheet from './ColumnMappingSheet';
import LineMessages from './LineMessages';

const DATE_ORDER_OPTIONS = toOptions({day_first: 'Day first', month_first: 'Month first'});

const NO_RECORDS = {
  icon: 'table-question',
  title: 'No rows to import',
  message: 'Check the columns, or choose another file.',
};

/**
 * The body of an import screen: choosing a file, its columns, its problems and a preview of every
 * record. `tableImport` comes from `useTableImport`, `intro` is `{icon, title, message}`, and
 * `children` stand above the preview once it has records.
 */
const TableImportBody = ({
  tableImport,
  intro,
  introFooter,
  problemsTitle = 'Could not be read',
  renderRecord,
  children,
}) => {
  const {table, records, fileError, mappingError, pickFile, changeLayout} = tableImport;
  const [isMappingOpen, setIsMappingOpen] = useState(false);
  const entries = useMemo(
    () => records.map((record, index) => ({id: String(index), record})),
    [records],
  );

  if (!table) {
    return (
      <ScrollBody>
        {fileError && <Notice tone="danger" icon="alert-circle-outline" message={fileError} />}
        <EmptyState
          {...intro}
          actionLabel="Choose file"
          actionIcon="file-upload-outline"
          onAction={pickFile}
        />
        {introFooter}
      </ScrollBody>
    );
  }

  const handleOpenMapping = () => setIsMappingOpen(true);
  const mappedHeadings = Object.values(table.mapping.columns).map(
    index => table.headings[index] || `Column ${index + 1}`,
  );

  const header = (
    <>
      <RowGroup>
        <ListRow
          icon="file-table-outline"
          title={tableImport.fileName}
          subtitle={`${formatCount(records.length, 'row')} · Change file`}
          onPress={pickFile}
        />
        <ListRow
          icon="table-column"
          title="Columns"
          subtitle={mappedHeadings.join(', ') || 'None recognised'}
          onPress={handleOpenMapping}
        />
      </RowGroup>
      {mappingError && (
        <Notice
          tone="warning"
          icon="alert-outline"
          message={mappingError}
          onPress={handleOpenMapping}
        />
      )}
      {table.hasAmbiguousDates && (
        <Card title="These dates can be read two ways">
          <ChipGroup
            label="Date order"
            options={DATE_ORDER_OPTIONS}
            value={table.dateOrder}
            onChange={dateOrder => changeLayout({dateOrder})}
          />
        </Card>
      )}
      <LineMessages title={problemsTitle} tone="danger" messages={tableImport.problems} />
      <LineMessages title="To check" tone="warning" messages={tableImport.warnings} />
      {records.length > 0 && children}
      <LineMessages
        title="Left out as notes or totals"
        messages={tableImport.skippedLines}
        initialCount={0}
      />
    </>
  );

  return (
    <>
      <RecordList
        records={entries}
        renderRow={({record}) => renderRecord(record)}
        header={header}
        empty={NO_RECORDS}
      />
      {isMappingOpen && (
        <ColumnMappingSheet tableImport={tableImport} onClose={() => setIsMappingOpen(false)} />
      )}
    </>
  );
};

export default TableImportBody;
