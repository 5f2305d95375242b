import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';
import Grid from '../../../components/Grid';
import MetricCard from '../../../components/MetricCard';
import {selectOutstandingTotals} from '../../../redux/selectors/openAmounts';
import {getBusinessDate} from '../../../utils/dates';
import {formatCompactMoney} from '../../../utils/numberFormat';

const CARDS = [
  {
    account: 'receivable',
    label: 'To receive',
    icon: 'arrow-bottom-left',
    tone: 'success',
    report: 'receivables-ageing',
  },
  {
    account: 'payable',
    label: 'To pay',
    icon: 'arrow-top-right',
    tone: 'warning',
    report: 'payables-ageing',
  },
];

const OutstandingCards = () => {
  const navigation = useNavigation();
  const totals = useSelector(state => selectOutstandingTotals(state, getBusinessDate()));

  const renderCard = ({account, report, ...cardProps}) => {
    const {total, overdue} = totals[account];
    return (
      <MetricCard
        key={account}
        value={formatCompactMoney(total)}
        detail={overdue.gt(0) ? `${formatCompactMoney(overdue)} overdue` : 'Nothing overdue'}
        onPress={() => navigation.push('Report', {name: report})}
        {...cardProps}
      />
    );
  };

  return <Grid>{CARDS.map(renderCard)}</Grid>;
};

export default OutstandingCards;
