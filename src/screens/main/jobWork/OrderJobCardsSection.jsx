import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';
import ListRow from '../../../components/ListRow';
import {usePermission} from '../../../hooks/usePermission';
import {selectOrderJobCards} from '../../../redux/selectors/jobCards';
import JobCardGroup from './JobCardGroup';
import {buildOrderCardValues, canAddJobCard} from './orderCardValues';

const OrderJobCardsSection = ({order}) => {
  const navigation = useNavigation();
  const cards = useSelector(state => selectOrderJobCards(state, order.id));
  const canCreateCard = usePermission('job_card.create');

  const sortedCards = order.operations.flatMap(({id}) =>
    cards.filter(card => card.operation_id === id),
  );
  const creationRows = order.operations
    .filter(operation => canCreateCard && canAddJobCard(order, operation))
    .map(operation => (
      <ListRow
        key={operation.id}
        icon="plus"
        iconTone="info"
        title={`${operation.has_job_card ? 'Another' : 'New'} job card`}
        subtitle={`For ${operation.process}`}
        onPress={() =>
          navigation.push('JobCardForm', {initialValues: buildOrderCardValues(order, operation)})
        }
      />
    ));

  return <JobCardGroup title="Job cards" cards={sortedCards} extraRows={creationRows} />;
};

export default OrderJobCardsSection;
