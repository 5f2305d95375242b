import {useState} from 'react';
import ChipGroup from '../../../components/ChipGroup';
import FigureRow from '../../../components/FigureRow';
import OverflowMenu from '../../../components/OverflowMenu';
import PeriodStepper from '../../../components/PeriodStepper';
import QueryResult from '../../../components/QueryResult';
import Screen from '../../../components/Screen';
import {usePermission} from '../../../hooks/usePermission';
import {useServerQuery} from '../../../hooks/useServerQuery';
import {buildRequest} from '../../../services/api/requests';
import {getBusinessDate} from '../../../utils/dates';
import {formatMoney} from '../../../utils/numberFormat';
import {joinDetails} from '../../../utils/text';
import {useReportQuery} from '../reports/useReportQuery';
import Gstr1Section from './Gstr1Section';
import Gstr2bSection from './Gstr2bSection';
import Gstr3bSection from './Gstr3bSection';
import ProblemsSection from './ProblemsSection';
import SummarySection from './SummarySection';
import {resolveReturnPeriod} from './returnPeriod';
import {sumSetOffField} from './setOff';

const SECTIONS = {
  summary: SummarySection,
  gstr1: Gstr1Section,
  gstr3b: Gstr3bSection,
  gstr2b: Gstr2bSection,
  problems: ProblemsSection,
};

const listSectionOptions = problemCount => [
  {value: 'summary', label: 'Summary'},
  {value: 'gstr1', label: 'GSTR-1'},
  {value: 'gstr3b', label: 'GSTR-3B'},
  {value: 'gstr2b', label: 'GSTR-2B'},
  {value: 'problems', label: joinDetails('Checks', problemCount)},
];

const listHeaderFigures = summary => [
  {label: 'To pay in cash', value: formatMoney(summary.cash_payable)},
  {label: 'Credit left', value: formatMoney(sumSetOffField(summary, 'closing_credit'))},
];

/** The route's optional `gstin`, `month` ("YYYY-MM") and `isQuarterly` choose the return. */
const GstScreen = ({navigation, route}) => {
  const currentMonth = getBusinessDate().slice(0, 7);
  const {gstin, month = currentMonth, isQuarterly = false} = route.params ?? {};
  const canManage = usePermission('gst.manage');
  const [section, setSection] = useState('summary');
  const returnQuery = {gstin, month, is_quarterly: isQuarterly};
  const summaryQuery = useServerQuery(buildRequest('GET', '/gst/summary', {query: returnQuery}));
  const summary = summaryQuery.data;
  const filters = summary && {gstin: summary.gstin, from: summary.start_date, to: summary.end_date};
  const problemsQuery = useReportQuery(
    filters &&
      buildRequest('GET', '/reports/{name}', {params: {name: 'gst-problems'}, query: filters}),
  );
  const period = resolveReturnPeriod(month, isQuarterly);
  const SectionBody = SECTIONS[section];

  const openReport = (name, extraFilters) =>
    navigation.navigate('Report', {name, filters: {...filters, ...extraFilters}});

  const actions = [
    ...Object.entries(summary?.registrations ?? {})
      .filter(([otherGstin]) => otherGstin !== summary.gstin)
      .map(([otherGstin, label]) => ({
        label: `Switch to ${label}`,
        icon: 'swap-horizontal',
        onPress: () => navigation.setParams({gstin: otherGstin}),
      })),
    {
      label: isQuarterly ? 'Show by month' : 'Show by quarter',
      icon: 'calendar-range-outline',
      onPress: () => navigation.setParams({isQuarterly: !isQuarterly}),
    },
    canManage && {
      label: 'GST settings',
      icon: 'cog-outline',
      onPress: () => navigation.navigate('GstSettings'),
    },
  ];

  const header = (
    <>
      <PeriodStepper
        label={period.label}
        unit={isQuarterly ? 'quarter' : 'month'}
        hasNext={period.getAdjacentMonth(1) <= currentMonth}
        onStep={step => navigation.setParams({month: period.getAdjacentMonth(step)})}
      />
      {summary && <FigureRow isOnDark figures={listHeaderFigures(summary)} />}
    </>
  );

  return (
    <Screen
      title="GST"
      subtitle={summary?.registrations[summary.gstin] ?? gstin}
      actions={<OverflowMenu actions={actions} />}
      header={header}>
      <ChipGroup
        isScrollable
        label="Return"
        options={listSectionOptions(problemsQuery.data?.row_count)}
        value={section}
        onChange={setSection}
      />
      <QueryResult query={summaryQuery}>
        {() => (
          <SectionBody
            summary={summary}
            periodLabel={period.label}
            returnQuery={returnQuery}
            problemsQuery={problemsQuery}
            onOpenReport={openReport}
            onOpenProblems={() => setSection('problems')}
          />
        )}
      </QueryResult>
    </Screen>
  );
};

export default GstScreen;
