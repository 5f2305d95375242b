import {useMemo, useState} from 'react';
import {useSelector} from 'react-redux';
import ChipGroup from '../../../components/ChipGroup';
import ListDetailLayout from '../../../components/ListDetailLayout';
import RecordList from '../../../components/RecordList';
import Screen from '../../../components/Screen';
import SearchBar from '../../../components/SearchBar';
import SyncBadge from '../../../components/SyncBadge';
import PartyRow from '../../../components/records/PartyRow';
import {useDetailPane} from '../../../hooks/useDetailPane';
import {usePermission} from '../../../hooks/usePermission';
import {useSearch} from '../../../hooks/useSearch';
import {selectAllParties} from '../../../redux/selectors/parties';
import {toOptions} from '../../../utils/collections';
import {formatCount} from '../../../utils/numberFormat';
import {PARTY_TYPE_LABELS} from '../../../utils/parties';
import {searchParties} from '../../../utils/search';
import PartyDetailScreen from './PartyDetailScreen';

const VIEW_OPTIONS = toOptions({
  all: 'All',
  customer: 'Customers',
  supplier: 'Suppliers',
  subcontractor: 'Job workers',
  archived: 'Archived',
});

const isInView = (party, view) =>
  party.archived ? view === 'archived' : view === 'all' || view === party.type;

const PartyListScreen = ({navigation}) => {
  const allParties = useSelector(selectAllParties);
  const canCreateParty = usePermission('party.create');
  const {paneParams, openDetail} = useDetailPane('PartyDetail');
  const [query, setQuery] = useState('');
  const [view, setView] = useState('all');
  const matches = useSearch(searchParties, allParties, query);
  const parties = useMemo(() => matches.filter(party => isInView(party, view)), [matches, view]);

  const handleCreate = () =>
    navigation.navigate('PartyForm', {
      initialValues: view in PARTY_TYPE_LABELS ? {type: view} : {},
    });

  const renderRow = party => (
    <PartyRow
      party={party}
      isSelected={party.id === paneParams?.partyId}
      onPress={() => openDetail({partyId: party.id})}
    />
  );

  return (
    <Screen
      title="Parties"
      subtitle={formatCount(parties.length, 'party', 'parties')}
      actions={<SyncBadge />}
      header={
        <SearchBar value={query} onChangeText={setQuery} placeholder="Name, GSTIN, phone or city" />
      }
      isWide>
      <ChipGroup
        label="Kind of party"
        options={VIEW_OPTIONS}
        value={view}
        onChange={setView}
        isScrollable
      />
      <ListDetailLayout
        detailScreen={PartyDetailScreen}
        paneParams={paneParams}
        isEmpty={allParties.length === 0}>
        <RecordList
          records={parties}
          renderRow={renderRow}
          isFiltered={allParties.length > 0}
          empty={{
            icon: 'domain',
            title: 'No parties yet',
            message: 'Add who you sell to, buy from and send work to.',
          }}
          createLabel="New party"
          onCreate={canCreateParty ? handleCreate : undefined}
        />
      </ListDetailLayout>
    </Screen>
  );
};

export default PartyListScreen;
