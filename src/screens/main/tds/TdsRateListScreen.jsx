import {useSelector} from 'react-redux';
import Card from '../../../components/Card';
import FigureRow from '../../../components/FigureRow';
import RecordBadge from '../../../components/RecordBadge';
import RecordList from '../../../components/RecordList';
import Screen from '../../../components/Screen';
import SyncBadge from '../../../components/SyncBadge';
import Text from '../../../components/Text';
import {selectTdsRates} from '../../../redux/selectors/tdsRates';
import {formatDate, getBusinessDate} from '../../../utils/dates';
import {formatNumber} from '../../../utils/numberFormat';
import {describeTdsLimits, describeTdsReference, findTdsRateInForce} from '../../../utils/tdsRates';
import {joinDetails} from '../../../utils/text';

const getRateBadge = (rates, rate) => {
  const today = getBusinessDate();
  if (rate.effective_from > today) {
    return {label: 'Upcoming', tone: 'info'};
  }
  return findTdsRateInForce(rates, rate, today) === rate
    ? {label: 'In force', tone: 'success'}
    : {label: 'Replaced'};
};

const TdsRateListScreen = ({navigation}) => {
  const rates = useSelector(selectTdsRates);

  const renderCard = rate => (
    <Card
      title={joinDetails(rate.section, rate.description)}
      accessory={<RecordBadge recordId={rate.id} badge={getRateBadge(rates, rate)} />}
      onPress={() => navigation.push('TdsRateForm', {rateId: rate.id})}>
      <FigureRow
        figures={[
          {
            label: rate.is_for_individuals ? 'Individual, HUF' : 'Rate',
            value: `${formatNumber(rate.rate)}%`,
          },
          {label: 'Without PAN', value: `${formatNumber(rate.no_pan_rate)}%`},
          {label: 'From', value: formatDate(rate.effective_from)},
        ]}
      />
      <Text variant="caption">
        {`${describeTdsLimits(rate)}\n${describeTdsReference(rate)}`.trim()}
      </Text>
    </Card>
  );

  return (
    <Screen
      title="TDS rates"
      subtitle="A bill uses the rate of its own date"
      actions={<SyncBadge />}>
      <RecordList
        records={rates}
        renderRow={renderCard}
        empty={{
          icon: 'percent-outline',
          title: 'No TDS rates',
          message: 'Add a section to deduct TDS on purchase bills.',
        }}
        createLabel="New rate"
        onCreate={() => navigation.push('TdsRateForm')}
        hasSeparateCards
      />
    </Screen>
  );
};

export default TdsRateListScreen;
