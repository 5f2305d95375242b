import {useSelector} from 'react-redux';
import Button from '../../../../components/Button';
import Icon from '../../../../components/Icon';
import RecordList from '../../../../components/RecordList';
import RecordRow from '../../../../components/RecordRow';
import RowGroup from '../../../../components/RowGroup';
import Screen from '../../../../components/Screen';
import SyncBadge from '../../../../components/SyncBadge';
import {selectUserBranches, selectUserStores} from '../../../../redux/selectors/company';
import {STATE_NAMES} from '../../../../utils/gstCodes';
import {formatCount} from '../../../../utils/numberFormat';
import {LOCATION_ICONS, STORE_TYPE_LABELS} from '../../../../utils/stock';
import {joinDetails} from '../../../../utils/text';

const BranchListScreen = ({navigation}) => {
  const branches = useSelector(selectUserBranches);
  const stores = useSelector(selectUserStores);

  const renderStore = store => (
    <RecordRow
      key={store.id}
      recordId={store.id}
      title={store.name}
      subtitle={STORE_TYPE_LABELS[store.type]}
      icon={LOCATION_ICONS[store.type]}
      onPress={() =>
        navigation.navigate('LocationForm', {branchId: store.branch_id, locationId: store.id})
      }
    />
  );

  const renderBranch = branch => (
    <RowGroup>
      <RecordRow
        recordId={branch.id}
        title={branch.name}
        subtitle={joinDetails(STATE_NAMES[branch.state_code], branch.gstin ?? 'No GSTIN')}
        accessory={<Icon name="pencil-outline" />}
        onPress={() => navigation.navigate('BranchForm', {branchId: branch.id})}
      />
      {stores.filter(store => store.branch_id === branch.id).map(renderStore)}
      <Button
        variant="plain"
        icon="plus"
        label="Add location"
        onPress={() => navigation.navigate('LocationForm', {branchId: branch.id})}
      />
    </RowGroup>
  );

  return (
    <Screen
      title="Branches"
      subtitle={joinDetails(
        formatCount(branches.length, 'branch', 'branches'),
        formatCount(stores.length, 'location'),
      )}
      actions={<SyncBadge />}>
      <RecordList
        records={branches}
        renderRow={renderBranch}
        hasSeparateCards
        createLabel="New branch"
        onCreate={() => navigation.navigate('BranchForm')}
      />
    </Screen>
  );
};

export default BranchListScreen;
