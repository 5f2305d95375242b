import {useSelector} from 'react-redux';
import Card from '../../../../components/Card';
import DetailLine from '../../../../components/DetailLine';
import {selectLocation, selectUser} from '../../../../redux/selectors/company';
import {getLocationField} from '../../../../utils/documentKinds';
import {
  formatFullAddress,
  formatState,
  listDocumentReferences,
} from '../../../../utils/documentLabels';
import {joinDetails} from '../../../../utils/text';

const FactsCard = ({document}) => {
  const location = useSelector(state =>
    selectLocation(state, document[getLocationField(document.kind)]),
  );
  const salesperson = useSelector(state => selectUser(state, document.salesperson_id));
  const creator = useSelector(state => selectUser(state, document.created_by_id));
  const {party_id, shipping_address} = document;

  return (
    <Card title="Details">
      <DetailLine
        label="Place of supply"
        value={party_id && formatState(document.place_of_supply)}
      />
      <DetailLine label="Location" value={party_id && location?.name} />
      <DetailLine
        label="Ship to"
        value={
          shipping_address &&
          joinDetails(shipping_address.label, formatFullAddress(shipping_address))
        }
      />
      <DetailLine
        label="GST"
        value={joinDetails(
          document.is_tax_inclusive && 'Included in rates',
          document.is_under_lut && 'Under letter of undertaking',
        )}
      />
      {listDocumentReferences(document).map(({label, value}) => (
        <DetailLine key={label} label={label} value={value} />
      ))}
      <DetailLine label="IRN" value={document.irn} />
      <DetailLine label="Salesperson" value={salesperson?.name} />
      <DetailLine label="Made by" value={creator?.name} />
      <DetailLine label="Terms" value={document.terms} />
      <DetailLine label="Notes" value={document.notes} />
    </Card>
  );
};

export default FactsCard;
