import {useState} from 'react';
import ListRow from '../../../components/ListRow';
import RowGroup from '../../../components/RowGroup';
import Section from '../../../components/Section';
import {useRecordOpener} from '../../../hooks/useMenu';
import {selectDocument, selectViewableKinds} from '../../../redux/selectors/documents';
import {selectParty} from '../../../redux/selectors/parties';
import {sortDescending} from '../../../utils/collections';
import {formatRelativeDate, getBusinessDate} from '../../../utils/dates';
import {DOCUMENT_KINDS} from '../../../utils/documentKinds';
import {
  formatJobNumber,
  getCardStatusBadge,
  getDirectionTerms,
  getProcessedQty,
  getSettledQty,
  listChallanLines,
} from '../../../utils/jobCards';
import {formatCount, formatNumber, formatQuantity, formatRupees} from '../../../utils/numberFormat';
import {joinDetails} from '../../../utils/text';
import ChallanSheet from './ChallanSheet';

const describeLines = lines => {
  const [line] = lines;
  if (lines.length > 1) {
    return {value: formatCount(lines.length, 'line')};
  }
  const processedQty = getProcessedQty(line);
  return {
    value: processedQty.gt(0)
      ? formatQuantity(processedQty, line.uom)
      : formatQuantity(getSettledQty(line), line.source_uom),
    valueDetail: joinDetails(
      Number(line.rejected_qty) > 0 && `${formatNumber(line.rejected_qty)} rejected`,
      Number(line.loss_qty) > 0 && `${formatNumber(line.loss_qty)} lost`,
    ),
  };
};

const describeChallan = (state, card, challan) => {
  const {materialLabel, returnLabel} = getDirectionTerms(card);
  const [label, linkLabel] =
    challan.kind === 'material' ? [materialLabel, 'From'] : [returnLabel, 'On to'];
  const linkedParty = selectParty(state, challan.linked_party_id);
  return {
    icon: challan.is_issued ? 'arrow-up' : 'arrow-down',
    iconTone: challan.is_issued ? 'info' : 'success',
    title: linkedParty ? `${linkLabel} ${linkedParty.name}` : label,
    detail: formatJobNumber(challan),
    ...(challan.is_reversed
      ? {badge: {label: 'Reversed'}}
      : describeLines(listChallanLines(card, challan))),
  };
};

const describeConsumption = line => ({
  icon: 'flask-outline',
  iconTone: 'warning',
  title: line.item_name,
  detail: 'Our material',
  value: formatQuantity(line.qty, line.uom),
});

const describeBilling = (state, card, billing) => {
  const document = selectDocument(state, billing.document_id);
  const {label, icon} = DOCUMENT_KINDS[getDirectionTerms(card).documentKind];
  const isCancelled = billing.is_cancelled || document?.status === 'cancelled';
  return {
    icon,
    title: label,
    detail: document?.number,
    date: document?.date,
    value: document?.total && formatRupees(document.total),
    badge: isCancelled ? {label: 'Cancelled'} : undefined,
  };
};

/** The card's challans, own materials and bills, newest first. */
const TimelineSection = ({state, card}) => {
  const getOpener = useRecordOpener();
  const [challanId, setChallanId] = useState(null);
  const openChallan = card.challans.find(({id}) => id === challanId);
  const canViewBills = selectViewableKinds(state).includes(getDirectionTerms(card).documentKind);

  const events = [
    ...card.challans.map(record => ({
      record,
      ...describeChallan(state, card, record),
      onPress: () => setChallanId(record.id),
    })),
    ...card.consumptions.map(record => ({record, ...describeConsumption(record)})),
    ...card.billings.map(record => ({
      record,
      ...describeBilling(state, card, record),
      onPress: canViewBills ? getOpener('document', record.document_id) : undefined,
    })),
  ].map(event => ({
    ...event,
    date: event.date ?? event.record.date ?? getBusinessDate(event.record.at),
  }));

  return (
    <Section title="Timeline">
      <RowGroup>
        {card.closed_on && (
          <ListRow
            icon="flag-checkered"
            title={`Job card ${getCardStatusBadge(card).label.toLowerCase()}`}
            subtitle={joinDetails(formatRelativeDate(card.closed_on), card.closing_reason)}
          />
        )}
        {sortDescending(events, ({date, record}) => `${date}${Date.parse(record.at)}`).map(
          ({record, date, detail, ...rowProps}) => (
            <ListRow
              key={record.id}
              subtitle={joinDetails(detail, formatRelativeDate(date))}
              {...rowProps}
            />
          ),
        )}
        <ListRow
          icon="card-text-outline"
          title="Job card opened"
          subtitle={formatRelativeDate(card.date)}
        />
      </RowGroup>
      {openChallan && (
        <ChallanSheet
          state={state}
          card={card}
          challan={openChallan}
          onClose={() => setChallanId(null)}
        />
      )}
    </Section>
  );
};

export default TimelineSection;
