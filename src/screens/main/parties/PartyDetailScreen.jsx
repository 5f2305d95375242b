import {useSelector} from 'react-redux';
import Button from '../../../components/Button';
import Columns from '../../../components/Columns';
import FigureRow from '../../../components/FigureRow';
import MenuSections from '../../../components/MenuSections';
import MissingRecordScreen from '../../../components/MissingRecordScreen';
import Notice from '../../../components/Notice';
import OverflowMenu from '../../../components/OverflowMenu';
import RecordSyncNotice from '../../../components/RecordSyncNotice';
import Screen from '../../../components/Screen';
import ScrollBody from '../../../components/ScrollBody';
import {useArchiveAction} from '../../../hooks/useArchiveAction';
import {useRecordActions} from '../../../hooks/useMenu';
import {usePermission} from '../../../hooks/usePermission';
import {updateParty} from '../../../redux/operations/parties';
import {selectParty, selectPartyBalance} from '../../../redux/selectors/parties';
import {STATE_NAMES} from '../../../utils/gstCodes';
import {formatCount, formatMoney, formatRupees} from '../../../utils/numberFormat';
import {PARTY_TYPE_LABELS, describeBalanceDirection} from '../../../utils/parties';
import {joinDetails} from '../../../utils/text';
import PartyFactCards from './PartyFactCards';

const PartyDetailScreen = ({navigation, route}) => {
  const {partyId} = route.params;
  const party = useSelector(state => selectParty(state, partyId));
  const {net} = useSelector(state => selectPartyBalance(state, partyId));
  const canUpdateParty = usePermission('party.update');
  const canViewBalance = usePermission('party.view_balance');
  const archiveAction = useArchiveAction(party, updateParty, 'party');
  const {footerActions, overflowActions} = useRecordActions('partyActions', party);

  if (!party) {
    return <MissingRecordScreen title="Party" recordId={partyId} />;
  }
  const figures = [
    {label: net.eq(0) ? 'Balance' : describeBalanceDirection(net), value: formatMoney(net.abs())},
    party.credit_days > 0 && {label: 'Credit', value: formatCount(party.credit_days, 'day')},
    party.credit_limit && {label: 'Limit', value: formatRupees(party.credit_limit)},
  ];
  const editAction = {
    label: 'Edit party',
    icon: 'pencil-outline',
    onPress: () => navigation.push('PartyForm', {partyId}),
  };
  const footer = footerActions.length > 0 && (
    <Columns>
      {footerActions.map(action => (
        <Button
          key={action.label}
          variant={action === footerActions.at(-1) ? 'primary' : 'secondary'}
          label={action.label}
          onPress={action.onPress}
        />
      ))}
    </Columns>
  );

  return (
    <Screen
      title={party.name}
      subtitle={joinDetails(
        PARTY_TYPE_LABELS[party.type],
        party.city,
        STATE_NAMES[party.state_code],
      )}
      actions={
        <OverflowMenu
          actions={[
            canUpdateParty && editAction,
            ...overflowActions,
            canUpdateParty && archiveAction,
          ]}
        />
      }
      header={canViewBalance && <FigureRow figures={figures} isOnDark />}
      footer={footer}>
      <ScrollBody>
        <RecordSyncNotice recordId={partyId} />
        {party.archived && (
          <Notice tone="warning" icon="archive-outline" message="This party is archived." />
        )}
        <MenuSections menu="partySections" party={party} />
        <PartyFactCards party={party} />
        <MenuSections menu="recordSections" entity="parties" refType="party" record={party} />
      </ScrollBody>
    </Screen>
  );
};

export default PartyDetailScreen;
