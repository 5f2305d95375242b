import {useMemo} from 'react';
import {useSelector} from 'react-redux';
import {usePermission} from '../../hooks/usePermission';
import {selectActiveParties} from '../../redux/selectors/parties';
import {sortRecords} from '../../utils/collections';
import {PARTY_TYPE_LABELS} from '../../utils/parties';
import {searchParties} from '../../utils/search';
import Button from '../Button';
import PartyRow from '../records/PartyRow';
import PickerSheet from './PickerSheet';

/** Parties of `type` come first. The rest follow, because a customer can also be bought from. */
const PartyPickerSheet = ({type, onSelect, onCreate, onClose}) => {
  const activeParties = useSelector(selectActiveParties);
  const canCreateParty = usePermission('party.create');
  const parties = useMemo(
    () => sortRecords(activeParties, party => party.type !== type),
    [activeParties, type],
  );
  const typeLabel = PARTY_TYPE_LABELS[type].toLowerCase();

  const renderFooter = query =>
    canCreateParty && (
      <Button
        variant="secondary"
        icon="plus"
        label={`New ${typeLabel}`}
        onPress={() => onCreate(query)}
      />
    );

  return (
    <PickerSheet
      title={`Choose a ${typeLabel}`}
      records={parties}
      search={searchParties}
      searchPlaceholder="Name, GSTIN, phone or city"
      renderRow={party => <PartyRow party={party} onPress={() => onSelect(party)} />}
      renderFooter={renderFooter}
      onClose={onClose}
    />
  );
};

export default PartyPickerSheet;
