import {StyleSheet, View} from 'react-native';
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
  const formatCell = column => formatValue(row[column.key], column.type);
  const titleColumn = findTitleColumn(columns);
  const otherColumns = columns.filter(column => column !== titleColumn);
  const keyColumn =
    otherColumns.findLast(column => column.is_key_figure) ?? otherColumns.findLast(isNumericColumn);
  const filledColumns = otherColumns.filter(
    column => column !== keyColumn && !isBlankValue(row[column.key]),
  );
  const figureColumns = filledColumns.filter(isNumericColumn);
  const details = joinDetails(
    ...filledColumns.filter(column => !isNumericColumn(column)).map(formatCell),
  );
  const keyFigure = keyColumn && formatCell(keyColumn);

  return (
    <Stack isFlexible gap="xs">
      <View style={styles.summary}>
        <Stack isFlexible gap="none">
          <Text variant={row.style || filledColumns.length > 0 ? 'strong' : 'body'}>
            {formatCell(titleColumn)}
          </Text>
          {details ? <Text variant="caption">{details}</Text> : null}
        </Stack>
        {keyFigure ? (
          <View style={styles.keyFigure}>
            <Text variant="strong" isAmount>
              {keyFigure}
            </Text>
            {otherColumns.filter(isNumericColumn).length > 1 && (
              <Text variant="caption">{keyColumn.label}</Text>
            )}
          </View>
        ) : null}
      </View>
      {figureColumns.length > 0 && (
        <View style={styles.figures}>
          {figureColumns.map(column => (
            <Text key={column.key} variant="caption">
              {column.label} <Text variant="label">{formatCell(column)}</Text>
            </Text>
          ))}
        </View>
      )}
    </Stack>
  );
};

const styles = StyleSheet.create({
  summary: {flexDirection: 'row', gap: spacing.md},
  keyFigure: {alignItems: 'flex-end', maxWidth: '60%'},
  figures: {columnGap: spacing.md, flexDirection: 'row', flexWrap: 'wrap'},
});

export default ReportListRow;
