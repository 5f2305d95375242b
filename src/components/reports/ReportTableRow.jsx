import {spacing} from '../../theme';
import {findTitleColumn, formatValue, isNumericColumn} from '../../utils/reportValues';
import Stack from '../Stack';
import Text from '../Text';

const TITLE_WIDTH = 160;
const COLUMN_WIDTHS = {
  text: 80,
  code: 110,
  date: 84,
  money: 116,
  balance: 136,
  quantity: 72,
  percent: 60,
};

const listColumnWidths = columns =>
  columns.map(column =>
    column === findTitleColumn(columns) ? TITLE_WIDTH : COLUMN_WIDTHS[column.type],
  );

export const calculateTableWidth = columns =>
  listColumnWidths(columns).reduce((total, width) => total + width + spacing.sm, 0);

/** A row's cells side by side. Without `row` it shows the column labels. */
const ReportTableRow = ({columns, row}) => {
  const widths = listColumnWidths(columns);
  return (
    <Stack isRow isFlexible gap="sm">
      {columns.map((column, index) => (
        <Text
          key={column.key}
          variant={!row || row.style ? 'label' : 'caption'}
          color={row ? 'text' : 'secondaryText'}
          align={isNumericColumn(column) ? 'right' : 'left'}
          isAmount={isNumericColumn(column)}
          style={{flex: widths[index]}}>
          {row ? formatValue(row[column.key], column.type) : column.label}
        </Text>
      ))}
    </Stack>
  );
};

export default ReportTableRow;
