import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';
import MetricCard from '../../../components/MetricCard';
import {usePermission} from '../../../hooks/usePermission';
import {selectHeldValue, selectOpenJobCards} from '../../../redux/selectors/jobCards';
import {getBusinessDate} from '../../../utils/dates';
import {findDueBadge, isOutward} from '../../../utils/jobCards';
import {formatCompactMoney, formatCount} from '../../../utils/numberFormat';

const AtJobWorkersCard = () => {
  const navigation = useNavigation();
  const cards = useSelector(selectOpenJobCards).filter(
    card => isOutward(card) && card.status !== 'open',
  );
  const heldValue = useSelector(state => selectHeldValue(state, cards));
  const canViewCost = usePermission('stock.view_cost');
  const cardCount = formatCount(cards.length, 'job card');
  const today = getBusinessDate();
  const dueCount = cards.filter(card => findDueBadge(card, today)).length;

  return (
    <MetricCard
      label="At job workers"
      icon="truck-outline"
      tone="success"
      value={canViewCost ? formatCompactMoney(heldValue) : cardCount}
      detail={canViewCost ? cardCount : `${dueCount} due`}
      onPress={() => navigation.navigate('Production', {section: 'jobCards'})}
    />
  );
};

export default AtJobWorkersCard;
