import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';
import Section from '../../../components/Section';
import ChartCard from '../../../components/charts/ChartCard';
import {selectMonthlySales} from '../../../redux/selectors/salesFigures';
import {formatDate, getBusinessDate, getMonthEnd} from '../../../utils/dates';

const SalesTrendSection = () => {
  const navigation = useNavigation();
  const months = useSelector(state => selectMonthlySales(state, getBusinessDate()));
  const points = months.map(({month, amount}) => ({
    month,
    label: formatDate(month, 'MMM'),
    values: [amount.toFixed(2)],
  }));

  const openReport = (name, filters) => navigation.navigate('Report', {name, filters});

  const getOpener =
    ({month}) =>
    () =>
      openReport('sales-register', {from: month, to: getMonthEnd(month)});

  return (
    <Section
      title="Sales trend"
      actionLabel="See report"
      onAction={() => openReport('sales-by-month', {from: months[0].month})}>
      <ChartCard
        chart={{
          kind: 'bar',
          title: 'By month, before GST',
          series: ['Sales'],
          points,
          type: 'money',
        }}
        getOpener={getOpener}
      />
    </Section>
  );
};

export default SalesTrendSection;
