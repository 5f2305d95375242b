import {useSelector, useStore} from 'react-redux';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import FigureRow from '../../../components/FigureRow';
import ListRow from '../../../components/ListRow';
import MenuSections from '../../../components/MenuSections';
import MissingRecordScreen from '../../../components/MissingRecordScreen';
import Notice from '../../../components/Notice';
import OverflowMenu from '../../../components/OverflowMenu';
import RecordSyncNotice from '../../../components/RecordSyncNotice';
import RowGroup from '../../../components/RowGroup';
import Screen from '../../../components/Screen';
import ScrollBody from '../../../components/ScrollBody';
import Section from '../../../components/Section';
import Text from '../../../components/Text';
import {useArchiveAction} from '../../../hooks/useArchiveAction';
import {updateBom} from '../../../redux/operations/boms';
import {selectBom, selectDefaultBomsByItemId} from '../../../redux/selectors/boms';
import {selectItemsById} from '../../../redux/selectors/items';
import {selectPermissionCheck} from '../../../redux/selectors/session';
import {selectWorkplaceName} from '../../../redux/selectors/shopFloor';
import {formatDuration} from '../../../utils/dates';
import {toDecimal} from '../../../utils/decimal';
import {formatCount, formatMoney, formatNumber, formatQuantity} from '../../../utils/numberFormat';
import {joinDetails} from '../../../utils/text';
import {describeOperationRate, getOperationIcon} from '../../../utils/workOrders';
import BomCostCard from './BomCostCard';
import BomTree from './BomTree';
import {WhereUsedSection} from './ItemBomSections';
import {toCopiedBomFormValues} from './bomFormValues';

const BomOperationRow = ({operation, index, canViewCost}) => {
  const workplaceName = useSelector(state => selectWorkplaceName(state, operation));
  const {setup_minutes, run_minutes, lead_time_days} = operation;
  return (
    <ListRow
      icon={getOperationIcon(operation)}
      title={`${index + 1}. ${operation.process}`}
      subtitle={joinDetails(
        workplaceName,
        Number(setup_minutes) > 0 && `${formatDuration(setup_minutes)} set-up`,
        Number(run_minutes) > 0 && `${formatNumber(run_minutes)} min each`,
        lead_time_days > 0 && formatCount(lead_time_days, 'day'),
      )}
      value={canViewCost ? describeOperationRate(operation) : undefined}
    />
  );
};

const BomDetailScreen = ({navigation, route}) => {
  const {bomId} = route.params;
  const store = useStore();
  const bom = useSelector(state => selectBom(state, bomId));
  const itemsById = useSelector(selectItemsById);
  const defaultBom = useSelector(selectDefaultBomsByItemId).get(bom?.item_id);
  const hasPermission = useSelector(selectPermissionCheck);
  const buildUpdate = (record, body) => updateBom(store.getState(), record, body);
  const archiveAction = useArchiveAction({...bom, name: 'this BOM'}, buildUpdate, 'BOM');

  if (!bom) {
    return <MissingRecordScreen title="BOM" recordId={bomId} />;
  }
  const item = itemsById.get(bom.item_id);
  const canViewCost = hasPermission('stock.view_cost');
  const outputQty = formatQuantity(bom.output_qty, item.uom);
  const figures = [
    {label: 'Makes', value: outputQty},
    {label: 'Components', value: formatNumber(bom.lines.length)},
    {label: 'Operations', value: formatNumber(bom.operations.length)},
  ];
  const actions = [
    hasPermission('bom.update') && {
      label: 'Edit BOM',
      icon: 'pencil-outline',
      onPress: () => navigation.push('BomForm', {bomId}),
    },
    hasPermission('bom.create') && {
      label: 'Copy BOM',
      icon: 'content-copy',
      onPress: () => navigation.push('BomForm', {initialValues: toCopiedBomFormValues(bom)}),
    },
    hasPermission('bom.update') && archiveAction,
  ];
  const footer = hasPermission('work_order.create') && !bom.archived && (
    <Button
      label="New work order"
      onPress={() => navigation.push('WorkOrderForm', {initialValues: {bom_id: bomId}})}
    />
  );

  return (
    <Screen
      title={item.name}
      subtitle={joinDetails(bom === defaultBom ? 'Default BOM' : 'BOM', bom.name, item.sku)}
      actions={<OverflowMenu actions={actions} />}
      header={<FigureRow figures={figures} isOnDark />}
      footer={footer}>
      <ScrollBody>
        <RecordSyncNotice recordId={bomId} />
        {bom.archived && (
          <Notice tone="warning" icon="archive-outline" message="This BOM is archived." />
        )}
        {canViewCost && <BomCostCard bom={bom} />}
        <Section title={`Components for ${outputQty}`}>
          <BomTree bom={bom} />
        </Section>
        {bom.operations.length > 0 && (
          <Section title="Operations">
            <RowGroup>
              {bom.operations.map((operation, index) => (
                <BomOperationRow
                  key={operation.id}
                  operation={operation}
                  index={index}
                  canViewCost={canViewCost}
                />
              ))}
            </RowGroup>
          </Section>
        )}
        {bom.by_products.length > 0 && (
          <Section title="By-products">
            <RowGroup>
              {bom.by_products.map(({id, item_id, qty, rate}) => (
                <ListRow
                  key={id}
                  icon="recycle"
                  title={itemsById.get(item_id).name}
                  subtitle={formatQuantity(qty, itemsById.get(item_id).uom)}
                  value={canViewCost ? formatMoney(toDecimal(rate).times(qty)) : undefined}
                />
              ))}
            </RowGroup>
          </Section>
        )}
        <WhereUsedSection item={item} />
        {bom.notes ? (
          <Card title="Notes">
            <Text>{bom.notes}</Text>
          </Card>
        ) : null}
        <MenuSections menu="recordSections" entity="boms" refType="bom" record={bom} />
      </ScrollBody>
    </Screen>
  );
};

export default BomDetailScreen;
