import {useState} from 'react';
import ListDetailLayout from '../../../../components/ListDetailLayout';
import RecordList from '../../../../components/RecordList';
import Screen from '../../../../components/Screen';
import SearchBar from '../../../../components/SearchBar';
import SyncBadge from '../../../../components/SyncBadge';
import {useDetailPane} from '../../../../hooks/useDetailPane';
import {EMPLOYEE_SEARCH_HINT, formatDays} from '../../../../utils/hr';
import {formatCount, formatRupees} from '../../../../utils/numberFormat';
import {createSearch} from '../../../../utils/search';
import {joinDetails} from '../../../../utils/text';
import {withRun} from '../withRecord';
import PayslipRow from './PayslipRow';
import PayslipScreen from './PayslipScreen';
import {useRunPayslips} from './useRunPayslips';

const searchPayslips = createSearch(payslip => [
  payslip.employee_name,
  payslip.employee_code,
  payslip.department,
]);

const RunPayslipsScreen = ({run}) => {
  const {payslips, olderRecords} = useRunPayslips(run);
  const {paneParams, openDetail} = useDetailPane('Payslip');
  const [query, setQuery] = useState('');

  const renderRow = payslip => (
    <PayslipRow
      payslip={payslip}
      title={payslip.employee_name}
      subtitle={joinDetails(payslip.employee_code, formatDays(payslip.paid_days))}
      valueDetail={`Gross ${formatRupees(payslip.gross)}`}
      isSelected={payslip.id === paneParams?.payslipId}
      onPress={() => openDetail({payslipId: payslip.id})}
    />
  );

  return (
    <Screen
      title="Payslips"
      subtitle={joinDetails(run.name, formatCount(run.employee_count, 'employee'))}
      actions={<SyncBadge />}
      header={
        <SearchBar value={query} onChangeText={setQuery} placeholder={EMPLOYEE_SEARCH_HINT} />
      }
      isWide>
      <ListDetailLayout
        detailScreen={PayslipScreen}
        paneParams={paneParams}
        isEmpty={payslips.length === 0}>
        <RecordList
          records={searchPayslips(payslips, query)}
          renderRow={renderRow}
          isFiltered={Boolean(query)}
          olderRecords={olderRecords}
          empty={{
            icon: 'file-document-outline',
            title: 'No payslips on this device',
            message: 'Those of older months stay on the server.',
          }}
        />
      </ListDetailLayout>
    </Screen>
  );
};

export default withRun(RunPayslipsScreen);
