import {createSelector} from '@reduxjs/toolkit';
import {useState} from 'react';
import {useSelector} from 'react-redux';
import Card from '../../../../components/Card';
import FigureRow from '../../../../components/FigureRow';
import {useOlderRecords} from '../../../../hooks/useOlderRecords';
import {usePermission} from '../../../../hooks/usePermission';
import {selectDecisionCheck, selectEmployeesById} from '../../../../redux/selectors/employees';
import {selectEmployeeAdvances} from '../../../../redux/selectors/payroll';
import {buildRequest} from '../../../../services/api/requests';
import {getBusinessDate} from '../../../../utils/dates';
import {sumDecimals} from '../../../../utils/decimal';
import {hasLeft} from '../../../../utils/hr';
import {formatMoney} from '../../../../utils/numberFormat';
import {getAdvanceBalance} from '../../../../utils/payroll';
import VoucherListLayout from '../../accounts/vouchers/VoucherListLayout';
import EmployeePickerSheet from '../../hr/EmployeePickerSheet';
import AdvanceRow from './AdvanceRow';
import AdvanceScreen from './AdvanceScreen';

const VIEWS = [
  {
    value: 'outstanding',
    label: 'To recover',
    isInView: advance => getAdvanceBalance(advance).gt(0),
  },
];
const DETAIL = {screen: 'EmployeeAdvance', component: AdvanceScreen, idParam: 'advanceId'};

const getSearchFields = advance => [advance.employeeName];

const selectNamedAdvances = createSelector(
  [selectEmployeeAdvances, selectEmployeesById],
  (advances, employeesById) =>
    advances.map(advance => ({
      ...advance,
      employeeName: employeesById.get(advance.employee_id)?.name,
    })),
);

const AdvanceListScreen = ({navigation}) => {
  const advances = useSelector(selectNamedAdvances);
  const canDecideFor = useSelector(selectDecisionCheck);
  const canPay = usePermission('payroll.pay');
  const olderRecords = useOlderRecords(
    'employee_advances',
    buildRequest('GET', '/employee-advances'),
  );
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const balance = sumDecimals(advances.map(getAdvanceBalance));

  return (
    <>
      <VoucherListLayout
        title="Advances"
        vouchers={advances}
        views={VIEWS}
        getSearchFields={getSearchFields}
        searchPlaceholder="Employee or number"
        detail={DETAIL}
        renderRow={(advance, rowProps) => (
          <AdvanceRow advance={advance} title={advance.employeeName} {...rowProps} />
        )}
        header={
          balance.gt(0) && (
            <Card>
              <FigureRow figures={[{label: 'Still to recover', value: formatMoney(balance)}]} />
            </Card>
          )
        }
        olderRecords={olderRecords}
        empty={{
          icon: 'hand-coin-outline',
          title: 'No advances yet',
          message: 'Money given ahead of payday is recovered from salary.',
        }}
        createLabel="Give advance"
        onCreate={canPay ? () => setIsPickerOpen(true) : undefined}
      />
      {isPickerOpen && (
        <EmployeePickerSheet
          title="Advance for"
          isEligible={employee =>
            canDecideFor(employee.id) && !hasLeft(employee, getBusinessDate())
          }
          onSelect={employee => navigation.push('EmployeeAdvanceForm', {employeeId: employee.id})}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
};

export default AdvanceListScreen;
