import {useMemo, useState} from 'react';
import FigureRow from '../../../components/FigureRow';
import ListDetailLayout from '../../../components/ListDetailLayout';
import RecordList from '../../../components/RecordList';
import Screen from '../../../components/Screen';
import SearchBar from '../../../components/SearchBar';
import {useDetailPane} from '../../../hooks/useDetailPane';
import {usePermission} from '../../../hooks/usePermission';
import {useStoreState} from '../../../hooks/useStoreState';
import {selectPartyJobCards} from '../../../redux/selectors/jobCards';
import {selectAllParties} from '../../../redux/selectors/parties';
import {sumDecimals} from '../../../utils/decimal';
import {isOutward} from '../../../utils/jobCards';
import {formatNumber, formatRupees} from '../../../utils/numberFormat';
import {searchByName} from '../../../utils/search';
import PartyDetailScreen from '../parties/PartyDetailScreen';
import JobWorkerRow from './JobWorkerRow';
import {summarizeHeldMaterial} from './heldMaterial';

/** Returns the active subcontractors, and any other party that has an open outward card. */
const listJobWorkers = state =>
  selectAllParties(state).flatMap(({id, name, type, archived}) => {
    const summary = summarizeHeldMaterial(state, selectPartyJobCards(state, id).filter(isOutward));
    const isListed = summary.openCards.length > 0 || (type === 'subcontractor' && !archived);
    return isListed ? [{id, name, ...summary}] : [];
  });

const JobWorkerListScreen = ({navigation}) => {
  const state = useStoreState();
  const workers = useMemo(() => listJobWorkers(state), [state]);
  const canViewCost = usePermission('stock.view_cost');
  const canCreateParty = usePermission('party.create');
  const {paneParams, openDetail} = useDetailPane('PartyDetail');
  const [query, setQuery] = useState('');

  const handleCreate = () => navigation.push('PartyForm', {initialValues: {type: 'subcontractor'}});

  const renderRow = worker => (
    <JobWorkerRow
      worker={worker}
      isSelected={worker.id === paneParams?.partyId}
      onPress={() => openDetail({partyId: worker.id})}
    />
  );

  const figures = [
    canViewCost && {
      label: 'Material held',
      value: formatRupees(sumDecimals(workers.map(worker => worker.value))),
    },
    {
      label: 'Open job cards',
      value: formatNumber(workers.flatMap(worker => worker.openCards).length),
    },
  ];
  const header = (
    <>
      <FigureRow figures={figures} isOnDark />
      <SearchBar value={query} onChangeText={setQuery} placeholder="Name" />
    </>
  );

  return (
    <Screen title="Job workers" header={header} isWide>
      <ListDetailLayout
        detailScreen={PartyDetailScreen}
        paneParams={paneParams}
        isEmpty={workers.length === 0}>
        <RecordList
          records={searchByName(workers, query)}
          renderRow={renderRow}
          isFiltered={Boolean(query)}
          empty={{
            icon: 'account-hard-hat-outline',
            title: 'No job workers yet',
            message: 'Add the firms that process your material.',
          }}
          createLabel="New job worker"
          onCreate={canCreateParty ? handleCreate : undefined}
        />
      </ListDetailLayout>
    </Screen>
  );
};

export default JobWorkerListScreen;
