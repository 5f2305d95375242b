import {useSelector} from 'react-redux';
import MenuTiles from '../../../../components/MenuTiles';
import Section from '../../../../components/Section';
import {useOlderRecords} from '../../../../hooks/useOlderRecords';
import {usePermission} from '../../../../hooks/usePermission';
import {selectTdsDeposits} from '../../../../redux/selectors/tdsDeposits';
import {buildRequest} from '../../../../services/api/requests';
import {formatRupees} from '../../../../utils/numberFormat';
import VoucherListLayout from '../vouchers/VoucherListLayout';
import VoucherRow from '../vouchers/VoucherRow';
import TdsDepositDetailScreen from './TdsDepositDetailScreen';
import TdsDuesSection from './TdsDuesSection';
import {describeTdsPeriod} from './describeTdsPeriod';

const DETAIL = {
  screen: 'TdsDepositDetail',
  component: TdsDepositDetailScreen,
  idParam: 'depositId',
};

const REPORT_TILES = [
  {
    label: 'TDS register',
    icon: 'book-open-outline',
    screen: 'Report',
    params: {name: 'tds-register'},
  },
  {
    label: 'Quarterly export',
    icon: 'file-export-outline',
    screen: 'Report',
    params: {name: 'tds-quarterly'},
  },
];

const getSearchFields = deposit => [describeTdsPeriod(deposit), deposit.challan_number];

const renderRow = (deposit, rowProps) => (
  <VoucherRow
    voucher={deposit}
    icon="bank-check"
    iconTone="success"
    title={describeTdsPeriod(deposit)}
    value={formatRupees(deposit.amount)}
    valueDetail={`Challan ${deposit.challan_number}`}
    {...rowProps}
  />
);

const TdsDepositListScreen = () => {
  const deposits = useSelector(selectTdsDeposits);
  const canViewReports = usePermission('tds.view');
  const olderRecords = useOlderRecords('tds_deposits', buildRequest('GET', '/tds-deposits'));
  const header = (
    <>
      {canViewReports && <MenuTiles entries={REPORT_TILES} isCompact />}
      <TdsDuesSection />
      <Section title="Deposited" />
    </>
  );

  return (
    <VoucherListLayout
      title="TDS"
      vouchers={deposits}
      getSearchFields={getSearchFields}
      searchPlaceholder="Section, month or challan"
      detail={DETAIL}
      header={header}
      renderRow={renderRow}
      olderRecords={olderRecords}
      empty={{
        icon: 'bank-check',
        title: 'No deposits yet',
        message: 'When tax is due, pay it and tap its row to record the challan.',
      }}
    />
  );
};

export default TdsDepositListScreen;
