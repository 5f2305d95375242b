import {useNavigation} from '@react-navigation/native';
import {useRef, useState} from 'react';
import {useSelector, useStore} from 'react-redux';
import Button from '../../../../components/Button';
import RowGroup from '../../../../components/RowGroup';
import Sheet from '../../../../components/Sheet';
import PartyRow from '../../../../components/records/PartyRow';
import {useCreateInPlace} from '../../../../hooks/useCreateInPlace';
import {useSaveOperation} from '../../../../hooks/useSaveOperation';
import {updateLead} from '../../../../redux/operations/leads';
import {selectActiveParties, selectParty} from '../../../../redux/selectors/parties';
import {selectPermissionCheck} from '../../../../redux/selectors/session';
import {toContactsFormValues} from '../../../../utils/contacts';
import {findDuplicates} from '../../../../utils/leadDuplicates';

const toPartyValues = ({name, city, contact_name, phone, email, contacts}) => {
  const mainContacts = contact_name ? [{name: contact_name, designation: '', phone, email}] : [];
  return {
    type: 'customer',
    name,
    city,
    ...toContactsFormValues({phone, email, contacts: [...mainContacts, ...contacts]}),
  };
};

/**
 * `convertToCustomer` links the lead to a new party, or to a similar one that exists.
 * `createQuotation` does that first if needed. Each is undefined without its permissions. Render
 * `sheetElement` in the screen.
 */
export const useLeadConversion = lead => {
  const navigation = useNavigation();
  const store = useStore();
  const saveOperation = useSaveOperation();
  const hasPermission = useSelector(selectPermissionCheck);
  const [similarParties, setSimilarParties] = useState([]);
  const opensQuotationRef = useRef(false);

  const closeSheet = () => setSimilarParties([]);

  const openQuotation = partyId =>
    navigation.push('DocumentEditor', {
      kind: 'QUOTE',
      initialBody: {
        party_id: partyId,
        lead_id: lead.id,
        branch_id: lead.branch_id,
        salesperson_id: lead.owner_user_id,
      },
    });

  const linkParty = async party => {
    closeSheet();
    const isSaved = await saveOperation(updateLead(lead, {party_id: party.id}));
    if (isSaved && opensQuotationRef.current) {
      openQuotation(party.id);
    }
  };

  const openPartyForm = useCreateInPlace('PartyForm', selectParty, linkParty);

  const handleNewParty = () => {
    closeSheet();
    openPartyForm({initialValues: toPartyValues(lead)});
  };

  const chooseParty = ({opensQuotation}) => {
    opensQuotationRef.current = opensQuotation;
    const parties = findDuplicates(selectActiveParties(store.getState()), lead);
    if (parties.length > 0) {
      setSimilarParties(parties);
    } else {
      handleNewParty();
    }
  };

  const createQuotation = () =>
    lead.party_id ? openQuotation(lead.party_id) : chooseParty({opensQuotation: true});

  const canConvertToCustomer =
    !lead.party_id && hasPermission('lead.update') && hasPermission('party.create');
  const canCreateQuotation =
    hasPermission('quotation.create') && (lead.party_id || canConvertToCustomer);

  return {
    convertToCustomer: canConvertToCustomer
      ? () => chooseParty({opensQuotation: false})
      : undefined,
    createQuotation: canCreateQuotation ? createQuotation : undefined,
    sheetElement: similarParties.length > 0 && (
      <Sheet
        title="Is it one of these parties?"
        footer={
          <Button
            variant="secondary"
            icon="plus"
            label="No, add a new customer"
            onPress={handleNewParty}
          />
        }
        onClose={closeSheet}>
        <RowGroup>
          {similarParties.map(party => (
            <PartyRow key={party.id} party={party} onPress={() => linkParty(party)} />
          ))}
        </RowGroup>
      </Sheet>
    ),
  };
};
