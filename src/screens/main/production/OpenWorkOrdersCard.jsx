import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';
import MetricCard from '../../../components/MetricCard';
import {selectOpenWorkOrders} from '../../../redux/selectors/workOrders';
import {formatNumber} from '../../../utils/numberFormat';
import {isOrderLate} from '../../../utils/workOrders';

const OpenWorkOrdersCard = () => {
  const navigation = useNavigation();
  const orders = useSelector(selectOpenWorkOrders);
  const lateCount = orders.filter(isOrderLate).length;
  const timeliness = lateCount > 0 ? `${formatNumber(lateCount)} running late` : 'All on time';

  return (
    <MetricCard
      label="Work orders"
      icon="factory"
      tone="info"
      value={`${formatNumber(orders.length)} open`}
      detail={orders.length > 0 ? timeliness : 'Nothing in production'}
      onPress={() => navigation.navigate('Production', {section: 'workOrders'})}
    />
  );
};

export default OpenWorkOrdersCard;
