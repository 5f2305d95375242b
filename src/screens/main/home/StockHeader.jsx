import {useNavigation} from '@react-navigation/native';
import {useHomeFigure} from '../../../hooks/useHomeFigure';
import {selectStockSpread} from '../../../redux/selectors/homeFigures';
import {formatCount} from '../../../utils/numberFormat';
import HeaderFigure from './HeaderFigure';

const StockHeader = () => {
  const navigation = useNavigation();
  const {itemCount, locationCount} = useHomeFigure('In stock', selectStockSpread);
  return (
    <HeaderFigure
      label="In stock"
      value={formatCount(itemCount, 'item')}
      detail={`In ${formatCount(locationCount, 'location')}`}
      onPress={() => navigation.navigate('Inventory', {section: 'locations'})}
    />
  );
};

export default StockHeader;
