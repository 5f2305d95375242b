import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';
import {usePermission} from '../../../../hooks/usePermission';
import {selectLocationsById} from '../../../../redux/selectors/company';
import {isExpired} from '../../../../utils/batches';
import {isStore} from '../../../../utils/stock';

/** Returns `getAction(batch)`: a `{label, onPress}`, or nothing if the user cannot move `batch`. */
export const useBatchAction = () => {
  const navigation = useNavigation();
  const canMoveStock = usePermission('stock.move');
  const locationsById = useSelector(selectLocationsById);

  return batch => {
    const {item_id: itemId, location_id, batch_number, qty} = batch;
    const location = locationsById.get(location_id);
    if (!canMoveStock || !(isStore(location) || location?.type === 'rejection')) {
      return undefined;
    }
    const writeOffValues = isExpired(batch) && {qty: qty.toFixed(), narration: 'Expired'};
    const initialValues = {action: 'out', location_id, batch_number, ...writeOffValues};
    return {
      label: writeOffValues ? 'Write off' : 'Move stock',
      onPress: () => navigation.push('StockEntry', {itemId, initialValues}),
    };
  };
};
