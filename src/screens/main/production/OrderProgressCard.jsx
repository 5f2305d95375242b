import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import Card from '../../../components/Card';
import FigureRow from '../../../components/FigureRow';
import Notice from '../../../components/Notice';
import Stack from '../../../components/Stack';
import StatusBadge from '../../../components/StatusBadge';
import Text from '../../../components/Text';
import SegmentedBar from '../../../components/charts/SegmentedBar';
import {selectMachine} from '../../../redux/selectors/machines';
import {chartColors} from '../../../theme';
import {calculateFraction} from '../../../utils/decimal';
import {formatNumber, formatQuantity} from '../../../utils/numberFormat';
import {
  formatPlannedDates,
  getMadeQty,
  getOrderStatusBadge,
  getUninspectedQty,
  isOrderLate,
  isOrderOpen,
} from '../../../utils/workOrders';

const getTimelinessBadge = order => {
  if (!isOrderOpen(order)) {
    return getOrderStatusBadge(order);
  }
  return isOrderLate(order) ? {label: 'Late', tone: 'danger'} : {label: 'On time', tone: 'success'};
};

const OrderProgressCard = ({order}) => {
  const machineId =
    order.operations.find(({status, machine_id}) => machine_id && status !== 'finished')
      ?.machine_id ?? order.machine_id;
  const machine = useSelector(state => selectMachine(state, machineId));
  const uninspectedQty = getUninspectedQty(order);
  const segments = [
    [order.produced_qty, chartColors.green],
    [uninspectedQty, chartColors.amber],
    [order.rejected_qty, chartColors.red],
  ].map(([qty, color]) => ({fraction: calculateFraction(qty, order.qty), color}));

  return (
    <Card>
      <Stack isRow>
        <Stack isFlexible>
          <View style={styles.quantityRow}>
            <Text variant="display">{formatNumber(getMadeQty(order))} </Text>
            <Text variant="caption">of {formatQuantity(order.qty, order.uom)} made</Text>
          </View>
        </Stack>
        <StatusBadge {...getTimelinessBadge(order)} />
      </Stack>
      <SegmentedBar segments={segments} />
      <FigureRow
        figures={[
          {label: 'Rejected', value: formatQuantity(order.rejected_qty, order.uom)},
          machine && {label: 'Machine', value: machine.name},
          {label: 'Planned', value: formatPlannedDates(order)},
        ]}
      />
      {uninspectedQty.gt(0) && (
        <Notice
          tone="warning"
          icon="clipboard-search-outline"
          message={`${formatQuantity(uninspectedQty, order.uom)} waiting for QC`}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  quantityRow: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline'},
});

export default OrderProgressCard;
