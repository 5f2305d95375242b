import {useNavigation} from '@react-navigation/native';
import {useMemo} from 'react';
import {useSelector} from 'react-redux';
import ListDetailLayout from '../../../components/ListDetailLayout';
import ListRow from '../../../components/ListRow';
import RecordList from '../../../components/RecordList';
import RowGroup from '../../../components/RowGroup';
import Section from '../../../components/Section';
import {useDetailPane} from '../../../hooks/useDetailPane';
import {useOlderRecords} from '../../../hooks/useOlderRecords';
import {usePermission} from '../../../hooks/usePermission';
import {useSearch} from '../../../hooks/useSearch';
import {selectBranchFilter} from '../../../redux/selectors/company';
import {selectItem, selectItemsById} from '../../../redux/selectors/items';
import {selectInspections} from '../../../redux/selectors/quality';
import {buildRequest} from '../../../services/api/requests';
import {filterByBranch} from '../../../utils/collections';
import {formatQuantity} from '../../../utils/numberFormat';
import {createSearch} from '../../../utils/search';
import InspectionRow from './InspectionRow';
import QcInspectionDetailScreen from './QcInspectionDetailScreen';
import {selectWaitingLots} from './waitingLots';

const EMPTY_STATE = {
  icon: 'check-decagram-outline',
  title: 'No inspections yet',
  message: 'Start one from a work order with output, or from a goods receipt.',
};

const searchInspections = createSearch(inspection => [inspection.item_name, inspection.ref_number]);

const WaitingLotRow = ({lot}) => {
  const navigation = useNavigation();
  const item = useSelector(state => selectItem(state, lot.itemId));
  const canInspect = usePermission('qc.create');
  return (
    <ListRow
      title={item?.name}
      subtitle={lot.record.number}
      icon="timer-sand"
      iconTone="info"
      value={item && formatQuantity(lot.qty, item.uom)}
      badge={{label: 'To inspect', tone: 'info'}}
      onPress={canInspect ? () => navigation.push('QcInspectionForm', lot.params) : undefined}
    />
  );
};

const QcOverview = () => {
  const navigation = useNavigation();
  const waitingLots = useSelector(selectWaitingLots);
  const canManageTemplates = usePermission('qc_template.manage');
  return (
    <>
      <Section
        title="Waiting for QC"
        actionLabel="Checklists"
        onAction={canManageTemplates ? () => navigation.push('QcTemplateList') : undefined}>
        <RowGroup>
          {waitingLots.length === 0 && (
            <ListRow icon="check" iconTone="success" title="Nothing is waiting" />
          )}
          {waitingLots.map(lot => (
            <WaitingLotRow key={lot.id} lot={lot} />
          ))}
        </RowGroup>
      </Section>
      <Section title="Inspections" />
    </>
  );
};

const QcSection = ({query}) => {
  const allInspections = useSelector(selectInspections);
  const itemsById = useSelector(selectItemsById);
  const branch = useSelector(selectBranchFilter);
  const olderRecords = useOlderRecords('qc_inspections', buildRequest('GET', '/qc-inspections'));
  const {paneParams, openDetail} = useDetailPane('QcInspectionDetail');
  const inspections = useMemo(
    () =>
      filterByBranch(allInspections, branch).map(inspection => ({
        ...inspection,
        item_name: itemsById.get(inspection.item_id)?.name,
      })),
    [allInspections, itemsById, branch],
  );
  const matches = useSearch(searchInspections, inspections, query);

  const renderRow = inspection => (
    <InspectionRow
      inspection={inspection}
      isSelected={inspection.id === paneParams?.inspectionId}
      onPress={() => openDetail({inspectionId: inspection.id})}
    />
  );

  return (
    <ListDetailLayout
      detailScreen={QcInspectionDetailScreen}
      paneParams={paneParams}
      isEmpty={inspections.length === 0}>
      <RecordList
        records={matches}
        renderRow={renderRow}
        header={!query && <QcOverview />}
        olderRecords={olderRecords}
        isFiltered={Boolean(query)}
        empty={EMPTY_STATE}
      />
    </ListDetailLayout>
  );
};

export default QcSection;
