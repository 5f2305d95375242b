import {StyleSheet, View} from 'react-native';
import Button from '../../../../components/Button';
import CheckRow from '../../../../components/CheckRow';
import PickerSheet from '../../../../components/pickers/PickerSheet';
import {selectItem} from '../../../../redux/selectors/items';
import {spacing} from '../../../../theme';
import {formatRelativeDate} from '../../../../utils/dates';
import {DOCUMENT_KINDS} from '../../../../utils/documentKinds';
import {searchDocuments} from '../../../../utils/documents';
import {formatCount, formatQuantity} from '../../../../utils/numberFormat';
import {joinDetails} from '../../../../utils/text';
import {buildRemainderInput, getAvailableQty} from './lineRules';

/** Ticks whole `sources`, or single lines of them, into the document's line `inputs`. */
const SourceLinesSheet = ({preview, sources, inputs, takesOneSource, onChange, onClose}) => {
  const findInput = sourceLine => inputs.find(input => input.source_line_id === sourceLine.id);

  const getOfferedQty = sourceLine =>
    getAvailableQty(preview, sourceLine, findInput(sourceLine)?.id);

  const addLines = (source, sourceLines) =>
    onChange([
      ...inputs.filter(input => !takesOneSource || input.source_document_id === source.id),
      ...sourceLines.map(line => buildRemainderInput(preview, source, line)),
    ]);

  const removeLines = sourceLines =>
    onChange(inputs.filter(input => !sourceLines.some(({id}) => id === input.source_line_id)));

  const getCheckProps = (source, sourceLines) => {
    const isChecked = sourceLines.some(findInput);
    return {
      isChecked,
      onPress: () => (isChecked ? removeLines(sourceLines) : addLines(source, sourceLines)),
    };
  };

  const renderSource = source => {
    const offeredLines = source.lines.filter(line => findInput(line) || getOfferedQty(line).gt(0));
    const checkProps = getCheckProps(source, offeredLines);
    return (
      <>
        <CheckRow
          title={`${DOCUMENT_KINDS[source.kind].label} ${source.number}`}
          subtitle={joinDetails(
            formatRelativeDate(source.date),
            formatCount(offeredLines.length, 'item'),
            source.order_reference,
          )}
          {...checkProps}
        />
        {(checkProps.isChecked || sources.length === 1) && (
          <View style={styles.lines}>
            {offeredLines.map(line => (
              <CheckRow
                key={line.id}
                title={line.name}
                value={formatQuantity(
                  getOfferedQty(line),
                  (selectItem(preview.state, line.item_id) ?? line).uom,
                )}
                {...getCheckProps(source, [line])}
              />
            ))}
          </View>
        )}
      </>
    );
  };

  return (
    <PickerSheet
      title="Choose items"
      records={sources}
      search={searchDocuments}
      searchPlaceholder="Number or reference"
      renderRow={renderSource}
      renderFooter={() => <Button label="Done" onPress={onClose} />}
      onClose={onClose}
    />
  );
};

const styles = StyleSheet.create({
  lines: {paddingLeft: spacing.xl},
});

export default SourceLinesSheet;
