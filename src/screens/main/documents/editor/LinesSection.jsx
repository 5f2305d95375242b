import {useCallback, useState} from 'react';
import {useFormContext, useFormState} from 'react-hook-form';
import {StyleSheet} from 'react-native';
import Button from '../../../../components/Button';
import Columns from '../../../../components/Columns';
import RowGroup from '../../../../components/RowGroup';
import Stack from '../../../../components/Stack';
import FieldMessage from '../../../../components/forms/FieldMessage';
import {useField} from '../../../../components/forms/useField';
import {useFieldError} from '../../../../components/forms/useFieldError';
import {useItemPicker} from '../../../../components/pickers/useItemPicker';
import {spacing} from '../../../../theme';
import {isJsonEqual} from '../../../../utils/collections';
import {DOCUMENT_KINDS, getLocationField} from '../../../../utils/documentKinds';
import {hasInheritedTaxTerms, isPriced} from '../../../../utils/documents';
import {isStockItem} from '../../../../utils/stock';
import {MAX_LINE_COUNT} from '../../../../utils/validation';
import LineRow from '../LineRow';
import {useHiddenLines} from '../useHiddenLines';
import LineScanSheet from './LineScanSheet';
import LineSheet from './LineSheet';
import {
  buildItemInput,
  buildNewLineInput,
  findExcessError,
  findLineError,
  findStockWarning,
} from './lineRules';

const DEFAULT_CHARGE_GST_RATE = '18';

const validateLines = (preview, inputs) => {
  if (inputs.length > MAX_LINE_COUNT) {
    return `A document has at most ${MAX_LINE_COUNT} lines.`;
  }
  for (const input of inputs) {
    const error =
      findLineError(preview, input) ?? findExcessError(preview, preview.buildLine(input));
    if (error) {
      return `${input.name}: ${error}.`;
    }
  }
  return undefined;
};

const LinesSection = ({preview}) => {
  const {document} = preview;
  const {getValues} = useFormContext();
  const {defaultValues} = useFormState();
  const serverErrors = useFieldError('lines');
  // An error's index refers to the lines that were sent, which are the form's default values.
  const rejectedInputs = defaultValues.lines.filter((_, index) => serverErrors?.[index]);
  const field = useField({
    name: 'lines',
    isRequired: true,
    requiredMessage: 'Add at least one item.',
    validate: inputs => validateLines(preview, inputs),
  });
  const inputs = field.value;
  const {isHidden, showLine, showAllRow} = useHiddenLines(inputs);
  const [openInput, setOpenInput] = useState(null);
  const [isScanning, setIsScanning] = useState(false);
  const isSelectable = document.kind === 'TRANSFER' ? isStockItem : undefined;
  const {openPicker, pickerElement} = useItemPicker({
    isSelectable,
    locationId: document[getLocationField(document.kind)],
    onSelect: item => setOpenInput(buildItemInput(preview, item)),
  });
  const showsPrice = isPriced(document);
  const takesOnlySourceLines = document.is_stock_return || hasInheritedTaxTerms(document);
  const takesCharges = showsPrice && DOCUMENT_KINDS[document.kind].side !== null;

  const findIndex = input => inputs.findIndex(({id}) => id === input.id);

  const saveInput = input => {
    showLine(input);
    field.onChange(
      findIndex(input) === -1 ? [...inputs, input] : inputs.with(findIndex(input), input),
    );
  };

  const handleOpen = useCallback(
    lineId => setOpenInput(getValues('lines').find(({id}) => id === lineId)),
    [getValues],
  );

  const handleSave = input => {
    setOpenInput(null);
    saveInput(input);
  };

  const handleRemove = () => {
    setOpenInput(null);
    field.onChange(inputs.toSpliced(findIndex(openInput), 1));
  };

  const renderRow = input => {
    const line = preview.buildLine(input);
    const excessError = field.error && findExcessError(preview, line);
    const error = rejectedInputs.some(rejectedInput => isJsonEqual(rejectedInput, input))
      ? 'Check this line'
      : (findLineError(preview, input) ?? excessError);
    const warning = findStockWarning(preview, line);
    return error || warning || !isHidden(input) ? (
      <LineRow
        key={line.id}
        line={line}
        showsPrice={showsPrice}
        error={error}
        warning={warning}
        onOpen={handleOpen}
      />
    ) : null;
  };

  return (
    <Stack gap="none">
      <RowGroup>
        {inputs.map(renderRow)}
        {showAllRow}
        {!takesOnlySourceLines && (
          <Stack gap="none" style={[styles.buttons, takesCharges && styles.buttonsWithLink]}>
            <Columns>
              <Button variant="secondary" icon="plus" label="Add item" onPress={openPicker} />
              <Button
                variant="secondary"
                icon="barcode-scan"
                label="Scan"
                onPress={() => setIsScanning(true)}
              />
            </Columns>
            {takesCharges && (
              <Button
                variant="plain"
                label="Add freight or a charge"
                onPress={() =>
                  setOpenInput(buildNewLineInput(preview, {gst_rate: DEFAULT_CHARGE_GST_RATE}))
                }
              />
            )}
          </Stack>
        )}
      </RowGroup>
      <FieldMessage error={field.error} />
      {pickerElement}
      {isScanning && (
        <LineScanSheet
          preview={preview}
          inputs={inputs}
          isSelectable={isSelectable}
          onSave={saveInput}
          onClose={() => setIsScanning(false)}
        />
      )}
      {openInput && (
        <LineSheet
          preview={preview}
          input={openInput}
          onSave={handleSave}
          onRemove={findIndex(openInput) === -1 ? undefined : handleRemove}
          onClose={() => setOpenInput(null)}
        />
      )}
    </Stack>
  );
};

const styles = StyleSheet.create({
  buttons: {paddingHorizontal: spacing.lg, paddingVertical: spacing.md},
  buttonsWithLink: {paddingBottom: 0},
});

export default LinesSection;
