import {useState} from 'react';
import {useSelector} from 'react-redux';
import ChipGroup from '../../../../components/ChipGroup';
import FigureRow from '../../../../components/FigureRow';
import PeriodStepper from '../../../../components/PeriodStepper';
import QueryErrorNotice from '../../../../components/QueryErrorNotice';
import RecordList from '../../../../components/RecordList';
import Screen from '../../../../components/Screen';
import SyncBadge from '../../../../components/SyncBadge';
import {usePermission} from '../../../../hooks/usePermission';
import {useServerQuery} from '../../../../hooks/useServerQuery';
import {selectCompany, selectUsers} from '../../../../redux/selectors/company';
import {selectSalespeople} from '../../../../redux/selectors/leads';
import {selectAccess} from '../../../../redux/selectors/session';
import {selectTargets} from '../../../../redux/selectors/targets';
import {buildRequest} from '../../../../services/api/requests';
import {toDefinitionOptions} from '../../../../utils/collections';
import {getBusinessDate, getMonthStart} from '../../../../utils/dates';
import {sumDecimals} from '../../../../utils/decimal';
import {formatCompactMoney} from '../../../../utils/numberFormat';
import {
  TARGET_SPANS,
  buildTargetRows,
  describeMonths,
  getTargetPeriod,
} from '../../../../utils/targets';
import TargetCard from './TargetCard';

const SPAN_OPTIONS = toDefinitionOptions(TARGET_SPANS);

const TargetListScreen = ({navigation}) => {
  const company = useSelector(selectCompany);
  const users = useSelector(selectUsers);
  const salespeople = useSelector(selectSalespeople);
  const targets = useSelector(selectTargets);
  const {user_id: userId} = useSelector(selectAccess);
  const canManageTargets = usePermission('target.manage');
  const [span, setSpan] = useState('month');
  const [date, setDate] = useState(getBusinessDate);
  const {monthCount} = TARGET_SPANS[span];
  const {startDate, endDate, months} = getTargetPeriod(date, monthCount, company.fy_start);
  const query = useServerQuery(
    buildRequest('GET', '/sales-achievements', {query: {date_from: startDate, date_to: endDate}}),
  );

  const isListed = ({id, target, achieved}) =>
    canManageTargets
      ? target.gt(0) || !achieved.eq(0) || salespeople.some(user => user.id === id)
      : id === userId;
  const rows = buildTargetRows({
    users,
    targets,
    achievements: query.data?.items ?? [],
    months,
  }).filter(isListed);
  const formatTotal = field => formatCompactMoney(sumDecimals(rows.map(row => row[field])));

  const renderRow = row => (
    <TargetCard
      row={row}
      months={months}
      hasSales={Boolean(query.data)}
      onPress={
        canManageTargets
          ? () => navigation.push('TargetForm', {userId: row.id, period: months[0], monthCount})
          : undefined
      }
    />
  );

  const header = (
    <>
      <PeriodStepper
        label={describeMonths(months)}
        unit={span}
        onStep={direction => setDate(getMonthStart(date, direction * monthCount))}
      />
      {canManageTargets && (
        <FigureRow
          figures={[
            {label: 'Team sales', value: query.data ? formatTotal('achieved') : '–'},
            {label: 'Team target', value: formatTotal('target')},
          ]}
          isOnDark
        />
      )}
    </>
  );

  return (
    <Screen
      title="Targets"
      subtitle="Net sales, before GST"
      actions={<SyncBadge />}
      header={header}>
      <ChipGroup
        label="Period"
        options={SPAN_OPTIONS}
        value={span}
        onChange={setSpan}
        isScrollable
      />
      <RecordList
        records={rows}
        renderRow={renderRow}
        hasSeparateCards
        header={
          query.error && (
            <QueryErrorNotice
              error={query.error}
              fetchedAt={query.fetchedAt}
              subject="Sales figures"
              onRetry={query.refetch}
            />
          )
        }
      />
    </Screen>
  );
};

export default TargetListScreen;
