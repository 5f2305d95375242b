import {createContext, useContext, useState} from 'react';
import {useSelector} from 'react-redux';
import ChipGroup from '../../../components/ChipGroup';
import HeaderButton from '../../../components/HeaderButton';
import OverflowMenu from '../../../components/OverflowMenu';
import Screen from '../../../components/Screen';
import SearchBar from '../../../components/SearchBar';
import SyncBadge from '../../../components/SyncBadge';
import {useMenu, useTabSections} from '../../../hooks/useMenu';
import {usePermission} from '../../../hooks/usePermission';
import {selectBranchFilter, selectLocation} from '../../../redux/selectors/company';
import {selectActiveItems} from '../../../redux/selectors/items';
import {selectTotalStockValue} from '../../../redux/selectors/stock';
import {formatCompactMoney, formatCount} from '../../../utils/numberFormat';
import {isInBranch} from '../../../utils/stock';
import {joinDetails} from '../../../utils/text';
import InventoryFilterSheet, {ITEM_VIEW_LABELS} from './InventoryFilterSheet';

const QueryContext = createContext(null);

/** Holds the query, so that a keystroke renders only the search bar and the section. */
const QueryProvider = ({children}) => <QueryContext value={useState('')}>{children}</QueryContext>;

const QueryBar = props => {
  const [query, setQuery] = useContext(QueryContext);
  return <SearchBar {...props} value={query} onChangeText={setQuery} />;
};

const SearchedSection = ({section, ...props}) => {
  const [query] = useContext(QueryContext);
  const SectionContent = section.getComponent();
  return <SectionContent {...props} query={query} />;
};

/** The filter lives in the route's parameters, so that Home can open the tab already filtered. */
const InventoryTabScreen = ({navigation, route}) => {
  const {locationId: selectedLocationId, itemView = 'active'} = route.params ?? {};
  const {section, chipProps} = useTabSections('inventorySections');
  const tools = useMenu('inventoryRows');
  const itemCount = useSelector(state => selectActiveItems(state).length);
  const stockValue = useSelector(selectTotalStockValue);
  const selectedLocation = useSelector(state => selectLocation(state, selectedLocationId));
  const branch = useSelector(selectBranchFilter);
  const canViewCost = usePermission('stock.view_cost');
  const canCreateItem = usePermission('item.create');
  const [isFilterOpen, setIsFilterOpen] = useState(false);
  const {searchPlaceholder, hasFilter} = section;
  const location =
    selectedLocation && isInBranch(selectedLocation, branch?.id) ? selectedLocation : null;
  const locationId = location?.id ?? null;
  const filterSummary = hasFilter
    ? joinDetails(itemView !== 'active' && ITEM_VIEW_LABELS[itemView], location?.name)
    : '';
  const totals = joinDetails(
    branch?.name ?? formatCount(itemCount, 'item'),
    canViewCost && formatCompactMoney(stockValue),
  );

  const actions = (
    <>
      <SyncBadge />
      {canCreateItem && (
        <HeaderButton
          icon="plus"
          label="Add an item"
          onPress={() => navigation.navigate('ItemForm')}
        />
      )}
      <OverflowMenu
        actions={tools.map(tool => ({
          ...tool,
          onPress: () => navigation.navigate(tool.screen, tool.params),
        }))}
      />
    </>
  );
  const searchBar = (
    <QueryBar
      placeholder={searchPlaceholder}
      hasActiveFilter={Boolean(filterSummary)}
      onFilterPress={hasFilter ? () => setIsFilterOpen(true) : undefined}
    />
  );

  return (
    <QueryProvider>
      <Screen
        title="Inventory"
        subtitle={filterSummary || totals}
        actions={actions}
        header={searchBar}>
        <ChipGroup {...chipProps} label="Inventory sections" isScrollable />
        <SearchedSection
          section={section}
          branchId={branch?.id}
          locationId={locationId}
          itemView={itemView}
        />
        {isFilterOpen && (
          <InventoryFilterSheet
            branchId={branch?.id}
            locationId={locationId}
            itemView={itemView}
            onChange={navigation.setParams}
            onClose={() => setIsFilterOpen(false)}
          />
        )}
      </Screen>
    </QueryProvider>
  );
};

export default InventoryTabScreen;
