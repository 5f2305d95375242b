import {useSelector} from 'react-redux';
import ListRow from '../../../../components/ListRow';
import RowGroup from '../../../../components/RowGroup';
import {useRecordOpener} from '../../../../hooks/useMenu';
import {selectBranch, selectLocation} from '../../../../redux/selectors/company';
import {STATE_NAMES} from '../../../../utils/gstCodes';
import {joinDetails} from '../../../../utils/text';

const LocationRow = ({locationId, preposition, icon}) => {
  const location = useSelector(state => selectLocation(state, locationId));
  const branch = useSelector(state => selectBranch(state, location.branch_id));
  return (
    <ListRow
      icon={icon}
      iconTone="info"
      title={`${preposition} ${location.name}`}
      subtitle={branch.name}
    />
  );
};

/** The party of a sale or a purchase, or the locations of a stock document. */
const CounterpartRows = ({document}) => {
  const getOpener = useRecordOpener();
  const {party_id, from_location_id, to_location_id} = document;

  return party_id ? (
    <RowGroup>
      <ListRow
        icon="domain"
        iconTone="info"
        title={document.party_name}
        subtitle={joinDetails(STATE_NAMES[document.party_state_code], document.party_gstin)}
        onPress={getOpener('party', party_id)}
      />
    </RowGroup>
  ) : (
    <RowGroup>
      {from_location_id && (
        <LocationRow locationId={from_location_id} preposition="From" icon="arrow-up" />
      )}
      <LocationRow
        locationId={to_location_id}
        preposition={from_location_id ? 'To' : 'For'}
        icon="arrow-down"
      />
    </RowGroup>
  );
};

export default CounterpartRows;
