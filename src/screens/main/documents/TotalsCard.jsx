import Card from '../../../components/Card';
import DetailLine from '../../../components/DetailLine';
import Text from '../../../components/Text';
import {listTotalRows} from '../../../utils/documentLabels';
import {isPriced, isUnregisteredSale} from '../../../utils/documents';

/** The taxable value, each tax and the round-off. `children` are further lines. */
const TotalsCard = ({document, children}) =>
  isPriced(document) && document.lines.length > 0 ? (
    <Card>
      {listTotalRows(document).map(({label, value}) => (
        <DetailLine key={label} label={label} value={value} />
      ))}
      {children}
      {isUnregisteredSale(document) && (
        <Text variant="caption">No GST is charged, because the branch has no GSTIN.</Text>
      )}
      {document.is_reverse_charge && (
        <Text variant="caption">Under reverse charge, the GST is not part of the total.</Text>
      )}
    </Card>
  ) : null;

export default TotalsCard;
