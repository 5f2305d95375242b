import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import FittedText from '../../../components/FittedText';
import Icon from '../../../components/Icon';
import MenuRows from '../../../components/MenuRows';
import MenuTiles from '../../../components/MenuTiles';
import Screen from '../../../components/Screen';
import ScrollBody from '../../../components/ScrollBody';
import Stack from '../../../components/Stack';
import SyncBadge from '../../../components/SyncBadge';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import {useBreakpoint} from '../../../hooks/useBreakpoint';
import {useMenu} from '../../../hooks/useMenu';
import {usePermission} from '../../../hooks/usePermission';
import {selectCompany} from '../../../redux/selectors/company';
import {colors} from '../../../theme';
import {formatRupees} from '../../../utils/numberFormat';
import BalancesErrorNotice from './BalancesErrorNotice';
import OutstandingCards from './OutstandingCards';
import {useAccountBalances} from './useAccountBalances';

const MoneyHeader = ({moneyTotal}) => {
  const navigation = useNavigation();

  return (
    <Touchable onPress={() => navigation.push('ChartOfAccounts', {view: 'money'})}>
      <Text variant="caption" color="onDarkSecondary">
        Cash and bank
      </Text>
      <Stack isRow gap="xs">
        <FittedText variant="display" color="onDark" style={styles.total}>
          {moneyTotal ? formatRupees(moneyTotal) : '₹ –'}
        </FittedText>
        <Icon name="chevron-right" color={colors.onDarkSecondary} />
      </Stack>
    </Touchable>
  );
};

const AccountsScreen = () => {
  const company = useSelector(selectCompany);
  const actions = useMenu('accountActions');
  const statements = useMenu('statementTiles');
  const rows = useMenu('accountRows');
  const canViewLedger = usePermission('ledger.view');
  const canViewBalances = usePermission('party.view_balance');
  const canViewCost = usePermission('stock.view_cost');
  const canViewPay = usePermission('employee.view_pay');
  const {isTablet} = useBreakpoint();
  const {moneyTotal, query: balancesQuery} = useAccountBalances();

  return (
    <Screen
      title="Accounts"
      subtitle={company.name}
      actions={<SyncBadge />}
      header={canViewLedger && <MoneyHeader moneyTotal={moneyTotal} />}>
      <ScrollBody>
        <BalancesErrorNotice query={balancesQuery} />
        <MenuTiles entries={actions} columnCount={4} isCompact />
        {canViewBalances && <OutstandingCards />}
        {canViewCost && canViewPay && (
          <MenuTiles entries={statements} columnCount={isTablet ? 6 : 3} isCompact />
        )}
        <MenuRows entries={rows} />
      </ScrollBody>
    </Screen>
  );
};

const styles = StyleSheet.create({
  total: {flexShrink: 1},
});

export default AccountsScreen;
