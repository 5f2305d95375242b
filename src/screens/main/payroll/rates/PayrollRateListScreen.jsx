import {useState} from 'react';
import {useSelector} from 'react-redux';
import Card from '../../../../components/Card';
import ChipGroup from '../../../../components/ChipGroup';
import DetailLine from '../../../../components/DetailLine';
import RecordBadge from '../../../../components/RecordBadge';
import RecordList from '../../../../components/RecordList';
import Screen from '../../../../components/Screen';
import SyncBadge from '../../../../components/SyncBadge';
import {selectPayrollRates} from '../../../../redux/selectors/payroll';
import {sortRecords, toDefinitionOptions} from '../../../../utils/collections';
import {formatDate, getBusinessDate} from '../../../../utils/dates';
import {STATE_NAMES} from '../../../../utils/gstCodes';
import {RATE_KINDS} from './rateKinds';

const KIND_OPTIONS = toDefinitionOptions(RATE_KINDS);

/** `rates` are of one kind, latest date first. */
const getRateBadge = (rates, rate) => {
  const today = getBusinessDate();
  const rateInForce = rates.find(
    other => other.state_code === rate.state_code && other.effective_from <= today,
  );
  if (rate === rateInForce) {
    return {label: 'In force', tone: 'success'};
  }
  return rate.effective_from > today ? {label: 'Upcoming', tone: 'info'} : {label: 'Replaced'};
};

const PayrollRateListScreen = ({navigation}) => {
  const [kind, setKind] = useState('pf');
  const rates = useSelector(selectPayrollRates).filter(rate => rate.kind === kind);
  const {title, listLines} = RATE_KINDS[kind];

  const getTitle = rate => STATE_NAMES[rate.state_code] ?? title;

  const renderCard = rate => (
    <Card
      title={getTitle(rate)}
      accessory={<RecordBadge recordId={rate.id} badge={getRateBadge(rates, rate)} />}
      onPress={() => navigation.push('PayrollRateForm', {kind, rateId: rate.id})}>
      <DetailLine label="From" value={formatDate(rate.effective_from)} />
      {listLines(rate.terms).map(([label, value], index) => (
        <DetailLine key={index} label={label} value={value} />
      ))}
    </Card>
  );

  return (
    <Screen
      title="Payroll rates"
      subtitle="A month uses the rates of its dates"
      actions={<SyncBadge />}>
      <ChipGroup label="Rate" options={KIND_OPTIONS} value={kind} onChange={setKind} isScrollable />
      <RecordList
        key={kind}
        records={sortRecords(rates, getTitle)}
        renderRow={renderCard}
        empty={{
          icon: 'percent-outline',
          title: 'No rate',
          message: 'Add one, so that payroll can be worked out.',
        }}
        createLabel="New rate"
        onCreate={() => navigation.push('PayrollRateForm', {kind})}
        hasSeparateCards
      />
    </Screen>
  );
};

export default PayrollRateListScreen;
