import {useNavigation} from '@react-navigation/native';
import {useMemo} from 'react';
import {useSelector} from 'react-redux';
import ListDetailLayout from '../../../components/ListDetailLayout';
import RecordList from '../../../components/RecordList';
import {useDetailPane} from '../../../hooks/useDetailPane';
import {usePermission} from '../../../hooks/usePermission';
import {selectBomSearch, selectBoms} from '../../../redux/selectors/boms';
import {sortRecords} from '../../../utils/collections';
import BomDetailScreen from './BomDetailScreen';
import BomRow from './BomRow';

const BomListSection = ({query}) => {
  const navigation = useNavigation();
  const allBoms = useSelector(selectBoms);
  const searchBoms = useSelector(selectBomSearch);
  const canCreateBom = usePermission('bom.create');
  const {paneParams, openDetail} = useDetailPane('BomDetail');
  const boms = useMemo(
    () => sortRecords(searchBoms(allBoms, query), bom => bom.archived),
    [allBoms, searchBoms, query],
  );

  const renderRow = bom => (
    <BomRow
      bom={bom}
      isSelected={bom.id === paneParams?.bomId}
      onPress={() => openDetail({bomId: bom.id})}
    />
  );

  return (
    <ListDetailLayout
      detailScreen={BomDetailScreen}
      paneParams={paneParams}
      isEmpty={allBoms.length === 0}>
      <RecordList
        records={boms}
        renderRow={renderRow}
        isFiltered={Boolean(query)}
        empty={{
          icon: 'file-tree-outline',
          title: 'No BOMs yet',
          message: 'List what goes into each item that you make.',
        }}
        createLabel="New BOM"
        onCreate={canCreateBom ? () => navigation.navigate('BomForm') : undefined}
      />
    </ListDetailLayout>
  );
};

export default BomListSection;
