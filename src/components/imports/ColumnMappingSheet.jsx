import {useForm} from 'react-hook-form';
import {
  MAX_TITLE_ROW_COUNT,
  NO_HEADER,
  detectSheetLayout,
  recogniseColumns,
} from '../../services/imports/layout';
import Button from '../Button';
import Sheet from '../Sheet';
import Form from '../forms/Form';
import SelectField from '../forms/SelectField';

const UNMAPPED = 'none';
const SAMPLE_ROW_COUNT = 50;
const MAX_SAMPLE_LENGTH = 40;

const toIndexOptions = labels => labels.map((label, index) => ({value: String(index), label}));

const truncateSample = text =>
  text.length > MAX_SAMPLE_LENGTH ? `${text.slice(0, MAX_SAMPLE_LENGTH)}…` : text;

const describeRow = ({line, cells}) =>
  `Line ${line}: ${truncateSample(cells.filter(Boolean).join(', '))}`;

const listColumnLabels = (headings, sampleRows) => {
  const length = Math.max(headings.length, ...sampleRows.map(row => row.cells.length));
  return Array.from({length}, (_, index) =>
    headings[index] ? `${index + 1}. ${headings[index]}` : `Column ${index + 1}`,
  );
};

/** Chooses the sheet, the header row and each field's column. A choice applies at once. */
const ColumnMappingSheet = ({
  tableImport: {fields, sheets, layout, table, changeLayout},
  onClose,
}) => {
  const {rows} = sheets[layout.sheetIndex];
  const sampleRows = table.rows.slice(0, SAMPLE_ROW_COUNT);
  const form = useForm({
    values: {
      sheetIndex: String(layout.sheetIndex),
      headerIndex: String(layout.headerIndex),
      columns: Object.fromEntries(
        fields.map(({key}) => [key, String(layout.columns[key] ?? UNMAPPED)]),
      ),
    },
  });
  const headerOptions = [
    {value: String(NO_HEADER), label: 'The file has no headings'},
    ...toIndexOptions(rows.slice(0, MAX_TITLE_ROW_COUNT).map(describeRow)),
  ];
  const columnOptions = [
    {value: UNMAPPED, label: 'Not in the file'},
    ...toIndexOptions(listColumnLabels(table.headings, sampleRows)),
  ];

  const describeSample = key => {
    const sample = sampleRows.find(row => /[^-]/.test(row.values[key]))?.values[key];
    return sample && `For example: ${truncateSample(sample)}`;
  };

  const handleSheetChange = value =>
    changeLayout({sheetIndex: Number(value), ...detectSheetLayout(sheets[value].rows, fields)});

  const handleHeaderChange = value =>
    changeLayout({
      headerIndex: Number(value),
      columns: recogniseColumns(rows[value]?.cells ?? [], fields),
    });

  const handleColumnChange = (fieldKey, value) => {
    const otherEntries = Object.entries(layout.columns).filter(
      ([key, index]) => key !== fieldKey && String(index) !== value,
    );
    const ownEntries = value === UNMAPPED ? [] : [[fieldKey, Number(value)]];
    changeLayout({columns: Object.fromEntries([...otherEntries, ...ownEntries])});
  };

  return (
    <Sheet title="Columns" onClose={onClose} footer={<Button label="Done" onPress={onClose} />}>
      <Form form={form}>
        {sheets.length > 1 && (
          <SelectField
            name="sheetIndex"
            label="Sheet"
            options={toIndexOptions(sheets.map(sheet => sheet.name))}
            onChange={handleSheetChange}
          />
        )}
        <SelectField
          name="headerIndex"
          label="Headings"
          options={headerOptions}
          onChange={handleHeaderChange}
        />
        {fields.map(({key, label}) => (
          <SelectField
            key={key}
            name={`columns.${key}`}
            label={label}
            hint={describeSample(key)}
            options={columnOptions}
            onChange={value => handleColumnChange(key, value)}
          />
        ))}
      </Form>
    </Sheet>
  );
};

export default ColumnMappingSheet;
