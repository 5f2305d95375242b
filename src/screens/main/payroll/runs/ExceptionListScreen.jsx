import {useSelector} from 'react-redux';
import ListRow from '../../../../components/ListRow';
import Notice from '../../../../components/Notice';
import QueryResult from '../../../../components/QueryResult';
import RecordList from '../../../../components/RecordList';
import Screen from '../../../../components/Screen';
import {selectRunPayslips} from '../../../../redux/selectors/payroll';
import {formatDate} from '../../../../utils/dates';
import {isDraft} from '../../../../utils/payroll';
import {joinDetails} from '../../../../utils/text';
import {withRun} from '../withRecord';
import {EXCEPTION_KINDS} from './exceptionKinds';
import {useRunReview} from './useRunReview';

const MAX_LISTED_DATE_COUNT = 6;

const describeDates = dates =>
  dates.length > MAX_LISTED_DATE_COUNT
    ? `${dates.length} days from ${formatDate(dates[0], 'D MMM')}`
    : dates.map(date => formatDate(date, 'D MMM')).join(', ');

/** The employees who have the route's `kind` of exception. */
const ExceptionListScreen = ({navigation, route, run}) => {
  const {kind} = route.params;
  const {title, detail, icon, screen} = EXCEPTION_KINDS[kind];
  const query = useRunReview(run);
  const payslips = useSelector(state => selectRunPayslips(state, run.id));

  const renderRow = ({employee_id, employee_name, dates}) => {
    const payslip = payslips.find(candidate => candidate.employee_id === employee_id);
    const params = {employeeId: employee_id, date: dates[0], payslipId: payslip?.id};
    const canOpen = payslip || screen !== 'Payslip';
    return (
      <ListRow
        title={employee_name}
        subtitle={joinDetails(payslip?.employee_code, describeDates(dates))}
        icon={icon}
        iconTone="warning"
        onPress={canOpen ? () => navigation.push(screen, params) : undefined}
      />
    );
  };

  const renderList = ({exceptions}) => (
    <RecordList
      records={exceptions
        .filter(exception => exception.kind === kind)
        .map(exception => ({...exception, id: exception.employee_id}))}
      renderRow={renderRow}
      header={<Notice tone="info" icon="information-outline" message={`${detail}.`} />}
      empty={{
        icon: 'check-circle-outline',
        title: 'Nothing left to check',
        message: 'Go back to the payroll.',
      }}
    />
  );

  return (
    <Screen title={title} subtitle={run.name}>
      {isDraft(run) ? (
        <QueryResult query={query}>{renderList}</QueryResult>
      ) : (
        renderList({exceptions: []})
      )}
    </Screen>
  );
};

export default withRun(ExceptionListScreen);
