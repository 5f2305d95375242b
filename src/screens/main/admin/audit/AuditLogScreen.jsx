import {useState} from 'react';
import {useSelector} from 'react-redux';
import HeaderButton from '../../../../components/HeaderButton';
import ListDetailLayout from '../../../../components/ListDetailLayout';
import ListRow from '../../../../components/ListRow';
import PeriodChips from '../../../../components/PeriodChips';
import QueryResult from '../../../../components/QueryResult';
import RecordList from '../../../../components/RecordList';
import Screen from '../../../../components/Screen';
import {useDetailPane} from '../../../../hooks/useDetailPane';
import {usePeriodPresets} from '../../../../hooks/usePeriodPresets';
import {selectUser} from '../../../../redux/selectors/company';
import {formatTimestamp} from '../../../../utils/dates';
import {joinDetails} from '../../../../utils/text';
import AuditEntryScreen from './AuditEntryScreen';
import AuditFilterSheet from './AuditFilterSheet';
import {AUDIT_ACTIONS, describeAuditAction, getAuthorName} from './auditEntries';
import {useAuditEntries} from './useAuditEntries';

/** The company's audit log, or with `recordId` the whole history of one record. */
const AuditLogScreen = ({route}) => {
  const {recordId, recordName} = route.params ?? {};
  const [defaultPreset] = usePeriodPresets();
  const [period, setPeriod] = useState(defaultPreset.period);
  const [filters, setFilters] = useState({user_id: '', entity: ''});
  const [isFilterOpen, setIsFilterOpen] = useState(false);
  const user = useSelector(state => selectUser(state, filters.user_id));
  const {paneParams, openDetail} = useDetailPane('AuditEntry');
  const {query, olderRecords} = useAuditEntries(
    recordId
      ? {entity_id: recordId}
      : {...period, user_id: user?.id, entity: filters.entity || undefined},
  );
  const filterText = joinDetails(
    user && `By ${user.name}`,
    filters.entity && (query.data?.items[0]?.entity_label ?? 'One kind of record'),
  );

  const renderRow = entry => (
    <ListRow
      title={joinDetails(describeAuditAction(entry), !recordId && entry.record_name)}
      subtitle={joinDetails(
        getAuthorName(entry),
        formatTimestamp(entry.at),
        entry.action === 'update' && entry.changes.map(change => change.label).join(', '),
      )}
      icon={AUDIT_ACTIONS[entry.action].icon}
      iconTone={AUDIT_ACTIONS[entry.action].tone}
      isSelected={entry.id === paneParams?.entry.id}
      onPress={() => openDetail({entry})}
    />
  );

  const empty = {
    icon: 'history',
    title: 'No changes found',
    message: recordId
      ? 'Changes appear here after they sync.'
      : 'Try other dates, or clear the filter.',
  };

  return (
    <Screen
      title={recordId ? 'History' : 'Audit log'}
      subtitle={recordId ? recordName : filterText || 'Every change, newest first'}
      actions={
        !recordId && (
          <HeaderButton
            icon={filterText ? 'filter-check' : 'filter-outline'}
            label="Filter"
            onPress={() => setIsFilterOpen(true)}
          />
        )
      }
      isWide>
      {!recordId && <PeriodChips value={period} onChange={setPeriod} />}
      <QueryResult query={query}>
        {({items}) => (
          <ListDetailLayout
            detailScreen={AuditEntryScreen}
            paneParams={paneParams}
            isEmpty={items.length === 0}>
            <RecordList
              records={items}
              renderRow={renderRow}
              empty={empty}
              olderRecords={olderRecords}
            />
          </ListDetailLayout>
        )}
      </QueryResult>
      {isFilterOpen && (
        <AuditFilterSheet
          filters={filters}
          onApply={setFilters}
          onClose={() => setIsFilterOpen(false)}
        />
      )}
    </Screen>
  );
};

export default AuditLogScreen;
