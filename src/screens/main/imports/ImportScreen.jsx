import {useCallback, useMemo} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {shallowEqual, useSelector} from 'react-redux';
import EmptyState from '../../../components/EmptyState';
import ListRow from '../../../components/ListRow';
import Notice from '../../../components/Notice';
import Screen from '../../../components/Screen';
import TableImportBody from '../../../components/imports/TableImportBody';
import {useTableImport} from '../../../hooks/useTableImport';
import {selectDefaultBranch, selectDefaultStore} from '../../../redux/selectors/company';
import {selectActiveFields} from '../../../redux/selectors/customFields';
import {addCustomColumns} from '../../../services/imports/masters/customColumns';
import {getBusinessDate} from '../../../utils/dates';
import ImportFooter from './ImportFooter';
import ImportOptions from './ImportOptions';
import ImportResult from './ImportResult';
import SummaryCard from './SummaryCard';
import TemplateCard from './TemplateCard';
import {IMPORT_KINDS} from './importKinds';
import {summarizeImport} from './importSummary';
import {useImportRun} from './useImportRun';

const SERIAL_HEADING_PATTERN = /^(#|s[rl]?\.? ?(no)?\.?)$/i;

const STATUS_BADGES = {
  existing: {label: 'Already here'},
  updated: {label: 'Update', tone: 'info'},
  refused: {label: 'Problem', tone: 'danger'},
};

const buildIntro = ({icon, isInTallyExport}) => ({
  icon,
  title: 'Choose your file',
  message: `Use your own Excel or CSV list${isInTallyExport ? ", or Tally's XML masters" : ''}. You see every row before anything is saved.`,
});

const UnusedColumnsNotice = ({table: {headings, mapping}}) => {
  const mappedIndexes = Object.values(mapping.columns);
  const unusedHeadings = headings.filter(
    (heading, index) =>
      heading && !mappedIndexes.includes(index) && !SERIAL_HEADING_PATTERN.test(heading),
  );
  return unusedHeadings.length > 0 ? (
    <Notice
      icon="table-column-remove"
      message={`Columns left out: ${unusedHeadings.join(', ')}.`}
    />
  ) : null;
};

const ImportScreen = ({route}) => {
  const kind = IMPORT_KINDS[route.params.kind];
  // A kind that has custom fields is named after its entity.
  const customFields = useSelector(
    state => selectActiveFields(state, route.params.kind),
    shallowEqual,
  );
  const importer = useMemo(
    () => addCustomColumns(kind.importer, customFields),
    [kind, customFields],
  );
  const {id: branchId, state_code: stateCode} = useSelector(selectDefaultBranch);
  const store = useSelector(selectDefaultStore);
  const form = useForm({
    mode: 'onChange',
    defaultValues: {
      branch_id: branchId,
      location_id: store?.id,
      date: getBusinessDate(),
      partyType: 'customer',
      name: 'Standard rates',
      side: 'sales',
    },
  });
  // useWatch also returns a new object when a field mounts or unmounts, which would restart the run.
  const optionsJson = JSON.stringify(useWatch({control: form.control}));
  const options = useMemo(() => JSON.parse(optionsJson), [optionsJson]);
  const {partyType} = options;
  const parseTable = useCallback(
    table => importer.parseTable(table, {partyType, stateCode}),
    [importer, partyType, stateCode],
  );
  const tableImport = useTableImport({fields: importer.fields, parseTable});
  const {fields, table, records, problems} = tableImport;
  const [run, startRun] = useImportRun(importer, records, options);
  const {outcomes} = run;
  const summary = useMemo(
    () => summarizeImport({fields, records, problems, outcomes}),
    [fields, records, problems, outcomes],
  );

  const footer = records.length > 0 && (
    <ImportFooter
      noun={kind.noun}
      changeCount={summary.changedRecords.length}
      run={run}
      onStart={startRun}
    />
  );

  return (
    <Screen title={kind.label} subtitle="Import from a file" footer={footer}>
      {run.isPreview && (
        <TableImportBody
          tableImport={{...tableImport, records: summary.records, problems: summary.problems}}
          intro={buildIntro(kind)}
          introFooter={<TemplateCard kind={kind} fields={fields} />}
          problemsTitle="Cannot be imported"
          renderRecord={record => (
            <ListRow {...kind.describeRecord(record)} badge={STATUS_BADGES[record.status]} />
          )}>
          <UnusedColumnsNotice table={table} />
          <ImportOptions form={form} names={kind.optionNames} table={table} />
          {outcomes && <SummaryCard kind={kind} summary={summary} />}
        </TableImportBody>
      )}
      {!run.isPreview && outcomes && <ImportResult kind={kind} summary={summary} />}
      {!run.isPreview && !outcomes && (
        <EmptyState
          icon={kind.icon}
          title={run.error ? 'The import has stopped' : 'Keep this screen open'}
          message="If you leave, choose the same file later to bring in the rest."
        />
      )}
    </Screen>
  );
};

export default ImportScreen;
