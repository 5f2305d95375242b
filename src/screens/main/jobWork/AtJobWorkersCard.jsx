import {useNavigation} from '@react-navigation/native';
import {selectHeldValue, selectOpenJobCards} from '../../../redux/selectors/jobCards';
import {selectPermissionCheck} from '../../../redux/selectors/session';
import {getBusinessDate} from '../../../utils/dates';
import {findDueBadge, isOutward} from '../../../utils/jobCards';
import {formatCompactMoney, formatCount} from '../../../utils/numberFormat';
import HomeCard from '../home/HomeCard';

const selectJobWorkFigure = state => {
  const cards = selectOpenJobCards(state).filter(card => isOutward(card) && card.status !== 'open');
  const cardCount = formatCount(cards.length, 'job card');
  if (selectPermissionCheck(state)('stock.view_cost')) {
    return {value: formatCompactMoney(selectHeldValue(state, cards)), detail: cardCount};
  }
  const today = getBusinessDate();
  const dueCount = cards.filter(card => findDueBadge(card, today)).length;
  return {value: cardCount, detail: `${dueCount} due`};
};

const AtJobWorkersCard = () => {
  const navigation = useNavigation();
  return (
    <HomeCard
      label="At job workers"
      icon="truck-outline"
      tone="success"
      selectFigure={selectJobWorkFigure}
      onPress={() => navigation.navigate('Production', {section: 'jobCards'})}
    />
  );
};

export default AtJobWorkersCard;
