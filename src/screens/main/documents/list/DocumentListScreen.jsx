import {useMemo, useState} from 'react';
import {useSelector} from 'react-redux';
import ChipGroup from '../../../../components/ChipGroup';
import ListDetailLayout from '../../../../components/ListDetailLayout';
import OverflowMenu from '../../../../components/OverflowMenu';
import RecordList from '../../../../components/RecordList';
import Screen from '../../../../components/Screen';
import SearchBar from '../../../../components/SearchBar';
import SyncBadge from '../../../../components/SyncBadge';
import DocumentRow from '../../../../components/records/DocumentRow';
import {useDetailPane} from '../../../../hooks/useDetailPane';
import {useMenu} from '../../../../hooks/useMenu';
import {useOlderRecords} from '../../../../hooks/useOlderRecords';
import {useSearch} from '../../../../hooks/useSearch';
import {selectBranch} from '../../../../redux/selectors/company';
import {
  selectCreatableKinds,
  selectDocuments,
  selectViewableKinds,
} from '../../../../redux/selectors/documents';
import {selectParty} from '../../../../redux/selectors/parties';
import {buildRequest} from '../../../../services/api/requests';
import {formatDate, getBusinessDate} from '../../../../utils/dates';
import {DOCUMENT_KINDS, getKindNoun, getKindPluralLabel} from '../../../../utils/documentKinds';
import {searchDocuments} from '../../../../utils/documents';
import {joinDetails} from '../../../../utils/text';
import DocumentDetailScreen from '../detail/DocumentDetailScreen';
import DocumentFilterSheet from './DocumentFilterSheet';
import DocumentListSummary from './DocumentListSummary';
import NewDocumentSheet from './NewDocumentSheet';
import {
  STATUS_FILTER_LABELS,
  canMatchOlderDocuments,
  filterDocuments,
  toDocumentQuery,
} from './documentFilter';

const NO_FILTER = {};
const COMMON_KINDS = ['INVOICE', 'SO', 'PO', 'PURCHASE_BILL'];

const listKindOptions = viewableKinds => {
  const kinds = new Set([
    ...COMMON_KINDS.filter(kind => viewableKinds.includes(kind)),
    ...viewableKinds,
  ]);
  return [
    {value: null, label: 'All'},
    ...[...kinds].map(value => ({value, label: getKindPluralLabel(value)})),
  ];
};

const describePeriod = ({dateFrom, dateTo}) =>
  dateFrom && dateFrom === dateTo
    ? formatDate(dateFrom)
    : joinDetails(dateFrom && `From ${formatDate(dateFrom)}`, dateTo && `To ${formatDate(dateTo)}`);

const selectFilterSummary = (state, filter) =>
  joinDetails(
    STATUS_FILTER_LABELS[filter.status],
    selectParty(state, filter.partyId)?.name,
    selectBranch(state, filter.branchId)?.name,
    describePeriod(filter),
  );

/** The Orders tab. The filter lives in the route's parameters, so that other screens can set it. */
const DocumentListScreen = ({navigation, route}) => {
  const filter = route.params ?? NO_FILTER;
  const {kind = null} = filter;
  const allDocuments = useSelector(selectDocuments);
  const viewableKinds = useSelector(selectViewableKinds);
  const creatableKinds = useSelector(selectCreatableKinds);
  const filterSummary = useSelector(state => selectFilterSummary(state, filter));
  const tools = useMenu('orderRows');
  const {paneParams, openDetail} = useDetailPane('DocumentDetail');
  const [query, setQuery] = useState('');
  const [openSheet, setOpenSheet] = useState(null);
  const olderRecords = useOlderRecords(
    'documents',
    buildRequest('GET', '/documents', {query: toDocumentQuery(filter, query)}),
  );
  const filteredDocuments = useMemo(
    () => filterDocuments(allDocuments, filter, getBusinessDate()),
    [allDocuments, filter],
  );
  const documents = useSearch(searchDocuments, filteredDocuments, query);
  const isFiltered = Boolean(query || filterSummary);
  const noun = kind ? getKindNoun(kind) : 'document';
  const canCreate = kind ? creatableKinds.includes(kind) : creatableKinds.length > 0;

  const closeSheet = () => setOpenSheet(null);

  const handleCreate = () =>
    kind ? navigation.push('DocumentEditor', {kind}) : setOpenSheet('new');

  const renderRow = document => (
    <DocumentRow
      document={document}
      isSelected={document.id === paneParams?.documentId}
      onPress={() => openDetail({documentId: document.id})}
    />
  );

  const actions = (
    <>
      <SyncBadge />
      <OverflowMenu
        actions={tools.map(({label, icon, screen, params}) => ({
          label,
          icon,
          onPress: () => navigation.navigate(screen, params),
        }))}
      />
    </>
  );
  const searchBar = (
    <SearchBar
      value={query}
      onChangeText={setQuery}
      placeholder="Party or number"
      hasActiveFilter={Boolean(filterSummary)}
      onFilterPress={() => setOpenSheet('filter')}
    />
  );

  return (
    <Screen
      isWide
      title={kind ? getKindPluralLabel(kind) : 'Orders'}
      subtitle={filterSummary || 'Newest first'}
      actions={actions}
      header={searchBar}>
      <ChipGroup
        isScrollable
        label="Kind of document"
        options={listKindOptions(viewableKinds)}
        value={kind}
        onChange={value => navigation.setParams({kind: value})}
      />
      <ListDetailLayout
        detailScreen={DocumentDetailScreen}
        paneParams={paneParams}
        isEmpty={documents.length === 0 && !isFiltered}>
        <RecordList
          records={documents}
          renderRow={renderRow}
          header={
            documents.length > 0 &&
            !query && <DocumentListSummary documents={documents} kind={kind} />
          }
          olderRecords={canMatchOlderDocuments(filter) ? olderRecords : undefined}
          isFiltered={isFiltered}
          empty={{
            icon: DOCUMENT_KINDS[kind]?.icon ?? 'file-document-outline',
            title: `No ${noun}s yet`,
            message: 'What you sell, buy and transfer shows here, with or without a network.',
          }}
          createLabel={`New ${noun}`}
          onCreate={canCreate ? handleCreate : undefined}
        />
      </ListDetailLayout>
      {openSheet === 'filter' && (
        <DocumentFilterSheet filter={filter} onChange={navigation.setParams} onClose={closeSheet} />
      )}
      {openSheet === 'new' && <NewDocumentSheet onClose={closeSheet} />}
    </Screen>
  );
};

export default DocumentListScreen;
