import {StyleSheet, View, useWindowDimensions} from 'react-native';
import {useBreakpoint} from '../../hooks/useBreakpoint';
import {spacing} from '../../theme';
import {formatCount} from '../../utils/numberFormat';
import {
  buildTotalRows,
  findCommonKeyColumn,
  findTitleColumn,
  omitBlankColumns,
} from '../../utils/reportValues';
import Button from '../Button';
import Icon from '../Icon';
import RecordList from '../RecordList';
import ChartCard from '../charts/ChartCard';
import ReportRow from './ReportRow';
import {addColumnWidths} from './columnWidths';

const CHEVRON_WIDTH = 22;
const TABLE_MARGINS = 4 * spacing.lg + CHEVRON_WIDTH;

const NO_ROWS = {
  icon: 'file-chart-outline',
  title: 'Nothing to report',
  message: 'Try another period, or change the filters.',
};

/**
 * The chart, rows and totals of `table`: in columns where they fit, and otherwise as a list.
 * `getOpener(rowOrPoint)` returns its drill-down, if any. `onLoadMore` adds a button for more rows.
 */
const ReportTable = ({table, getOpener, onLoadMore}) => {
  const {rows, chart} = table;
  const {width, fontScale} = useWindowDimensions();
  const {isTablet} = useBreakpoint();
  const hasLinks = rows.some(row => getOpener?.(row));
  const totalLabel = onLoadMore && `Total of ${formatCount(table.row_count, 'row')}`;
  const totalRows = buildTotalRows(table, totalLabel);
  const allRows = [...rows, ...totalRows];
  const columns = addColumnWidths(omitBlankColumns(table.columns, allRows), allRows);
  const tableWidth = columns.reduce((total, column) => total + column.width + spacing.sm, 0);
  const hasColumns = isTablet && tableWidth * fontScale + TABLE_MARGINS <= width;
  const commonKeyColumn = hasColumns ? undefined : findCommonKeyColumn(columns, rows);
  const labelledColumns = commonKeyColumn ? [findTitleColumn(columns), commonKeyColumn] : columns;

  const entries = [
    ...(hasColumns || commonKeyColumn ? [{id: 'labels'}] : []),
    ...rows.map((row, index) => ({id: String(index), row})),
    ...(onLoadMore ? [{id: 'more'}] : []),
    ...totalRows.map(row => ({id: 'total', row})),
  ];

  const renderEntry = ({id, row}) => {
    if (id === 'more') {
      return <Button variant="plain" icon="chevron-down" label="Show more" onPress={onLoadMore} />;
    }
    const handlePress = row && getOpener?.(row);
    return (
      <ReportRow
        columns={row ? columns : labelledColumns}
        row={row}
        hasColumns={hasColumns || !row}
        commonKeyColumn={commonKeyColumn}
        onPress={handlePress}>
        {hasLinks && (
          <View style={styles.chevron}>{handlePress && <Icon name="chevron-right" />}</View>
        )}
      </ReportRow>
    );
  };

  return (
    <RecordList
      records={rows.length > 0 ? entries : []}
      renderRow={renderEntry}
      empty={NO_ROWS}
      header={chart && rows.length > 0 && <ChartCard chart={chart} getOpener={getOpener} />}
    />
  );
};

const styles = StyleSheet.create({
  chevron: {marginLeft: spacing.xs, marginRight: -spacing.sm, width: CHEVRON_WIDTH},
});

export default ReportTable;
