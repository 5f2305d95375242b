import {useSelector} from 'react-redux';
import {usePermission} from '../../hooks/usePermission';
import {selectPartyBalance} from '../../redux/selectors/parties';
import {STATE_NAMES} from '../../utils/gstCodes';
import {formatRupees} from '../../utils/numberFormat';
import {PARTY_TYPE_LABELS, describeBalanceDirection} from '../../utils/parties';
import {joinDetails} from '../../utils/text';
import RecordRow from '../RecordRow';

const PartyRow = ({party, ...rowProps}) => {
  const {net} = useSelector(state => selectPartyBalance(state, party.id));
  const hasVisibleBalance = usePermission('party.view_balance') && !net.eq(0);

  return (
    <RecordRow
      recordId={party.id}
      title={party.name}
      subtitle={joinDetails(
        PARTY_TYPE_LABELS[party.type],
        party.city || STATE_NAMES[party.state_code],
      )}
      value={hasVisibleBalance ? formatRupees(net.abs()) : undefined}
      valueColor={net.gt(0) ? 'success' : 'text'}
      valueDetail={hasVisibleBalance ? describeBalanceDirection(net) : undefined}
      {...rowProps}
    />
  );
};

export default PartyRow;
