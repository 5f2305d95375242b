import {useSelector} from 'react-redux';
import ListDetailLayout from '../../../../components/ListDetailLayout';
import RecordList from '../../../../components/RecordList';
import Screen from '../../../../components/Screen';
import SyncBadge from '../../../../components/SyncBadge';
import {useDetailPane} from '../../../../hooks/useDetailPane';
import {useOlderRecords} from '../../../../hooks/useOlderRecords';
import {selectEmployeePayslips} from '../../../../redux/selectors/payroll';
import {buildRequest} from '../../../../services/api/requests';
import {withEmployee} from '../../hr/withEmployee';
import MonthPayslipRow from './MonthPayslipRow';
import PayslipScreen from './PayslipScreen';

const EmployeePayslipsScreen = ({employee}) => {
  const payslips = useSelector(state => selectEmployeePayslips(state, employee.id));
  const olderRecords = useOlderRecords(
    'payslips',
    buildRequest('GET', '/payslips', {query: {employee_id: employee.id}}),
  );
  const {paneParams, openDetail} = useDetailPane('Payslip');

  const renderRow = payslip => (
    <MonthPayslipRow
      payslip={payslip}
      isSelected={payslip.id === paneParams?.payslipId}
      onPress={() => openDetail({payslipId: payslip.id})}
    />
  );

  return (
    <Screen title="Payslips" subtitle={employee.name} actions={<SyncBadge />} isWide>
      <ListDetailLayout
        detailScreen={PayslipScreen}
        paneParams={paneParams}
        isEmpty={payslips.length === 0}>
        <RecordList
          records={payslips}
          renderRow={renderRow}
          olderRecords={olderRecords}
          empty={{
            icon: 'file-document-outline',
            title: 'No payslips yet',
            message: 'A payslip appears here once its month is finalised.',
          }}
        />
      </ListDetailLayout>
    </Screen>
  );
};

export default withEmployee(EmployeePayslipsScreen);
