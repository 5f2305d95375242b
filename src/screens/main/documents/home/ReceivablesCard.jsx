import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';
import MetricCard from '../../../../components/MetricCard';
import {usePermission} from '../../../../hooks/usePermission';
import {selectBranchFilter} from '../../../../redux/selectors/company';
import {selectReceivables} from '../../../../redux/selectors/salesFigures';
import {getBusinessDate} from '../../../../utils/dates';
import {formatCompactMoney} from '../../../../utils/numberFormat';

const ReceivablesCard = () => {
  const navigation = useNavigation();
  const {total, overdue} = useSelector(state => selectReceivables(state, getBusinessDate()));
  const branchId = useSelector(selectBranchFilter)?.id;

  return usePermission('party.view_balance') ? (
    <MetricCard
      label="Receivables due"
      icon="cash-clock"
      tone={overdue.gt(0) ? 'danger' : 'success'}
      value={formatCompactMoney(total)}
      detail={overdue.gt(0) ? `${formatCompactMoney(overdue)} overdue` : 'Nothing overdue'}
      onPress={() =>
        navigation.navigate('DocumentList', {kind: 'INVOICE', status: 'open', branchId})
      }
    />
  ) : null;
};

export default ReceivablesCard;
