import {useMemo, useState} from 'react';
import {useSelector} from 'react-redux';
import ChipGroup from '../../../../components/ChipGroup';
import FloatingAction from '../../../../components/FloatingAction';
import OlderRecordsFooter from '../../../../components/OlderRecordsFooter';
import RecordList from '../../../../components/RecordList';
import Screen from '../../../../components/Screen';
import SearchBar from '../../../../components/SearchBar';
import Stack from '../../../../components/Stack';
import SyncBadge from '../../../../components/SyncBadge';
import Text from '../../../../components/Text';
import {useOlderRecords} from '../../../../hooks/useOlderRecords';
import {usePermission} from '../../../../hooks/usePermission';
import {useSearch} from '../../../../hooks/useSearch';
import {selectUsers} from '../../../../redux/selectors/company';
import {
  selectBoardLeads,
  selectBranchLeads,
  selectStageColumns,
} from '../../../../redux/selectors/leads';
import {selectAccess} from '../../../../redux/selectors/session';
import {buildRequest} from '../../../../services/api/requests';
import {toRecordOptions} from '../../../../utils/collections';
import {
  BOARD_CLOSED_DAY_COUNT,
  OPEN_STAGES,
  buildStageColumns,
  searchLeads,
} from '../../../../utils/leads';
import LeadBoard from './LeadBoard';

const OLDER_LEADS_REQUEST = buildRequest('GET', '/leads');

const listOwnerOptions = (users, leads, userId) => {
  const ownerIds = new Set(leads.map(lead => lead.owner_user_id));
  return [
    {value: null, label: 'Everyone'},
    {value: userId, label: 'Mine'},
    ...toRecordOptions(users.filter(({id}) => id !== userId && ownerIds.has(id))),
  ];
};

/** During a search, an empty `requestedStage` gives way to the first stage that has a match. */
const resolveSelectedStage = (columns, requestedStage, isSearching) => {
  const nonEmptyStages = columns.filter(({leads}) => leads.length > 0).map(({stage}) => stage);
  const keepsSelection = !isSearching || nonEmptyStages.includes(requestedStage);
  return keepsSelection ? requestedStage : nonEmptyStages[0];
};

const LeadBoardScreen = ({navigation, route}) => {
  const branchLeads = useSelector(selectBranchLeads);
  const boardLeads = useSelector(selectBoardLeads);
  const unfilteredColumns = useSelector(selectStageColumns);
  const users = useSelector(selectUsers);
  const {user_id: userId} = useSelector(selectAccess);
  const canCreateLead = usePermission('lead.create');
  const canMoveLead = usePermission('lead.update');
  const olderRecords = useOlderRecords('leads', OLDER_LEADS_REQUEST);
  const [requestedStage, setRequestedStage] = useState(route.params?.stage ?? 'new');
  const [ownerId, setOwnerId] = useState(null);
  const [query, setQuery] = useState('');
  const searchText = query.trim();
  const isSearching = Boolean(searchText);
  const matches = useSearch(searchLeads, branchLeads, searchText);

  const ownerOptions = useMemo(
    () => listOwnerOptions(users, boardLeads, userId),
    [users, boardLeads, userId],
  );
  const columns = useMemo(() => {
    if (!isSearching && !ownerId) {
      return unfilteredColumns;
    }
    const leads = isSearching ? matches : boardLeads;
    return buildStageColumns(leads.filter(lead => !ownerId || lead.owner_user_id === ownerId));
  }, [unfilteredColumns, matches, boardLeads, isSearching, ownerId]);

  const hasLeads = columns.some(({leads}) => leads.length > 0);
  const handleCreate = canCreateLead ? () => navigation.push('LeadForm') : undefined;

  const renderFooter = stage => {
    if (isSearching) {
      return <OlderRecordsFooter {...olderRecords} />;
    }
    return OPEN_STAGES.includes(stage) ? null : (
      <Text variant="caption" align="center">
        The last {BOARD_CLOSED_DAY_COUNT} days. Search to find older leads.
      </Text>
    );
  };

  return (
    <Screen
      title="Pipeline"
      subtitle={canMoveLead && hasLeads ? 'Hold a lead to drag it to a stage' : undefined}
      actions={<SyncBadge />}
      header={<SearchBar value={query} onChangeText={setQuery} placeholder="Name, phone or city" />}
      isWide>
      <ChipGroup
        label="Owner"
        options={ownerOptions}
        value={ownerId}
        onChange={setOwnerId}
        isScrollable
      />
      {hasLeads ? (
        <Stack isFlexible>
          <LeadBoard
            columns={columns}
            selectedStage={resolveSelectedStage(columns, requestedStage, isSearching)}
            onSelectStage={setRequestedStage}
            renderFooter={renderFooter}
          />
          {handleCreate && <FloatingAction label="New lead" onPress={handleCreate} />}
        </Stack>
      ) : (
        <RecordList
          records={[]}
          isFiltered={Boolean(searchText || ownerId)}
          olderRecords={searchText ? olderRecords : undefined}
          empty={{
            icon: 'handshake-outline',
            title: 'No leads yet',
            message: 'Add an enquiry, and follow it up to an order.',
          }}
          createLabel="New lead"
          onCreate={handleCreate}
        />
      )}
    </Screen>
  );
};

export default LeadBoardScreen;
