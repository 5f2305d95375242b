import {StyleSheet, View, useWindowDimensions} from 'react-native';
import {useBreakpoint} from '../../hooks/useBreakpoint';
import {colors, sizes, spacing} from '../../theme';
import {formatCount} from '../../utils/numberFormat';
import {buildTotalRows} from '../../utils/reportValues';
import Button from '../Button';
import Icon from '../Icon';
import RecordList from '../RecordList';
import Touchable from '../Touchable';
import ChartCard from '../charts/ChartCard';
import ReportListRow from './ReportListRow';
import ReportTableRow, {calculateTableWidth} from './ReportTableRow';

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
  const {columns, rows, chart} = table;
  const {width} = useWindowDimensions();
  const {isTablet} = useBreakpoint();
  const hasColumns = isTablet && calculateTableWidth(columns) + TABLE_MARGINS <= width;
  const Cells = hasColumns ? ReportTableRow : ReportListRow;
  const hasLinks = rows.some(row => getOpener?.(row));
  const totalLabel = onLoadMore && `Total of ${formatCount(table.row_count, 'row')}`;

  const entries = [
    ...(hasColumns ? [{id: 'labels'}] : []),
    ...rows.map((row, index) => ({id: String(index), row})),
    ...(onLoadMore ? [{id: 'more'}] : []),
    ...buildTotalRows(table, totalLabel).map(row => ({id: 'total', row})),
  ];

  const renderEntry = ({id, row}) => {
    if (id === 'more') {
      return <Button variant="plain" icon="chevron-down" label="Show more" onPress={onLoadMore} />;
    }
    const handlePress = row && getOpener?.(row);
    return (
      <Touchable onPress={handlePress} style={[styles.row, styles[row ? row.style : 'heading']]}>
        <Cells columns={columns} row={row} />
        {hasLinks && (
          <View style={styles.chevron}>{handlePress && <Icon name="chevron-right" />}</View>
        )}
      </Touchable>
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
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  heading: {backgroundColor: colors.divider, minHeight: 0, paddingVertical: spacing.sm},
  subtotal: {backgroundColor: colors.field},
  chevron: {marginLeft: spacing.xs, marginRight: -spacing.sm, width: CHEVRON_WIDTH},
});

export default ReportTable;
