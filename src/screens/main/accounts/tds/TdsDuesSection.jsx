import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';
import ListRow from '../../../../components/ListRow';
import Section from '../../../../components/Section';
import {usePermission} from '../../../../hooks/usePermission';
import {useServerQuery} from '../../../../hooks/useServerQuery';
import {selectBranch} from '../../../../redux/selectors/company';
import {buildRequest} from '../../../../services/api/requests';
import {formatDate, getBusinessDate} from '../../../../utils/dates';
import {formatRupees} from '../../../../utils/numberFormat';
import QueryRows from '../QueryRows';
import {describeTdsPeriod} from './describeTdsPeriod';

const DUES_REQUEST = buildRequest('GET', '/tds-dues');

const DueRow = ({due}) => {
  const navigation = useNavigation();
  const branch = useSelector(state => selectBranch(state, due.branch_id));
  const canDeposit = usePermission('tds.deposit');
  const isLate = due.due_date < getBusinessDate();

  return (
    <ListRow
      icon="calendar-clock-outline"
      iconTone={isLate ? 'danger' : 'warning'}
      title={describeTdsPeriod(due)}
      subtitle={branch.name}
      value={formatRupees(due.amount)}
      badge={{
        label: `${isLate ? 'Was due' : 'Due'} ${formatDate(due.due_date, 'D MMM')}`,
        tone: isLate ? 'danger' : 'warning',
      }}
      onPress={canDeposit ? () => navigation.push('TdsDepositForm', {due}) : undefined}
    />
  );
};

const TdsDuesSection = () => {
  const query = useServerQuery(DUES_REQUEST);

  return (
    <Section title="To deposit">
      <QueryRows
        query={query}
        emptyRow={{
          icon: 'check-all',
          iconTone: 'success',
          title: 'Nothing to deposit',
          subtitle: 'TDS on bills and expenses shows here.',
        }}
        renderRow={(due, index) => <DueRow key={index} due={due} />}
      />
    </Section>
  );
};

export default TdsDuesSection;
