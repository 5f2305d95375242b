import {useMemo, useState} from 'react';
import {useSelector} from 'react-redux';
import Button from '../../../components/Button';
import CheckRow from '../../../components/CheckRow';
import Notice from '../../../components/Notice';
import PickerSheet from '../../../components/pickers/PickerSheet';
import {usePermission} from '../../../hooks/usePermission';
import {useSaveOperation} from '../../../hooks/useSaveOperation';
import {updateParty} from '../../../redux/operations/parties';
import {selectActiveParties} from '../../../redux/selectors/parties';
import {selectPriceList} from '../../../redux/selectors/pricing';
import {formatCount} from '../../../utils/numberFormat';
import {getPriceListSide} from '../../../utils/priceLists';
import {searchParties} from '../../../utils/search';
import {joinDetails} from '../../../utils/text';

const describeUsage = ([firstParty, ...otherParties]) => {
  if (!firstParty) {
    return 'No party uses this list yet.';
  }
  const others = otherParties.length > 0 ? ` and ${formatCount(otherParties.length, 'other')}` : '';
  return `Used for ${firstParty.name}${others}.`;
};

const PartyCheckRow = ({party, priceListId}) => {
  const saveOperation = useSaveOperation();
  const currentList = useSelector(state => selectPriceList(state, party.price_list_id));
  const isChecked = party.price_list_id === priceListId;
  return (
    <CheckRow
      title={party.name}
      subtitle={joinDetails(party.city, !isChecked && currentList && `Now on ${currentList.name}`)}
      isChecked={isChecked}
      onPress={() =>
        saveOperation(updateParty(party, {price_list_id: isChecked ? null : priceListId}))
      }
    />
  );
};

/** Says which parties use `priceList`, and opens a sheet in which each tick saves one party. */
const PriceListParties = ({priceList: {id, side}}) => {
  const allParties = useSelector(selectActiveParties);
  const canUpdateParties = usePermission('party.update');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const parties = useMemo(
    () =>
      allParties.filter(
        party => party.price_list_id === id || getPriceListSide(party.type) === side,
      ),
    [allParties, id, side],
  );
  const usage = describeUsage(parties.filter(party => party.price_list_id === id));
  const handleClose = () => setIsPickerOpen(false);

  return (
    <>
      <Notice
        tone="info"
        icon="domain"
        message={canUpdateParties ? `${usage} Choose who gets these rates.` : usage}
        onPress={canUpdateParties ? () => setIsPickerOpen(true) : undefined}
      />
      {isPickerOpen && (
        <PickerSheet
          title="Who gets these rates"
          records={parties}
          search={searchParties}
          searchPlaceholder="Name, GSTIN, phone or city"
          renderRow={party => <PartyCheckRow party={party} priceListId={id} />}
          renderFooter={() => <Button label="Done" onPress={handleClose} />}
          onClose={handleClose}
        />
      )}
    </>
  );
};

export default PriceListParties;
