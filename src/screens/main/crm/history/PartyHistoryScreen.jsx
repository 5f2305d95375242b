import {useState} from 'react';
import {shallowEqual, useSelector} from 'react-redux';
import ChipGroup from '../../../../components/ChipGroup';
import MissingRecordScreen from '../../../../components/MissingRecordScreen';
import Notice from '../../../../components/Notice';
import RecordList from '../../../../components/RecordList';
import Screen from '../../../../components/Screen';
import {useMenu} from '../../../../hooks/useMenu';
import {useOlderRecords} from '../../../../hooks/useOlderRecords';
import {selectParty} from '../../../../redux/selectors/parties';
import {selectHasPartialHistory} from '../../../../redux/selectors/records';
import {sortDescending} from '../../../../utils/collections';

const listEntries = (sources, recordLists) => {
  const entries = sources.flatMap((source, index) =>
    recordLists[index].map(record => ({id: `${source.key}:${record.id}`, source, record})),
  );
  return sortDescending(entries, ({source, record}) => Date.parse(source.getTimestamp(record)));
};

const renderRow = ({source: {component: Row}, record}) => <Row record={record} />;

const EntryList = ({partyId, sources, ...listProps}) => {
  const recordLists = useSelector(
    state => sources.map(source => source.selectRecords(state, partyId)),
    shallowEqual,
  );

  return (
    <RecordList
      records={listEntries(sources, recordLists)}
      renderRow={renderRow}
      empty={{
        icon: 'history',
        title: 'Nothing here yet',
        message: 'Your dealings with this party show here, newest first.',
      }}
      {...listProps}
    />
  );
};

const SourceEntryList = ({partyId, source}) => {
  const olderRecords = useOlderRecords(source.entity, source.buildListRequest(partyId));
  return <EntryList partyId={partyId} sources={[source]} olderRecords={olderRecords} />;
};

/** Joins the records of every entry of the `partyHistorySources` menu. */
const PartyHistoryScreen = ({route}) => {
  const {partyId} = route.params;
  const party = useSelector(state => selectParty(state, partyId));
  const sources = useMenu('partyHistorySources');
  const isPartial = useSelector(state =>
    sources.some(source => selectHasPartialHistory(state, source.entity)),
  );
  const [sourceKey, setSourceKey] = useState(null);
  const selectedSource = sources.find(({key}) => key === sourceKey);
  const options = [
    {value: null, label: 'All'},
    ...sources.map(({key, label}) => ({value: key, label})),
  ];

  if (!party) {
    return <MissingRecordScreen title="History" recordId={partyId} />;
  }
  return (
    <Screen title="Relationship history" subtitle={party.name}>
      <ChipGroup
        label="Kind of record"
        options={options}
        value={sourceKey}
        onChange={setSourceKey}
        isScrollable
      />
      {selectedSource ? (
        <SourceEntryList key={sourceKey} partyId={partyId} source={selectedSource} />
      ) : (
        <EntryList
          partyId={partyId}
          sources={sources}
          header={
            isPartial && (
              <Notice
                icon="history"
                message="For older records, choose a kind above and scroll to its end."
              />
            )
          }
        />
      )}
    </Screen>
  );
};

export default PartyHistoryScreen;
