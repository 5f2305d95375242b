import {useSelector} from 'react-redux';
import {selectLocationsById} from '../../redux/selectors/company';
import {formatRelativeDate} from '../../utils/dates';
import {DOCUMENT_KINDS} from '../../utils/documentKinds';
import {getDocumentBadge} from '../../utils/documentLabels';
import {isPriced} from '../../utils/documents';
import {formatCount, formatRupees} from '../../utils/numberFormat';
import {joinDetails} from '../../utils/text';
import RecordRow from '../RecordRow';

const SIDE_TONES = {sales: 'success', purchase: 'info'};

const selectCounterpartName = (state, document) => {
  if (document.party_id) {
    return document.party_name;
  }
  const getName = locationId => selectLocationsById(state).get(locationId)?.name;
  const destination = getName(document.to_location_id);
  return document.kind === 'TRANSFER'
    ? `${getName(document.from_location_id)} to ${destination}`
    : `For ${destination}`;
};

/** With `showsKind`, the kind is the title, for a list whose documents share a party. */
const DocumentRow = ({document, showsKind, ...rowProps}) => {
  const counterpartName = useSelector(state => selectCounterpartName(state, document));
  const {label, icon, side} = DOCUMENT_KINDS[document.kind];

  return (
    <RecordRow
      recordId={document.id}
      title={showsKind ? label : counterpartName}
      subtitle={joinDetails(
        !showsKind && !document.has_series_number && label,
        document.number,
        formatRelativeDate(document.date),
      )}
      icon={icon}
      iconTone={SIDE_TONES[side]}
      value={
        isPriced(document)
          ? formatRupees(document.total)
          : formatCount(document.lines.length, 'item')
      }
      badge={getDocumentBadge(document)}
      {...rowProps}
    />
  );
};

export default DocumentRow;
