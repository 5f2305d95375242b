import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';
import {selectOpenWorkOrders} from '../../../redux/selectors/workOrders';
import {formatCount, formatNumber} from '../../../utils/numberFormat';
import {joinDetails} from '../../../utils/text';
import {getUninspectedQty} from '../../../utils/workOrders';
import HeaderFigure from './HeaderFigure';

const ShopFloorHeader = () => {
  const navigation = useNavigation();
  const orders = useSelector(selectOpenWorkOrders);
  const operations = orders.flatMap(order => order.operations);
  const countOperations = status =>
    operations.filter(operation => operation.status === status).length;
  const uninspectedCount = orders.filter(order => getUninspectedQty(order).gt(0)).length;

  return (
    <HeaderFigure
      label="Running now"
      value={formatCount(countOperations('running'), 'operation')}
      detail={joinDetails(
        `${formatNumber(countOperations('paused'))} paused`,
        `${formatCount(uninspectedCount, 'order')} waiting for QC`,
      )}
      onPress={() => navigation.navigate('Production', {section: 'shopFloor'})}
    />
  );
};

export default ShopFloorHeader;
