import {useState} from 'react';
import {useSelector} from 'react-redux';
import ChipGroup from '../../../components/ChipGroup';
import Screen from '../../../components/Screen';
import SearchBar from '../../../components/SearchBar';
import SyncBadge from '../../../components/SyncBadge';
import {useTabSections} from '../../../hooks/useMenu';
import {selectBranchFilter} from '../../../redux/selectors/company';
import {selectOpenWorkOrders} from '../../../redux/selectors/workOrders';
import {formatCount} from '../../../utils/numberFormat';
import {joinDetails} from '../../../utils/text';

/** A section with a `searchPlaceholder` gets a search bar, and its text as `query`. */
const ProductionTabScreen = () => {
  const {section, chipProps} = useTabSections('productionSections');
  const branch = useSelector(selectBranchFilter);
  const openOrderCount = useSelector(state => selectOpenWorkOrders(state).length);
  const [queriesBySection, setQueriesBySection] = useState({});
  const {key, searchPlaceholder} = section;
  const SectionContent = section.getComponent();

  const subtitle = joinDetails(
    branch?.name,
    openOrderCount > 0 && formatCount(openOrderCount, 'open work order'),
  );
  const searchBar = searchPlaceholder && (
    <SearchBar
      value={queriesBySection[key] ?? ''}
      onChangeText={query => setQueriesBySection({...queriesBySection, [key]: query})}
      placeholder={searchPlaceholder}
    />
  );

  return (
    <Screen
      title="Production"
      subtitle={subtitle || undefined}
      actions={<SyncBadge />}
      header={searchBar}>
      <ChipGroup {...chipProps} label="Production sections" isScrollable />
      <SectionContent query={queriesBySection[key] ?? ''} />
    </Screen>
  );
};

export default ProductionTabScreen;
