import {useMemo} from 'react';
import {useSelector} from 'react-redux';
import ListDetailLayout from '../../../components/ListDetailLayout';
import RecordList from '../../../components/RecordList';
import RecordRow from '../../../components/RecordRow';
import {useDetailPane} from '../../../hooks/useDetailPane';
import {usePermission} from '../../../hooks/usePermission';
import {selectAllLocations, selectBranch, selectUserStores} from '../../../redux/selectors/company';
import {selectBalancesByLocationId, selectLocationTotals} from '../../../redux/selectors/stock';
import {formatCount, formatRupees} from '../../../utils/numberFormat';
import {searchByName} from '../../../utils/search';
import {isInBranch, isStore, LOCATION_ICONS} from '../../../utils/stock';
import LocationStockScreen from './LocationStockScreen';

const LocationRow = ({location, ...rowProps}) => {
  const branch = useSelector(state => selectBranch(state, location.branch_id));
  const {itemCount, value} = useSelector(state => selectLocationTotals(state, location.id));
  const canViewCost = usePermission('stock.view_cost');
  return (
    <RecordRow
      recordId={location.id}
      icon={LOCATION_ICONS[location.type]}
      title={location.name}
      subtitle={branch.name}
      value={formatCount(itemCount, 'item')}
      valueDetail={canViewCost ? formatRupees(value) : undefined}
      {...rowProps}
    />
  );
};

/** Lists the user's stores, then each virtual location that holds stock. */
const LocationListSection = ({query, branchId}) => {
  const stores = useSelector(selectUserStores);
  const allLocations = useSelector(selectAllLocations);
  const balancesByLocationId = useSelector(selectBalancesByLocationId);
  const {paneParams, openDetail} = useDetailPane('LocationStock');
  const locations = useMemo(() => {
    const virtualLocations = allLocations.filter(
      location => !isStore(location) && balancesByLocationId.has(location.id),
    );
    const branchLocations = [...stores, ...virtualLocations].filter(
      location => isInBranch(location, branchId) || location.to_branch_id === branchId,
    );
    return searchByName(branchLocations, query);
  }, [stores, allLocations, balancesByLocationId, branchId, query]);

  const renderRow = location => (
    <LocationRow
      location={location}
      isSelected={location.id === paneParams?.locationId}
      onPress={() => openDetail({locationId: location.id})}
    />
  );

  return (
    <ListDetailLayout detailScreen={LocationStockScreen} paneParams={paneParams}>
      <RecordList
        records={locations}
        renderRow={renderRow}
        isFiltered={Boolean(query)}
        empty={{
          icon: 'warehouse',
          title: 'No locations yet',
          message: 'An admin adds them under More, then Admin.',
        }}
      />
    </ListDetailLayout>
  );
};

export default LocationListSection;
