import {useDeferredValue, useState} from 'react';
import {useSelector} from 'react-redux';
import ChipGroup from '../../../components/ChipGroup';
import Screen from '../../../components/Screen';
import SearchBar from '../../../components/SearchBar';
import SyncBadge from '../../../components/SyncBadge';
import {useTabSections} from '../../../hooks/useMenu';
import {selectBranchFilter} from '../../../redux/selectors/company';

/** A section with a `searchPlaceholder` gets a search bar, and its text as `query`. */
const ProductionTabScreen = () => {
  const {section, chipProps} = useTabSections('productionSections');
  const branch = useSelector(selectBranchFilter);
  const [queriesBySection, setQueriesBySection] = useState({});
  const deferredQueries = useDeferredValue(queriesBySection);
  const {key, component: SectionContent, searchPlaceholder} = section;

  const searchBar = searchPlaceholder && (
    <SearchBar
      value={queriesBySection[key] ?? ''}
      onChangeText={query => setQueriesBySection({...queriesBySection, [key]: query})}
      placeholder={searchPlaceholder}
    />
  );

  return (
    <Screen title="Production" subtitle={branch?.name} actions={<SyncBadge />} header={searchBar}>
      <ChipGroup {...chipProps} label="Production sections" isScrollable />
      <SectionContent query={deferredQueries[key] ?? ''} />
    </Screen>
  );
};

export default ProductionTabScreen;
