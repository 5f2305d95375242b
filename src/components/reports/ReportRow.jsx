import {StyleSheet} from 'react-native';
import {colors, sizes, spacing} from '../../theme';
import {isBlankValue} from '../../utils/reportValues';
import Touchable from '../Touchable';
import ReportListRow from './ReportListRow';
import ReportTableRow from './ReportTableRow';

/** One row in its style, followed by `children`. Without `row` it shows the column labels. */
const ReportRow = ({columns, row, hasColumns, commonKeyColumn, onPress, children}) => {
  const Cells = hasColumns ? ReportTableRow : ReportListRow;
  const filledColumns =
    row?.style === 'heading' ? columns.filter(({key}) => !isBlankValue(row[key])) : [];
  const isSpanningHeading = filledColumns.length === 1;
  return (
    <Touchable onPress={onPress} style={[styles.row, styles[row ? row.style : 'heading']]}>
      <Cells
        columns={isSpanningHeading ? filledColumns : columns}
        row={row}
        commonKeyColumn={commonKeyColumn}
      />
      {children}
    </Touchable>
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
});

export default ReportRow;
