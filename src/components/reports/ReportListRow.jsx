import {StyleSheet, View} from 'react-native';
import {useBreakpoint} from '../../hooks/useBreakpoint';
import {spacing} from '../../theme';
import {
  findTitleColumn,
  formatValue,
  isBlankValue,
  isNumericColumn,
} from '../../utils/reportValues';
import {joinDetails} from '../../utils/text';
import Stack from '../Stack';
import Text from '../Text';

/** A row's cells on a narrow screen: its name and key figure, then the other cells below. */
const ReportListRow = ({columns, row}) => {
  const {isLargeText} = useBreakpoint();
  const formatCell = column => formatValue(row[column.key], column.type);
  const titleColumn = findTitleColumn(columns);
  const filledColumns = columns.filter(
    column => column !== titleColumn && !isBlankValue(row[column.key]),
  );
  const keyColumn =
    filledColumns.findLast(column => column.is_key_figure) ??
    filledColumns.findLast(isNumericColumn);
  const otherColumns = filledColumns.filter(column => column !== keyColumn);
  const figureColumns = otherColumns.filter(isNumericColumn);
  const details = joinDetails(
    ...otherColumns.filter(column => !isNumericColumn(column)).map(formatCell),
  );

  return (
    <Stack isFlexible gap="xs">
      <View style={styles.summary}>
        <View style={[styles.name, isLargeText && styles.largeName]}>
          <Text variant={row.style || filledColumns.length > 0 ? 'strong' : 'body'}>
            {formatCell(titleColumn)}
          </Text>
          {details ? <Text variant="caption">{details}</Text> : null}
        </View>
        {keyColumn ? (
          <View style={styles.keyFigure}>
            <Text variant="strong" isAmount>
              {formatCell(keyColumn)}
            </Text>
            {columns.filter(isNumericColumn).length > 1 && (
              <Text variant="caption">{keyColumn.label}</Text>
            )}
          </View>
        ) : null}
      </View>
      {figureColumns.length > 0 && (
        <View style={styles.figures}>
          {figureColumns.map(column => (
            <View key={column.key} style={styles.figure}>
              <Text variant="caption">{column.label} </Text>
              <Text variant="label">{formatCell(column)}</Text>
            </View>
          ))}
        </View>
      )}
    </Stack>
  );
};

const styles = StyleSheet.create({
  summary: {
    columnGap: spacing.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
  },
  // Wide enough for a GSTIN.
  name: {flexBasis: 136, flexGrow: 1},
  largeName: {flexBasis: 176},
  keyFigure: {alignItems: 'flex-end', maxWidth: '100%'},
  // As one run of text, a line could break between a minus sign and its amount.
  figure: {flexDirection: 'row', flexWrap: 'wrap', maxWidth: '100%'},
  figures: {columnGap: spacing.md, flexDirection: 'row', flexWrap: 'wrap'},
});

export default ReportListRow;
