import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';
import MissingRecordScreen from '../../../../components/MissingRecordScreen';
import OverflowMenu from '../../../../components/OverflowMenu';
import QueryResult from '../../../../components/QueryResult';
import Screen from '../../../../components/Screen';
import ExportButton from '../../../../components/reports/ExportButton';
import ReportHeadline from '../../../../components/reports/ReportHeadline';
import ReportTable from '../../../../components/reports/ReportTable';
import {useConfirmedSave} from '../../../../hooks/useConfirmedSave';
import {useRecordOpener} from '../../../../hooks/useMenu';
import {deleteReportDef} from '../../../../redux/operations/reportDefs';
import {selectCanEditReportDef, selectReportDef} from '../../../../redux/selectors/reportDefs';
import {joinDetails} from '../../../../utils/text';
import {useReportQuery} from '../useReportQuery';
import {
  buildResultRequest,
  describeFilters,
  describeRowCount,
  toDefinition,
  toFormValues,
} from './definitions';
import {useDatasets} from './useDatasets';

const useReportDefActions = reportDef => {
  const navigation = useNavigation();
  const confirmAndSave = useConfirmedSave();
  const canEdit = useSelector(state => selectCanEditReportDef(state, reportDef));

  const handleEdit = () => navigation.push('CustomReportForm', {reportDefId: reportDef.id});

  const handleCopy = () =>
    navigation.push('CustomReportForm', {
      initialValues: toFormValues({
        ...reportDef,
        name: `Copy of ${reportDef.name}`,
        is_shared: false,
      }),
    });

  const handleRemove = async () => {
    const isDeleted = await confirmAndSave({
      title: 'Remove this report?',
      message: 'It goes for everyone who has it. The records that it lists stay.',
      confirmLabel: 'Remove',
      isDestructive: true,
      buildOperation: () => deleteReportDef(reportDef),
      successMessage: 'Removed',
    });
    if (isDeleted) {
      navigation.goBack();
    }
  };

  return [
    canEdit && {label: 'Edit', icon: 'pencil-outline', onPress: handleEdit},
    {label: 'Make a copy', icon: 'content-copy', onPress: handleCopy},
    canEdit && {label: 'Remove', icon: 'trash-can-outline', onPress: handleRemove},
  ].filter(Boolean);
};

const CustomReportView = ({reportDef, groupFilters}) => {
  const navigation = useNavigation();
  const getRecordOpener = useRecordOpener();
  const menuActions = useReportDefActions(reportDef);
  const definition = toDefinition(
    groupFilters
      ? {...reportDef, group_by: null, filters: [...reportDef.filters, ...groupFilters]}
      : reportDef,
  );
  const query = useReportQuery(buildResultRequest(definition));
  const dataset = useDatasets().data?.items.find(({name}) => name === definition.entity);
  const filterTexts = describeFilters(dataset, definition.filters);

  const getOpener = ({link}) =>
    link?.filters
      ? () =>
          navigation.push('CustomReport', {reportDefId: reportDef.id, groupFilters: link.filters})
      : getRecordOpener(link?.ref_type, link?.id);

  const actions = (
    <>
      {query.data && (
        <ExportButton
          title={reportDef.name}
          details={filterTexts}
          fetchTable={query.fetchAllRows}
        />
      )}
      {!groupFilters && <OverflowMenu actions={menuActions} />}
    </>
  );

  return (
    <Screen
      isWide
      title={reportDef.name}
      subtitle={joinDetails(...filterTexts) || dataset?.label}
      actions={actions}
      header={
        query.data && (
          <ReportHeadline table={query.data} periodText={describeRowCount(query.data)} />
        )
      }>
      <QueryResult query={query}>
        {table => <ReportTable table={table} getOpener={getOpener} onLoadMore={query.loadMore} />}
      </QueryResult>
    </Screen>
  );
};

/** The route's `groupFilters` open the rows of one group of a totals-only report. */
const CustomReportScreen = ({route}) => {
  const {reportDefId, groupFilters} = route.params;
  const reportDef = useSelector(state => selectReportDef(state, reportDefId));
  return reportDef ? (
    <CustomReportView reportDef={reportDef} groupFilters={groupFilters} />
  ) : (
    <MissingRecordScreen title="Custom report" recordId={reportDefId} />
  );
};

export default CustomReportScreen;
