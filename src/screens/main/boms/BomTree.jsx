import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import Icon from '../../../components/Icon';
import IconButton from '../../../components/IconButton';
import ListRow from '../../../components/ListRow';
import RowGroup from '../../../components/RowGroup';
import {useRecordOpener} from '../../../hooks/useMenu';
import {usePermission} from '../../../hooks/usePermission';
import {selectCostRollup, selectDefaultBomsByItemId} from '../../../redux/selectors/boms';
import {selectItem} from '../../../redux/selectors/items';
import {colors, sizes, spacing} from '../../../theme';
import {scaleBomQty} from '../../../utils/boms';
import {formatMoney, formatNumber, formatQuantity} from '../../../utils/numberFormat';
import {joinDetails} from '../../../utils/text';

const MAX_INDENT_LEVEL = 4;

const ComponentNode = ({line, qty, level}) => {
  const getOpener = useRecordOpener();
  const item = useSelector(state => selectItem(state, line.item_id));
  const subassembly = useSelector(state => selectDefaultBomsByItemId(state).get(line.item_id));
  const {getUnitCost} = useSelector(selectCostRollup);
  const canViewCost = usePermission('stock.view_cost');
  const [isExpanded, setIsExpanded] = useState(level === 0);
  const unitCost = getUnitCost(item.id);
  const indentStyle = {paddingLeft: Math.min(level, MAX_INDENT_LEVEL) * spacing.lg};

  return (
    <>
      <View style={[styles.node, indentStyle, level > 0 && styles.nested]}>
        {subassembly ? (
          <IconButton
            icon={isExpanded ? 'chevron-down' : 'chevron-right'}
            label={`${isExpanded ? 'Hide' : 'Show'} the parts of ${item.name}`}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        ) : (
          <View style={styles.leafMark}>
            <Icon name="circle-small" color={colors.secondaryText} />
          </View>
        )}
        <View style={styles.row}>
          <ListRow
            title={item.name}
            subtitle={joinDetails(
              formatQuantity(qty, item.uom),
              Number(line.scrap_pct) > 0 && `with ${formatNumber(line.scrap_pct)}% scrap`,
              subassembly && 'Sub-assembly',
            )}
            value={canViewCost && unitCost.gt(0) ? formatMoney(unitCost.times(qty)) : undefined}
            badge={
              canViewCost && unitCost.eq(0) ? {label: 'No cost yet', tone: 'warning'} : undefined
            }
            onPress={subassembly ? getOpener('bom', subassembly.id) : getOpener('item', item.id)}
          />
        </View>
      </View>
      {subassembly && isExpanded && renderNodes(subassembly, qty, level + 1)}
    </>
  );
};

const renderNodes = (bom, outputQty, level) =>
  bom.lines.map(line => (
    <ComponentNode
      key={line.id}
      line={line}
      qty={scaleBomQty(outputQty, line.qty, bom.output_qty, line.scrap_pct)}
      level={level}
    />
  ));

/** Every level of `bom`, with the quantities and costs of its `output_qty`. */
const BomTree = ({bom}) => <RowGroup>{renderNodes(bom, bom.output_qty, 0)}</RowGroup>;

const styles = StyleSheet.create({
  node: {alignItems: 'center', flexDirection: 'row'},
  nested: {backgroundColor: colors.field},
  leafMark: {alignItems: 'center', width: sizes.touchTarget},
  row: {flex: 1, marginLeft: -spacing.xs},
});

export default BomTree;
