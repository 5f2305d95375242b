import {formatValue, isNumericColumn} from '../../utils/reportValues';
import Stack from '../Stack';
import Text from '../Text';

/** A row's cells side by side, in `columns` from `addColumnWidths`. Without `row` it shows their labels. */
const ReportTableRow = ({columns, row}) => (
  <Stack isRow isFlexible gap="sm">
    {columns.map(column => (
      <Text
        key={column.key}
        variant={!row || row.style ? 'label' : 'caption'}
        color={row ? 'text' : 'secondaryText'}
        align={isNumericColumn(column) ? 'right' : 'left'}
        isAmount={isNumericColumn(column)}
        style={{flex: column.width}}>
        {row ? formatValue(row[column.key], column.type) : column.label}
      </Text>
    ))}
  </Stack>
);

export default ReportTableRow;
