import {StyleSheet} from 'react-native';
import {spacing} from '../../theme';
import {formatValue, isNumericColumn} from '../../utils/reportValues';
import Stack from '../Stack';
import Text from '../Text';

const isTextAfterFigure = (columns, index) =>
  index > 0 && isNumericColumn(columns[index - 1]) && !isNumericColumn(columns[index]);

/** A row's cells side by side, in `columns` from `addColumnWidths`. Without `row` it shows their labels. */
const ReportTableRow = ({columns, row}) => (
  <Stack isRow isFlexible gap="sm">
    {columns.map((column, index) => (
      <Text
        key={column.key}
        variant={!row || row.style ? 'label' : 'caption'}
        color={row ? 'text' : 'secondaryText'}
        align={isNumericColumn(column) ? 'right' : 'left'}
        isAmount={isNumericColumn(column)}
        style={[{flex: column.width}, isTextAfterFigure(columns, index) && styles.indented]}>
        {row ? formatValue(row[column.key], column.type) : column.label}
      </Text>
    ))}
  </Stack>
);

const styles = StyleSheet.create({
  indented: {marginLeft: spacing.lg},
});

export default ReportTableRow;
