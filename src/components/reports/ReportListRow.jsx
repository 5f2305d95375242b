import {StyleSheet, View} from 'react-native';
import {useBreakpoint} from '../../hooks/useBreakpoint';
import {spacing} from '../../theme';
import {findTitleColumn, formatValue, groupRowColumns} from '../../utils/reportValues';
import {joinDetails} from '../../utils/text';
import DetailText from '../DetailText';
import Stack from '../Stack';
import Text from '../Text';

// A name up to this long reserves only its own width.
const MAX_SHORT_NAME_LENGTH = 16;

/**
 * A row's cells on a narrow screen: its name and key figure, then the other cells below. The key
 * figure has a label unless it is of `commonKeyColumn`, which the list's heading names.
 */
const ReportListRow = ({columns, row, commonKeyColumn}) => {
  const {isLargeText} = useBreakpoint();
  const formatCell = column => formatValue(row[column.key], column.type);
  const {keyColumn, detailColumns, figureColumns} = groupRowColumns(columns, row);
  const details = joinDetails(...new Set(detailColumns.map(formatCell)));
  const name = formatCell(findTitleColumn(columns));
  const longNameStyle = isLargeText ? styles.largeLongName : styles.longName;
  const hasKeyLabel = Boolean(keyColumn) && keyColumn !== commonKeyColumn;
  const keyLabel = hasKeyLabel && (
    <Text variant="caption" align="right">
      {keyColumn.label}
    </Text>
  );

  return (
    <Stack isFlexible gap="none">
      <View style={styles.summary}>
        <Text
          variant={row.style || keyColumn || details ? 'strong' : 'body'}
          style={[styles.name, name.length > MAX_SHORT_NAME_LENGTH && longNameStyle]}>
          {name}
        </Text>
        {keyColumn && (
          <Text variant="strong" isAmount style={styles.keyFigure}>
            {formatCell(keyColumn)}
          </Text>
        )}
      </View>
      {isLargeText && keyLabel}
      <View style={styles.body}>
        <Stack isFlexible gap="none">
          {details ? <DetailText text={details} /> : null}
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
        {!isLargeText && keyLabel}
      </View>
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
  name: {flexGrow: 1, maxWidth: '100%'},
  // Wide enough for a GSTIN.
  longName: {flexBasis: 136},
  largeLongName: {flexBasis: 176},
  keyFigure: {maxWidth: '100%'},
  body: {columnGap: spacing.sm, flexDirection: 'row'},
  // As one run of text, a line could break between a minus sign and its amount.
  figure: {flexDirection: 'row', flexWrap: 'wrap', maxWidth: '100%'},
  figures: {columnGap: spacing.md, flexDirection: 'row', flexWrap: 'wrap'},
});

export default ReportListRow;
