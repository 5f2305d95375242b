import {useSelector} from 'react-redux';
import {usePermission} from '../../../../hooks/usePermission';
import {selectOrderShortages} from '../../../../redux/selectors/machineSchedule';

/** Groups the short components of `order` by what resolves them. */
export const useShortages = order => {
  const allShortages = useSelector(state => selectOrderShortages(state, order));
  const shortages = usePermission('stock.view') ? allShortages : [];
  const purchased = shortages.filter(shortage => !shortage.isMadeHere);
  return {
    toMake: shortages.filter(shortage => shortage.isMadeHere),
    toOrder: purchased.filter(shortage => shortage.unorderedQty.gt(0)),
    onOrder: purchased.filter(shortage => shortage.unorderedQty.eq(0)),
  };
};
