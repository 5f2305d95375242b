import {useMemo, useState} from 'react';
import {useFieldArray, useForm, useWatch} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import Button from '../../../../components/Button';
import CheckRow from '../../../../components/CheckRow';
import ListRow from '../../../../components/ListRow';
import RecordList from '../../../../components/RecordList';
import Screen from '../../../../components/Screen';
import Section from '../../../../components/Section';
import DecimalField from '../../../../components/forms/DecimalField';
import Form from '../../../../components/forms/Form';
import SelectField from '../../../../components/forms/SelectField';
import PickerSheet from '../../../../components/pickers/PickerSheet';
import {showInvalidFormToast} from '../../../../hooks/useOperationForm';
import {useShare} from '../../../../hooks/useShare';
import {selectActiveItems, selectItemsById} from '../../../../redux/selectors/items';
import {
  LABEL_LAYOUTS,
  MAX_LABEL_COUNT,
  renderLabelSheets,
} from '../../../../services/pdf/labelSheet';
import {showErrorToast} from '../../../../services/toasts';
import {formatBatch} from '../../../../utils/batches';
import {parseDecimal} from '../../../../utils/decimal';
import {formatCount, formatNumber} from '../../../../utils/numberFormat';
import {searchItems} from '../../../../utils/search';
import {isStockItem} from '../../../../utils/stock';
import {joinDetails} from '../../../../utils/text';

const LAYOUT_OPTIONS = Object.entries(LABEL_LAYOUTS).map(([value, {width, height}]) => ({
  value,
  label: `${value} labels, ${width} × ${height} mm`,
}));

const parseCount = text => Math.max(Math.floor(parseDecimal(text)?.toNumber() ?? 0), 0);

const ItemSelectionSheet = ({lineArray, onClose}) => {
  const activeItems = useSelector(selectActiveItems);
  const items = useMemo(() => activeItems.filter(isStockItem), [activeItems]);

  const renderRow = item => {
    const indexes = lineArray.fields.flatMap((line, index) =>
      line.item_id === item.id ? [index] : [],
    );
    const isChecked = indexes.length > 0;
    return (
      <CheckRow
        title={item.name}
        subtitle={item.barcode || item.sku}
        isChecked={isChecked}
        onPress={() =>
          isChecked
            ? lineArray.remove(indexes)
            : lineArray.append({item_id: item.id, copies: '1'}, {shouldFocus: false})
        }
      />
    );
  };

  return (
    <PickerSheet
      title="Choose items"
      records={items}
      search={searchItems}
      searchPlaceholder="Name, SKU or barcode"
      renderRow={renderRow}
      renderFooter={() => <Button label="Done" onPress={onClose} />}
      onClose={onClose}
    />
  );
};

/** The route's optional `lines` hold `item_id`, and may hold `copies`, `batch_number` and `expiry_date`. */
const LabelSheetScreen = ({route}) => {
  const itemsById = useSelector(selectItemsById);
  const {sharePdf} = useShare();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const form = useForm({
    defaultValues: {
      layout: '24',
      used_count: '0',
      lines: (route.params?.lines ?? []).map(line => ({copies: '1', ...line})),
    },
  });
  const lineArray = useFieldArray({control: form.control, name: 'lines'});
  const values = useWatch({control: form.control});
  const labelsPerSheet = Number(values.layout);
  const skippedCount = parseCount(values.used_count);
  const labelCount = values.lines.reduce((total, line) => total + parseCount(line.copies), 0);
  const sheetCount = Math.ceil((labelCount + skippedCount) / labelsPerSheet);

  const handleShare = form.handleSubmit(async () => {
    if (labelCount === 0 || labelCount > MAX_LABEL_COUNT) {
      showErrorToast(`Print between 1 and ${formatNumber(MAX_LABEL_COUNT)} labels at a time.`);
      return;
    }
    const lines = values.lines.map(line => ({
      ...line,
      item: itemsById.get(line.item_id),
      copyCount: parseCount(line.copies),
    }));
    const html = renderLabelSheets({lines, labelsPerSheet, skippedCount});
    await sharePdf({fileName: 'Labels', html, hasMargins: false});
  }, showInvalidFormToast);

  const validateUsedCount = text =>
    parseCount(text) < labelsPerSheet ? undefined : `Enter a number below ${labelsPerSheet}.`;

  const renderRow = ({id, index, item_id, batch_number}) => {
    const item = itemsById.get(item_id);
    return (
      <ListRow
        title={item.name}
        subtitle={joinDetails(item.barcode || item.sku, batch_number && formatBatch(batch_number))}
        accessory={
          <View style={styles.copies}>
            <DecimalField key={id} name={`lines.${index}.copies`} label="Labels" format="integer" />
          </View>
        }
      />
    );
  };

  const header = (
    <>
      <SelectField
        name="layout"
        label="A4 sheet"
        options={LAYOUT_OPTIONS}
        hint="Print at actual size, not fitted to the page."
      />
      <DecimalField
        name="used_count"
        label="Labels already used on the first sheet"
        format="integer"
        validate={validateUsedCount}
      />
      {lineArray.fields.length > 0 && (
        <Section title="Items" actionLabel="Choose items" onAction={() => setIsPickerOpen(true)} />
      )}
    </>
  );

  return (
    <Form form={form}>
      <Screen
        title="Barcode labels"
        subtitle={
          labelCount > 0 &&
          `${formatCount(labelCount, 'label')} on ${formatCount(sheetCount, 'sheet')}`
        }
        footer={
          lineArray.fields.length > 0 && (
            <Button icon="share-variant-outline" label="Share PDF" onPress={handleShare} />
          )
        }>
        <RecordList
          records={lineArray.fields.map((field, index) => ({...field, index}))}
          renderRow={renderRow}
          header={header}
          empty={{
            icon: 'barcode',
            title: 'No items chosen',
            message: 'An item without a barcode is labelled with its SKU.',
          }}
          createLabel="Choose items"
          onCreate={lineArray.fields.length === 0 ? () => setIsPickerOpen(true) : undefined}
        />
        {isPickerOpen && (
          <ItemSelectionSheet lineArray={lineArray} onClose={() => setIsPickerOpen(false)} />
        )}
      </Screen>
    </Form>
  );
};

const styles = StyleSheet.create({
  copies: {width: 104},
});

export default LabelSheetScreen;
