import {useWatch} from 'react-hook-form';
import Notice from '../../../../components/Notice';
import QueryErrorNotice from '../../../../components/QueryErrorNotice';
import RowGroup from '../../../../components/RowGroup';
import Section from '../../../../components/Section';
import Skeleton from '../../../../components/Skeleton';
import ReportRow from '../../../../components/reports/ReportRow';
import {useServerQuery} from '../../../../hooks/useServerQuery';
import {formatCount} from '../../../../utils/numberFormat';
import {buildTotalRows} from '../../../../utils/reportValues';
import {buildResultRequest, toDefinition} from './definitions';

const PREVIEW_ROW_COUNT = 5;

const PreviewRows = ({definition}) => {
  const {
    data: table,
    error,
    refetch,
  } = useServerQuery(buildResultRequest(definition, {limit: PREVIEW_ROW_COUNT}), {isStored: false});

  if (error) {
    return <QueryErrorNotice error={error} onRetry={refetch} />;
  }
  if (!table) {
    return <Skeleton />;
  }
  if (table.rows.length === 0) {
    return <Notice icon="filter-off-outline" message="Nothing matches yet. Try fewer filters." />;
  }
  const totalRows = buildTotalRows(table, `Total of ${formatCount(table.row_count, 'row')}`);
  return (
    <RowGroup>
      {[...table.rows, ...totalRows].map((row, index) => (
        <ReportRow key={index} columns={table.columns} row={row} />
      ))}
    </RowGroup>
  );
};

const PreviewSection = () => {
  const definition = toDefinition(useWatch());
  return (
    <Section title="Preview">
      {definition.columns.length > 0 ? (
        <PreviewRows definition={definition} />
      ) : (
        <Notice
          icon="table-eye"
          message="Choose what to report on and its columns, and the first rows show here."
        />
      )}
    </Section>
  );
};

export default PreviewSection;
