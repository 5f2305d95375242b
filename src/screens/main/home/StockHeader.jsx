import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';
import {selectStockSpread} from '../../../redux/selectors/homeFigures';
import {formatCount} from '../../../utils/numberFormat';
import HeaderFigure from './HeaderFigure';

const StockHeader = () => {
  const navigation = useNavigation();
  const {itemCount, locationCount} = useSelector(selectStockSpread);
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
