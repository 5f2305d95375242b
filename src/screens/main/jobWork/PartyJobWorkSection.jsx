import {useNavigation} from '@react-navigation/native';
import Card from '../../../components/Card';
import FigureRow from '../../../components/FigureRow';
import ListRow from '../../../components/ListRow';
import RowGroup from '../../../components/RowGroup';
import Section from '../../../components/Section';
import {usePermission} from '../../../hooks/usePermission';
import {useServerQuery} from '../../../hooks/useServerQuery';
import {useStoreState} from '../../../hooks/useStoreState';
import {selectPartyJobCards, selectPartyProcessRates} from '../../../redux/selectors/jobCards';
import {buildRequest} from '../../../services/api/requests';
import {groupRecords} from '../../../utils/collections';
import {addMonths, getBusinessDate} from '../../../utils/dates';
import {sumDecimals} from '../../../utils/decimal';
import {getOutstandingQty, isCardOpen, isOutward} from '../../../utils/jobCards';
import {
  formatCount,
  formatNumber,
  formatQuantity,
  formatRate,
  formatRupees,
} from '../../../utils/numberFormat';
import {joinDetails} from '../../../utils/text';
import JobCardGroup from './JobCardGroup';
import {countAgeInDays, summarizeHeldMaterial} from './heldMaterial';

const PERFORMANCE_LABELS = {on_time_pct: 'On time', rejection_pct: 'Rejected', loss_pct: 'Lost'};

const PerformanceCard = ({party}) => {
  const query = {party_id: party.id, from: addMonths(getBusinessDate(), -12)};
  const params = {name: 'job-worker-performance'};
  const row = useServerQuery(buildRequest('GET', '/reports/{name}', {params, query})).data?.rows[0];
  const figures = Object.entries(PERFORMANCE_LABELS).map(([key, label]) => ({
    label,
    value: row?.[key] ? `${formatNumber(row[key])}%` : '–',
  }));
  return (
    <Card title="Job work in the last 12 months">
      <FigureRow figures={figures} />
    </Card>
  );
};

const HeldMaterialSection = ({title, state, cards}) => {
  const {lines, value} = summarizeHeldMaterial(state, cards);
  return (
    lines.length > 0 && (
      <Section title={joinDetails(title, Number(value) > 0 && formatRupees(value))}>
        <RowGroup>
          {[...groupRecords(lines, line => line.item_id)].map(([itemId, itemLines]) => (
            <ListRow
              key={itemId}
              icon="package-variant"
              title={itemLines[0].item_name}
              subtitle={`Oldest lot: ${formatCount(countAgeInDays(itemLines[0]), 'day')}`}
              value={formatQuantity(
                sumDecimals(itemLines.map(getOutstandingQty)),
                itemLines[0].uom,
              )}
            />
          ))}
        </RowGroup>
      </Section>
    )
  );
};

const ProcessRateSection = ({party, rates}) => {
  const navigation = useNavigation();
  const canManageRates = usePermission('process_rate.manage');
  const getFormOpener = rateId =>
    canManageRates
      ? () => navigation.push('ProcessRateForm', {partyId: party.id, rateId})
      : undefined;

  return (
    <Section title="Job work rates" actionLabel="Add rate" onAction={getFormOpener()}>
      <RowGroup>
        {rates.length === 0 && (
          <ListRow
            icon="tag-outline"
            title="No agreed rates"
            subtitle="A rate for each process fills in new job cards."
          />
        )}
        {rates.map(({id, process, rate}) => (
          <ListRow
            key={id}
            icon="tag-outline"
            title={process}
            value={formatRate(rate)}
            valueDetail="per unit"
            onPress={getFormOpener(id)}
          />
        ))}
      </RowGroup>
    </Section>
  );
};

const PartyJobWorkSection = ({party}) => {
  const navigation = useNavigation();
  const state = useStoreState();
  const canViewCost = usePermission('stock.view_cost');
  const cards = selectPartyJobCards(state, party.id);
  if (cards.length === 0 && party.type !== 'subcontractor') {
    return null;
  }

  const handleOpenStatement = () =>
    navigation.push('Report', {name: 'job-work-statement', filters: {party_id: party.id}});

  return (
    <>
      {cards.some(isOutward) && <PerformanceCard party={party} />}
      <HeldMaterialSection
        title="Our material with them"
        state={state}
        cards={cards.filter(isOutward)}
      />
      <HeldMaterialSection
        title="Their material with us"
        state={state}
        cards={cards.filter(card => !isOutward(card))}
      />
      <JobCardGroup title="Pending job cards" cards={cards.filter(isCardOpen)} />
      <RowGroup>
        <ListRow
          icon="swap-horizontal"
          title="Material statement"
          subtitle="Challans and balances, to share as PDF"
          onPress={handleOpenStatement}
        />
      </RowGroup>
      {canViewCost && (
        <ProcessRateSection party={party} rates={selectPartyProcessRates(state, party.id)} />
      )}
    </>
  );
};

export default PartyJobWorkSection;
