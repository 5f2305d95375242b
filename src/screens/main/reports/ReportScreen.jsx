import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import EmptyState from '../../../components/EmptyState';
import HeaderButton from '../../../components/HeaderButton';
import PeriodChips from '../../../components/PeriodChips';
import QueryResult from '../../../components/QueryResult';
import Screen from '../../../components/Screen';
import Text from '../../../components/Text';
import ExportButton from '../../../components/reports/ExportButton';
import ReportHeadline from '../../../components/reports/ReportHeadline';
import ReportTable from '../../../components/reports/ReportTable';
import {useRecordOpener} from '../../../hooks/useMenu';
import {selectBranch} from '../../../redux/selectors/company';
import {buildRequest} from '../../../services/api/requests';
import {getBusinessDate} from '../../../utils/dates';
import {describePeriod} from '../../../utils/periods';
import {joinDetails} from '../../../utils/text';
import ReportFilterSheet from './ReportFilterSheet';
import {useReportCatalogue} from './useReportCatalogue';
import {useReportFilters} from './useReportFilters';
import {useReportQuery} from './useReportQuery';

const listExportDetails = ({dateFilter, fieldFilters, values, valueLabels}, fetchedAt) => {
  const period = {from: values.from, to: values.to ?? getBusinessDate(fetchedAt)};
  return [
    dateFilter && describePeriod(period),
    ...fieldFilters.map(
      ({label}, index) => valueLabels[index] && `${label}: ${valueLabels[index]}`,
    ),
  ].filter(Boolean);
};

const ReportView = ({report, routeFilters}) => {
  const navigation = useNavigation();
  const getRecordOpener = useRecordOpener();
  const filters = useReportFilters(report, routeFilters);
  const {dateFilter, missingFilter, values} = filters;
  const request = buildRequest('GET', '/reports/{name}', {
    params: {name: report.name},
    query: values,
  });
  const query = useReportQuery(missingFilter ? null : request);
  const branch = useSelector(state => selectBranch(state, values.branch_id));
  const [isFilterOpen, setIsFilterOpen] = useState(false);

  const handleOpenFilters = () => setIsFilterOpen(true);

  const getOpener = ({link}) =>
    link?.report
      ? () => navigation.push('Report', {name: link.report, filters: {...values, ...link.filters}})
      : getRecordOpener(link?.ref_type, link?.id);

  const actions = (
    <>
      {filters.fieldFilters.length > 0 && (
        <HeaderButton icon="tune-variant" label="Filter" onPress={handleOpenFilters} />
      )}
      {query.data && (
        <ExportButton
          title={report.title}
          details={listExportDetails(filters, query.fetchedAt)}
          branch={branch}
          fetchTable={query.fetchAllRows}
        />
      )}
    </>
  );

  const periodText = dateFilter && describePeriod(values);
  const headline = query.data && <ReportHeadline table={query.data} periodText={periodText} />;
  const placeholder = (
    <Text variant="display" color="onDarkSecondary" aria-hidden>
      —
    </Text>
  );

  return (
    <Screen
      isWide
      title={report.title}
      subtitle={joinDetails(...filters.valueLabels) || report.section}
      actions={actions}
      header={
        dateFilter && !missingFilter ? (
          <View style={styles.headline}>{headline || placeholder}</View>
        ) : (
          headline
        )
      }>
      {dateFilter && (
        <PeriodChips
          value={values}
          isAsOf={dateFilter.type === 'as_of'}
          isOptional={dateFilter.type === 'optional_period'}
          onChange={filters.changeValues}
        />
      )}
      {missingFilter ? (
        <EmptyState
          icon={report.icon}
          title={`Choose the ${missingFilter.label.toLowerCase()}`}
          message={`${report.description}.`}
          actionLabel="Choose"
          onAction={handleOpenFilters}
        />
      ) : (
        <QueryResult query={query}>
          {table => <ReportTable table={table} getOpener={getOpener} onLoadMore={query.loadMore} />}
        </QueryResult>
      )}
      {isFilterOpen && (
        <ReportFilterSheet filters={filters} onClose={() => setIsFilterOpen(false)} />
      )}
    </Screen>
  );
};

/** Shows any server report. The route's `filters` holds values by query parameter name. */
const ReportScreen = ({route}) => {
  const {name, filters} = route.params;
  const catalogue = useReportCatalogue();
  const report = catalogue.data?.items.find(candidate => candidate.name === name);

  return report ? (
    <ReportView key={name} report={report} routeFilters={filters} />
  ) : (
    <Screen title="Report" isWide>
      <QueryResult query={catalogue}>
        {() => (
          <EmptyState
            icon="lock-outline"
            title="Not available to you"
            message="Ask the owner for access to this report."
          />
        )}
      </QueryResult>
    </Screen>
  );
};

const styles = StyleSheet.create({
  // The height of a whole headline, so that the period chips do not move when a result arrives.
  headline: {justifyContent: 'center', minHeight: 74},
});

export default ReportScreen;
