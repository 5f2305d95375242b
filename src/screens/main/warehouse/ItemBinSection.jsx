import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';
import ListRow from '../../../components/ListRow';
import RowGroup from '../../../components/RowGroup';
import {usePermission} from '../../../hooks/usePermission';
import {selectItemBins} from '../../../redux/selectors/bins';
import {selectLocationsById} from '../../../redux/selectors/company';
import {formatBin} from '../../../utils/stock';

const ItemBinSection = ({item}) => {
  const navigation = useNavigation();
  const bins = useSelector(state => selectItemBins(state, item.id));
  const locationsById = useSelector(selectLocationsById);
  const canSetBin = usePermission('stock.move');

  const openForm = bin =>
    navigation.push('BinForm', {itemId: item.id, locationId: bin.location_id});

  return (
    <RowGroup>
      {bins.map(bin => (
        <ListRow
          key={bin.id}
          icon="map-marker-outline"
          title={formatBin(bin.label)}
          subtitle={locationsById.get(bin.location_id).name}
          onPress={canSetBin ? () => openForm(bin) : undefined}
        />
      ))}
    </RowGroup>
  );
};

export default ItemBinSection;
