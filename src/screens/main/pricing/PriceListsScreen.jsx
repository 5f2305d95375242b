import {useSelector} from 'react-redux';
import ListDetailLayout from '../../../components/ListDetailLayout';
import RecordList from '../../../components/RecordList';
import RecordRow from '../../../components/RecordRow';
import Screen from '../../../components/Screen';
import SyncBadge from '../../../components/SyncBadge';
import {useDetailPane} from '../../../hooks/useDetailPane';
import {usePermission} from '../../../hooks/usePermission';
import {selectActiveParties} from '../../../redux/selectors/parties';
import {selectPriceLists} from '../../../redux/selectors/pricing';
import {formatCount} from '../../../utils/numberFormat';
import {PRICE_LIST_SIDE_LABELS, groupBreaksByItemId} from '../../../utils/priceLists';
import {joinDetails} from '../../../utils/text';
import PriceListDetailScreen from './PriceListDetailScreen';

const PriceListsScreen = ({navigation}) => {
  const priceLists = useSelector(selectPriceLists);
  const parties = useSelector(selectActiveParties);
  const canManage = usePermission('price_list.manage');
  const {paneParams, openDetail} = useDetailPane('PriceListDetail');

  const renderRow = ({id, name, side, lines, archived}) => (
    <RecordRow
      recordId={id}
      title={name}
      subtitle={joinDetails(
        formatCount(groupBreaksByItemId(lines).size, 'item'),
        formatCount(parties.filter(party => party.price_list_id === id).length, 'party', 'parties'),
      )}
      icon={side === 'sales' ? 'tag-outline' : 'cart-outline'}
      badge={
        archived
          ? {label: 'Archived'}
          : {label: PRICE_LIST_SIDE_LABELS[side], tone: side === 'sales' ? 'success' : 'info'}
      }
      isSelected={id === paneParams?.priceListId}
      onPress={() => openDetail({priceListId: id})}
    />
  );

  return (
    <Screen
      title="Price lists"
      subtitle={formatCount(priceLists.length, 'list')}
      actions={<SyncBadge />}
      isWide>
      <ListDetailLayout
        detailScreen={PriceListDetailScreen}
        paneParams={paneParams}
        isEmpty={priceLists.length === 0}>
        <RecordList
          records={priceLists}
          renderRow={renderRow}
          empty={{
            icon: 'tag-outline',
            title: 'No price lists yet',
            message: 'Give dealers, large customers or suppliers their own rates.',
          }}
          createLabel="New price list"
          onCreate={canManage ? () => navigation.navigate('PriceListForm') : undefined}
        />
      </ListDetailLayout>
    </Screen>
  );
};

export default PriceListsScreen;
