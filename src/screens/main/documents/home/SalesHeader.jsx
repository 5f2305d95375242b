import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';
import Text from '../../../../components/Text';
import Sparkline from '../../../../components/charts/Sparkline';
import {selectBranchFilter} from '../../../../redux/selectors/company';
import {selectDailySales} from '../../../../redux/selectors/salesFigures';
import {formatDate, getBusinessDate} from '../../../../utils/dates';
import {formatCompactMoney, formatNumber, formatRupees} from '../../../../utils/numberFormat';
import HeaderFigure from '../../home/HeaderFigure';

// A larger amount does not fit beside the sparkline at 360 dp.
const MAX_UNABBREVIATED_SALES = '9999999';

const SalesComparison = ({todaySales, lastWeekSales, weekday}) => {
  const percent =
    lastWeekSales.gt(0) && todaySales.minus(lastWeekSales).times(100).div(lastWeekSales).round(0);
  return (
    <Text variant="caption" color="onDarkSecondary">
      {percent && (
        <Text variant="label" color={percent.lt(0) ? 'onDarkNegative' : 'onDarkPositive'}>
          {`${percent.lt(0) ? '▼' : '▲'} ${formatNumber(percent.abs())}% `}
        </Text>
      )}
      {percent ? `on last ${weekday}` : `No sales last ${weekday}`}
    </Text>
  );
};

const SalesHeader = () => {
  const navigation = useNavigation();
  // As a selector, the date moves on with the first sync after midnight.
  const today = useSelector(() => getBusinessDate());
  const dailySales = useSelector(state => selectDailySales(state, today));
  const branchId = useSelector(selectBranchFilter)?.id;
  const todaySales = dailySales.at(-1);
  const formatSales = todaySales.gt(MAX_UNABBREVIATED_SALES) ? formatCompactMoney : formatRupees;

  const handlePress = () =>
    navigation.navigate('DocumentList', {
      kind: 'INVOICE',
      branchId,
      dateFrom: today,
      dateTo: today,
    });

  return (
    <HeaderFigure
      label="Today's sales"
      value={formatSales(todaySales)}
      detail={
        <SalesComparison
          todaySales={todaySales}
          lastWeekSales={dailySales[0]}
          weekday={formatDate(today, 'dddd')}
        />
      }
      onPress={handlePress}>
      <Sparkline values={dailySales.map(Number)} />
    </HeaderFigure>
  );
};

export default SalesHeader;
