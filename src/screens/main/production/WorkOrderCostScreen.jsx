import {useSelector} from 'react-redux';
import Card from '../../../components/Card';
import DetailLine from '../../../components/DetailLine';
import FigureRow from '../../../components/FigureRow';
import ListRow from '../../../components/ListRow';
import Notice from '../../../components/Notice';
import RowGroup from '../../../components/RowGroup';
import Screen from '../../../components/Screen';
import ScrollBody from '../../../components/ScrollBody';
import Section from '../../../components/Section';
import {selectIsWaitingToSync} from '../../../redux/selectors/queue';
import {formatDuration} from '../../../utils/dates';
import {clampToZero, sumDecimals, toDecimal} from '../../../utils/decimal';
import {formatMoney, formatNumber, formatQuantity, formatRupees} from '../../../utils/numberFormat';
import {joinDetails} from '../../../utils/text';
import {
  describeOperationRate,
  describeOrder,
  isOrderOpen,
  sumOrderCost,
} from '../../../utils/workOrders';
import WorkOrderLoader from './WorkOrderLoader';

const CostRow = ({line, ...rowProps}) => (
  <ListRow
    value={formatMoney(line.cost)}
    valueColor={toDecimal(line.cost).gt(line.planned_cost) ? 'danger' : undefined}
    valueDetail={`Plan ${formatMoney(line.planned_cost)}`}
    {...rowProps}
  />
);

const describeCostBasis = operation => {
  if (operation.job_card_cost) {
    return 'From job cards';
  }
  const plannedTime = formatDuration(operation.planned_minutes);
  const time =
    Number(operation.actual_minutes) > 0
      ? `${formatDuration(operation.actual_minutes)} of ${plannedTime}`
      : 'Standard time';
  return joinDetails(operation.rate_basis === 'hourly' && time, describeOperationRate(operation));
};

const OrderCost = ({order}) => {
  const isWaiting = useSelector(state => selectIsWaitingToSync(state, order.id));
  const [plannedCost, cost] = ['planned_cost', 'cost'].map(field => sumOrderCost(order, field));
  const byProductValue = sumDecimals(order.by_products.map(line => line.value));
  const plannedRecovery = sumDecimals(
    order.by_products.map(line => toDecimal(line.rate).times(line.expected_qty)),
  );
  const settledCost = sumDecimals([order.output_value, byProductValue, order.written_off_value]);
  const formatIfPositive = amount => toDecimal(amount).gt(0) && formatMoney(amount);
  const figures = [
    {label: isOrderOpen(order) ? 'So far' : 'Actual', value: formatRupees(cost)},
    {label: 'Planned', value: formatRupees(plannedCost)},
  ];

  return (
    <Screen
      title="Planned against actual"
      subtitle={describeOrder(order)}
      header={<FigureRow figures={figures} isOnDark />}>
      <ScrollBody>
        {isWaiting && (
          <Notice
            tone="info"
            icon="cloud-upload-outline"
            message="Costs are incomplete until this phone syncs."
          />
        )}
        <Card title="Cost per unit">
          <FigureRow
            figures={[
              Number(order.produced_qty) > 0 &&
                !isWaiting && {
                  label: 'Actual, after QC',
                  value: formatMoney(toDecimal(order.output_value).div(order.produced_qty)),
                },
              {
                label: 'Planned',
                value: formatMoney(clampToZero(plannedCost.minus(plannedRecovery)).div(order.qty)),
              },
            ]}
          />
        </Card>
        <Section title="By material">
          <RowGroup>
            {order.materials.map(material => (
              <CostRow
                key={material.id}
                line={material}
                title={material.item_name}
                subtitle={`${formatNumber(material.issued_qty)} of ${formatQuantity(material.required_qty, material.uom)}`}
              />
            ))}
          </RowGroup>
        </Section>
        {order.operations.length > 0 && (
          <Section title="By process">
            <RowGroup>
              {order.operations.map(operation => (
                <CostRow
                  key={operation.id}
                  line={operation}
                  title={operation.process}
                  subtitle={describeCostBasis(operation)}
                />
              ))}
            </RowGroup>
          </Section>
        )}
        <Card title="Where the cost went">
          <DetailLine label="Accepted output" value={formatIfPositive(order.output_value)} />
          <DetailLine label="By-products" value={formatIfPositive(byProductValue)} />
          <DetailLine label="Written off" value={formatIfPositive(order.written_off_value)} />
          <DetailLine
            label="Still in production"
            value={formatIfPositive(cost.minus(settledCost))}
          />
          <DetailLine label="Total" value={formatMoney(cost)} isTotal />
        </Card>
      </ScrollBody>
    </Screen>
  );
};

const WorkOrderCostScreen = ({route}) => (
  <WorkOrderLoader title="Planned against actual" route={route}>
    {order => <OrderCost order={order} />}
  </WorkOrderLoader>
);

export default WorkOrderCostScreen;
